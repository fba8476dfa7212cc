/** Compress as a workflow's steps: the lossless ones, and then one that shrinks. */
import { compressRawStreams } from "@/engine/steps/compressRawStreams";
import { deduplicate } from "@/engine/steps/deduplicate";
import { liftInlineImages } from "@/engine/steps/images/liftInlineImages";
import { OPENING_STEPS } from "@/engine/steps/opening";
import type { Step, Workbench } from "@/engine/workbench/workbench";
import { type CompressSettings, presetSettings } from "@/rules/presets";
import type { CompressGoal } from "@/types/compressGoal";
import { Compressor } from "./compressor";
import { Fitter } from "./fit";
import { apply, mostChangedPage, type Selection } from "./selection";

/** The copy can no longer come out smaller than its source. */
export class NoGain extends Error {}

/** Best Quality, which every other choice includes. */
export const LOSSLESS_STEPS = [...OPENING_STEPS, liftInlineImages, deduplicate, compressRawStreams];

/** Of the documents that have been prepared. Each holds what has been encoded so far. */
const compressors = new WeakMap<Workbench, Compressor>();
const stepsDone = new WeakMap<Workbench, number>();

export function losslessStepsLeft(bench: Workbench): Step[] {
  return LOSSLESS_STEPS.slice(stepsDone.get(bench));
}

/** For the calls that measure and show, and write nothing. */
export async function prepare(bench: Workbench): Promise<Compressor> {
  for (const step of losslessStepsLeft(bench)) {
    bench.checkpoint();
    await step(bench);
    stepsDone.set(bench, LOSSLESS_STEPS.indexOf(step) + 1);
  }
  return compressorOf(bench);
}

function compressorOf(bench: Workbench): Compressor {
  const compressor = compressors.get(bench) ?? new Compressor(bench);
  compressors.set(bench, compressor);
  return compressor;
}

export function shrink(goal: CompressGoal): Step {
  return async (bench) => {
    const compressor = compressorOf(bench);
    const selection = await ("targetBytes" in goal
      ? new Fitter(bench, compressor, goal.targetBytes).fit()
      : encodePreset(bench, compressor, presetSettings(goal)));
    bench.mostChangedPage = mostChangedPage(selection);
    await apply(bench, selection);
  };
}

/** Pictures of text are often larger than the text, and that shows long before the last page. */
function encodePreset(
  { pdf, report }: Workbench,
  compressor: Compressor,
  settings: CompressSettings,
): Promise<Selection> {
  let certainBytes = 0;
  return compressor.encodeAll(settings, ({ encoding, fraction, next }) => {
    certainBytes += settings.pictures === "all" ? (encoding?.object.getContentsSize() ?? 0) : 0;
    if (certainBytes >= pdf.sizeBytes) {
      throw new NoGain();
    }
    report(fraction, next?.pages[0] ?? pdf.pages.at(-1));
  });
}
