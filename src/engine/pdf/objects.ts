/**
 * Reads entries of pdf-lib's objects. Real files put the wrong type anywhere, so where pdf-lib's
 * typed lookups throw, these follow a reference and give undefined.
 */
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFStream,
  PDFString,
} from "@cantoo/pdf-lib";
import { latin1 } from "./bytes";

type MaybeDict = PDFDict | undefined;

const keys = new Map<string, PDFName>();

/** `PDFName.of` for a name with no escapes, remembered because that call is slow. */
export function key(name: string): PDFName {
  let known = keys.get(name);
  if (!known) {
    keys.set(name, (known = PDFName.of(name.replaceAll("#", "#23"))));
  }
  return known;
}

export function decodeNameEscapes(spelt: string): string {
  if (!spelt.includes("#")) {
    return spelt;
  }
  return spelt.replace(/#([\da-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

export function valueAt(dict: MaybeDict, name: string): PDFObject | undefined {
  const value = dict?.context.lookup(dict.get(key(name)));
  return value === PDFNull ? undefined : value;
}

export function asDict(value: PDFObject | undefined): MaybeDict {
  return value instanceof PDFDict ? value : undefined;
}

export function asName(value: PDFObject | undefined): string | undefined {
  if (!(value instanceof PDFName)) {
    return undefined;
  }
  const encoded = value.asString();
  return encoded.includes("#") ? value.decodeText() : encoded.slice(1);
}

export function isString(value: PDFObject | undefined): value is PDFString | PDFHexString {
  return value instanceof PDFString || value instanceof PDFHexString;
}

/** Numbers, names and the like have no identity: they are written in place, even if indirect. */
export function hasIdentity(object: PDFObject): boolean {
  return (
    object instanceof PDFDict ||
    object instanceof PDFArray ||
    object instanceof PDFStream ||
    isString(object)
  );
}

/** A text string in any of its three encodings (ISO 32000-2, 7.9.2.2). */
export function asText(value: PDFObject | undefined): string | undefined {
  if (!isString(value)) {
    return undefined;
  }
  const bytes = value.asBytes();
  const isUtf8 = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  return isUtf8 ? new TextDecoder().decode(bytes) : value.decodeText();
}

export function dictAt(dict: MaybeDict, name: string): MaybeDict {
  return asDict(valueAt(dict, name));
}

export function arrayAt(dict: MaybeDict, name: string): PDFArray | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFArray ? value : undefined;
}

export function streamAt(dict: MaybeDict, name: string): PDFStream | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFStream ? value : undefined;
}

export function nameAt(dict: MaybeDict, name: string): string | undefined {
  return asName(valueAt(dict, name));
}

export function numberAt(dict: MaybeDict, name: string): number | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function boolAt(dict: MaybeDict, name: string): boolean | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFBool ? value.asBoolean() : undefined;
}

export function textAt(dict: MaybeDict, name: string): string | undefined {
  return asText(valueAt(dict, name));
}

/** The resolved items of an array entry. An entry that is no array counts as one item. */
export function itemsAt(dict: MaybeDict, name: string): (PDFObject | undefined)[] {
  const value = valueAt(dict, name);
  if (!(value instanceof PDFArray)) {
    return value ? [value] : [];
  }
  return value.asArray().map((item) => dict?.context.lookup(item));
}

export function dictsAt(dict: MaybeDict, name: string): PDFDict[] {
  return itemsAt(dict, name).filter((item) => item instanceof PDFDict);
}

export function numbersAt(dict: MaybeDict, name: string): number[] {
  return itemsAt(dict, name).flatMap((item) =>
    item instanceof PDFNumber ? [item.asNumber()] : [],
  );
}

/** The nearest dictionary up the Parent chain that has the entry, as pages and fields inherit. */
export function holderOf(dict: PDFDict, name: string): MaybeDict {
  const seen = new Set<PDFDict>();
  for (let node: MaybeDict = dict; node && !seen.has(node); node = dictAt(node, "Parent")) {
    if (valueAt(node, name) !== undefined) {
      return node;
    }
    seen.add(node);
  }
  return undefined;
}

/** True when any of the entries was there. */
export function removeEntries(dict: MaybeDict, ...names: string[]): boolean {
  return names.filter((name) => dict?.delete(key(name))).length > 0;
}

/** Any bytes as a string, escaped so that every reader gets them back unchanged. */
export function literalString(bytes: Uint8Array): PDFString {
  return PDFString.of(
    latin1(bytes).replace(/[\\()\r]/g, (char) => (char === "\r" ? "\\r" : `\\${char}`)),
  );
}

/** The dictionaries of an array entry, each loaded only when its turn comes: it may be long. */
export function* eachDictAt(dict: MaybeDict, name: string): Iterable<PDFDict> {
  for (const item of arrayAt(dict, name)?.asArray() ?? []) {
    const value = dict?.context.lookup(item);
    if (value instanceof PDFDict) {
      yield value;
    }
  }
}

/** The resolved values of a dictionary that maps names to objects. */
export function valuesOf(dict: MaybeDict): (PDFObject | undefined)[] {
  return dict?.values().map((value) => dict.context.lookup(value)) ?? [];
}
