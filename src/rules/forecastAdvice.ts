/** What the measured forecast says: whether a choice fits, and which one to take instead. */
import type { ChoiceForecast, Forecast } from "@/types/forecast";
import { type Preset, PRESETS } from "@/types/vocabulary";
import { recommendedPreset } from "./sizeAdvisor";
import { exceeds, type SizeLimits, tighterLimit } from "./sizes";

/** A smaller saving is not worth a suggestion. */
const WORTHWHILE_GAIN = 0.1;

export interface Choice {
  preset: Preset;
  keepSmallerPages: boolean;
}

export interface Outlook {
  sourceBytes: number;
  forecast: Forecast;
  limits: SizeLimits;
}

export type Fit = "fits" | "mayFit" | "over";

export function forecastFor(
  forecast: Forecast,
  { preset, keepSmallerPages }: Choice,
): ChoiceForecast {
  return keepSmallerPages ? forecast[preset].keepingSmallerPages : forecast[preset];
}

/** What the choice would write; a run hands back the source's bytes when that is no smaller. */
export function forecastBytes(forecast: Forecast, choice: Choice): number {
  return forecastFor(forecast, choice).bytes;
}

export function isNoGain(sourceBytes: number, outputBytes: number): boolean {
  return outputBytes >= sourceBytes;
}

export function forecastFit(
  { sourceBytes, forecast }: Outlook,
  choice: Choice,
  limitMB: number,
): Fit {
  const { bytes, marginBytes: margin } = forecastFor(forecast, choice);
  if (!exceeds(Math.min(bytes + margin, sourceBytes), limitMB)) return "fits";
  return exceeds(bytes - margin, limitMB) ? "over" : "mayFit";
}

/** True when pictures would cost the text and still not beat the lossless preset. */
export function bestIsSmaller({ sourceBytes, forecast }: Outlook, choice: Choice): boolean {
  const best = forecast.best.bytes;
  const makesPictures = forecast[choice.preset].picturePageCount > 0;
  return makesPictures && !isNoGain(sourceBytes, best) && best < forecastBytes(forecast, choice);
}

export function keepingSmallerPagesHelps(
  { sourceBytes, forecast }: Outlook,
  preset: Preset,
): boolean {
  const { bytes, keepingSmallerPages } = forecast[preset];
  return isWorthwhile(Math.min(bytes, sourceBytes), keepingSmallerPages.bytes);
}

function isWorthwhile(fromBytes: number, toBytes: number): boolean {
  return toBytes <= fromBytes * (1 - WORTHWHILE_GAIN);
}

/** Every choice that differs from the others, from the mildest to the strongest. */
function choices(outlook: Outlook): Choice[] {
  return PRESETS.flatMap((preset) => {
    const plain = { preset, keepSmallerPages: false };
    return keepingSmallerPagesHelps(outlook, preset)
      ? [plain, { preset, keepSmallerPages: true }]
      : [plain];
  });
}

function smallest(forecast: Forecast, among: Choice[]): Choice {
  return among.reduce((a, b) => (forecastBytes(forecast, b) < forecastBytes(forecast, a) ? b : a));
}

export interface SecondOpinion {
  /**
   * `milderFits`: a gentler choice than the recommended preset is enough.
   * `otherFits`: the recommended preset does not fit, and this choice does, or may.
   * `noneFits`: this choice comes closest.
   */
  kind: "milderFits" | "otherFits" | "noneFits";
  choice: Choice;
  /** The tighter of the two limits, which the advice aims at. */
  limit: keyof SizeLimits;
}

/** Null when the forecast agrees with the recommended preset. */
export function secondOpinion(outlook: Outlook): SecondOpinion | null {
  const { limits } = outlook;
  const limit = tighterLimit(limits);
  const all = choices(outlook);
  const mildestThat = (fit: Fit): Choice | undefined =>
    all.find((choice) => forecastFit(outlook, choice, limits[limit]) === fit);
  const choice = mildestThat("fits") ?? mildestThat("mayFit");
  if (!choice) return { kind: "noneFits", choice: smallest(outlook.forecast, all), limit };

  const recommended = recommendedPreset(outlook.sourceBytes, limits);
  // A preset that makes no picture of this file is Best under another name.
  const isBestToo =
    choice.preset === "best" && outlook.forecast[recommended].picturePageCount === 0;
  if (isBestToo || (choice.preset === recommended && !choice.keepSmallerPages)) return null;
  const isMilder = PRESETS.indexOf(choice.preset) < PRESETS.indexOf(recommended);
  return { kind: isMilder ? "milderFits" : "otherFits", choice, limit };
}

export interface NoGainAdvice {
  /** Whether a stronger preset helps, would not, or does not exist. */
  stronger: "helps" | "wouldNotHelp" | "none";
  /** Null when no preset helps: what is left is to split or rescan the document. */
  choice: Choice | null;
}

export function noGainAdvice(outlook: Outlook, tried: Choice): NoGainAdvice {
  const helps = (choice: Choice): boolean =>
    isWorthwhile(outlook.sourceBytes, forecastBytes(outlook.forecast, choice));
  const strongerPresets = PRESETS.slice(PRESETS.indexOf(tried.preset) + 1);
  const strongerChoice = strongerPresets
    .map((preset) => ({ preset, keepSmallerPages: tried.keepSmallerPages }))
    .find(helps);
  if (strongerChoice) return { stronger: "helps", choice: strongerChoice };

  const untried = choices(outlook).filter(
    ({ preset, keepSmallerPages }) =>
      preset !== tried.preset || keepSmallerPages !== tried.keepSmallerPages,
  );
  // Best loses nothing, so even a few percent from it are worth a tap.
  const bestHelps = outlook.forecast.best.bytes <= outlook.sourceBytes * 0.98;
  const choice =
    untried.find(helps) ?? untried.find(({ preset }) => preset === "best" && bestHelps);
  return { stronger: strongerPresets.length > 0 ? "wouldNotHelp" : "none", choice: choice ?? null };
}
