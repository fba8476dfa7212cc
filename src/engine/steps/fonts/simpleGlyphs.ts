/**
 * The glyphs that a simple font's codes may draw (ISO 32000-2, 9.6.5). The standard leaves much
 * open here and viewers each go their own way, so this takes every way at once.
 */
import { type PDFDict, PDFNumber } from "@cantoo/pdf-lib";
import { asName, dictAt, itemsAt, nameAt, streamAt } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import {
  characterNamed,
  charactersOfCode,
  charactersPossiblyNamed,
  macRomanCode,
  numbersFrom,
  withLookalikes,
} from "./encodings";
import { ensure, unlessUnreadable } from "./program/binary";
import { type Cff, glyphNameIn } from "./program/cffReader";
import { BYTE_CODE_PAGES } from "./program/characterMaps";
import { readGlyphNames } from "./program/nameTables";
import type { FontProgram } from "./program/program";
import { ToUnicode } from "./toUnicode";

/** Viewers measure it, and some draw it for a code that has no glyph. */
const SPACE = 32;
/** With no character map, PDFium counts the codes from the font's fourth glyph. */
const LAST_COUNTED_GLYPH = 258;

/** Undefined when they could be any. */
export async function simpleGlyphs(
  font: PDFDict,
  pieces: Set<string>,
  program: FontProgram,
  pacer: Pacer,
): Promise<number[] | undefined> {
  const { tables, cff, characterMaps } = program;
  ensure(!cff?.isCidKeyed, "glyphs that have names");
  const codes = new Set([SPACE, ...[...pieces].map((piece) => piece.charCodeAt(0))]);
  const glyphNames = await glyphNamesOf(program, pacer);
  const baseEncoding = nameAt(font, "Encoding") ?? nameAt(dictAt(font, "Encoding"), "BaseEncoding");
  if (!glyphNames || !characterMaps || baseEncoding === "MacExpertEncoding") {
    return undefined;
  }

  const names = differencesAt(font, codes);
  // In a bare CFF font a glyph of that very name settles the matter.
  const openNames = tables ? [...names] : [...names].filter((name) => !glyphNames.includes(name));
  const characters = await charactersFor(font, codes, openNames, pacer);
  if (!characters) {
    return undefined;
  }

  const glyphs = cff ? builtInGlyphs(cff, codes) : [];
  for (const [glyph, name] of glyphNames.entries()) {
    if (names.has(name) || characters.has(characterNamed(name) ?? NaN)) {
      glyphs.push(glyph);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  const mapped = (value: number): number[] =>
    characterMaps.flatMap((map) => map.glyphs.get(value) ?? []);
  const mappedAsByte = (code: number): number[] =>
    BYTE_CODE_PAGES.flatMap((page) => mapped(page + code));
  for (const character of characters) {
    const bytes = [character, macRomanCode(character) ?? character].filter((code) => code <= 0xff);
    glyphs.push(...mapped(character), ...bytes.flatMap(mappedAsByte));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  if (findsGlyphsByName(font, program)) {
    return glyphs;
  }

  for (const code of codes) {
    const found = mappedAsByte(code);
    glyphs.push(...(found.length > 0 ? found : [code]));
  }
  const hasUsualMap = characterMaps.some(({ labels }) => [...labels.values()].some(isUsualLabel));
  return hasUsualMap ? glyphs : [...glyphs, ...numbersFrom(0, LAST_COUNTED_GLYPH)];
}

/** No viewer takes a code for a glyph's number. */
export function findsGlyphsByName(font: PDFDict, { tables }: FontProgram): boolean {
  return !tables && nameAt(font, "Subtype") !== "TrueType";
}

/** Unicode, Macintosh Roman, or Windows' Symbol or Unicode. */
function isUsualLabel(label: number): boolean {
  return label <= 0x1_0000 || label === 0x3_0000 || label === 0x3_0001;
}

async function glyphNamesOf(
  { tables, cff, glyphCount }: FontProgram,
  pacer: Pacer,
): Promise<string[] | undefined> {
  if (!cff) {
    return unlessUnreadable(() => readGlyphNames(tables?.get("post"), pacer));
  }
  const names: string[] = [];
  for (let glyph = 0; glyph < glyphCount; glyph++) {
    names.push(glyphNameIn(cff, glyph));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return names;
}

function differencesAt(font: PDFDict, codes: Set<number>): Set<string> {
  const names = new Set<string>();
  let code = 0;
  for (const item of itemsAt(dictAt(font, "Encoding"), "Differences")) {
    const name = asName(item);
    if (item instanceof PDFNumber) {
      code = item.asNumber();
    } else if (name !== undefined && codes.has(code++)) {
      names.add(name);
    }
  }
  return names;
}

/** All that the codes may stand for, or undefined when that could be anything. */
async function charactersFor(
  font: PDFDict,
  codes: Set<number>,
  names: string[],
  pacer: Pacer,
): Promise<Set<number> | undefined> {
  const stream = streamAt(font, "ToUnicode");
  const stated = stream
    ? await unlessUnreadable(async () => (await ToUnicode.read(stream, pacer)).charactersOf(codes))
    : [];
  const characters = new Set(stated);
  for (const name of names) {
    const possible = charactersPossiblyNamed(name);
    if (!possible) {
      return undefined;
    }
    for (const character of possible) {
      characters.add(character);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  for (const code of codes) {
    for (const character of [code, ...charactersOfCode(code, nameAt(font, "BaseFont") ?? "")]) {
      characters.add(character);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return stated && new Set([...characters].flatMap(withLookalikes));
}

function builtInGlyphs({ encoding, charset }: Cff, codes: Set<number>): number[] {
  return [
    ...(encoding?.codes.flatMap((code, index) => (codes.has(code) ? index + 1 : [])) ?? []),
    ...(encoding?.supplements.flatMap(([code, id]) =>
      codes.has(code) ? charset.indexOf(id) : [],
    ) ?? []),
  ];
}
