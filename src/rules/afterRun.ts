/** What to say of a finished copy, and what can be done with it next. */
import type { WrittenCopy } from "@/types/engine";
import type { Job } from "@/types/records";
import {
  type Limitation,
  LIMITATIONS,
  PICTURE_LOSSES,
  type PictureLoss,
  REMOVALS,
} from "@/types/vocabulary";
import type { SizeLimits } from "./sizes";
import { limitTarget, type Target } from "./target";

type Losses = Pick<WrittenCopy, "rasterized" | "limitations" | "pictureLosses">;

/** A copy of a copy lacks whatever its parent lost. */
export function withInheritedLosses(copy: WrittenCopy, parent: Losses): WrittenCopy {
  const inherited = REMOVALS.filter((loss) => parent.limitations.includes(loss));
  const all = new Set<Limitation>([...copy.limitations, ...inherited]);
  const felt = new Set([...feltLosses(copy), ...feltLosses(parent)]);
  return {
    ...copy,
    rasterized: copy.rasterized || parent.rasterized,
    limitations: LIMITATIONS.filter((limitation) => all.has(limitation)),
    pictureLosses: PICTURE_LOSSES.filter((loss) => felt.has(loss)),
  };
}

/** What pages really lost as pictures. Release 1.0.0 did not record it, so its copies count all six. */
export function feltLosses({ rasterized, pictureLosses }: Losses): readonly PictureLoss[] {
  return pictureLosses ?? (rasterized ? PICTURE_LOSSES : []);
}

/** What "Compress this output" aims at: the job's target, or else the e-mail limit. Null within both. */
export function compressionTarget(
  copy: WrittenCopy,
  target: Target,
  limits: SizeLimits,
): Target | null {
  return (
    [target, limitTarget("emailLimit", limits)].find(({ bytes }) => copy.sizeBytes > bytes) ?? null
  );
}

/** These come about only on request, in this job or in the one that it continues. */
const REQUESTED: Limitation[] = [
  "protectionRemoved",
  "fieldsFlattened",
  "markupsFlattened",
  "scriptsRemoved",
  "attachmentsRemoved",
  "invoiceKept",
];
const REQUESTED_BY_CORRECTION: Limitation[] = ["signaturesRemoved", "signatureBoxesRemoved"];
/** What nobody is surprised by. */
const EXPECTED: Limitation[] = ["imagesShrunk", "passwordKept", "restrictionsKept"];

/** What was asked for is done, and no warning. */
export function standingOf(
  limitation: Limitation,
  { workflow }: Pick<Job, "workflow">,
): "requested" | "expected" | "warning" {
  const requested =
    workflow === "correction" ? [...REQUESTED, ...REQUESTED_BY_CORRECTION] : REQUESTED;
  if (requested.includes(limitation)) {
    return "requested";
  }
  return EXPECTED.includes(limitation) ? "expected" : "warning";
}

const BLOCKING = ["passwordKept", "restrictionsKept", "fieldsKept", "activeContentKept"] as const;
export type UploadBlocker = (typeof BLOCKING)[number] | "fieldsStayLive" | "portfolioKept";

/** Those that Result does not already give as a portal's blocker, or as a loss of pictures. */
export function otherLimitations(
  copy: WrittenCopy,
  { workflow }: Pick<Job, "workflow">,
): Limitation[] {
  const said: Limitation[] = [
    ...PICTURE_LOSSES,
    ...(workflow === "signingReady" ? BLOCKING : []),
    ...(feltLosses(copy).includes("signaturesLost") ? (["signaturesRemoved"] as const) : []),
  ];
  return copy.limitations.filter((limitation) => !said.includes(limitation));
}

/** What keeps the usual cure for a blocker from working on this file. */
interface Obstacles {
  hasUndrawableFields?: boolean;
  isPortfolio?: boolean;
}

/** What a signing portal may still refuse in a signing-ready copy, its size aside. */
export function uploadBlockers(
  copy: WrittenCopy,
  { hasUndrawableFields, isPortfolio }: Obstacles = {},
): UploadBlocker[] {
  return BLOCKING.filter((kept) => copy.limitations.includes(kept)).map((kept) => {
    if (
      kept === "fieldsKept" &&
      (hasUndrawableFields || copy.limitations.includes("someStayLive"))
    ) {
      return "fieldsStayLive";
    }
    return kept === "activeContentKept" && isPortfolio ? "portfolioKept" : kept;
  });
}
