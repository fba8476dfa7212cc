/** Metadata in a JPEG 2000 file: its boxes, and the comments of its codestream (ISO 15444-1, I and A). */
import { latin1 } from "@/engine/pdf/bytes";

/** These hold XML, EXIF, XMP, rights and labels. */
const METADATA_BOXES = ["xml ", "uuid", "uinf", "jp2i", "asoc", "lbl "];
const BOX_HEADER_BYTES = 8;
const [START_OF_CODESTREAM, COMMENT, START_OF_TILE] = [0xff4f, 0xff64, 0xff90];
const COMMENT_HEADER_BYTES = 6;
const SPACE = 0x20;

const typeOf = (box: Uint8Array): string => latin1(box.subarray(4, BOX_HEADER_BYTES));
const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Undefined when there is none. Changes `file`. */
export function cleanJpeg2000(file: Uint8Array): Uint8Array[] | undefined {
  if (typeOf(file) !== "jP  ") {
    return blankComments(file) ? [file] : undefined;
  }
  const boxes = boxesOf(file);
  const kept = boxes.filter((box) => !METADATA_BOXES.includes(typeOf(box)));
  const commented = kept.filter(
    (box) => typeOf(box) === "jp2c" && blankComments(box.subarray(BOX_HEADER_BYTES)),
  );
  return kept.length < boxes.length || commented.length > 0 ? kept : undefined;
}

function boxesOf(file: Uint8Array): Uint8Array[] {
  const view = viewOf(file);
  const boxes: Uint8Array[] = [];
  for (let at = 0; at + BOX_HEADER_BYTES <= file.length;) {
    const stated = view.getUint32(at);
    // 1 means that a 64-bit length follows; 0, that the box runs to the end.
    const length = stated === 1 && at + 16 <= file.length ? view.getUint32(at + 12) : stated;
    const end = length < BOX_HEADER_BYTES ? file.length : at + length;
    boxes.push(file.subarray(at, end));
    at = end;
  }
  return boxes;
}

/** They are overwritten, so that no length changes. True when one had anything in it. */
function blankComments(codestream: Uint8Array): boolean {
  const view = viewOf(codestream);
  if (codestream.length < 2 || view.getUint16(0) !== START_OF_CODESTREAM) {
    return false;
  }
  let hadText = false;
  for (let at = 2; at + 4 <= codestream.length && view.getUint16(at) !== START_OF_TILE;) {
    const end = at + 2 + view.getUint16(at + 2);
    if (view.getUint16(at) === COMMENT) {
      const comment = codestream.subarray(at + COMMENT_HEADER_BYTES, end);
      hadText ||= comment.some((byte) => byte !== SPACE);
      comment.fill(SPACE);
    }
    at = end;
  }
  return hadText;
}
