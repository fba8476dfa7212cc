/** Reads the operators of a content stream (ISO 32000-2, 7.8.2). */
import { PDFStream, type PDFDict } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import { inPieces, latin1 } from "./bytes";
import { decodedChunks, UndecodableStream } from "./filters";
import { inlineImageAt } from "./inlineImage";
import { decodeNameEscapes, itemsAt } from "./objects";
import { NUMBER_COUNTS } from "./operators";
import type { Pacer } from "./pacer";

const REGULAR = "[^\\0\\t\\n\\f\\r ()<>[\\]{}/%]";
/** One match takes all the numbers before a token, so a long path costs few turns of the loop. */
const TOKEN = `([-+.\\d\\0\\t\\n\\f\\r ]{0,512})(/${REGULAR}*|\\([^()\\\\]{0,512}\\)|<<|>>|<[\\da-fA-F\\0\\s]*>|%[^\\r\\n]*|${REGULAR}+|[^]|$)`;
const IS_NO_OPERATOR = /^([-+.\d\0\s%]|true$|false$|null$|$)/;
const STRING_START = /\(([^()\\\r]{0,512})\)|<([^<>]*)>|\(|%[^\r\n]*/g;
const ESCAPE = /\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g;
const ESCAPED: Record<string, string> = { n: "\n", r: "\r", t: "\t", b: "\b", f: "\f" };
const TEXT_PIECE_BYTES = 65_536;
const NOISE_SAMPLE_BYTES = 96;

export interface Content {
  /** One character for each byte. */
  text: string;
  /** False when decoding broke off; `text` is then what a viewer would still draw. */
  isWhole: boolean;
}

export function contentStreams(page: PDFDict): PDFStream[] {
  return itemsAt(page, "Contents").filter((item) => item instanceof PDFStream);
}

/** As it lies in the file, still compressed. */
export function storedContentBytes(page: PDFDict): number {
  return contentStreams(page).reduce((sum, stream) => sum + stream.getContentsSize(), 0);
}

export async function readContent(streams: PDFStream[], pacer: Pacer): Promise<Content> {
  const content = { text: "", isWhole: true };
  for (const stream of streams) {
    try {
      for (const piece of inPieces(decodedChunks(stream), TEXT_PIECE_BYTES)) {
        content.text += latin1(piece);
        if (content.text.length > LIMITS.inflatedStreamBytes) {
          throw new PrepError("StreamTooLarge");
        }
        if (pacer.isDue) {
          await pacer.rest();
        }
      }
    } catch (error) {
      if (!(error instanceof UndecodableStream)) {
        throw error;
      }
      content.isWhole = false;
    }
    content.text += "\n";
  }
  return content;
}

const decodeName = (token: string): string => decodeNameEscapes(token.slice(1));

/** Every name that the content may use. Text that only looks like one is counted too: that is safe. */
export async function namesIn(text: string, pacer: Pacer): Promise<Set<string>> {
  const tokens = new Set<string>();
  const pattern = new RegExp(`/${REGULAR}*`, "g");
  for (let match; (match = pattern.exec(text));) {
    tokens.add(match[0]);
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return new Set([...tokens].map(decodeName));
}

export interface Operation {
  /** "BI" stands for a whole inline image. */
  operator: string;
  /** False for a word that is no operator, or one inside an array that was never closed. */
  isSound: boolean;
  /** The numbers right before the operator, still as text: few of them are ever needed. */
  numbers: string;
  /** The first name among the operands. */
  name: string | undefined;
  /** How many bytes its strings hold. */
  stringBytes: number;
  /** Where its operands start in the text. */
  operandsStart: number;
  /** Where the operator starts and ends in the text. */
  start: number;
  end: number;
}

export function* operations(text: string): Iterable<Operation> {
  const tokens = new RegExp(TOKEN, "y");
  let name: string | undefined;
  let [stringBytes, openBrackets, operandsStart] = [0, 0, 0];
  for (let match; tokens.lastIndex < text.length && (match = tokens.exec(text));) {
    const [, numbers = "", token = ""] = match;
    const first = token.charAt(0);
    if (first === "/") {
      name ??= decodeName(token);
    } else if (token === "(") {
      stringBytes += skipString(text, tokens);
    } else if (first === "(") {
      stringBytes += token.length - 2;
    } else if (token === "[" || token === "<<") {
      openBrackets++;
    } else if (token === "]" || token === ">>") {
      openBrackets--;
    } else if (first === "<" && token !== "<") {
      stringBytes += (token.replace(/\s/g, "").length - 1) >> 1;
    } else if (!IS_NO_OPERATOR.test(token)) {
      const start = tokens.lastIndex - token.length;
      if (token === "BI") {
        tokens.lastIndex = inlineImageAt(text, start).end;
      }
      const isSound = openBrackets === 0 && NUMBER_COUNTS.has(token);
      const end = tokens.lastIndex;
      yield { operator: token, isSound, numbers, name, stringBytes, operandsStart, start, end };
      operandsStart = end;
      name = undefined;
      stringBytes = openBrackets = 0;
    }
  }
}

/** Bytes that are no drawing at all, as when a stream has lost its Filter. */
export function isNoise(text: string): boolean {
  const sample = text.slice(0, NOISE_SAMPLE_BYTES);
  // The last word may have been cut in two, but no part of an operator is beyond ASCII.
  const opening = [...operations(sample)].filter(
    ({ end, operator }) => end < NOISE_SAMPLE_BYTES || /[\x80-\xff]/.test(operator),
  );
  const strays = opening.filter(({ isSound }) => !isSound).length;
  return strays > opening.length / 2 && /[\x80-\xff]/.test(sample);
}

export function numbersOf({ numbers }: Operation): number[] {
  return numbers.match(/[-+]?(?:\d+\.?\d*|\.\d+)/g)?.map(Number) ?? [];
}

/** The strings among some operands, with one character for each byte. */
export function stringsIn(operands: string): string[] {
  const strings: string[] = [];
  STRING_START.lastIndex = 0;
  for (let match; (match = STRING_START.exec(operands));) {
    const [token, plain, hex] = match;
    if (plain !== undefined) {
      strings.push(plain);
    } else if (hex !== undefined) {
      strings.push(fromHex(hex));
    } else if (token === "(") {
      const start = STRING_START.lastIndex;
      skipString(operands, STRING_START);
      const spelt = operands.slice(start, STRING_START.lastIndex - 1);
      strings.push(spelt.replace(ESCAPE, unescaped));
      // The standard reads any line ending as a line feed, and most viewers read it as it is.
      if (spelt.includes("\r")) {
        strings.push(spelt.replace(/\r\n?/g, "\n").replace(ESCAPE, unescaped));
      }
    }
  }
  return strings;
}

export function fromHex(hex: string): string {
  const digits = hex.replace(/[^\da-f]/gi, "");
  let text = "";
  for (let at = 0; at < digits.length; at += 2) {
    text += String.fromCharCode(parseInt(digits.slice(at, at + 2).padEnd(2, "0"), 16));
  }
  return text;
}

function unescaped(_: string, octal: string | undefined, other = ""): string {
  return octal ? String.fromCharCode(parseInt(octal, 8) & 0xff) : (ESCAPED[other] ?? other);
}

/** Moves past a string with escapes or nested parentheses, and returns its length. */
function skipString(text: string, tokens: RegExp): number {
  const pieces = /\\(?:[0-7]{1,3}|[^])|[()]|[^()\\]+/y;
  pieces.lastIndex = tokens.lastIndex;
  tokens.lastIndex = text.length;
  let length = 0;
  for (let depth = 1, match; (match = pieces.exec(text));) {
    const [piece] = match;
    if (piece === "(") {
      depth++;
    }
    if (piece === ")" && --depth === 0) {
      tokens.lastIndex = pieces.lastIndex;
      break;
    }
    length += piece.startsWith("\\") ? 1 : piece.length;
  }
  return length;
}
