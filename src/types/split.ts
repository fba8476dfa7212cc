/** Cutting a PDF into parts that each fit a size. All of it is plain data, so a worker can take it. */
import type { PdfSource, WrittenCopy } from "./engine";

export interface SplitJob {
  source: PdfSource;
  maxBytes: number;
  signatureWarningAccepted: boolean;
  /** Where the parts are written and checked; on the same volume as `outputFolder`. */
  partialFolder: string;
  /** Where the parts appear once all are whole, as 1.pdf, 2.pdf and so on. `partNames` names them. */
  outputFolder: string;
}

export interface WrittenPart {
  path: string;
  copy: WrittenCopy;
  /** Of the source, from 1. */
  firstPage: number;
  lastPage: number;
}

/** The parts are in the order of their pages. */
export type SplitOutcome = { state: "succeeded"; parts: WrittenPart[] } | { state: "cancelled" };
