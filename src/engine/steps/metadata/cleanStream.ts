import { type PDFDict, PDFRawStream, type PDFRef, type PDFStream } from "@cantoo/pdf-lib";
import { type Chunks, collect, inPieces } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import { deflated, type Filter, filtersOf, withFilters } from "@/engine/pdf/filters";
import type { Pacer } from "@/engine/pdf/pacer";
import { FileStream, plainChunks } from "@/engine/pdf/streams";
import { cleanInlinePhotos } from "./inlinePhotos";
import { cleanImageFile } from "./photoData";

const FLATE: Filter = { name: "FlateDecode" };
const WRITE_PIECE_BYTES = 1_048_576;
const TEXT_FILTERS = ["ASCIIHexDecode", "ASCII85Decode"];

export interface FoundStream {
  ref: PDFRef;
  isContent: boolean;
}

interface NewStream {
  dict: PDFDict;
  chunks: Chunks;
}

/**
 * What the copy is to hold in the stream's place, if anything. A phone decrypts slowly, so what has
 * been decrypted to be searched is kept for a copy that is in clear.
 */
export async function streamForCopy(
  { security, pacer }: PdfDocument,
  stream: PDFStream,
  isContent: boolean,
): Promise<NewStream | undefined> {
  if (security || !(stream instanceof FileStream && stream.encryption)) {
    return withoutPhotoData(stream, isContent, pacer);
  }
  const plain = PDFRawStream.of(stream.dict, await collect(plainChunks(stream), pacer));
  const clean = await withoutPhotoData(plain, isContent, pacer);
  return clean ?? { dict: plain.dict, chunks: inPieces([plain.contents], WRITE_PIECE_BYTES) };
}

/** The stream without the photo data inside it, or undefined when it has none. */
export async function withoutPhotoData(
  stream: PDFStream,
  isContent: boolean,
  pacer: Pacer,
): Promise<NewStream | undefined> {
  const chunks = await (isContent ? cleanInlinePhotos : cleanImageFile)(stream, pacer);
  if (!chunks) {
    return undefined;
  }
  if (isContent) {
    return { dict: withFilters(stream.dict, [FLATE]), chunks };
  }
  // Scanners deflate their JPEGs, since blank paper codes to the same bytes over and over.
  const wrappers = filtersOf(stream.dict);
  const codec = wrappers.splice(-1);
  return wrappers.every(({ name }) => TEXT_FILTERS.includes(name))
    ? { dict: withFilters(stream.dict, codec), chunks }
    : { dict: withFilters(stream.dict, [FLATE, ...codec]), chunks: deflated(chunks) };
}
