/** Reads one "12 0 obj … endobj" from its place in the file (ISO 32000-2, 7.3.10). */
import { PDFDict, PDFNull, type PDFObject, type PDFRef } from "@cantoo/pdf-lib";
import type { ReadableFile } from "@/types/ports";
import { latin1 } from "./bytes";
import { key, nameAt, numberAt } from "./objects";
import { BadSyntax, ObjectParser, type Parsing } from "./parser";
import { FileStream } from "./streams";
import { atOnce, type Task } from "./task";

/** In a pattern, one piece of white space. A comment may stand wherever that may (7.2.4). */
export const GAP = "(?:[\\0\\s]|%[^\\r\\n]*[\\r\\n])";
/** Real files put line breaks in it, or no space around "obj". */
export const OBJECT_HEADER = new RegExp(`(\\d{1,10})${GAP}+(\\d{1,5})${GAP}*obj`);
export const FIRST_WINDOW_BYTES = 4096;
const MAX_WINDOW_BYTES = 64 * 1024 * 1024;
const TOKENS_AT_A_TIME = 2000;
/** Enough after an object to see "stream" and its line break. */
const LOOKAHEAD_BYTES = 32;
const SEARCH_BYTES = 65_536;
const END_OF_STREAM = "endstream";
/** A "%" right after the declared length may be data, so a comment counts only on a line of its own. */
const AFTER_DATA = new RegExp(`^(?:[\\0\\s]*|[\\0 \\t]*[\\r\\n]${GAP}*)end(stream|obj)`);
const AFTER_DATA_BYTES = 256;
const CUT_OFF_PART =
  /(^|[\s>]|end)stream\s|\/(Resources|Annots|MediaBox|CropBox|Rotate|Rect|AP|V|Kids)\b/;
const AFTER_OBJECT = new RegExp(`^(?:>|${GAP})*(?:endobj|xref|$|${OBJECT_HEADER.source})`);

export interface Place {
  file: ReadableFile;
  offset: number;
  /** Nothing of the object lies at or beyond this offset. */
  limit: number;
}

export interface IndirectObject {
  ref: PDFRef;
  value: PDFObject;
  end: number;
  /** Its syntax is loose, or its stream's length is wrong. */
  wasRepaired: boolean;
}

/** Undefined when it is broken. */
export function* parsing(parser: ObjectParser): Task<PDFObject | undefined> {
  try {
    for (;;) {
      const value = parser.parseSome(TOKENS_AT_A_TIME);
      if (value) {
        return value;
      }
      yield;
    }
  } catch (error) {
    if (error instanceof BadSyntax) {
      return undefined;
    }
    throw error;
  }
}

export function parseOrUndefined(parser: ObjectParser): PDFObject | undefined {
  return atOnce(parsing(parser));
}

/**
 * Parses one value, after its header if it has one, through a window that grows until it holds all
 * of it. The parser is left at the next token, which is `end` in the file.
 */
export function* readValue(
  { file, offset, limit }: Place,
  options: Parsing,
): Task<{ value: PDFObject | undefined; parser: ObjectParser; end: number }> {
  for (let size = FIRST_WINDOW_BYTES; ; size = Math.min(16 * size, MAX_WINDOW_BYTES)) {
    const isLastTry = offset + size >= limit || size >= MAX_WINDOW_BYTES;
    const window = file.read(offset, Math.min(size, limit - offset));
    const parser = new ObjectParser(window, options.context, options);
    const isEmpty = parser.readHeader() && parser.skip("endobj");
    const value = isEmpty ? PDFNull : yield* parsing(parser);
    parser.nextByte();
    if (isLastTry || parser.offset + LOOKAHEAD_BYTES < window.length) {
      return { value, parser, end: offset + parser.offset };
    }
  }
}

/** Undefined when there is no whole object there. */
export function* readIndirectObject(
  place: Place,
  options: Parsing,
): Task<IndirectObject | undefined> {
  const { file, limit } = place;
  const { value, parser, end } = yield* readValue(place, options);
  const ref = parser.owner;
  if (!ref || !value) {
    return undefined;
  }
  if (parser.skip("endobj")) {
    return { ref, value, end, wasRepaired: parser.wasLoose };
  }
  if (!(value instanceof PDFDict && parser.skip("stream"))) {
    const rest = latin1(file.read(end, Math.min(FIRST_WINDOW_BYTES, limit - end)));
    return isCutOff(value, rest, parser.wasLoose)
      ? undefined
      : { ref, value, end, wasRepaired: true };
  }

  const afterKeyword = place.offset + parser.offset;
  const lineBreak = matchAt(file, afterKeyword, /^ *(?:\r\n|\n|\r)/) ?? "";
  const offset = afterKeyword + lineBreak.length;
  const declared = numberAt(value, "Length");
  const length = yield* streamLength({ file, offset, limit }, declared);
  if (length === undefined) {
    return undefined;
  }
  const cipher = options.security?.streamCipher(value, ref);
  const encryption = cipher ? { cipher, owner: ref } : undefined;
  return {
    ref,
    value: new FileStream(value, { file, offset, length }, encryption),
    end: offset + length,
    wasRepaired: parser.wasLoose || length !== declared || !/^\r?\n/.test(lineBreak),
  };
}

/**
 * A stray ">>" or a spoilt keyword ends a dictionary early. A page would be left without its
 * content or its fonts, a field without its place or its value, and a stream without its data.
 */
function isCutOff(value: PDFObject, rest: string, wasLoose: boolean): boolean {
  if (!(value instanceof PDFDict)) {
    return false;
  }
  // The flaw lay inside its resources, whose own ">>" then ended it.
  if (wasLoose && value.has(key("Resources")) && /^[/>]/.test(rest)) {
    return true;
  }
  if (AFTER_OBJECT.test(rest)) {
    return false;
  }
  const [inside = ""] = rest.split(/endobj|\d\s+obj/, 1);
  return isBarePage(value) || CUT_OFF_PART.test(inside);
}

/** With a flaw in its syntax, it is likelier to have lost its content than to be blank. */
export function isBarePage(dict: PDFDict): boolean {
  return nameAt(dict, "Type") === "Page" && !dict.has(key("Contents"));
}

function matchAt(
  file: ReadableFile,
  offset: number,
  pattern: RegExp,
  length = LOOKAHEAD_BYTES,
): string | undefined {
  return pattern.exec(latin1(file.read(offset, length)))?.[0];
}

/** The declared length where "endstream" confirms it, or else the distance to that word. */
function* streamLength(
  { file, offset, limit }: Place,
  declared: number | undefined,
): Task<number | undefined> {
  const isPossible = declared !== undefined && Number.isInteger(declared) && declared >= 0;
  const endsAt = (end: number): boolean =>
    !!(matchAt(file, end, AFTER_DATA) ?? matchAt(file, end, AFTER_DATA, AFTER_DATA_BYTES));
  if (isPossible && endsAt(offset + declared)) {
    return declared;
  }

  // An attached PDF has streams of its own, so only the word after its "%%EOF" ends it.
  const ending = matchAt(file, offset, /^%PDF-/) ? /%%EOF[\0\s]*?(\r?\n?)$/ : /(\r?\n?)$/;
  for (
    let from = offset, size = FIRST_WINDOW_BYTES;
    from < limit;
    from += size, size = SEARCH_BYTES
  ) {
    const bytes = file.read(from, Math.min(size + END_OF_STREAM.length, limit - from));
    for (const at of occurrences(bytes, END_OF_STREAM)) {
      const end = from + at;
      const start = Math.max(offset, end - LOOKAHEAD_BYTES);
      const lineBreak = ending.exec(latin1(file.read(start, end - start)))?.[1];
      if (lineBreak !== undefined) {
        return end - lineBreak.length - offset;
      }
    }
    yield;
  }
  return undefined;
}

function* occurrences(bytes: Uint8Array, word: string): Iterable<number> {
  const [first, second] = [word.charCodeAt(0), word.charCodeAt(1)];
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (bytes[at + 1] === second && latin1(bytes.subarray(at, at + word.length)) === word) {
      yield at;
    }
  }
}
