/** What every drawing routine is handed, and what it hands back. */
import type { PDFContext, PDFDict, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { collect } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
import { decodedChunks } from "@/engine/pdf/filters";
import type { Box } from "@/engine/pdf/geometry";
import type { Pacer } from "@/engine/pdf/pacer";
import type { FieldChangeKind } from "@/types/fieldChanges";
import type { Typefaces } from "./text/typefaces";

export type Appearance =
  /** A form XObject, whose BBox × Matrix is fitted to the Rect (ISO 32000-2, 12.5.5). */
  (
    | { kind: "stored"; form: PDFRef }
    /** `rect` stands in for the Rect, which a markup's geometry may lie outside of. */
    | { kind: "drawn"; form: PDFRef; rect: Box }
    /** A viewer shows nothing here. */
    | { kind: "blank" }
    /** Something would show, and we cannot draw it faithfully: the annotation stays live. */
    | { kind: "undrawable" }
  ) & {
    /** How it differs from what the annotation shows now. */
    change?: FieldChangeKind;
  };

export const BLANK: Appearance = { kind: "blank" };
export const UNDRAWABLE: Appearance = { kind: "undrawable", change: "staysLive" };

export function withChange(appearance: Appearance, change: FieldChangeKind): Appearance {
  return appearance.kind === "undrawable" ? appearance : { ...appearance, change };
}

export interface FileTools {
  context: PDFContext;
  acroForm: PDFDict | undefined;
  pacer: Pacer;
  /** The decoded bytes. */
  readStream(stream: PDFStream): Promise<Uint8Array>;
}

export interface DrawingTools extends FileTools {
  typefaces: Typefaces;
}

export function fileToolsOf(pdf: PdfDocument): FileTools {
  const { context, pacer } = pdf;
  return {
    context,
    pacer,
    acroForm: acroFormOf(pdf),
    readStream: (stream) => collect(decodedChunks(stream), pacer),
  };
}
