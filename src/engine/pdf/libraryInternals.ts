/** Everything that touches pdf-lib's private or protected members. Check it at each upgrade. */
import {
  PDFArray,
  PDFContext,
  PDFDict,
  type PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFObjectParser,
  PDFRef,
  PDFString,
} from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import { latin1 } from "./bytes";
import { decodeNameEscapes, key } from "./objects";

/**
 * A context that calls `load` the first time that an object is looked up, and gives an object's
 * successor in its place, by whichever reference it is asked for.
 */
export function createLazyContext(
  load: (ref: PDFRef) => PDFObject | undefined,
  successors: Map<PDFObject, PDFObject>,
): PDFContext {
  const objects = new Map<PDFRef, PDFObject | undefined>();
  const loaded = objects.get.bind(objects);
  objects.get = (ref) => {
    if (!objects.has(ref)) {
      // An object that needs itself in order to load, such as its own Length, finds nothing.
      objects.set(ref, undefined);
      objects.set(ref, load(ref));
    }
    let object = loaded(ref);
    for (let next; object && (next = successors.get(object));) object = next;
    return object;
  };
  return Object.assign(PDFContext.create(), { indirectObjects: objects });
}

const byteSet = (characters: string): boolean[] =>
  Array.from({ length: 256 }, (_, byte) => characters.includes(String.fromCharCode(byte)));
const WHITE_SPACE = byteSet("\0\t\n\f\r ");
const ENDS_TOKEN = byteSet("\0\t\n\f\r ()<>[]{}/%");
const NUMERIC = byteSet("0123456789+-.");
const [PERCENT, OPEN_STRING, CLOSE_STRING, SLASH, ZERO] = [0x25, 0x28, 0x29, 0x2f, 0x30];
const [LESS, GREATER, OPEN_ARRAY, CLOSE_ARRAY, REFERENCE] = [0x3c, 0x3e, 0x5b, 0x5d, 0x52];
const END = -1;
const ENDS_OBJECT = /^(endobj|stream|endstream)$/;
/** Numbers cannot change, so the commonest are shared: a large file holds millions. */
const SHARED_NUMBERS = 4096;
const sharedNumbers = new Map<number, PDFNumber>();

type ByteCursor = ConstructorParameters<typeof PDFObjectParser>[0];

/** The bytes are not an object, or end in the middle of one. */
class BadSyntax extends Error {}

/**
 * pdf-lib's tokenizer, made as forgiving as viewers are. It stops at a stream's dictionary, bounds
 * the nesting, and passes each string through `decrypt`.
 */
export class ObjectParser extends PDFObjectParser {
  decrypt: ((bytes: Uint8Array) => PDFString) | undefined;
  private depth = 0;

  constructor(
    private readonly source: Uint8Array,
    context: PDFContext,
  ) {
    // The library exports no ByteStream, so one is taken from a parser of its own making.
    super(
      (PDFObjectParser.forBytes(source, context) as unknown as { bytes: ByteCursor }).bytes,
      context,
    );
  }

  get offset(): number {
    return this.bytes.offset();
  }

  moveTo(offset: number): void {
    this.bytes.moveTo(offset);
  }

  /** The next run of regular characters: a keyword or a number. */
  readWord(): string {
    this.skipWhitespaceAndComments();
    return this.readToken();
  }

  override parseObject(): PDFObject {
    const byte = this.nextByte();
    if (byte === SLASH) return this.parseName();
    if (NUMERIC[byte]) return this.parseNumberOrRef();
    if (byte === OPEN_STRING) return this.decrypted(this.parseString());
    if (byte === OPEN_ARRAY || (byte === LESS && this.bytes.peekAhead(1) === LESS)) {
      if (++this.depth > LIMITS.nesting) throw new PrepError("NestedTooDeep");
      const container = byte === OPEN_ARRAY ? this.parseArray() : this.parseDict();
      this.depth--;
      return container;
    }
    if (byte === LESS) {
      const hex = this.parseHexString();
      if (/[^\da-f\0\t\n\f\r ]/i.test(hex.asString())) throw new BadSyntax();
      return this.decrypted(hex);
    }
    const word = this.readToken();
    if (word === "true" || word === "false") return this.context.obj(word === "true");
    // Inside an object, viewers read a stray word, such as a careless writer's "nan", as null.
    const isStray = this.depth > 0 && word !== "" && !ENDS_OBJECT.test(word);
    if (word !== "null" && !isStray) throw new BadSyntax();
    return PDFNull;
  }

  protected override parseNumberOrRef(): PDFNumber | PDFRef {
    const value = this.parseRawNumber();
    const afterValue = this.offset;
    if (NUMERIC[this.nextByte()]) {
      const generation = this.parseRawNumber();
      if (this.nextByte() === REFERENCE) {
        this.bytes.next();
        return PDFRef.of(value, generation);
      }
    }
    this.moveTo(afterValue);
    const number = sharedNumbers.get(value) ?? PDFNumber.of(value);
    if (Number.isInteger(value) && Math.abs(value) < SHARED_NUMBERS)
      sharedNumbers.set(value, number);
    return number;
  }

  protected override parseRawNumber(): number {
    const start = this.offset;
    let end = start;
    let value = 0;
    for (let digit; (digit = (this.source[end] ?? 0) - ZERO) >= 0 && digit <= 9; end++) {
      value = value * 10 + digit;
    }
    if (NUMERIC[this.source[end] ?? 0]) {
      while (NUMERIC[this.source[end] ?? 0]) end++;
      // Some writers double the sign ("--5") or put one in the middle ("0.0-1").
      value = parseFloat(latin1(this.source.subarray(start, end)).replace(/^-+/, "-")) || 0;
    }
    this.moveTo(end);
    return Math.max(-Number.MAX_SAFE_INTEGER, Math.min(value, Number.MAX_SAFE_INTEGER));
  }

  protected override parseName(): PDFName {
    this.bytes.next();
    // The library decodes escapes twice, so that "#2341" would become "A".
    return key(decodeNameEscapes(this.readToken()));
  }

  protected override parseString(): PDFString {
    const start = this.offset + 1;
    const end = this.source.indexOf(CLOSE_STRING, start);
    const simple = end < 0 ? undefined : latin1(this.source.subarray(start, end));
    if (simple !== undefined && !/[(\\]/.test(simple)) {
      this.moveTo(end + 1);
      return PDFString.of(simple);
    }
    // The library leaves the LF of a line that is continued with CRLF in the string.
    const text = super.parseString().asString();
    return PDFString.of(
      text.replace(/\\(\r\n|[^])/g, (escape) => (escape.length > 2 ? "" : escape)),
    );
  }

  protected override parseArray(): PDFArray {
    const items: PDFObject[] = [];
    this.bytes.next();
    while (this.nextByte() !== CLOSE_ARRAY) items.push(this.parseObject());
    this.bytes.next();
    // A copy has no spare capacity, which is most of a short array's memory.
    return Object.assign(PDFArray.withContext(this.context), { array: items.slice() } as object);
  }

  protected override parseDict(): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    this.moveTo(this.offset + 2);
    while (this.nextByte() !== GREATER) {
      const name = this.parseObject();
      // A value without a key, and a last key without a value, are passed over.
      if (name instanceof PDFName && this.nextByte() !== GREATER)
        entries.set(name, this.parseObject());
    }
    if (this.bytes.peekAhead(1) !== GREATER) throw new BadSyntax();
    this.moveTo(this.offset + 2);
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  private decrypted(string: PDFString | PDFHexString): PDFObject {
    return this.decrypt?.(string.asBytes()) ?? string;
  }

  /** Moves past white space and comments. */
  private nextByte(): number {
    const { source, bytes } = this;
    let at = bytes.offset();
    while (WHITE_SPACE[source[at] ?? END]) at++;
    bytes.moveTo(at);
    if (source[at] === PERCENT) this.skipWhitespaceAndComments();
    return bytes.peek() ?? END;
  }

  private readToken(): string {
    const start = this.offset;
    let end = start;
    while (!ENDS_TOKEN[this.source[end] ?? 0]) end++;
    this.moveTo(end);
    return latin1(this.source.subarray(start, end));
  }
}
