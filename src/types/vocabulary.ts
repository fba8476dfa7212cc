/** The closed lists of the product. Add a value here and the type checker names the rest. */

/** From the mildest to the strongest. */
export const PRESETS = ["best", "balanced", "smallLegible", "smallest"] as const;
export type Preset = (typeof PRESETS)[number];

export const WORKFLOWS = ["signingReady", "correction", "compress", "flatten", "metadata"] as const;
export type Workflow = (typeof WORKFLOWS)[number];

export const CONTENT_TYPES = ["textVector", "scanned", "form", "annotated", "mixed"] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const JOB_STATES = ["pending", "running", "succeeded", "failed", "cancelled"] as const;

export const SIZE_HINTS = ["overEmailLimit", "overUploadLimit", "heavyPages"] as const;
export type SizeHint = (typeof SIZE_HINTS)[number];

/** A file whose pages are only a cover for content that is stored another way. */
export const SHELLS = ["dynamicXfa", "portfolio"] as const;
export type Shell = (typeof SHELLS)[number];

/** What a page gives up when it becomes a picture. */
export const PICTURE_LOSSES = [
  "textLost",
  "linksLost",
  "formsLost",
  "annotationsLost",
  "accessibilityLost",
  "signaturesLost",
] as const;
export type PictureLoss = (typeof PICTURE_LOSSES)[number];

/** What a workflow took away for good: a copy of the copy lacks it too. */
export const REMOVALS = [
  ...PICTURE_LOSSES,
  "imagesShrunk",
  "signaturesRemoved",
  "signatureBoxesRemoved",
  "usageRightsRemoved",
  "protectionRemoved",
  "fieldsFlattened",
  "markupsFlattened",
  "commentsLost",
  "layersLost",
  "xfaRemoved",
  "attachmentsRemoved",
  "invoiceRemoved",
  "scriptsRemoved",
  "localLinksCut",
  "linksBetweenPartsLost",
  "calculationsStopped",
  "attachmentsInFirstPart",
  "claimWithdrawn",
  "notRedaction",
  "damagedPagesPictured",
] as const;

/** What is still in a copy: the next workflow may change it. */
const LEFTOVERS = [
  "passwordKept",
  "restrictionsKept",
  "fieldsKept",
  "activeContentKept",
  "invoiceKept",
  "someStayLive",
  "pagesKeptForFonts",
] as const;

export const LIMITATIONS = [...REMOVALS, ...LEFTOVERS] as const;
export type Limitation = (typeof LIMITATIONS)[number];
