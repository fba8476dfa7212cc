/** Decides which glyphs of a program the fonts that share it need. */
import type { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { glyphSourceOf, isComposite } from "@/engine/pdf/fonts";
import { nameAt, streamAt } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import { type CompositeText, readCompositeText } from "./compositeText";
import { readFontStream } from "./fontStreams";
import { numberIn } from "./program/binary";
import type { FontProgram, GlyphChoice } from "./program/program";
import { findsGlyphsByName, simpleGlyphs } from "./simpleGlyphs";

export interface ShownFont {
  font: PDFDict;
  pieces: Set<string>;
  /** None for a simple font. */
  text: CompositeText | undefined;
}

export async function readShownFont(
  font: PDFDict,
  pieces: Set<string>,
  pacer: Pacer,
): Promise<ShownFont> {
  return {
    font,
    pieces,
    text: isComposite(font) ? await readCompositeText(font, pieces, pacer) : undefined,
  };
}

export function glyphMapOf(font: PDFDict): PDFStream | undefined {
  return streamAt(glyphSourceOf(font), "CIDToGIDMap");
}

export async function chooseGlyphs(
  program: FontProgram,
  fonts: ShownFont[],
  pacer: Pacer,
): Promise<GlyphChoice> {
  const { glyphCount } = program;
  const glyphs = new Set([0]);
  for (const { font, pieces, text } of fonts) {
    const needed = text
      ? await compositeGlyphs(font, text.cids, program, pacer)
      : await simpleGlyphs(font, pieces, program, pacer);
    for (let index = 0; index < (needed?.length ?? glyphCount); index++) {
      const glyph = needed?.[index] ?? index;
      if (glyph >= 0 && glyph < glyphCount) {
        glyphs.add(glyph);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
  return {
    glyphs,
    keepsNumbers: !fonts.every(({ font, text }) =>
      (text ? findsGlyphsByCid : findsGlyphsByName)(font, program),
    ),
    hasByteCodes: fonts.some(({ text }) => !text),
  };
}

/** No viewer takes a CID for a glyph's number. */
function findsGlyphsByCid(font: PDFDict, { tables, cff }: FontProgram): boolean {
  const isDeclared = nameAt(glyphSourceOf(font), "Subtype") === "CIDFontType0";
  return !tables && !!cff?.isCidKeyed && isDeclared && !glyphMapOf(font);
}

/** Where the dictionary and the program disagree on how a CID finds its glyph, both ways count (9.7.4.2). */
async function compositeGlyphs(
  font: PDFDict,
  cids: Set<number>,
  program: FontProgram,
  pacer: Pacer,
): Promise<number[]> {
  const { cff } = program;
  const stream = glyphMapOf(font);
  const map = stream && (await readFontStream(stream, pacer));
  const obeysMap = !cff && nameAt(glyphSourceOf(font), "Subtype") === "CIDFontType2";
  const numbers = new Set<number>();
  for (const cid of cids) {
    const isMapped = map && cid * 2 + 2 <= map.length;
    if (isMapped) {
      numbers.add(numberIn(map, cid * 2, 2));
    }
    if (!isMapped || !obeysMap) {
      numbers.add(cid);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }

  const glyphs = findsGlyphsByCid(font, program) ? [] : [...numbers];
  for (let glyph = 0; cff?.isCidKeyed && glyph < cff.charset.length; glyph++) {
    if (numbers.has(cff.charset[glyph] ?? 0)) {
      glyphs.push(glyph);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return glyphs;
}
