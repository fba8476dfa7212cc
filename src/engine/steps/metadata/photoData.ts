/** EXIF, GPS and the like inside images. They are cut out; the picture's own bytes are not touched. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { collect, head, latin1 } from "@/engine/pdf/bytes";
import { decodedChunks, filtersOf, UndecodableStream } from "@/engine/pdf/filters";
import { endsWithImage, frameOf, isMetadata, isScan, segments } from "@/engine/pdf/jpeg";
import type { Pacer } from "@/engine/pdf/pacer";
import { FileStream } from "@/engine/pdf/streams";

const HEADER_BYTES = 16_384;
/** Three AES blocks. */
const TAIL_BYTES = 48;
/** Writers leave a line break after the image, which is not worth a new stream. */
const HARMLESS_EXTRA_BYTES = 2;
/** The JPEG 2000 boxes that hold XML, EXIF, XMP and rights (ISO 15444-1, annex I). */
const METADATA_BOXES = ["xml ", "uuid", "uinf", "jp2i"];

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

function cleanJpeg2000(file: Uint8Array): Uint8Array[] | undefined {
  if (latin1(file.subarray(4, 8)) !== "jP  ") return undefined;
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const boxes: Uint8Array[] = [];
  for (let at = 0; at + 8 <= file.length;) {
    const stated = view.getUint32(at);
    // 1 means that a 64-bit length follows; 0, that the box runs to the end.
    const length = stated === 1 && at + 16 <= file.length ? view.getUint32(at + 12) : stated;
    const end = length < 8 ? file.length : at + length;
    boxes.push(file.subarray(at, end));
    at = end;
  }
  const kept = boxes.filter((box) => !METADATA_BOXES.includes(latin1(box.subarray(4, 8))));
  return kept.length < boxes.length ? kept : undefined;
}
