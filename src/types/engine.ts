/** The one interface behind which all PDF work sits. Every failure is a PrepError. */
import type { ComparedCopy, Comparison } from "./comparison";
import type { BakeTarget, FieldChange } from "./fieldChanges";
import type { FitForecast, Forecast } from "./forecast";
import type { MetadataReport } from "./metadataReport";
import type { Analysis, JobOptions, OutputFile, SourceDocument } from "./records";
import type { SplitJob, SplitOutcome } from "./split";
import type { Workflow } from "./vocabulary";

export interface PdfSource {
  path: string;
  /** Held in memory only: never in the store, a route, a file or a log. */
  password?: string;
  /**
   * A forecast may keep its work, in memory and scratch files, for the next call on this path. The
   * file must then stay as it is until `release`, a run or a split.
   */
  staysPrepared?: boolean;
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

/** Calls other than `run` and `split` reject with Cancelled when their signal aborts. None leaves a file unasked. */
export interface PdfEngine {
  /** Throws PasswordRequired when the file needs a password and none is given. */
  analyze(path: string, password?: string): Promise<Inspection>;
  run(
    job: EngineJob,
    onProgress: (progress: Progress) => void,
    signal: AbortSignal,
  ): Promise<RunOutcome>;
  /** Throws PageTooLarge, with the page's number, where a page does not fit alone. */
  split(
    job: SplitJob,
    onProgress: (progress: Progress) => void,
    signal: AbortSignal,
  ): Promise<SplitOutcome>;
  /** Measures each preset's size on a sample of the images and pages. */
  forecast(source: PdfSource, signal: AbortSignal): Promise<Forecast>;
  forecastFit(source: PdfSource, targetBytes: number, signal: AbortSignal): Promise<FitForecast>;
  /** Lets go of the document that stays prepared. */
  release(): Promise<void>;
  /** Its scratch files go when it is closed. */
  openComparison(source: PdfSource, copy: ComparedCopy, signal: AbortSignal): Promise<Comparison>;
  findMetadata(source: PdfSource, signal: AbortSignal): Promise<MetadataReport>;
  /** The fields that will stay live or look different once baked, in the order of their pages. */
  findFieldChanges(
    source: PdfSource,
    target: BakeTarget,
    signal: AbortSignal,
  ): Promise<FieldChange[]>;
}
