/** What every drawing routine is handed, and what it hands back. */
import type { PDFContext, PDFDict, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import type { Box } from "@/engine/pdf/geometry";
import type { Pacer } from "@/engine/pdf/pacer";
import type { Typefaces } from "./text/typefaces";

export type Appearance =
  /** A form XObject, whose BBox × Matrix is fitted to the Rect (ISO 32000-2, 12.5.5). */
  | { kind: "stored"; form: PDFRef }
  /** `rect` stands in for the Rect, which a markup's geometry may lie outside of. */
  | { kind: "drawn"; form: PDFRef; rect: Box }
  /** A viewer shows nothing here. */
  | { kind: "blank" }
  /** Something would show, and we cannot draw it faithfully: the annotation stays live. */
  | { kind: "undrawable" };

export const BLANK: Appearance = { kind: "blank" };
export const UNDRAWABLE: Appearance = { kind: "undrawable" };

export interface DrawingTools {
  context: PDFContext;
  acroForm: PDFDict | undefined;
  typefaces: Typefaces;
  pacer: Pacer;
  /** The decoded bytes. */
  readStream(stream: PDFStream): Promise<Uint8Array>;
}
