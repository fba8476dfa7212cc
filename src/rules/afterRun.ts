/** What to say of a finished copy, and what can be done with it next. */
import type { WrittenCopy } from "@/types/engine";
import { type Limitation, LIMITATIONS, REMOVALS, type Workflow } from "@/types/vocabulary";
import { isNoGain } from "./forecastAdvice";
import { exceeds, type SizeLimits } from "./sizes";

/** A copy of a copy lacks whatever its parent lost. */
export function withInheritedLosses(
  copy: WrittenCopy,
  parent: Pick<WrittenCopy, "rasterized" | "limitations">,
): WrittenCopy {
  const inherited = REMOVALS.filter((loss) => parent.limitations.includes(loss));
  const all = new Set<Limitation>([...copy.limitations, ...inherited]);
  return {
    ...copy,
    rasterized: copy.rasterized || parent.rasterized,
    limitations: LIMITATIONS.filter((limitation) => all.has(limitation)),
  };
}

export function offersCompression(copy: WrittenCopy, limits: SizeLimits): boolean {
  return exceeds(copy.sizeBytes, limits.emailLimitMB);
}

/**
 * No picture of a picture: after a compress job that rasterized, or gained nothing, compress starts
 * from that job's own source. Any other workflow's copy is the point of its job, and is kept.
 */
export function compressesFromSource(
  workflow: Workflow,
  sourceBytes: number,
  copy: WrittenCopy,
): boolean {
  return (
    workflow === "compress" && (copy.picturePageCount > 0 || isNoGain(sourceBytes, copy.sizeBytes))
  );
}

const BLOCKING = ["passwordKept", "restrictionsKept", "fieldsKept", "activeContentKept"] as const;
export type UploadBlocker =
  (typeof BLOCKING)[number] | "fieldsStayLive" | "portfolioKept" | "overUploadLimit";

/** What keeps the usual cure for a blocker from working on this file. */
interface Obstacles {
  hasUndrawableFields?: boolean;
  isPortfolio?: boolean;
}

/** What a signing portal may still refuse in a signing-ready copy. */
export function uploadBlockers(
  copy: WrittenCopy,
  limits: SizeLimits,
  { hasUndrawableFields, isPortfolio }: Obstacles = {},
): UploadBlocker[] {
  const blockers = BLOCKING.filter((kept) => copy.limitations.includes(kept)).map(
    (kept): UploadBlocker => {
      if (
        kept === "fieldsKept" &&
        (hasUndrawableFields || copy.limitations.includes("someStayLive"))
      ) {
        return "fieldsStayLive";
      }
      return kept === "activeContentKept" && isPortfolio ? "portfolioKept" : kept;
    },
  );
  return exceeds(copy.sizeBytes, limits.uploadLimitMB)
    ? [...blockers, "overUploadLimit"]
    : blockers;
}
