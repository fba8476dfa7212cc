/** The one word that a size, a preset's card or a finished job gets. */
import type { PresetChoice } from "@/types/compressGoal";
import type { Verdict } from "@/types/forecast";
import type { Job } from "@/types/records";
import { forecastFor, forecastVerdict, isNoGain, type Outlook } from "./forecastAdvice";
import { percentChange } from "./sizes";

/** Exactly at a target is within it. */
export function sizeVerdict(bytes: number, targetBytes: number): "fits" | "over" {
  return bytes > targetBytes ? "over" : "fits";
}

export type ChoiceVerdict = Verdict | "noGain";

export function choiceVerdict(
  outlook: Outlook,
  choice: PresetChoice,
  targetBytes: number,
): ChoiceVerdict {
  return isNoGain(outlook.sourceBytes, forecastFor(outlook.forecast, choice).bytes)
    ? "noGain"
    : forecastVerdict(outlook, choice, targetBytes);
}

/** Only compress promises a smaller file, so only it can gain nothing, or what rounds to 0%. */
export function shortfall(
  { workflow }: Pick<Job, "workflow">,
  sourceBytes: number,
  copyBytes: number,
): "noGain" | "slightGain" | null {
  if (workflow !== "compress") {
    return null;
  }
  if (isNoGain(sourceBytes, copyBytes)) {
    return "noGain";
  }
  return percentChange(sourceBytes, copyBytes) === 0 ? "slightGain" : null;
}
