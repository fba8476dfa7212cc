/** The segments of a JPEG file (ITU-T T.81, annex B): enough to size it and to strip it. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { type Chunks, latin1 } from "./bytes";
import { decodedChunks, filtersOf } from "./filters";

const MARKER = 0xff;
const [START_OF_IMAGE, END_OF_IMAGE, START_OF_SCAN, COMMENT] = [0xd8, 0xd9, 0xda, 0xfe];
const [APP0, APP2, APP14, APP15] = [0xe0, 0xe2, 0xee, 0xef];
/** Baseline, extended and progressive Huffman frames: all that PDF allows. */
const [BASELINE, PROGRESSIVE] = [0xc0, 0xc2];
const SCAN_PIECE_BYTES = 262_144;

export interface Segment {
  marker: number;
  /** With its marker, or a piece of a scan's coded data. */
  bytes: Uint8Array;
}

export interface JpegFrame {
  width: number;
  height: number;
  components: number;
  isProgressive: boolean;
}

export function isJpeg(stream: PDFStream): boolean {
  return filtersOf(stream.dict).at(-1)?.name === "DCTDecode";
}

/** The JPEG file inside a stream, which may wrap it in other filters. */
export function jpegChunks(stream: PDFStream): Chunks {
  return decodedChunks(stream, filtersOf(stream.dict).slice(0, -1));
}

/**
 * Ends with the image, so whatever trails it is left out. With `headerOnly`, at the first scan.
 * A long scan comes in pieces, so that the caller can rest between them.
 */
export function* segments(jpeg: Uint8Array, headerOnly = false): Iterable<Segment> {
  for (let start = nextMarker(jpeg, 0); start < jpeg.length;) {
    const marker = jpeg[start + 1] ?? END_OF_IMAGE;
    const hasLength = marker !== START_OF_IMAGE && marker !== END_OF_IMAGE;
    let end = start + 2 + (hasLength ? wordAt(jpeg, start + 2) : 0);
    yield { marker, bytes: jpeg.subarray(start, end) };
    if (marker === END_OF_IMAGE || (headerOnly && marker === START_OF_SCAN)) {
      return;
    }
    for (let limit = end; marker === START_OF_SCAN && end === limit && end < jpeg.length;) {
      start = end;
      limit = start + SCAN_PIECE_BYTES;
      end = nextMarker(jpeg, start, limit);
      yield { marker, bytes: jpeg.subarray(start, end) };
    }
    start = nextMarker(jpeg, end);
  }
}

/** Passes over stuffed bytes, restart markers and fill. Gives the limit when there is no marker. */
function nextMarker(jpeg: Uint8Array, from: number, limit = jpeg.length): number {
  const part = jpeg.subarray(0, limit);
  for (let at = part.indexOf(MARKER, from); at >= 0; at = part.indexOf(MARKER, at + 1)) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker >= BASELINE && marker !== MARKER && (marker < 0xd0 || marker > 0xd7)) {
      return at;
    }
  }
  return part.length;
}

const wordAt = (bytes: Uint8Array, at: number): number =>
  (bytes[at] ?? 0) * 256 + (bytes[at + 1] ?? 0);
const labelOf = ({ bytes }: Segment): string => latin1(bytes.subarray(4, 16));

export const isScan = ({ marker }: Segment): boolean => marker === START_OF_SCAN;

export function endsWithImage(lastBytes: Uint8Array): boolean {
  return latin1(lastBytes)
    .replace(/[\r\n]+$/, "")
    .endsWith("\xff\xd9");
}

/** Undefined when the bytes hold no 8-bit frame of a kind that PDF allows. */
export function frameOf(jpeg: Uint8Array): JpegFrame | undefined {
  for (const { marker, bytes } of segments(jpeg, true)) {
    if (marker < BASELINE || marker > PROGRESSIVE || bytes[4] !== 8) {
      continue;
    }
    return {
      height: wordAt(bytes, 5),
      width: wordAt(bytes, 7),
      components: bytes[9] ?? 0,
      isProgressive: marker === PROGRESSIVE,
    };
  }
  return undefined;
}

export function isColourProfile(segment: Segment): boolean {
  return segment.marker === APP2 && labelOf(segment).startsWith("ICC_PROFILE");
}

/** EXIF, GPS, XMP, thumbnails and comments: all but what tells a decoder about colour. */
export function isMetadata(segment: Segment): boolean {
  const { marker } = segment;
  if (marker === APP0) {
    return !labelOf(segment).startsWith("JFIF\0");
  }
  if (marker === APP14) {
    return !labelOf(segment).startsWith("Adobe");
  }
  return marker === COMMENT || (marker > APP0 && marker <= APP15 && !isColourProfile(segment));
}
