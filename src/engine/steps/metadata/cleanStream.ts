import type { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import type { Chunks } from "@/engine/pdf/bytes";
import { filtersOf, withFilters } from "@/engine/pdf/filters";
import type { Pacer } from "@/engine/pdf/pacer";
import { cleanInlinePhotos } from "./inlinePhotos";
import { cleanImageFile } from "./photoData";

export interface FoundStream {
  stream: PDFStream;
  isContent: boolean;
}

/** The stream without the photo data inside it, or undefined when it has none. */
export async function withoutPhotoData(
  { stream, isContent }: FoundStream,
  pacer: Pacer,
): Promise<{ dict: PDFDict; chunks: Chunks } | undefined> {
  const chunks = await (isContent ? cleanInlinePhotos : cleanImageFile)(stream, pacer);
  if (!chunks) return undefined;
  const filters = isContent ? [{ name: "FlateDecode" }] : filtersOf(stream.dict).slice(-1);
  return { dict: withFilters(stream.dict, filters), chunks };
}
