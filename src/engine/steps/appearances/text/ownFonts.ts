/** Writes new text in a font of the file's own, which may be a subset (ISO 32000-2, 9.9). */
import { type PDFDict, PDFHexString, PDFString } from "@cantoo/pdf-lib";
import { bytesPerCharacter, descriptorOf, FONT_FILE_KEYS, glyphSourceOf } from "@/engine/pdf/fonts";
import { key, nameAt, streamAt } from "@/engine/pdf/objects";
import type { FileTools } from "@/engine/steps/appearances/appearance";
import { readFont } from "@/engine/steps/appearances/reading/fontReader";
import { eastAsianTypeface } from "./eastAsianFonts";
import { type FontFile, hasUnicodeTable, openFontFile } from "./fontFile";
import { isArabicLetter, hasJoinedForm } from "./scripts";
import { hexOf, writeToUnicode } from "./toUnicode";
import { type Typeface, typefaceOf } from "./typeface";

export interface OwnTypeface extends Typeface {
  /** Its letters were looked up in the font program, not only in the font's dictionary. */
  isChecked: boolean;
}

/** The ways of writing in a font: by its own codes, and by its program's table of letters. */
export async function typefacesOf(font: PDFDict, tools: FileTools): Promise<OwnTypeface[]> {
  const [program, descriptor] = [glyphSourceOf(font), descriptorOf(font)];
  const isEmbedded = FONT_FILE_KEYS.some((name) => streamAt(descriptor, name));
  if (!isEmbedded && nameAt(font, "Subtype") !== "Type3") {
    const named = eastAsianTypeface(font);
    return named ? [{ ...named, isChecked: false }] : [];
  }
  const trueType = streamAt(descriptor, "FontFile2");
  // A flawed font program is only one font less to choose from.
  const file =
    trueType &&
    (await tools
      .readStream(trueType)
      .then((bytes) => openFontFile(bytes, tools.pacer))
      .catch(() => undefined));
  if (trueType && !file) {
    return [];
  }
  // A subset's table may list the subset's codes, which only ToUnicode then explains.
  const isRenumbered =
    /^[A-Z]{6}\+/.test(nameAt(font, "BaseFont") ?? "") &&
    program === font &&
    streamAt(font, "ToUnicode");
  const byTable =
    file && !isRenumbered && hasUnicodeTable(file) ? [byLetterTable(program, file, tools)] : [];
  const isWritable = program === font || nameAt(font, "Encoding") === "Identity-H";
  return isWritable ? [...byTable, await byOwnCodes(font, program, file, tools)] : byTable;
}

async function byOwnCodes(
  font: PDFDict,
  program: PDFDict,
  file: FontFile | undefined,
  tools: FileTools,
): Promise<OwnTypeface> {
  const reader = await readFont(font, tools);
  const codes = new Map<string, number | undefined>();
  const namesJoinedForms = hasJoinedForm([...reader.toUnicode.values()].join(""));
  for (const [code, letter] of reader.toUnicode) {
    // Most fonts name every form of an Arabic letter alike, and nothing tells which a glyph is.
    const isInDoubt = isArabicLetter(letter) && (codes.has(letter) || !namesJoinedForms);
    codes.set(letter, isInDoubt ? undefined : (codes.get(letter) ?? code));
    if (tools.pacer.isDue) {
      await tools.pacer.rest();
    }
  }
  const glyphMap = streamAt(program, "CIDToGIDMap");
  const glyphs = glyphMap && (await tools.readStream(glyphMap));
  const glyphOf = (code: number): number =>
    glyphs ? (glyphs[2 * code] ?? 0) * 256 + (glyphs[2 * code + 1] ?? 0) : code;
  const checkable = program === font ? undefined : file;
  const codeOf = (letter: string): number => codes.get(letter) ?? 0;
  const face = typefaceOf(tools.context.register(font.clone()), {
    has: (letter) =>
      codes.get(letter) !== undefined &&
      (checkable
        ? canDraw(checkable, letter, () => glyphOf(codeOf(letter)))
        : Boolean(reader.listedWidthOf(codeOf(letter)) ?? program !== font)),
    widthOf: (letter) => reader.widthOf(codeOf(letter)),
    encode: (text) => encoded([...text].map(codeOf), bytesPerCharacter(font)),
  });
  return { ...face, isChecked: checkable !== undefined };
}

/** A new composite font over the same program, whose codes are its glyph numbers. */
function byLetterTable(program: PDFDict, file: FontFile, { context }: FileTools): OwnTypeface {
  const used = new Map<number, string>();
  const glyphOf = (letter: string): number =>
    file.glyphForCodePoint(letter.codePointAt(0) ?? 0)?.id ?? 0;
  const widthOf = (glyph: number): number =>
    (file.getGlyph(glyph)?.advanceWidth ?? 0) / file.unitsPerEm;
  const face = typefaceOf(context.nextRef(), {
    has: (letter) => canDraw(file, letter, () => glyphOf(letter)),
    widthOf: (letter) => widthOf(glyphOf(letter)),
    encode(text) {
      for (const letter of text) {
        used.set(glyphOf(letter), letter);
      }
      return encoded([...text].map(glyphOf), 2);
    },
  });
  async function finish(): Promise<void> {
    const named = { Type: "Font", BaseFont: nameAt(program, "BaseFont") ?? "Embedded" };
    const descendant = context.obj({
      ...named,
      Subtype: "CIDFontType2",
      CIDSystemInfo: {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of("Identity"),
        Supplement: 0,
      },
      CIDToGIDMap: "Identity",
      FontDescriptor: program.get(key("FontDescriptor")),
      W: [...used.keys()].flatMap((glyph) => [glyph, [Math.round(widthOf(glyph) * 1000)]]),
    });
    const composite = context.obj({
      ...named,
      Subtype: "Type0",
      Encoding: "Identity-H",
      DescendantFonts: [context.register(descendant)],
      ToUnicode: context.register(context.stream(writeToUnicode(used))),
    });
    context.assign(face.ref, composite);
  }
  return { ...face, finish, isChecked: true };
}

/** A subset keeps the numbers of the glyphs that it drops, and often lacks whole tables. */
function canDraw(file: FontFile, letter: string, findGlyph: () => number): boolean {
  try {
    const number = findGlyph();
    const glyph = number > 0 ? file.getGlyph(number) : undefined;
    return !!glyph && glyph.advanceWidth >= 0 && (letter === " " || glyph.path.commands.length > 0);
  } catch {
    return false;
  }
}

function encoded(codes: number[], bytes: number): PDFHexString {
  return PDFHexString.of(codes.map((code) => hexOf(code, bytes)).join(""));
}
