/** EXIF, GPS and the like inside images. They are cut out; the image's own bytes are not touched. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { collect } from "@/engine/pdf/bytes";
import { decodedChunks, filtersOf, UndecodableStream } from "@/engine/pdf/filters";
import { isMetadata, isScan, segments } from "@/engine/pdf/jpeg";
import type { Pacer } from "@/engine/pdf/pacer";
import { cleanJpeg2000 } from "./jpeg2000";

/** Writers leave a line break after the image, which is not worth a new stream. */
const HARMLESS_EXTRA_BYTES = 2;

export function photoCodecOf({ dict }: PDFStream): string | undefined {
  const codec = filtersOf(dict).at(-1)?.name;
  return codec === "DCTDecode" || codec === "JPXDecode" ? codec : undefined;
}

/** The image file without its metadata, or undefined when the stream is no image that has any. */
export async function cleanImageFile(
  stream: PDFStream,
  pacer: Pacer,
): Promise<Uint8Array[] | undefined> {
  const codec = photoCodecOf(stream);
  if (!codec) {
    return undefined;
  }
  try {
    // Read whole, since a phone's JPEG may end in a second one: a preview, or a depth or gain map.
    const file = await collect(decodedChunks(stream, filtersOf(stream.dict).slice(0, -1)), pacer);
    return codec === "DCTDecode" ? await cleanJpeg(file, pacer) : cleanJpeg2000(file);
  } catch (error) {
    if (error instanceof UndecodableStream) {
      return undefined;
    }
    throw error;
  }
}

async function cleanJpeg(jpeg: Uint8Array, pacer: Pacer): Promise<Uint8Array[] | undefined> {
  const kept: Uint8Array[] = [];
  let hasScan = false;
  let hasMetadata = false;
  for (const segment of segments(jpeg)) {
    hasScan ||= isScan(segment);
    hasMetadata ||= isMetadata(segment);
    if (!isMetadata(segment)) {
      kept.push(segment.bytes);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  const droppedBytes = kept.reduce((left, bytes) => left - bytes.length, jpeg.length);
  return hasScan && (hasMetadata || droppedBytes > HARMLESS_EXTRA_BYTES) ? kept : undefined;
}
