/** Reads one "12 0 obj … endobj" from its place in the file (ISO 32000-2, 7.3.10). */
import {
  type PDFContext,
  PDFDict,
  PDFNull,
  type PDFObject,
  PDFRef,
  type PDFString,
} from "@cantoo/pdf-lib";
import { PrepError } from "@/types/errors";
import type { ReadableFile } from "@/types/ports";
import { latin1 } from "./bytes";
import { ObjectParser } from "./libraryInternals";
import { key, literalString, nameAt, numberAt } from "./objects";
import type { Security } from "./security/handler";
import { FileStream } from "./streams";

/** Real files put line breaks in it, or no space around "obj". */
export const OBJECT_HEADER = /(\d{1,10})[\0\s]+(\d{1,5})[\0\s]*obj/;
const HEADER_HERE = new RegExp(`^[\\0\\s]*${OBJECT_HEADER.source}`);
const HEADER_BYTES = 48;
const FIRST_WINDOW_BYTES = 4096;
const MAX_WINDOW_BYTES = 64 * 1024 * 1024;
/** Enough after an object to see "stream" and its line break. */
const LOOKAHEAD_BYTES = 32;
const SEARCH_BYTES = 262_144;
const END_OF_STREAM = "endstream";

export interface Place {
  file: ReadableFile;
  offset: number;
  /** Nothing of the object lies at or beyond this offset. */
  limit: number;
}

export function readHeader(
  file: ReadableFile,
  offset: number,
): { ref: PDFRef; length: number } | undefined {
  const match = HEADER_HERE.exec(latin1(file.read(offset, HEADER_BYTES)));
  return match
    ? { ref: PDFRef.of(Number(match[1]), Number(match[2])), length: match[0].length }
    : undefined;
}

/** Parses one value through a window that grows until it holds all of it. Undefined when it is broken. */
export function readValue(
  { file, offset, limit }: Place,
  context: PDFContext,
  decrypt?: (bytes: Uint8Array) => PDFString,
): { value: PDFObject; end: number } | undefined {
  for (let size = FIRST_WINDOW_BYTES; ; size *= 4) {
    const isLastTry = offset + size >= limit || size >= MAX_WINDOW_BYTES;
    const window = file.read(offset, Math.min(size, limit - offset));
    const parser = new ObjectParser(window, context);
    parser.decrypt = decrypt;
    const value = parseOrUndefined(parser);
    if (isLastTry || parser.offset + LOOKAHEAD_BYTES < window.length) {
      return value && { value, end: offset + parser.offset };
    }
  }
}

export function parseOrUndefined(parser: ObjectParser): PDFObject | undefined {
  try {
    return parser.parseObject();
  } catch (error) {
    if (error instanceof PrepError) throw error;
    return undefined;
  }
}

export interface IndirectObject {
  ref: PDFRef;
  value: PDFObject;
  end: number;
}

/** Undefined when there is no whole object there. */
export function readIndirectObject(
  place: Place,
  context: PDFContext,
  security?: Security,
): IndirectObject | undefined {
  const { file, limit } = place;
  const header = readHeader(file, place.offset);
  if (!header) return undefined;
  const { ref } = header;
  const offset = place.offset + header.length;
  const decrypt =
    security && ((bytes: Uint8Array) => literalString(security.decryptString(bytes, ref)));
  const body = readValue({ file, offset, limit }, context, decrypt);
  if (!body)
    return matchAt(file, offset, /^\s*endobj/) ? { ref, value: PDFNull, end: offset } : undefined;

  const { value, end } = body;
  const keyword =
    value instanceof PDFDict && matchAt(file, end, /^[\0\s]*stream(?: *(?:\r\n|\n|\r))?/);
  if (!keyword) return isPageCutOff(value, file, end) ? undefined : { ref, value, end };
  const start = end + keyword.length;
  const length = streamLength({ file, offset: start, limit }, numberAt(value, "Length"));
  if (length === undefined) return undefined;
  const cipher = security?.streamCipher(value, ref);
  const stream = new FileStream(
    value,
    { file, offset: start, length },
    cipher ? { cipher, owner: ref } : undefined,
  );
  return { ref, value: stream, end: start + length };
}

/** A stray ">>" ends a page's dictionary before its content, which would leave the page blank. */
function isPageCutOff(value: PDFObject, file: ReadableFile, end: number): boolean {
  const isBare =
    value instanceof PDFDict && !value.has(key("Contents")) && nameAt(value, "Type") === "Page";
  return isBare && !matchAt(file, end, /^[\0\s>]*(endobj|%|\d+\s+\d+\s+obj)/);
}

function matchAt(file: ReadableFile, offset: number, pattern: RegExp): string | undefined {
  return pattern.exec(latin1(file.read(offset, LOOKAHEAD_BYTES)))?.[0];
}

/** The declared length where "endstream" confirms it, or else the distance to that word. */
function streamLength(
  { file, offset, limit }: Place,
  declared: number | undefined,
): number | undefined {
  const isPossible = declared !== undefined && Number.isInteger(declared) && declared >= 0;
  if (isPossible && matchAt(file, offset + declared, /^[\0\s]*end(stream|obj)/)) return declared;

  // An attached PDF has streams of its own, so only the word after its "%%EOF" ends it.
  const ending = matchAt(file, offset, /^%PDF-/) ? /%%EOF[\0\s]*?(\r?\n?)$/ : /(\r?\n?)$/;
  for (const end of occurrences({ file, offset, limit }, END_OF_STREAM)) {
    const from = Math.max(offset, end - LOOKAHEAD_BYTES);
    const lineBreak = ending.exec(latin1(file.read(from, end - from)))?.[1];
    if (lineBreak !== undefined) return end - lineBreak.length - offset;
  }
  return undefined;
}

function* occurrences({ file, offset, limit }: Place, word: string): Iterable<number> {
  const [first, second] = [word.charCodeAt(0), word.charCodeAt(1)];
  for (
    let from = offset, size = FIRST_WINDOW_BYTES;
    from < limit;
    from += size, size = SEARCH_BYTES
  ) {
    const bytes = file.read(from, Math.min(size + word.length, limit - from));
    for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
      if (bytes[at + 1] === second && latin1(bytes.subarray(at, at + word.length)) === word)
        yield from + at;
    }
  }
}
