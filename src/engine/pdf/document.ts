/** An open PDF, as steps edit it and the writer saves it. */
import type { PDFContext, PDFDict, PDFObject, PDFRef } from "@cantoo/pdf-lib";
import type { ObjectSet } from "./objectSet";
import type { Pacer } from "./pacer";
import type { Security } from "./security/handler";

export interface Page {
  /** From 0. */
  index: number;
  ref: PDFRef;
  /** Holds its own boxes, rotation and resources: nothing is left to inherit. */
  dict: PDFDict;
}

/** What the writer needs. It saves whatever can be reached from the trailer. */
export interface Writable {
  context: PDFContext;
  pacer: Pacer;
  /** Root, and Info, ID and Encrypt where there are any. */
  trailer: PDFDict;
  /** Set while the copy is to be encrypted with the source's key. */
  security: Security | undefined;
  version: string;
  /** Written as before PDF 1.5: no object streams, and a table for an index. */
  isClassic: boolean;
  /** Objects that are gone for good: the writer leaves them out wherever they are still named. */
  discarded: ObjectSet;
}

export interface PdfDocument extends Writable {
  catalog: PDFDict;
  /** It claims some part of PDF/A. */
  isArchival: boolean;
  pages: Page[];
  sizeBytes: number;
  hasEarlierRevisions: boolean;
  /**
   * The file's own bytes do not read without repair. Objects are read on demand, so this covers
   * every reachable one only once the writer has begun to write.
   */
  readonly wasRepaired: boolean;
  /** Every reference to an indirect object leads to its successor from now on. */
  replace(object: PDFObject, successor: PDFObject): void;
  /** Undoes `replace`. */
  restore(object: PDFObject): void;
  /** True for a reference to an object that should be in the file and cannot be read. */
  isLost(value: PDFObject | undefined): boolean;
  /** Lost to damage for certain. Careless editors also leave references that merely dangle. */
  isDestroyed(value: PDFObject | undefined): boolean;
}
