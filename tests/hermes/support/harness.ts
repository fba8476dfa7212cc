/** Runs a scenario in Node, then on Hermes with Node's pictures. It needs no test runner. */
import { execFile } from "node:child_process";
import { appendFile, copyFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { createNodePorts, type NodePorts } from "@/platform/node/ports";
import type { JpegFile, JpegRequest } from "@/types/ports";
import type { Timing } from "../vm/eventLoop";
import type { VmInput, VmOutput } from "../vm/main";
import { pack, unpack } from "../vm/packing";
import { FONT_KEY, type Host, type Outcome, pictureKey, type Request } from "../vm/perform";
import { buildProgram } from "./build";
import { NO_VM, vm } from "./vm";

interface Comparison<Result> {
  node: Outcome<Result>;
  hermes: Outcome<Result>;
  /** On Hermes. It leaves out the drawing of pictures, which a phone does natively. */
  timing: Timing;
  /**
   * Pictures that Hermes asked for, and Node did not. Either their staging files differ, or a job
   * that ended early had got further ahead with its requests.
   */
  unrecorded: string[];
}

export interface Harness {
  run<Result>(request: Request): Promise<Comparison<Result>>;
  dispose(): Promise<void>;
}

let fileCount = 0;
const newPath = (ports: NodePorts): string => join(ports.scratchFolder, String(++fileCount));

function recorder(
  ports: NodePorts,
  recording: VmInput["recording"],
): Host & { finish(): Promise<unknown> } {
  const { signal } = new AbortController();
  let last: Promise<unknown> = Promise.resolve();

  /** Answers come in the order of their requests, as they do in playback. */
  function record(key: string, work: () => Promise<Uint8Array | undefined>): Promise<Uint8Array> {
    const answer = last.then(async () => {
      recording[key] ??= (await work()) as Uint8Array;
      return new Uint8Array(recording[key]);
    });
    last = answer.catch(() => undefined);
    return answer;
  }
  return {
    // A job that ends early leaves requests under way.
    finish: () => last,
    font: () => record(FONT_KEY, ports.loadFont),
    picture: (call, request, staged) =>
      record(pictureKey(call, request, staged), async () => {
        const path = newPath(ports);
        await writeFile(path, staged);
        return ports.rasterizer[call]?.({ ...request, path } as JpegRequest & JpegFile, signal);
      }),
  };
}

async function runOnHermes(vmPath: string, file: string): Promise<VmOutput> {
  const { stdout } = await promisify(execFile)(vmPath, ["-b", "-Xmicrotask-queue", file], {
    maxBuffer: Infinity,
    encoding: "buffer",
  });
  const output: Buffer[] = [];
  const logs: string[] = [];
  for (let start = 0, end; (end = stdout.indexOf("\n", start)) >= 0; start = end + 1) {
    const line = stdout.toString("utf8", start, end);
    if (line.startsWith('"')) {
      output.push(Buffer.from(JSON.parse(line), "latin1"));
    } else {
      logs.push(line);
    }
  }
  if (output.length === 0) {
    throw new Error(`Hermes gave no result.\n${logs.join("\n")}`);
  }
  logs.forEach((line) => console.info(line));
  return unpack(new Uint8Array(Buffer.concat(output)));
}

/** `module` is a file in ../scenarios, without its extension. Builds are kept in dist/hermes. */
export async function openHarness(module: string): Promise<Harness> {
  if (!vm) {
    throw new Error(NO_VM);
  }
  const { path } = vm;
  const { bytecode, performInNode } = await buildProgram(vm, module);
  const ports = createNodePorts();

  async function run<Result>(request: Request): Promise<Comparison<Result>> {
    // Both sides get their input, and give their outcome, through the same packing.
    const recording: VmInput["recording"] = {};
    const host = recorder(ports, recording);
    const node = await performInNode(unpack(pack(request)), host);
    await host.finish();

    const file = newPath(ports);
    await copyFile(bytecode, file);
    await appendFile(file, pack({ request, recording } satisfies VmInput));
    const { outcome, timing, unrecorded } = await runOnHermes(path, file);
    await ports.files.remove(file);
    return { node: unpack(pack(node)), hermes: outcome as Outcome<Result>, timing, unrecorded };
  }
  return { run, dispose: ports.dispose };
}
