/** Reads the text of a value, which may be a string, a stream or rich text (ISO 32000-2, 7.9.3 and 12.7.4.4). */
import { PDFHexString, PDFNumber, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { bytesToHex } from "@noble/hashes/utils.js";
import { asName, asText } from "@/engine/pdf/objects";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACES = /[\t\u00a0\u2000-\u200a\u202f]/g;
/** Controls but the line feed, and the marks that take no room. */
const INVISIBLE = /[^\n -~\u00a0-\uffff]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const ENTITIES = new Map(
  Object.entries({ amp: "&", lt: "<", gt: ">", quot: '"', apos: "'", nbsp: " " }),
);

/** Lines end in a line feed, and accents are composed, as fonts have them. */
export function printable(text: string): string {
  return text
    .replace(LINE_BREAKS, "\n")
    .replace(SPACES, " ")
    .replace(INVISIBLE, "")
    .normalize("NFC");
}

export async function plainTextOf(
  value: PDFObject | undefined,
  tools: DrawingTools,
): Promise<string> {
  if (value instanceof PDFNumber) {
    return String(value.asNumber());
  }
  const string =
    value instanceof PDFStream ? PDFHexString.of(bytesToHex(await tools.readStream(value))) : value;
  return printable(asText(string) ?? asName(string) ?? "");
}

/** Keeps the words and the line breaks of rich text's XHTML. */
export function withoutMarkup(xhtml: string): string {
  const text = xhtml
    .replace(/\s*\n\s*/g, " ")
    .replace(/<br\b[^<>]*>|<\/(?:p|div|li)\s*> */gi, "\n")
    .replace(/<[^<>]*>/g, "")
    .replace(/&(#x?)?(\w+);/g, (entity, radix: string | undefined, name: string) => {
      if (!radix) {
        return ENTITIES.get(name) ?? entity;
      }
      const code = parseInt(name, radix === "#x" ? 16 : 10);
      return code <= 0x10ffff ? String.fromCodePoint(code) : entity;
    });
  return printable(text).trim();
}
