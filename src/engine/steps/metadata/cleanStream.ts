import { type PDFDict, type PDFRef, PDFStream } from "@cantoo/pdf-lib";
import type { Chunks } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import { deflated, type Filter, filtersOf, withFilters } from "@/engine/pdf/filters";
import { cleanInlinePhotos } from "./inlinePhotos";
import { cleanImageFile } from "./photoData";

const FLATE: Filter = { name: "FlateDecode" };
const TEXT_FILTERS = ["ASCIIHexDecode", "ASCII85Decode"];

export interface FoundStream {
  ref: PDFRef;
  isContent: boolean;
}

/** The stream without the photo data inside it, or undefined when it has none. */
export async function withoutPhotoData(
  { context, pacer }: PdfDocument,
  { ref, isContent }: FoundStream,
): Promise<{ stream: PDFStream; dict: PDFDict; chunks: Chunks } | undefined> {
  const stream = context.lookup(ref, PDFStream);
  const chunks = await (isContent ? cleanInlinePhotos : cleanImageFile)(stream, pacer);
  if (!chunks) {
    return undefined;
  }
  if (isContent) {
    return { stream, dict: withFilters(stream.dict, [FLATE]), chunks };
  }
  // Scanners deflate their JPEGs, since blank paper codes to the same bytes over and over.
  const wrappers = filtersOf(stream.dict);
  const codec = wrappers.splice(-1);
  return wrappers.every(({ name }) => TEXT_FILTERS.includes(name))
    ? { stream, dict: withFilters(stream.dict, codec), chunks }
    : { stream, dict: withFilters(stream.dict, [FLATE, ...codec]), chunks: deflated(chunks) };
}
