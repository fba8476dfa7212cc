/** A job has one target, and every verdict refers to it. */
import type { CompressGoal, PresetChoice } from "@/types/compressGoal";
import { PrepError } from "@/types/errors";
import type { JobOptions } from "@/types/records";
import type { Preset } from "@/types/vocabulary";
import { presetSettings } from "./presets";
import { megabytesToBytes, type SizeLimits } from "./sizes";

export type Target = NonNullable<JobOptions["target"]>;

export const LIMIT_KINDS = ["emailLimit", "uploadLimit"] as const;
/** A size that is offered as a target has no more digits than these. */
const OFFERED_DIGITS = 3;

export function limitTarget(kind: (typeof LIMIT_KINDS)[number], limits: SizeLimits): Target {
  return { kind, bytes: megabytesToBytes(limits[`${kind}MB`]) };
}

/** The one that was chosen, or else the lower of the two limits. */
export function targetOf({ target }: Pick<JobOptions, "target">, limits: SizeLimits): Target {
  const lower = limits.uploadLimitMB < limits.emailLimitMB ? "uploadLimit" : "emailLimit";
  return target ?? limitTarget(lower, limits);
}

/** Until a job starts, a target that is one of the limits follows Settings. */
export function withPresentLimit(target: Target | null, limits: SizeLimits): Target | null {
  return target && target.kind !== "custom" ? limitTarget(target.kind, limits) : target;
}

/** The least size that Fit can reach, rounded up to one that is easy to read and to type. */
export function leastTarget(leastBytes: number): Target {
  const step = 10 ** Math.max(0, String(leastBytes).length - OFFERED_DIGITS);
  return { kind: "custom", bytes: Math.ceil(leastBytes / step) * step };
}

/** From a job's error. Null for any failure but a Fit that could not be had. */
export function leastBytesIn(error: string | null): number | null {
  const { name, detail } = PrepError.from(error);
  return name === "CannotFit" && detail ? Number(detail) : null;
}

export const FIT_OPTIONS = { fitsTarget: true, preset: null } as const;

export function presetOptions(choice: PresetChoice): Partial<JobOptions> {
  return { ...choice, fitsTarget: false };
}

export function picturesEveryPage(preset: Preset): boolean {
  return presetSettings({ preset, keepSmallerPages: false }).pictures === "all";
}

/** Only a preset that makes a picture of every page has smaller pages to keep. */
export function presetChoice(preset: Preset, keepSmallerPages: boolean): PresetChoice {
  return { preset, keepSmallerPages: keepSmallerPages && picturesEveryPage(preset) };
}

/** Null for Fit, and for any workflow but compress. */
export function choiceIn({ preset, keepSmallerPages }: JobOptions): PresetChoice | null {
  return preset && presetChoice(preset, keepSmallerPages);
}

export function compressGoal(options: JobOptions, limits: SizeLimits): CompressGoal {
  const { preset, keepSmallerPages, fitsTarget } = options;
  return fitsTarget
    ? { targetBytes: targetOf(options, limits).bytes }
    : { preset: preset ?? "best", keepSmallerPages };
}
