/** The one interface behind which all PDF work sits. Every failure is a PrepError. */
import type { BakeTarget, FieldChange } from "./fieldChanges";
import type { Forecast } from "./forecast";
import type { MetadataReport } from "./metadataReport";
import type { Analysis, JobOptions, OutputFile, SourceDocument } from "./records";
import type { Preset, Workflow } from "./vocabulary";

export interface PdfSource {
  path: string;
  /** Held in memory only: never in the store, a route, a file or a log. */
  password?: string;
}

/** What `analyze` measures. src/rules turns it into verdicts. */
export type Inspection = Omit<
  SourceDocument,
  "id" | "originalName" | "sandboxPath" | "importedAt"
> &
  Pick<Analysis, "imagePageRatio" | "textCharsPerPage" | "traits">;

export interface EngineJob {
  source: PdfSource;
  workflow: Workflow;
  options: JobOptions;
  /** Where the copy is written and checked; on the same volume as `outputPath`. */
  partialPath: string;
  /** Where the copy appears once it is whole. */
  outputPath: string;
}

export interface Progress {
  /** Of the whole job, from 0 to 1; it never falls. */
  fraction: number;
  /** The page being worked on, from 1; it never falls. */
  page: number;
  pageCount: number;
}

export type WrittenCopy = Omit<OutputFile, "jobId" | "path" | "name">;
export type RunOutcome = { state: "succeeded"; copy: WrittenCopy } | { state: "cancelled" };

/** What to hold beside the original: a preset's result in advance, or a page of a real output. */
export type SampleSubject =
  { preset: Preset; keepSmallerPages: boolean } | { outputPath: string; page: number };

/** The same enlarged piece of a page twice, as JPEGs of one size. */
export interface Sample {
  /** From 1. */
  pageNumber: number;
  width: number;
  height: number;
  before: Uint8Array;
  after: Uint8Array;
}

/** Calls other than `run` reject with Cancelled when their signal aborts. None leaves a file. */
export interface PdfEngine {
  /** Throws PasswordRequired when the file needs a password and none is given. */
  analyze(path: string, password?: string): Promise<Inspection>;
  run(
    job: EngineJob,
    onProgress: (progress: Progress) => void,
    signal: AbortSignal,
  ): Promise<RunOutcome>;
  /** Measures each preset's size on a few really rendered pages. */
  forecast(source: PdfSource, signal: AbortSignal): Promise<Forecast>;
  /** Null when the preset would turn no page into a picture. */
  sample(source: PdfSource, subject: SampleSubject, signal: AbortSignal): Promise<Sample | null>;
  findMetadata(source: PdfSource, signal: AbortSignal): Promise<MetadataReport>;
  /** The fields that will stay live or look different once baked, in the order of their pages. */
  findFieldChanges(
    source: PdfSource,
    target: BakeTarget,
    signal: AbortSignal,
  ): Promise<FieldChange[]>;
}
