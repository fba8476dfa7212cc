/** The engine as the page sees it: each call goes to the worker. */
import { proxy } from "comlink";
import type { PdfEngine, Progress, RunOutcome } from "@/types/engine";
import { inWorker } from "./connection";

export const webEngine: PdfEngine = {
  analyze: (...call) => inWorker((_, engine) => engine.analyze(...call)),
  forecast: (...call) => inWorker((_, engine) => engine.forecast(...call)),
  sample: (...call) => inWorker((_, engine) => engine.sample(...call)),
  findMetadata: (...call) => inWorker((_, engine) => engine.findMetadata(...call)),
  findFieldChanges: (...call) => inWorker((_, engine) => engine.findFieldChanges(...call)),
  run(job, onProgress, signal) {
    // Progress has its own channel, so its last message can arrive after the outcome.
    let isRunning = true;
    const report = proxy((progress: Progress) => {
      if (isRunning) onProgress(progress);
    });
    return inWorker<RunOutcome>((_, engine) => engine.run(job, report, signal)).finally(() => {
      isRunning = false;
    });
  },
};
