/** A job has one target, and every verdict refers to it. */
import type { CompressGoal } from "@/types/compressGoal";
import type { JobOptions } from "@/types/records";
import { megabytesToBytes, type SizeLimits, tighterLimit } from "./sizes";

export type Target = NonNullable<JobOptions["target"]>;

/** The one that was chosen, or else the lower of the two limits. */
export function targetOf({ target }: Pick<JobOptions, "target">, limits: SizeLimits): Target {
  const limit = tighterLimit(limits);
  const kind = limit === "emailLimitMB" ? "emailLimit" : "uploadLimit";
  return target ?? { kind, bytes: megabytesToBytes(limits[limit]) };
}

export function compressGoal(options: JobOptions, limits: SizeLimits): CompressGoal {
  const { preset, keepSmallerPages, fitsTarget } = options;
  return fitsTarget
    ? { targetBytes: targetOf(options, limits).bytes }
    : { preset: preset ?? "best", keepSmallerPages };
}
