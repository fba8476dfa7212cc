import { readContent } from "./content";
import type { PdfDocument } from "./document";
import { streamAt } from "./objects";

/** The part of PDF/A (ISO 19005) that the document's XMP claims, if any. */
export async function archivalPart({ catalog, pacer }: PdfDocument): Promise<number | undefined> {
  const xmp = streamAt(catalog, "Metadata");
  const part =
    xmp && /pdfaid:part\s*(?:=\s*["']|>)\s*(\d)/.exec((await readContent([xmp], pacer)).text)?.[1];
  return part ? Number(part) : undefined;
}
