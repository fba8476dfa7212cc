/** Reads and writes the map from a font's codes to text (ISO 32000-2, 9.10.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { streamAt } from "@/engine/pdf/objects";
import type { FileTools } from "@/engine/steps/appearances/appearance";
import { entriesOf, numberOf, readCMapLeniently } from "@/engine/steps/fonts/cmap";

export type CodeMap = Map<number, string>;

const LAST_CODE = 0xffff;

/** Empty when the font has none. */
export async function readToUnicode(font: PDFDict, { pacer }: FileTools): Promise<CodeMap> {
  const map: CodeMap = new Map();
  const stream = streamAt(font, "ToUnicode");
  const entries = stream ? entriesOf(await readCMapLeniently(stream, pacer), "bf") : [];
  for (const { low, high, target } of entries) {
    const [first, last] = [numberOf(low), Math.min(numberOf(high), LAST_CODE)];
    const texts = target.match(/<[^<>]*>/g)?.map(unitsOf) ?? [];
    for (let offset = 0; first + offset <= last; offset++) {
      // A range lists the text of each code, or gives the first and counts up from it.
      const units = target.startsWith("[") ? texts[offset] : countedUp(texts[0] ?? [], offset);
      map.set(first + offset, textOf(units));
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return map;
}

function countedUp(units: number[], steps: number): number[] {
  return units.map((unit, at) => (at === units.length - 1 ? unit + steps : unit));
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

function unitsOf(hex: string): number[] {
  return hex.match(/\w{1,4}/g)?.map((unit) => parseInt(unit, 16)) ?? [];
}

function textOf(units: number[] = []): string {
  return units.map((unit) => String.fromCharCode(unit)).join("");
}
