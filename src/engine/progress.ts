/** Adds the progress of a job's stages up to one bar and one page number, neither of which falls. */
import type { Progress } from "@/types/engine";
import type { Workbench } from "./workbench/workbench";

/** More reports than this would only keep the screen busy. */
const MAX_REPORTS = 200;

/**
 * Returns a reporter for each stage, whose weights are their rough shares of the time. Unless one
 * stage names its pages, the page number follows the bar.
 */
export function stageReporters(
  weights: number[],
  { pageCount, namesPages }: { pageCount: number; namesPages: boolean },
  onProgress: (progress: Progress) => void,
): Workbench["report"][] {
  const sum = (some: number[]): number => some.reduce((total, weight) => total + weight, 0);
  const total = sum(weights);
  let last: Progress = { fraction: -1, page: 1, pageCount };
  return weights.map((weight, stage) => {
    const before = sum(weights.slice(0, stage));
    return (stageFraction, current) => {
      const fraction = (before + weight * stageFraction) / total;
      const isNews =
        fraction - last.fraction >= 1 / MAX_REPORTS ||
        (stageFraction === 1 && fraction > last.fraction);
      if (!isNews) {
        return;
      }
      const named = fraction === 1 ? pageCount : (current?.index ?? 0) + 1;
      last = {
        fraction,
        pageCount,
        page: Math.max(last.page, namesPages ? named : Math.ceil(fraction * pageCount)),
      };
      onProgress(last);
    };
  });
}
