/** The data model. Each record is declared once, as the schema that reads it back from storage. */
import { z } from "zod";
import {
  CONTENT_TYPES,
  JOB_STATES,
  LIMITATIONS,
  PICTURE_LOSSES,
  PRESETS,
  SHELLS,
  SIZE_HINTS,
  WORKFLOWS,
} from "./vocabulary";

const count = z.number().int().nonnegative();
const ratio = z.number().min(0).max(1);

/** What the advisors know of a file beyond its counts. It holds nothing of the document's text. */
const traitsSchema = z.object({
  /** Adds up to the file's size. `pictures` weighs its images: the command's JSON has this name. */
  bytes: z.object({ pictures: count, fonts: count, content: count, other: count }),
  /** Scanned pages with invisible, searchable text behind them. */
  isSearchableScan: z.boolean(),
  /** Scanned pages of one bit per pixel, which a JPEG seldom beats. */
  isBlackAndWhiteScan: z.boolean(),
  isPhonePhotos: z.boolean(),
  hasLinks: z.boolean(),
  isTagged: z.boolean(),
  /** Fields with no value, signature boxes and push buttons left out. */
  emptyFieldCount: count,
  emptySignatureCount: count,
  shell: z.enum(SHELLS).nullable(),
});
export type Traits = z.infer<typeof traitsSchema>;

export const sourceDocumentSchema = z.object({
  id: z.string(),
  originalName: z.string(),
  /** Relative to the app's folder, which iOS moves at every update. */
  sandboxPath: z.string(),
  sizeBytes: count,
  pageCount: count,
  isEncrypted: z.boolean(),
  needsOpenPassword: z.boolean(),
  hasRestrictions: z.boolean(),
  hasSignature: z.boolean(),
  formFieldCount: count,
  annotationCount: count,
  importedAt: z.iso.datetime(),
});
export type SourceDocument = z.infer<typeof sourceDocumentSchema>;

export const analysisSchema = z.object({
  sourceId: z.string(),
  contentType: z.enum(CONTENT_TYPES),
  imagePageRatio: ratio,
  textCharsPerPage: z.number().nonnegative(),
  sizeHints: z.array(z.enum(SIZE_HINTS)),
  recommendedPreset: z.enum(PRESETS).nullable(),
  traits: traitsSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

/** The size that a job's copy should stay within, and where that size came from. */
const targetSchema = z.object({
  kind: z.enum(["emailLimit", "uploadLimit", "custom"]),
  bytes: z.number().int().positive(),
});

const jobOptionsSchema = z.object({
  preset: z.enum(PRESETS).nullable(),
  /** Null: the lower of the two limits in Settings applies. */
  target: targetSchema.nullable(),
  /** "Fit to a size" is chosen, and `preset` is null. */
  fitsTarget: z.boolean(),
  keepSmallerPages: z.boolean(),
  flatten: z.boolean(),
  stripMetadata: z.boolean(),
  removeRestrictions: z.boolean(),
  includeAnnotations: z.boolean(),
  allowRasterize: z.boolean(),
  signatureWarningAccepted: z.boolean(),
});
export type JobOptions = z.infer<typeof jobOptionsSchema>;

export const jobSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  parentJobId: z.string().nullable(),
  workflow: z.enum(WORKFLOWS),
  options: jobOptionsSchema,
  state: z.enum(JOB_STATES),
  progress: ratio,
  /** A PrepError's message, which `PrepError.from` reads back. */
  error: z.string().nullable(),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
});
export type Job = z.infer<typeof jobSchema>;

/** Split is a next step and no workflow. Of the options it reads the target and the signature warning. */
export const splitJobSchema = jobSchema.extend({ workflow: z.literal("split") });

export const outputFileSchema = z.object({
  jobId: z.string(),
  path: z.string(),
  name: z.string(),
  sizeBytes: count,
  pageCount: count,
  rasterized: z.boolean(),
  limitations: z.array(z.enum(LIMITATIONS)),
  /** How many pages this job turned into pictures. */
  picturePageCount: count,
  /** What pages really had to lose as pictures, an earlier job's too. Null where 1.0.0 made the copy. */
  pictureLosses: z.array(z.enum(PICTURE_LOSSES)).nullable().default(null),
  /** The index of the page that changed most, where "Before and after" starts. */
  samplePage: count.nullable(),
});
export type OutputFile = z.infer<typeof outputFileSchema>;
