/** What the command does only for a person at a terminal. It writes to standard error. */
import { createInterface } from "node:readline";
import type { Progress } from "@/types/engine";
import { PrepError } from "@/types/errors";

const CLEAR_LINE = "\r\x1b[K";

export function askPassword(signal: AbortSignal): Promise<string> {
  // With no output, the line is edited as usual and nothing is echoed.
  const prompt = createInterface({ input: process.stdin, terminal: true, historySize: 0, signal });
  process.stderr.write("Password: ");
  return new Promise<string>((resolve, reject) => {
    prompt.on("line", resolve);
    prompt.on("close", () => reject(new PrepError("Cancelled")));
    // A raw terminal sends Ctrl-C as a key.
    prompt.on("SIGINT", () => process.emit("SIGINT", "SIGINT"));
  }).finally(() => {
    prompt.close();
    process.stderr.write("\n");
  });
}

/** One line that is rewritten in place, and wiped at the end. */
export function progressLine(): { show(progress: Progress): void; wipe(): void } {
  let shown = "";
  const write = (text: string): void => {
    if (process.stderr.isTTY && text !== shown) {
      process.stderr.write(CLEAR_LINE + (shown = text));
    }
  };
  return {
    show: ({ page, pageCount, fraction }) =>
      write(`Page ${page} of ${pageCount}, ${Math.floor(fraction * 100)}%`),
    wipe: () => write(""),
  };
}
