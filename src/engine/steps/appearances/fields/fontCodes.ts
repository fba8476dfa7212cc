/** Tells what text the codes of a font stand for (ISO 32000-2, 9.10). */
import { type PDFDict, pdfDocEncodingDecode, type PDFStream } from "@cantoo/pdf-lib";
import { latin1 } from "@/engine/pdf/bytes";
import { bytesPerCharacter, FONT_FILE_KEYS } from "@/engine/pdf/fonts";
import { dictAt, nameAt, streamAt } from "@/engine/pdf/objects";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";

type CodeMap = Map<number, string>;

const SECTION = /beginbf(char|range)([^]*?)endbf/g;
const CHARACTER = /<(\w+)>\s*<([\w ]*)>/g;
const RANGE = /<(\w+)>\s*<(\w+)>\s*(?:<([\w ]+)>|\[([^\]]*)\])/g;
const LAST_CODE = 0xffff;

/** The fields of a form share a few fonts. */
const codeMaps = new WeakMap<PDFStream, CodeMap>();

/** Undefined when the font does not tell. */
export async function textOfCodes(
  bytes: Uint8Array,
  font: PDFDict | undefined,
  tools: DrawingTools,
): Promise<string | undefined> {
  const isComposite = bytesPerCharacter(font) === 2;
  const codes = isComposite ? pairsOf(bytes) : [...bytes];
  if (/UCS2|UTF16/.test(nameAt(font, "Encoding") ?? "")) {
    return textOf(codes);
  }

  const toUnicode = streamAt(font, "ToUnicode");
  if (toUnicode) {
    const map = codeMaps.get(toUnicode) ?? (await readCodeMap(toUnicode, tools));
    codeMaps.set(toUnicode, map);
    if (codes.every((code) => map.has(code))) {
      return codes.map((code) => map.get(code)).join("");
    }
  }
  if (isComposite) {
    return undefined;
  }
  // An embedded font may put any letter at a code outside ASCII.
  const descriptor = dictAt(font, "FontDescriptor");
  const isEmbedded = FONT_FILE_KEYS.some((file) => streamAt(descriptor, file));
  if (isEmbedded && codes.some((code) => code < 0x20 || code > 0x7e)) {
    return undefined;
  }
  return pdfDocEncodingDecode(bytes);
}

async function readCodeMap(
  toUnicode: PDFStream,
  { readStream, pacer }: DrawingTools,
): Promise<CodeMap> {
  const map: CodeMap = new Map();
  const source = latin1(await readStream(toUnicode));
  for (const [, kind, entries = ""] of source.matchAll(SECTION)) {
    for (const match of entries.matchAll(kind === "char" ? CHARACTER : RANGE)) {
      if (pacer.isDue) {
        await pacer.rest();
      }
      if (kind === "char") {
        map.set(parseInt(match[1] ?? "", 16), textOf(unitsOf(match[2])));
      } else {
        addRange(map, match);
      }
    }
  }
  return map;
}

/** A range lists the text of each code, or gives the first and counts up from it. */
function addRange(map: CodeMap, [, from = "", to = "", start, list]: RegExpMatchArray): void {
  const first = parseInt(from, 16);
  const last = Math.min(parseInt(to, 16), LAST_CODE);
  const listed = list?.match(/<[^<>]*>/g);
  const units = unitsOf(start);
  const lastUnit = units.pop() ?? 0;
  const prefix = textOf(units);
  for (let offset = 0; first + offset <= last; offset++) {
    const text = listed
      ? textOf(unitsOf(listed[offset]))
      : prefix + String.fromCharCode(lastUnit + offset);
    map.set(first + offset, text);
  }
}

function pairsOf(bytes: Uint8Array): number[] {
  return [...bytes].flatMap((low, at) => (at % 2 ? [(bytes[at - 1] ?? 0) * 256 + low] : []));
}

function unitsOf(hex = ""): number[] {
  return hex.match(/\w{1,4}/g)?.map((unit) => parseInt(unit, 16)) ?? [];
}

function textOf(units: number[]): string {
  return units.map((unit) => String.fromCharCode(unit)).join("");
}
