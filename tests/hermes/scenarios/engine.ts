/** Any calls of PdfEngine, given as data. */
import { createPdfEngine } from "@/engine/pdfEngine";
import type { PdfEngine } from "@/types/engine";
import type { Ports } from "@/types/ports";

/**
 * A method and its arguments. "$signal" stands for the call's AbortSignal, "$progress" for a
 * listener that does nothing, and "$cancel" for one that aborts the signal.
 */
export type Call = [method: keyof PdfEngine, ...args: unknown[]];

/** Gives each call's answer, or its error. */
export async function calls(ports: Ports, list: Call[]): Promise<unknown[]> {
  const engine = createPdfEngine(ports);
  const answers: unknown[] = [];
  for (const [method, ...args] of list) {
    const controller = new AbortController();
    const live = new Map<unknown, unknown>([
      ["$signal", controller.signal],
      ["$progress", () => undefined],
      ["$cancel", () => controller.abort()],
    ]);
    const given = args.map((arg) => live.get(arg) ?? arg);
    answers.push(await Reflect.apply(engine[method], engine, given).catch((error: Error) => error));
  }
  return answers;
}
