/** Runs a scenario on ports that are the same in Node and on Hermes. */
import { rasterizerCall } from "@/platform/failures";
import { SCRATCH_FOLDER } from "@/types/device";
import type { PixelRequest, Ports, Rasterizer } from "@/types/ports";
import { memoryFiles } from "./memoryFiles";

/** An export of a file in ../scenarios. Its input and its result must survive `pack`. */
export type Scenario<Input = never> = (ports: Ports, input: Input) => unknown;

export interface Request {
  /** The name of the export. */
  scenario: string;
  input?: unknown;
  /** The files that exist at the start, by path. */
  files?: Record<string, Uint8Array>;
  /** Gives the rasterizer `scaleJpeg`, which a phone's lacks. */
  scalesJpeg?: boolean;
}

export interface Outcome<Result = unknown> {
  result: Result;
  /** The files at the end, without those from the start that are unchanged. */
  files: Record<string, Uint8Array>;
}

type RasterizerCallName = "renderPage" | "renderPixels" | "scaleJpeg";

/** What a VM cannot do by itself: Node does it and records it, and Hermes plays it back. */
export interface Host {
  picture(call: RasterizerCallName, request: PixelRequest, staged: Uint8Array): Promise<Uint8Array>;
  font(): Promise<Uint8Array>;
}

export const FONT_KEY = "font";

/** Names a picture by all that it depends on, so that the order of requests does not matter. */
export function pictureKey(call: string, request: PixelRequest, staged: Uint8Array): string {
  let hash = 0x811c9dc5;
  for (let at = 0, { length } = staged; at < length; at++) {
    hash = Math.imul(hash ^ (staged[at] as number), 0x01000193);
  }
  return JSON.stringify({ call, ...request, path: undefined, length: staged.length, hash });
}

function seededBytes(): Ports["randomBytes"] {
  let state = 1;
  return (length) =>
    new Uint8Array(length).map(() => (state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 24);
}

export async function perform(
  scenarios: Record<string, Scenario<unknown>>,
  { scenario, input, files: initial = {}, scalesJpeg }: Request,
  host: Host,
): Promise<Outcome> {
  const run = scenarios[scenario];
  if (!run) {
    throw new Error(`No scenario is named ${scenario}`);
  }
  const files = memoryFiles(initial);
  const picture = (call: RasterizerCallName): Rasterizer["renderPixels"] =>
    rasterizerCall(async (request) => host.picture(call, request, files.bytesOf(request.path)));
  const ports: Ports = {
    files,
    rasterizer: {
      concurrency: 2,
      renderPage: picture("renderPage"),
      renderPixels: picture("renderPixels"),
      ...(scalesJpeg && { scaleJpeg: picture("scaleJpeg") }),
    },
    scratchFolder: SCRATCH_FOLDER,
    randomBytes: seededBytes(),
    loadFont: host.font,
  };
  const result = await run(ports, input);
  const made = Object.entries(files.snapshot()).filter(([path, bytes]) => bytes !== initial[path]);
  return { result, files: Object.fromEntries(made) };
}
