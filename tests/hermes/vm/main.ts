/** The program on Hermes. Its input follows its bytecode in one file, and it prints its output. */
import { runToEnd, type Timing, uncounted } from "./eventLoop";
import { pack, unpack } from "./packing";
import { FONT_KEY, type Host, type Outcome, perform, pictureKey, type Request } from "./perform";

declare const HermesInternal: { getEpilogues(): (Uint8Array | undefined)[] };
declare function print(line: string): void;

export interface VmInput {
  request: Request;
  recording: Record<string, Uint8Array>;
}

export interface VmOutput {
  outcome: Outcome;
  timing: Timing;
  /** What Hermes asked of the host, and Node did not. */
  unrecorded: string[];
}

const LINE_BYTES = 8192;
/** A job that is about to end early gets the time to drop a request that Node never reached. */
const UNRECORDED_DELAY_MS = 3000;

function playback({ recording }: VmInput, unrecorded: string[]): Host {
  async function answer(key: string): Promise<Uint8Array> {
    const bytes = recording[key];
    await new Promise((resolve) => setTimeout(resolve, bytes ? 0 : UNRECORDED_DELAY_MS));
    if (!bytes) {
      unrecorded.push(key);
      throw new Error(`Node did not ask for ${key}`);
    }
    // The engine may change what it is given, and may ask for the same again.
    return uncounted(() => new Uint8Array(bytes));
  }
  return {
    picture: (...call) => answer(uncounted(() => pictureKey(...call))),
    font: () => answer(FONT_KEY),
  };
}

/** Each line of output is a JSON string of one character a byte. Any other line is a log. */
export function main(scenarios: Parameters<typeof perform>[0]): void {
  const input = unpack<VmInput>(HermesInternal.getEpilogues().pop() as Uint8Array);
  const unrecorded: string[] = [];
  runToEnd(() => perform(scenarios, input.request, playback(input, unrecorded)))
    .then(([outcome, timing]) => {
      const packed = pack({ outcome, timing, unrecorded } satisfies VmOutput);
      for (let at = 0; at < packed.length; at += LINE_BYTES) {
        const line = Reflect.apply(String.fromCharCode, null, packed.subarray(at, at + LINE_BYTES));
        print(JSON.stringify(line));
      }
    })
    .catch((thrown) => print(`The scenario threw ${thrown?.stack ?? thrown}`));
}
