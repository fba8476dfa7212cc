/**
 * Reads and edits the simple properties of an XMP packet (ISO 16684-1, 7). A packet is kept as its
 * bytes, one character each, so that whatever an edit does not touch stays exactly as it was.
 */
import { type PDFContext, type PDFStream, typedArrayFor } from "@cantoo/pdf-lib";
import { readContent } from "./content";
import type { PdfDocument } from "./document";
import { streamAt } from "./objects";

const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };
const ANY_NAME = "[\\w.-]+";
const LAST_CODE_POINT = 0x10ffff;

export interface Namespace {
  uri: RegExp;
  /** Taken to mean it even where a writer has not declared it. */
  usualPrefix?: string;
}

/** The document's own packet unless another is given. Empty when there is none. */
export async function readXmp(
  { catalog, pacer }: PdfDocument,
  stream = streamAt(catalog, "Metadata"),
): Promise<string> {
  return stream ? (await readContent([stream], pacer)).text.slice(0, -1) : "";
}

/** Not deflated, so that programs that know nothing of PDF can find it. */
export function xmpStream(context: PDFContext, xmp: string): PDFStream {
  return context.stream(typedArrayFor(xmp), { Type: "Metadata", Subtype: "XML" });
}

/** A writer may give a namespace any prefix, and several. */
export function namespacesIn(xmp: string, { uri }: Namespace): { prefix: string; uri: string }[] {
  return [...xmp.matchAll(/xmlns:([\w.-]+)\s*=\s*["']([^"']*)["']/g)]
    .map(([, prefix = "", declared = ""]) => ({ prefix, uri: declared }))
    .filter((namespace) => uri.test(namespace.uri));
}

/** A property's text, or that of each item of its list. */
export function xmpValues(xmp: string, namespace: Namespace, name: string): string[] {
  return propertyPatterns(xmp, namespace, name)
    .flatMap((pattern) => [...xmp.matchAll(pattern)])
    .flatMap(([, , , value = ""]) => value.split(/<[^>]*>/))
    .map((text) => decodeText(text).trim())
    .filter((text) => text !== "");
}

export function withXmpValue(
  xmp: string,
  namespace: Namespace,
  name: string,
  value: string,
): string {
  return propertyPatterns(xmp, namespace, name).reduce(
    (edited, pattern) => edited.replace(pattern, `$1${value}$4`),
    xmp,
  );
}

export function withoutNamespace(xmp: string, namespace: Namespace): string {
  const empty = prefixesOf(xmp, namespace).flatMap((prefix) => [
    new RegExp(`<${prefix}:[^<>]*/>`, "g"),
    new RegExp(`\\sxmlns:${prefix}\\s*=\\s*["'][^"']*["']`, "g"),
  ]);
  return [...propertyPatterns(xmp, namespace, ANY_NAME), ...empty].reduce(
    (edited, pattern) => edited.replace(pattern, ""),
    xmp,
  );
}

/** As references, so that the packet needs no encoding. */
export function escapeXml(text: string): string {
  return [...text]
    .map((letter) => (/[\w .:#/-]/.test(letter) ? letter : `&#${letter.codePointAt(0)};`))
    .join("");
}

function prefixesOf(xmp: string, namespace: Namespace): string[] {
  const prefixes = namespacesIn(xmp, namespace).map(({ prefix }) => prefix.replaceAll(".", "\\."));
  return [...new Set(prefixes.concat(namespace.usualPrefix ?? []))];
}

/** A property is an element or an attribute. Groups 1, 3 and 4 are its opening, value and end. */
function propertyPatterns(xmp: string, namespace: Namespace, name: string): RegExp[] {
  return prefixesOf(xmp, namespace).flatMap((prefix) => [
    new RegExp(`(<(${prefix}:${name})(?:\\s[^<>]*[^<>/]|\\s)?>)([^]*?)(</\\2\\s*>)`, "g"),
    new RegExp(`(\\s${prefix}:${name}\\s*=\\s*(["']))([^<]*?)(\\2)`, "g"),
  ]);
}

function decodeText(spelt: string): string {
  return new TextDecoder()
    .decode(typedArrayFor(spelt))
    .replace(/&(#x[\da-fA-F]+|#\d+|amp|lt|gt|quot|apos);/g, (whole, name: string) => {
      const code = Number(name.replace("#", "0"));
      return ENTITIES[name] ?? (code <= LAST_CODE_POINT ? String.fromCodePoint(code) : whole);
    });
}
