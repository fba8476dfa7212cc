/** Files that are embedded in the document (ISO 32000-2, 7.11.4), and the e-invoice among them. */
import { PDFDict } from "@cantoo/pdf-lib";
import type { PdfDocument } from "./document";
import { walk } from "./graph";
import { dictAt, key, streamAt, textAt } from "./objects";
import { type Namespace, xmpValues } from "./xmp";

/** The entries of a file specification that name the file, the most faithful first. */
export const FILE_NAME_KEYS = ["UF", "F", "Unix", "DOS", "Mac"];
/** Factur-X, each version of ZUGFeRD, and Order-X. */
export const E_INVOICE: Namespace = { uri: /^urn:(factur-x|zugferd|ferd):pdfa:/i };
const INVOICE_NAME = /^(factur-x|zugferd-invoice|xrechnung|order-x)\.xml$/i;

export function isEmbeddedFile(specification: PDFDict | undefined): boolean {
  const files = dictAt(specification, "EF");
  return !!files && FILE_NAME_KEYS.some((name) => streamAt(files, name));
}

export function fileNameOf(specification: PDFDict): string {
  return FILE_NAME_KEYS.map((name) => textAt(specification, name)).find(Boolean) ?? "";
}

/** The files that belong to the document as a whole. */
export async function documentAttachments(pdf: PdfDocument): Promise<PDFDict[]> {
  const found: PDFDict[] = [];
  const listed = dictAt(pdf.catalog, "Names")?.get(key("EmbeddedFiles"));
  await walk(pdf, [pdf.catalog.get(key("AF")), listed], {
    enter({ object }) {
      const isFile = object instanceof PDFDict && isEmbeddedFile(object);
      if (isFile) {
        found.push(object);
      }
      return !isFile;
    },
  });
  return found;
}

/** The XML that is the legal invoice, of which the pages are a copy. A file may list it twice. */
export async function invoiceFiles(pdf: PdfDocument, xmp: string): Promise<PDFDict[]> {
  const [declared] = xmpValues(xmp, E_INVOICE, "DocumentFileName");
  return (await documentAttachments(pdf)).filter(
    (file) => fileNameOf(file) === declared || INVOICE_NAME.test(fileNameOf(file)),
  );
}
