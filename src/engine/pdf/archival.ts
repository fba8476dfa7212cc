/** The standards that a document's XMP claims: PDF/A (ISO 19005) and PDF/UA (ISO 14289). */
import type { PdfDocument } from "./document";
import { type Namespace, readXmp, xmpValues } from "./xmp";

export const PDF_A: Namespace = { uri: /aiim\.org\/pdfa\/ns\/id/, usualPrefix: "pdfaid" };
/** With the PDF Association's declarations, by which a file claims to be well tagged. */
export const PDF_UA: Namespace = {
  uri: /aiim\.org\/pdfua\/ns\/id|pdfa\.org\/declarations/,
  usualPrefix: "pdfuaid",
};

export interface Claims {
  archivalPart: number | undefined;
  /** A asks for tags, and F for an attached file. */
  archivalLevel: string | undefined;
  isAccessible: boolean;
}

export function claimsIn(xmp: string): Claims {
  return {
    archivalPart: Number(xmpValues(xmp, PDF_A, "part")[0]) || undefined,
    archivalLevel: xmpValues(xmp, PDF_A, "conformance")[0]?.toUpperCase(),
    isAccessible: ["part", "conformsTo"].some((name) => xmpValues(xmp, PDF_UA, name).length > 0),
  };
}

export async function archivalPart(pdf: PdfDocument): Promise<number | undefined> {
  return claimsIn(await readXmp(pdf)).archivalPart;
}
