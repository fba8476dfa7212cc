/** Reads and writes the map from a font's codes to text (ISO 32000-2, 9.10.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { latin1 } from "@/engine/pdf/bytes";
import { streamAt } from "@/engine/pdf/objects";
import type { FileTools } from "@/engine/steps/appearances/appearance";

export type CodeMap = Map<number, string>;

const SECTION = /beginbf(char|range)([^]*?)endbf/g;
const CHARACTER = /<(\w+)>\s*<([\w ]*)>/g;
const RANGE = /<(\w+)>\s*<(\w+)>\s*(?:<([\w ]+)>|\[([^\]]*)\])/g;
const LAST_CODE = 0xffff;

/** Empty when the font has none. */
export async function readToUnicode(
  font: PDFDict,
  { readStream, pacer }: FileTools,
): Promise<CodeMap> {
  const map: CodeMap = new Map();
  const toUnicode = streamAt(font, "ToUnicode");
  const source = toUnicode ? latin1(await readStream(toUnicode)) : "";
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

/** For codes of two bytes. */
export function writeToUnicode(map: CodeMap): string {
  const entries = [...map].map(([code, text]) => {
    const units = text.split("").map((unit) => hexOf(unit.charCodeAt(0), 2));
    return `1 beginbfchar <${hexOf(code, 2)}> <${units.join("")}> endbfchar`;
  });
  return [
    "/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
    "/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
    "/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
    "1 begincodespacerange <0000> <FFFF> endcodespacerange",
    ...entries,
    "endcmap CMapName currentdict /CMap defineresource pop end end",
  ].join("\n");
}

export function hexOf(code: number, bytes: number): string {
  return code.toString(16).padStart(2 * bytes, "0");
}

function unitsOf(hex = ""): number[] {
  return hex.match(/\w{1,4}/g)?.map((unit) => parseInt(unit, 16)) ?? [];
}

function textOf(units: number[]): string {
  return units.map((unit) => String.fromCharCode(unit)).join("");
}
