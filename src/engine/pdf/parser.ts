/**
 * Reads objects from bytes (ISO 32000-2, 7.2 and 7.3), as forgivingly as viewers do. It stops at a
 * stream's dictionary, and can stop and go on again in the middle of a large object.
 */
import {
  PDFBool,
  type PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFString,
} from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import { latin1 } from "./bytes";
import { arrayOf, newRef } from "./libraryInternals";
import { decodeNameEscapes, key, literalString } from "./objects";
import type { Security } from "./security/handler";

const byteSet = (characters: string): boolean[] =>
  Array.from({ length: 256 }, (_, byte) => characters.includes(String.fromCharCode(byte)));
const WHITE_SPACE = byteSet("\0\t\n\f\r ");
const ENDS_TOKEN = byteSet("\0\t\n\f\r ()<>[]{}/%");
const NUMERIC = byteSet("0123456789+-.");
const [LF, CR, PERCENT, OPEN_STRING, CLOSE_STRING] = [0x0a, 0x0d, 0x25, 0x28, 0x29];
const [MINUS, POINT, SLASH, ZERO, LESS, GREATER] = [0x2d, 0x2e, 0x2f, 0x30, 0x3c, 0x3e];
const [REFERENCE, OPEN_ARRAY, BACKSLASH, CLOSE_ARRAY] = [0x52, 0x5b, 0x5c, 0x5d];
/** Stands for the byte after the last. It is in none of the sets. */
const END = 256;
const ENDS_OBJECT = /^(endobj|stream|endstream)$/;
/** A quotient of two integers of this many digits is the very number that they spell. */
const EXACT_DIGITS = 15;

/** Numbers cannot change, so the commonest are shared: a large file holds millions. */
const SHARED_NUMBERS = 4096;
const sharedNumbers = new Array<PDFNumber | undefined>(SHARED_NUMBERS);
/** Names by a hash of their bytes, which spares making a string of each. */
const RECENT_NAMES = 4096;
const recentNames = new Array<{ bytes: Uint8Array; name: PDFName } | undefined>(RECENT_NAMES);

/** The bytes are not an object, or end in the middle of one. */
export class BadSyntax extends Error {}

export interface Parsing {
  context: PDFContext;
  refTo?: (objectNumber: number, generationNumber: number) => PDFRef;
  /** Decrypts the strings that follow an object's header. */
  security?: Security | undefined;
}

/** An array or a dictionary whose end is still to come. */
interface OpenContainer {
  items: PDFObject[] | undefined;
  entries: Map<PDFName, PDFObject> | undefined;
  /** The key whose value comes next. */
  name: PDFName | undefined;
}

export class ObjectParser {
  offset = 0;
  /** Something was read that the standard does not allow. */
  wasLoose = false;
  /** Set by `readHeader`. */
  owner: PDFRef | undefined = undefined;
  private readonly open: OpenContainer[] = [];

  constructor(
    private readonly source: Uint8Array,
    private readonly context: PDFContext,
    private readonly options: Omit<Parsing, "context"> = {},
  ) {}

  parseObject(): PDFObject {
    return this.parseSome(Infinity) ?? PDFNull;
  }

  /** Undefined when the object has more tokens than this: the next call goes on with it. */
  parseSome(tokens: number): PDFObject | undefined {
    const { open, source } = this;
    let container = open[open.length - 1];
    for (let left = tokens; left > 0; left--) {
      const byte = this.nextByte();
      let value: PDFObject;
      if (byte === SLASH) {
        value = this.parseName();
      } else if (NUMERIC[byte]) {
        value = this.parseNumberOrRef();
      } else if (byte === OPEN_ARRAY || (byte === LESS && source[this.offset + 1] === LESS)) {
        container = this.openContainer(byte === OPEN_ARRAY);
        continue;
      } else if (byte === CLOSE_ARRAY || byte === GREATER) {
        value = this.closeContainer(byte);
        container = open.length > 0 ? open[open.length - 1] : undefined;
      } else if (byte === OPEN_STRING || byte === LESS) {
        value = this.decrypted(byte === LESS ? this.parseHexString() : this.parseString());
      } else {
        value = this.parseKeyword();
      }

      if (!container) {
        return value;
      } else if (container.items) {
        container.items.push(value);
      } else if (container.name) {
        container.entries?.set(container.name, value);
        container.name = undefined;
      } else if (value instanceof PDFName) {
        container.name = value;
      } else {
        // A value without a key is passed over.
        this.wasLoose = true;
      }
    }
    return undefined;
  }

  /** Moves past "12 0 obj", if that comes next. Real files leave out the space around "obj". */
  readHeader(): PDFRef | undefined {
    const start = this.offset;
    const number = this.readInteger();
    const generation = this.readInteger();
    if (number !== undefined && generation !== undefined && this.skip("obj")) {
      return (this.owner = newRef(number, generation));
    }
    this.offset = start;
    return undefined;
  }

  /** Undefined when no digit comes next. */
  readInteger(): number | undefined {
    this.nextByte();
    const start = this.offset;
    const value = this.readDigits(0);
    return this.offset > start ? value : undefined;
  }

  /** Moves past these characters, if they come next. */
  skip(text: string): boolean {
    this.nextByte();
    const { source, offset } = this;
    for (let at = 0; at < text.length; at++) {
      if (source[offset + at] !== text.charCodeAt(at)) {
        return false;
      }
    }
    this.offset += text.length;
    return true;
  }

  /** Moves past white space and comments. */
  nextByte(): number {
    const { source } = this;
    let at = this.offset;
    let byte = source[at] ?? END;
    for (;;) {
      while (byte <= 0x20 && WHITE_SPACE[byte]) {
        byte = source[++at] ?? END;
      }
      if (byte !== PERCENT) {
        this.offset = at;
        return byte;
      }
      while (byte !== LF && byte !== CR && byte !== END) {
        byte = source[++at] ?? END;
      }
    }
  }

  private openContainer(isArray: boolean): OpenContainer {
    const container: OpenContainer = {
      items: isArray ? [] : undefined,
      entries: isArray ? undefined : new Map(),
      name: undefined,
    };
    if (this.open.push(container) > LIMITS.nesting) {
      throw new PrepError("NestedTooDeep");
    }
    this.offset += isArray ? 1 : 2;
    return container;
  }

  private closeContainer(byte: number): PDFObject {
    const container = this.open.pop();
    if (byte === CLOSE_ARRAY && container?.items) {
      this.offset++;
      // A copy has no spare capacity, which is most of a short array's memory.
      return arrayOf(container.items.slice(), this.context);
    }
    if (byte !== GREATER || this.source[this.offset + 1] !== GREATER || !container?.entries) {
      throw new BadSyntax();
    }
    // A last key without a value is passed over.
    this.wasLoose ||= container.name !== undefined;
    this.offset += 2;
    return PDFDict.fromMapWithContext(container.entries, this.context);
  }

  private parseKeyword(): PDFObject {
    const start = this.offset;
    while (!ENDS_TOKEN[this.source[this.offset] ?? 0]) {
      this.offset++;
    }
    const word = latin1(this.source.subarray(start, this.offset));
    if (word === "true" || word === "false") {
      return word === "true" ? PDFBool.True : PDFBool.False;
    }
    if (word !== "null") {
      // Inside an object, viewers read a stray word, such as a careless writer's "nan", as null.
      if (this.open.length === 0 || word === "" || ENDS_OBJECT.test(word)) {
        throw new BadSyntax();
      }
      this.wasLoose = true;
    }
    return PDFNull;
  }

  private parseNumberOrRef(): PDFNumber | PDFRef {
    const value = this.readNumber();
    const afterValue = this.offset;
    if (NUMERIC[this.nextByte()]) {
      const generation = this.readNumber();
      if (this.nextByte() === REFERENCE) {
        this.offset++;
        return (this.options.refTo ?? PDFRef.of)(value, generation);
      }
    }
    this.offset = afterValue;
    return value === (value & (SHARED_NUMBERS - 1))
      ? (sharedNumbers[value] ??= PDFNumber.of(value))
      : PDFNumber.of(value);
  }

  private readNumber(): number {
    const { source } = this;
    const start = this.offset;
    const isNegative = source[start] === MINUS;
    this.offset += isNegative ? 1 : 0;
    let value = this.readDigits(0);
    // In a list, "8-2" is two numbers with no space between them, as poppler reads it.
    const runsOn = source[this.offset] === MINUS && value > 0 && Number.isSafeInteger(value);
    if (runsOn && this.open.at(-1)?.items) {
      this.wasLoose = true;
      return isNegative ? 0 - value : value;
    }
    if (source[this.offset] === POINT) {
      const fractionStart = ++this.offset;
      value = this.readDigits(value) / 10 ** (this.offset - fractionStart);
    }
    if (!NUMERIC[source[this.offset] ?? END] && this.offset - start <= EXACT_DIGITS) {
      return isNegative ? 0 - value : value;
    }
    while (NUMERIC[source[this.offset] ?? END]) {
      this.offset++;
    }
    // Some writers double the sign ("--5") or put one in the middle ("0.0-1").
    const spelt = latin1(source.subarray(start, this.offset));
    this.wasLoose ||= Number.isNaN(Number(spelt));
    value = parseFloat(spelt.replace(/^-+/, "-")) || 0;
    return Math.max(-Number.MAX_SAFE_INTEGER, Math.min(value, Number.MAX_SAFE_INTEGER));
  }

  /** The number that the next digits spell, when they are written after those of `before`. */
  private readDigits(before: number): number {
    const { source } = this;
    let value = before;
    let at = this.offset;
    for (let digit; (digit = (source[at] ?? END) - ZERO) >= 0 && digit <= 9; at++) {
      value = value * 10 + digit;
    }
    this.offset = at;
    return value;
  }

  private parseName(): PDFName {
    const { source } = this;
    const start = this.offset + 1;
    let end = start;
    let hash = 0;
    for (let byte; !ENDS_TOKEN[(byte = source[end] ?? 0)]; end++) {
      hash = (hash * 31 + byte) & (RECENT_NAMES - 1);
    }
    this.offset = end;
    const recent = recentNames[hash];
    if (recent && recent.bytes.length === end - start) {
      const { bytes } = recent;
      let at = start;
      while (at < end && source[at] === bytes[at - start]) {
        at++;
      }
      if (at === end) {
        return recent.name;
      }
    }
    const bytes = new Uint8Array(source.subarray(start, end));
    const name = key(decodeNameEscapes(latin1(bytes)));
    recentNames[hash] = { bytes, name };
    return name;
  }

  /** It keeps its escapes, as pdf-lib expects. */
  private parseString(): PDFString {
    const { source } = this;
    const start = this.offset + 1;
    let end = start;
    let hasCarriageReturn = false;
    for (let depth = 1; ; end++) {
      const byte = source[end];
      if (byte === undefined) {
        this.offset = source.length;
        throw new BadSyntax();
      } else if (byte === BACKSLASH) {
        hasCarriageReturn ||= source[end + 1] === CR;
        end++;
      } else if (byte === OPEN_STRING) {
        depth++;
      } else if (byte === CLOSE_STRING && --depth === 0) {
        break;
      }
    }
    this.offset = end + 1;
    const text = latin1(source.subarray(start, end));
    // pdf-lib would leave the LF of a line that is continued with CRLF in the string.
    return PDFString.of(
      hasCarriageReturn
        ? text.replace(/\\(\r\n|[^])/g, (escape) => (escape.length > 2 ? "" : escape))
        : text,
    );
  }

  private parseHexString(): PDFHexString {
    const start = this.offset + 1;
    const end = this.source.indexOf(GREATER, start);
    const digits = end < 0 ? undefined : latin1(this.source.subarray(start, end));
    this.offset = end < 0 ? this.source.length : end + 1;
    if (digits === undefined || /[^\da-f\0\t\n\f\r ]/i.test(digits)) {
      throw new BadSyntax();
    }
    return PDFHexString.of(digits);
  }

  private decrypted(string: PDFString | PDFHexString): PDFObject {
    const { security } = this.options;
    return security && this.owner
      ? literalString(security.decryptString(string.asBytes(), this.owner))
      : string;
  }
}
