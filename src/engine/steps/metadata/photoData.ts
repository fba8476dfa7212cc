/** EXIF, GPS and the like inside images. They are cut out; the picture's own bytes are not touched. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { collect, head } from "@/engine/pdf/bytes";
import { decodedChunks, filtersOf, UndecodableStream } from "@/engine/pdf/filters";
import { endsWithImage, frameOf, isMetadata, isScan, segments } from "@/engine/pdf/jpeg";
import type { Pacer } from "@/engine/pdf/pacer";
import { FileStream } from "@/engine/pdf/streams";
import { cleanJpeg2000 } from "./jpeg2000";

const HEADER_BYTES = 16_384;
/** Three AES blocks. */
const TAIL_BYTES = 48;
/** Writers leave a line break after the image, which is not worth a new stream. */
const HARMLESS_EXTRA_BYTES = 2;

/** The image file without its metadata, or undefined when the stream is no image that has any. */
export async function cleanImageFile(
  stream: PDFStream,
  pacer: Pacer,
): Promise<Uint8Array[] | undefined> {
  const filters = filtersOf(stream.dict);
  const codec = filters.pop()?.name;
  if (codec !== "DCTDecode" && codec !== "JPXDecode") return undefined;
  if (codec === "DCTDecode" && filters.length === 0 && isPlainlyClean(stream)) return undefined;
  try {
    const file = await collect(decodedChunks(stream, filters), pacer);
    return codec === "DCTDecode" ? await cleanJpeg(file, pacer) : cleanJpeg2000(file);
  } catch (error) {
    if (error instanceof UndecodableStream) return undefined;
    throw error;
  }
}

/** Spares reading a scanner's JPEGs whole: one scan, a clean header, and nothing after the image. */
function isPlainlyClean(stream: PDFStream): boolean {
  if (!(stream instanceof FileStream)) return false;
  const start = head(decodedChunks(stream, []), HEADER_BYTES);
  const header = [...segments(start, true)];
  const isOneCleanScan =
    header.some(isScan) && !header.some(isMetadata) && !frameOf(start)?.isProgressive;
  return isOneCleanScan && endsWithImage(lastBytes(stream));
}

/** AES decrypts from any block. RC4 gives noise here, and its JPEG is then read whole. */
function lastBytes({ range: { file, offset, length }, encryption }: FileStream): Uint8Array {
  const stored = [file.read(offset + length - TAIL_BYTES, TAIL_BYTES)];
  return head(encryption?.cipher.decrypt(stored) ?? stored, TAIL_BYTES);
}

async function cleanJpeg(jpeg: Uint8Array, pacer: Pacer): Promise<Uint8Array[] | undefined> {
  const kept: Uint8Array[] = [];
  let hasScan = false;
  let hasMetadata = false;
  for (const segment of segments(jpeg)) {
    hasScan ||= isScan(segment);
    hasMetadata ||= isMetadata(segment);
    if (!isMetadata(segment)) kept.push(segment.bytes);
    if (pacer.isDue) await pacer.rest();
  }
  const droppedBytes = kept.reduce((left, bytes) => left - bytes.length, jpeg.length);
  return hasScan && (hasMetadata || droppedBytes > HARMLESS_EXTRA_BYTES) ? kept : undefined;
}
