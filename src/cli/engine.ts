/** The engine, loaded when a verb first calls it. A workflow loads nothing that only others need. */
import type { PdfEngine } from "@/types/engine";
import type { Ports } from "@/types/ports";

export type CommandEngine = Pick<PdfEngine, "analyze" | "forecast" | "run" | "split">;

export function commandEngine(ports: Ports): CommandEngine {
  const whole = async (): Promise<PdfEngine> =>
    (await import("@/engine/pdfEngine")).createPdfEngine(ports);
  return {
    analyze: async (...call) => (await whole()).analyze(...call),
    forecast: async (...call) => (await whole()).forecast(...call),
    split: async (...call) => (await whole()).split(...call),
    run: async (...call) => (await import("@/engine/run")).runJob(ports, ...call),
  };
}
