/** Reads and writes the streams that belong to a font. */
import type { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { type Chunks, collect } from "@/engine/pdf/bytes";
import { decodedChunks, deflated, UndecodableStream, withFilters } from "@/engine/pdf/filters";
import type { Pacer } from "@/engine/pdf/pacer";
import { FileStream } from "@/engine/pdf/streams";
import type { Append } from "@/engine/workbench/scratch";
import { ensure } from "./program/binary";

/** A program is held in memory twice while it is read. The largest real ones have half as much. */
const MAX_BYTES = 64_000_000;

export function readFontStream(stream: PDFStream, pacer: Pacer): Promise<Uint8Array> {
  return collect(withinBounds(stream), pacer);
}

function* withinBounds(stream: PDFStream): Chunks {
  let length = 0;
  try {
    for (const chunk of decodedChunks(stream)) {
      ensure((length += chunk.length) <= MAX_BYTES, "a font of ordinary size");
      yield chunk;
    }
  } catch (error) {
    ensure(!(error instanceof UndecodableStream), "a stream that decodes");
    throw error;
  }
}

export async function writeFontStream(
  dict: PDFDict,
  chunks: Chunks,
  append: Append,
): Promise<PDFStream> {
  return new FileStream(
    withFilters(dict, [{ name: "FlateDecode" }]),
    await append(deflated(chunks)),
  );
}
