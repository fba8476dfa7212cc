/** What can be told of a font from its dictionary (ISO 32000-2, 9.6–9.9). */
import { type PDFDict, type PDFStream, StandardFontEmbedder } from "@cantoo/pdf-lib";
import { asName, dictAt, dictsAt, itemsAt, nameAt, numberAt, streamAt, valueAt } from "./objects";

export const FONT_FILE_KEYS = ["FontFile", "FontFile2", "FontFile3"];
export const SUBSET_TAG = /^[A-Z]{6}\+/;
const SYMBOLIC = 1 << 2;
/** The standard fonts, which every renderer brings. */
const BUILT_IN_SYMBOLS = /^(Symbol|ZapfDingbats)/;
const BUILT_IN_LETTERS = /^(Arial|Helvetica|Times|Courier)/;
/** What the Standard and PDFDoc encodings have beyond WinAnsi. */
const MORE_LATIN_GLYPHS =
  ".notdef breve caron dotaccent dotlessi fi fl fraction hungarumlaut Lslash lslash minus nbspace ogonek ring sfthyphen";

interface StandardGlyph {
  character: number;
  code: number;
  name: string;
}

const glyphsByStandardFont = new Map<string, StandardGlyph[]>();
const verdicts = new WeakMap<PDFDict, boolean>();
let latinGlyphs: Set<string> | undefined;

export function isComposite(font: PDFDict | undefined): boolean {
  return nameAt(font, "Subtype") === "Type0";
}

export function bytesPerCharacter(font: PDFDict | undefined): number {
  return isComposite(font) ? 2 : 1;
}

/** The dictionary that describes the glyphs: a composite font's descendant, or the font itself. */
export function glyphSourceOf(font: PDFDict): PDFDict {
  return dictsAt(font, "DescendantFonts")[0] ?? font;
}

export function descriptorOf(font: PDFDict): PDFDict | undefined {
  return dictAt(glyphSourceOf(font), "FontDescriptor");
}

/** Its embedded TrueType, OpenType or CFF program. */
export function programOf(font: PDFDict): PDFStream | undefined {
  const descriptor = descriptorOf(font);
  return streamAt(descriptor, "FontFile2") ?? streamAt(descriptor, "FontFile3");
}

/** Each code is two bytes, and is its own CID. */
export function hasIdentityEncoding(font: PDFDict): boolean {
  return /^Identity-[HV]$/.test(nameAt(font, "Encoding") ?? "");
}

/** The font is not in the file, and a stand-in might have wrong letters or none. */
export function dependsOnSystemFont(font: PDFDict | undefined): boolean {
  if (!font) {
    return false;
  }
  const verdict = verdicts.get(font) ?? judge(font);
  verdicts.set(font, verdict);
  return verdict;
}

function judge(font: PDFDict): boolean {
  const subtype = nameAt(font, "Subtype");
  const name = nameAt(font, "BaseFont") ?? "";
  const descriptor = descriptorOf(font);
  if (subtype === "Type3" || FONT_FILE_KEYS.some((file) => streamAt(descriptor, file))) {
    return false;
  }
  if (subtype === "Type0") {
    return true;
  }
  if (BUILT_IN_SYMBOLS.test(name)) {
    return false;
  }
  const hasOwnSymbols =
    ((numberAt(descriptor, "Flags") ?? 0) & SYMBOLIC) !== 0 && !valueAt(font, "Encoding");
  if (/dings/i.test(name) || (hasOwnSymbols && !BUILT_IN_LETTERS.test(name))) {
    return true;
  }
  const glyphs = itemsAt(dictAt(font, "Encoding"), "Differences").flatMap(
    (item) => asName(item) ?? [],
  );
  return !glyphs.every(isWestern);
}

/** A renderer's own fonts stop at Western Europe: they have no "ę", "ő" or "ş". */
function isWestern(glyph: string): boolean {
  latinGlyphs ??= new Set([
    ...standardGlyphs("Courier").map(({ name }) => name),
    ...MORE_LATIN_GLYPHS.split(" "),
  ]);
  return latinGlyphs.has(glyph) || /^uni00[\dA-F]{2}$/.test(glyph);
}

/** The glyphs of a symbol font, or of WinAnsi: of the fonts that have it, Courier loads quickest. */
export function standardGlyphs(font: "Courier" | "Symbol" | "ZapfDingbats"): StandardGlyph[] {
  let glyphs = glyphsByStandardFont.get(font);
  if (!glyphs) {
    const { encoding } = StandardFontEmbedder.for(
      font as Parameters<typeof StandardFontEmbedder.for>[0],
    );
    glyphs = encoding.supportedCodePoints.map((character) => ({
      character,
      ...encoding.encodeUnicodeCodePoint(character),
    }));
    glyphsByStandardFont.set(font, glyphs);
  }
  return glyphs;
}
