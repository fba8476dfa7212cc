/** The engine as the page sees it: each call goes to the worker. */
import { proxy, releaseProxy, type Remote } from "comlink";
import type { Comparison } from "@/types/comparison";
import type { PdfEngine, Progress, RunOutcome } from "@/types/engine";
import type { SplitOutcome } from "@/types/split";
import { inWorker } from "./connection";

export const webEngine: PdfEngine = {
  analyze: (...call) => inWorker((_, engine) => engine.analyze(...call)),
  forecast: (...call) => inWorker((_, engine) => engine.forecast(...call)),
  forecastFit: (...call) => inWorker((_, engine) => engine.forecastFit(...call)),
  release: () => inWorker((_, engine) => engine.release()),
  async openComparison(...call) {
    const { remote, ...pages } = await inWorker(async (_, engine) => {
      const remote = (await engine.openComparison(...call)) as unknown as Remote<Comparison>;
      return {
        remote,
        pageCount: await remote.pageCount,
        mostChangedPage: await remote.mostChangedPage,
      };
    });
    return {
      ...pages,
      draw: (...drawing) => inWorker(() => remote.draw(...drawing)),
      close: () => inWorker(() => remote.close()).finally(() => remote[releaseProxy]()),
    };
  },
  findMetadata: (...call) => inWorker((_, engine) => engine.findMetadata(...call)),
  findFieldChanges: (...call) => inWorker((_, engine) => engine.findFieldChanges(...call)),
  run: (job, onProgress, signal) =>
    withProgress(onProgress, (report) =>
      inWorker<RunOutcome>((_, engine) => engine.run(job, report, signal)),
    ),
  split: (job, onProgress, signal) =>
    withProgress(onProgress, (report) =>
      inWorker<SplitOutcome>((_, engine) => engine.split(job, report, signal)),
    ),
};

/** Progress has its own channel, so its last message can arrive after the outcome. */
function withProgress<Outcome>(
  onProgress: (progress: Progress) => void,
  work: (report: (progress: Progress) => void) => Promise<Outcome>,
): Promise<Outcome> {
  let isRunning = true;
  const report = proxy((progress: Progress) => {
    if (isRunning) {
      onProgress(progress);
    }
  });
  return work(report).finally(() => {
    isRunning = false;
  });
}
