/** What can be told of a font from its dictionary (ISO 32000-2, 9.6–9.9). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { asName, dictAt, dictsAt, itemsAt, nameAt, streamAt } from "./objects";

export const FONT_FILE_KEYS = ["FontFile", "FontFile2", "FontFile3"];
/** Cyrillic, Hebrew, Arabic and whatever else lies beyond the Latin of a renderer's own fonts. */
const NON_LATIN_GLYPH = /^(afii(?!61352|61289)|uni(?!0[01]|2[01]|FB0))|cyrillic$/;

const verdicts = new WeakMap<PDFDict, boolean>();

export function bytesPerCharacter(font: PDFDict | undefined): number {
  return nameAt(font, "Subtype") === "Type0" ? 2 : 1;
}

/** The font is not in the file, and a stand-in might have wrong letters or none. */
export function dependsOnSystemFont(font: PDFDict | undefined): boolean {
  if (!font) return false;
  const verdict = verdicts.get(font) ?? judge(font);
  verdicts.set(font, verdict);
  return verdict;
}

function judge(font: PDFDict): boolean {
  const subtype = nameAt(font, "Subtype");
  const descriptor = dictAt(dictsAt(font, "DescendantFonts")[0] ?? font, "FontDescriptor");
  if (subtype === "Type3" || FONT_FILE_KEYS.some((name) => streamAt(descriptor, name)))
    return false;
  const glyphs = itemsAt(dictAt(font, "Encoding"), "Differences");
  return subtype === "Type0" || glyphs.some((glyph) => NON_LATIN_GLYPH.test(asName(glyph) ?? ""));
}
