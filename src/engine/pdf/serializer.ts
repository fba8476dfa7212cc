/** Spells an object in PDF syntax, with no more white space than it needs (ISO 32000-2, 7.3). */
import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
} from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { Graph } from "./graph";
import { entriesOf, itemsOf } from "./libraryInternals";
import { hasIdentity, isString, literalString } from "./objects";
import type { Task } from "./task";

/** An object of no more parts is spelt in a few milliseconds without a JIT. */
const SMALL_OBJECT_PARTS = 1000;

export interface Spelling extends Omit<Graph, "pacer"> {
  /** How to name an indirect object, or undefined to write it in place. */
  referenceTo(object: PDFObject, ref: PDFRef): string | undefined;
  /** The same where it is known without the object, which then is not looked up. */
  knownReference?(ref: PDFRef): string | undefined;
  encrypt?: ((bytes: Uint8Array) => Uint8Array) | undefined;
}

/** Recursing through `forEach` would use up Hermes's native stack ("nests as deep" in tests/hermes). */
export function serialize(object: PDFObject, spelling: Spelling, depth = 0): string {
  if (depth > LIMITS.nesting + 8) {
    throw new PrepError("NestedTooDeep");
  }
  if (object instanceof PDFDict) {
    let text = "<<";
    for (const [name, value] of entriesOf(object)) {
      text += entry(name, member(value, spelling, depth));
    }
    return `${text}>>`;
  }
  if (object instanceof PDFArray) {
    let text = "";
    for (const value of itemsOf(object)) {
      text += item(text, member(value, spelling, depth));
    }
    return `[${text}]`;
  }
  return String(
    spelling.encrypt && isString(object)
      ? literalString(spelling.encrypt(object.asBytes()))
      : object,
  );
}

/** The same text, for an object that may be too large to spell without a rest. */
export function* serializing(object: PDFObject, spelling: Spelling, depth = 0): Task<string> {
  if (partsLeft(object, SMALL_OBJECT_PARTS) >= 0 || depth > LIMITS.nesting) {
    return serialize(object, spelling, depth);
  }
  const isDict = object instanceof PDFDict;
  let text = "";
  for (const [name, value] of isDict ? entriesOf(object) : itemsOf(object as PDFArray).entries()) {
    const isInside = value instanceof PDFDict || value instanceof PDFArray;
    const spelt =
      isInside && !spelling.discarded.has(value)
        ? yield* serializing(value, spelling, depth + 1)
        : member(value, spelling, depth);
    text += typeof name === "number" ? item(text, spelt) : entry(name, spelt);
    yield;
  }
  return isDict ? `<<${text}>>` : `[${text}]`;
}

/** Below 0 as soon as the object has more parts than that. */
function partsLeft(object: PDFObject, parts: number): number {
  const inside =
    object instanceof PDFDict
      ? entriesOf(object).values()
      : object instanceof PDFArray
        ? itemsOf(object)
        : [];
  let left = parts;
  for (const part of inside) {
    left =
      part instanceof PDFDict || part instanceof PDFArray ? partsLeft(part, left - 1) : left - 1;
    if (left < 0) {
      break;
    }
  }
  return left;
}

/** Undefined for a discarded object, which leaves no hole in the list that held it. */
function member(value: PDFObject, spelling: Spelling, depth: number): string | undefined {
  if (value instanceof PDFName || value instanceof PDFNumber) {
    return value.toString();
  }
  if (!(value instanceof PDFRef)) {
    return spelling.discarded.has(value) ? undefined : serialize(value, spelling, depth + 1);
  }
  const known = spelling.knownReference?.(value);
  if (known) {
    return known;
  }
  const object = spelling.context.lookup(value) ?? PDFNull;
  if (spelling.discarded.has(object)) {
    return undefined;
  }
  const reference = hasIdentity(object) ? spelling.referenceTo(object, value) : undefined;
  return reference ?? serialize(object, spelling, depth + 1);
}

function entry(name: PDFName, spelt: string | undefined): string {
  return spelt === undefined || spelt === "null" ? "" : name.asString() + separated(spelt);
}

function item(textBefore: string, spelt: string | undefined): string {
  if (spelt === undefined) {
    return "";
  }
  return textBefore === "" ? spelt : separated(spelt);
}

function separated(text: string): string {
  const first = text[0];
  return first === "/" || first === "[" || first === "(" || first === "<" ? text : ` ${text}`;
}

/** A spelling in which two objects read the same only if they name the very same objects. */
export function identitySpelling({ context, discarded }: Omit<Graph, "pacer">): Spelling {
  const numbers = new Map<PDFObject, number>();
  function referenceTo(object: PDFObject): string {
    if (!numbers.has(object)) {
      numbers.set(object, numbers.size);
    }
    return `${numbers.get(object)} R`;
  }
  return { context, discarded, referenceTo };
}
