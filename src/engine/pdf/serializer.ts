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
import { type Graph, hasIdentity } from "./graph";
import { isString, literalString } from "./objects";

export interface Spelling extends Omit<Graph, "pacer"> {
  /** How to name an indirect object, or undefined to write it in place. */
  referenceTo(object: PDFObject, ref: PDFRef): string | undefined;
  encrypt?: ((bytes: Uint8Array) => Uint8Array) | undefined;
}

export function serialize(object: PDFObject, spelling: Spelling, depth = 0): string {
  if (object instanceof PDFName) return object.asString();
  if (object instanceof PDFNumber) return object.toString();
  if (depth > LIMITS.nesting + 8) throw new PrepError("NestedTooDeep");
  if (object instanceof PDFDict) {
    let text = "<<";
    for (const [name, value] of object.entries()) {
      const spelt = member(value, spelling, depth);
      if (spelt !== undefined && spelt !== "null") text += name.asString() + separated(spelt);
    }
    return `${text}>>`;
  }
  if (object instanceof PDFArray) {
    let text = "";
    for (const item of object.asArray()) {
      const spelt = member(item, spelling, depth);
      if (spelt !== undefined) text += text === "" ? spelt : separated(spelt);
    }
    return `[${text}]`;
  }
  return String(
    spelling.encrypt && isString(object)
      ? literalString(spelling.encrypt(object.asBytes()))
      : object,
  );
}

/** Undefined for a discarded object, which leaves no hole in the list that held it. */
function member(value: PDFObject, spelling: Spelling, depth: number): string | undefined {
  const object = value instanceof PDFRef ? (spelling.context.lookup(value) ?? PDFNull) : value;
  if (spelling.discarded.has(object)) return undefined;
  const reference =
    value instanceof PDFRef && hasIdentity(object)
      ? spelling.referenceTo(object, value)
      : undefined;
  return reference ?? serialize(object, spelling, depth + 1);
}

function separated(text: string): string {
  return "/[(<".includes(text.charAt(0)) ? text : ` ${text}`;
}

/** A spelling in which two objects read the same only if they name the very same objects. */
export function identitySpelling({ context, discarded }: Omit<Graph, "pacer">): Spelling {
  const numbers = new Map<PDFObject, number>();
  function referenceTo(object: PDFObject): string {
    if (!numbers.has(object)) numbers.set(object, numbers.size);
    return `${numbers.get(object)} R`;
  }
  return { context, discarded, referenceTo };
}
