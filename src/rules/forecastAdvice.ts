/** All of compress's advice: what the measured forecast says of a choice, and what to take instead. */
import type { PresetChoice } from "@/types/compressGoal";
import type { ChoiceForecast, FitForecast, Forecast, Verdict } from "@/types/forecast";
import type { Job } from "@/types/records";
import { type Preset, PRESETS } from "@/types/vocabulary";
import type { AnalysedSource } from "./analysis";
import { leastBytesIn, leastTarget, type Target } from "./target";

/** A smaller saving is not worth a suggestion. */
const WORTHWHILE_GAIN = 0.1;
/** Best loses nothing, so even this much from it is worth a tap. */
const WORTHWHILE_LOSSLESS_GAIN = 0.02;
/** Pages differ, so a copy is worth splitting only when its mean page is well within the target. */
const MEAN_PAGE_SHARE = 0.8;

export const LOSSLESS_CHOICE: PresetChoice = { preset: "best", keepSmallerPages: false };
const TEXT_KEEPING_CHOICES: PresetChoice[] = [
  LOSSLESS_CHOICE,
  { preset: "balanced", keepSmallerPages: false },
];

export interface Outlook {
  sourceBytes: number;
  forecast: Forecast;
}

export function isSameChoice(a: PresetChoice, b: PresetChoice | null): boolean {
  return a.preset === b?.preset && a.keepSmallerPages === b.keepSmallerPages;
}

export function forecastFor(
  forecast: Forecast,
  { preset, keepSmallerPages }: PresetChoice,
): ChoiceForecast {
  return keepSmallerPages ? forecast[preset].keepingSmallerPages : forecast[preset];
}

export function isNoGain(sourceBytes: number, outputBytes: number): boolean {
  return outputBytes >= sourceBytes;
}

/** A run that gains nothing hands back the source, so no copy is larger than that. */
export function forecastVerdict(
  { sourceBytes, forecast }: Outlook,
  choice: PresetChoice,
  targetBytes: number,
): Verdict {
  const { bytes, marginBytes } = forecastFor(forecast, choice);
  if (Math.min(bytes + marginBytes, sourceBytes) <= targetBytes) {
    return "fits";
  }
  return bytes - marginBytes > targetBytes ? "over" : "mayFit";
}

/** False also where the run is sure to gain nothing, and so to hand back the source. */
export function makesPictures({ sourceBytes, forecast }: Outlook, choice: PresetChoice): boolean {
  const { picturePageCount, bytes, marginBytes } = forecastFor(forecast, choice);
  return picturePageCount > 0 && !isNoGain(sourceBytes, bytes - marginBytes);
}

function isWorthwhile(fromBytes: number, toBytes: number, gain = WORTHWHILE_GAIN): boolean {
  return toBytes <= fromBytes * (1 - gain);
}

export function keepingSmallerPagesHelps(
  { sourceBytes, forecast }: Outlook,
  preset: Preset,
): boolean {
  const { bytes, keepingSmallerPages } = forecast[preset];
  return isWorthwhile(Math.min(bytes, sourceBytes), keepingSmallerPages.bytes);
}

/** Every choice that differs from the others, from the mildest to the strongest. */
function choices(outlook: Outlook): PresetChoice[] {
  return PRESETS.flatMap((preset) => {
    const plain = { preset, keepSmallerPages: false };
    return keepingSmallerPagesHelps(outlook, preset)
      ? [plain, { preset, keepSmallerPages: true }]
      : [plain];
  });
}

function mildestThatFits(outlook: Outlook, targetBytes: number): PresetChoice | undefined {
  return choices(outlook).find(
    (choice) => forecastVerdict(outlook, choice, targetBytes) === "fits",
  );
}

/** The recommendation goes by size alone, so it stands only where measuring agrees with it. */
export function bearsOutRecommendation(
  outlook: Outlook,
  recommended: Preset,
  targetBytes: number,
): boolean {
  const choice = { preset: recommended, keepSmallerPages: false };
  return isSameChoice(choice, mildestThatFits(outlook, targetBytes) ?? null);
}

/** Where pictures cost something and still weigh more: the mildest choice that beats them. */
export function smallerWithoutLosses(
  { sourceBytes, forecast }: Outlook,
  choice: PresetChoice,
): PresetChoice | null {
  const { bytes, losses } = forecastFor(forecast, choice);
  const milder = TEXT_KEEPING_CHOICES.find((other) => {
    const measured = forecastFor(forecast, other);
    return measured.bytes < Math.min(bytes, sourceBytes) && measured.losses.length < losses.length;
  });
  return milder ?? null;
}

export interface NoGainAdvice {
  /** Whether a stronger preset helps, would not, or does not exist. */
  stronger: "helps" | "wouldNotHelp" | "none";
  /** Null when no preset helps. */
  choice: PresetChoice | null;
}

export function noGainAdvice(outlook: Outlook, tried: PresetChoice): NoGainAdvice {
  const helps = (choice: PresetChoice, gain?: number): boolean =>
    isWorthwhile(outlook.sourceBytes, forecastFor(outlook.forecast, choice).bytes, gain);
  const strongerPresets = PRESETS.slice(PRESETS.indexOf(tried.preset) + 1);
  const strongerChoice = strongerPresets
    .map((preset) => ({ preset, keepSmallerPages: tried.keepSmallerPages }))
    .find((choice) => helps(choice));
  if (strongerChoice) {
    return { stronger: "helps", choice: strongerChoice };
  }
  const untried = choices(outlook).filter((choice) => !isSameChoice(choice, tried));
  const choice =
    untried.find((other) => helps(other)) ??
    untried.find((other) => other.preset === "best" && helps(other, WORTHWHILE_LOSSLESS_GAIN));
  return { stronger: strongerPresets.length > 0 ? "wouldNotHelp" : "none", choice: choice ?? null };
}

/** What is left when Fit cannot reach its target. Each is null where it would not work. */
export interface WaysOn {
  /** A larger target, which Fit can reach. */
  least: Target | null;
  /** A preset that loses no text, and whose copy can then be split at the target. */
  beforeSplit: PresetChoice | null;
  /** A preset that reaches the target with pictures. */
  pictures: PresetChoice | null;
}

interface OutOfReach extends AnalysedSource {
  targetBytes: number;
  leastBytes: number;
  /** A copy that is there already, and can be split as it is. */
  made?: { choice: PresetChoice | null; bytes: number };
}

export function waysOn(
  outlook: Outlook | null,
  { source, analysis, targetBytes, leastBytes, made }: OutOfReach,
): WaysOn {
  const { sizeBytes, pageCount } = source;
  const least = leastBytes < (made?.bytes ?? sizeBytes) ? leastTarget(leastBytes) : null;
  // A shell's content is not on its pages, so neither parts nor pictures would hold it.
  if (!outlook || analysis.traits.shell) {
    return { least, beforeSplit: null, pictures: null };
  }
  const splits = (bytes: number): boolean =>
    Math.min(bytes, sizeBytes) / pageCount <= targetBytes * MEAN_PAGE_SHARE;
  const untried = (choice?: PresetChoice): PresetChoice | null =>
    choice && !isSameChoice(choice, made?.choice ?? null) ? choice : null;
  const beforeSplit = TEXT_KEEPING_CHOICES.find((choice) =>
    splits(forecastFor(outlook.forecast, choice).bytes),
  );
  return {
    least,
    beforeSplit: made && splits(made.bytes) ? null : untried(beforeSplit),
    pictures: untried(mildestThatFits(outlook, targetBytes)),
  };
}

/** A run that could not fit knows better than any forecast, of every target under its least size. */
export function fitRuledOut(
  records: readonly { job: Pick<Job, "sourceId" | "error"> }[],
  sourceId: string,
  targetBytes: number,
): FitForecast | null {
  const leastBytes = records
    .map(({ job }) => (job.sourceId === sourceId ? leastBytesIn(job.error) : null))
    .find((bytes) => bytes !== null);
  if (leastBytes === undefined || leastBytes <= targetBytes) {
    return null;
  }
  return {
    verdict: "over",
    bytes: leastBytes,
    isExact: true,
    imageDpi: null,
    usesLayers: false,
    leastBytes,
  };
}

/** The size that Fit can reach, where it is measured not to reach its target. */
export function leastBytesOf(fit: FitForecast | null): number | null {
  return fit?.verdict === "over" ? fit.leastBytes : null;
}

/** Why a selected preset will not fit or will not help. */
export type PresetNote =
  | { kind: "over" }
  | { kind: "noGain"; instead: PresetChoice | null }
  | { kind: "needlessLosses"; instead: PresetChoice };

export function presetNote(
  outlook: Outlook,
  selected: PresetChoice,
  targetBytes: number,
): PresetNote | null {
  if (forecastVerdict(outlook, selected, targetBytes) === "over") {
    return { kind: "over" };
  }
  if (isNoGain(outlook.sourceBytes, forecastFor(outlook.forecast, selected).bytes)) {
    return { kind: "noGain", instead: noGainAdvice(outlook, selected).choice };
  }
  const instead = smallerWithoutLosses(outlook, selected);
  return instead && { kind: "needlessLosses", instead };
}
