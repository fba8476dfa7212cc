/** The one word that a preset's card or a finished job gets, and the choice to offer after it. */
import type { Inspection } from "@/types/engine";
import type { Job, JobOptions } from "@/types/records";
import {
  type Limitation,
  PICTURE_LOSSES,
  type Preset,
  PRESETS,
  type Workflow,
} from "@/types/vocabulary";
import { lossesThatMatter } from "./contentAdvisor";
import {
  type Choice,
  type Fit,
  forecastBytes,
  forecastFit,
  isNoGain,
  type Outlook,
  secondOpinion,
} from "./forecastAdvice";
import { recommendedPreset } from "./sizeAdvisor";
import { exceeds, percentChange, tighterLimit } from "./sizes";

export function sizeFit(bytes: number, limitMB: number): Fit {
  return exceeds(bytes, limitMB) ? "over" : "fits";
}

export type ChoiceVerdict = Fit | "larger" | "noSmaller";

export function choiceVerdict(outlook: Outlook, choice: Choice): ChoiceVerdict {
  const { sourceBytes, forecast, limits } = outlook;
  const bytes = forecastBytes(forecast, choice);
  if (!isNoGain(sourceBytes, bytes)) {
    return forecastFit(outlook, choice, limits[tighterLimit(limits)]);
  }
  return percentChange(sourceBytes, bytes) > 0 ? "larger" : "noSmaller";
}

/** The mildest choice that is forecast to fit, when the one that was tried came out too large. */
export function choiceThatFits(outlook: Outlook, tried: Choice, copyBytes: number): Choice | null {
  const { sourceBytes, limits } = outlook;
  if (!exceeds(copyBytes, limits[tighterLimit(limits)])) return null;
  const opinion = secondOpinion(outlook);
  if (opinion?.kind === "noneFits") return null;
  const choice = opinion?.choice ?? {
    preset: recommendedPreset(sourceBytes, limits),
    keepSmallerPages: false,
  };
  const wasTried =
    choice.preset === tried.preset && choice.keepSmallerPages === tried.keepSmallerPages;
  return wasTried ? null : choice;
}

/** Null for the options of any workflow but compress. */
export function choiceIn({ preset, keepSmallerPages }: JobOptions): Choice | null {
  return preset && { preset, keepSmallerPages };
}

/** Only compress promises a smaller file, so only compress can end with no gain. */
export function gainedNothing(workflow: Workflow, sourceBytes: number, copyBytes: number): boolean {
  return workflow === "compress" && isNoGain(sourceBytes, copyBytes);
}

/** Compressing again at the same preset would change nothing, so the next one is offered. */
export function presetAfter({ options }: Pick<Job, "options">, defaultPreset: Preset): Preset {
  if (!options.preset) return defaultPreset;
  return PRESETS[PRESETS.indexOf(options.preset) + 1] ?? options.preset;
}

/** The losses of pictures that this file had nothing to lose to. An earlier job's all count. */
export function harmlessLosses(source: Inspection, inherited: readonly Limitation[]): Limitation[] {
  const felt = [...lossesThatMatter(source), ...inherited];
  return PICTURE_LOSSES.filter((loss) => !felt.includes(loss));
}
