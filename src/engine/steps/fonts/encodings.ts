/** The standard encodings and glyph names, as characters (ISO 32000-2, annex D). */
import { pdfDocEncodingDecode } from "@cantoo/pdf-lib";
import { standardGlyphs } from "@/engine/pdf/fonts";

const ASCII = String.fromCharCode(...numbersFrom(32, 126));
const MAC_ROMAN_FROM_128 =
  "ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªº\u2126æø" +
  "¿¡¬√ƒ≈∆«»…\xa0ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄¤‹›ﬁﬂ‡·‚„‰ÂÊÁËÈÍÎÏÌÓÔ\uf8ffÒÚÛÙıˆ˜¯˘˙˚¸˝˛ˇ";
/** The glyphs that a TrueType font names by a number, from number 3. */
const MACINTOSH_GLYPHS = `${ASCII}${MAC_ROMAN_FROM_128}ŁłŠšŽž¦ÐðÝýÞþ−×¹²³½¼¾₣ĞğİŞşĆćČčđ`;
/** The glyphs that a CFF font names by a number, from number 1. The first 149 are the standard encoding's. */
const CFF_GLYPHS =
  ASCII.replace("'", "’").replace("`", "‘") +
  "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ–†‡·¶•‚„”»…‰¿`´ˆ˜¯˘˙¨˚¸˝˛ˇ—ÆªŁØŒºæıłøœß" +
  "¹¬µ™Ð½±Þ¼÷¦°þ¾²®−ð×³©ÁÂÄÀÅÃÇÉÊËÈÍÎÏÌÑÓÔÖÒÕŠÚÛÜÙÝŸŽáâäàåãçéêëèíîïìñóôöòõšúûüùýÿž";
const CFF_LIGATURES: Record<number, string> = { 266: "ff", 267: "ffi", 268: "ffl" };
export const CFF_STANDARD_STRING_COUNT = 391;
const STANDARD_CODES = [
  [32, 126],
  [161, 175],
  [177, 180],
  [182, 189],
  [191, 191],
  [193, 200],
  [202, 203],
  [205, 208],
  [225, 225],
  [227, 227],
  [232, 235],
  [241, 241],
  [245, 245],
  [248, 251],
].flatMap(([first = 0, last = 0]) => numbersFrom(first, last));

/** Names that pdf-lib's lists lack, or have wrong as with "ydieresis", each after its character. */
const MORE_NAMES =
  "˘breve ˇcaron ˙dotaccent ıdotlessi ﬀff ﬁfi ﬂfl ﬃffi ﬄffl ˝hungarumlaut ˛ogonek ˚ring " +
  "\xa0nbspace \xa0nonbreakingspace \xadsfthyphen \xadsofthyphen ·middot µmu1 ¯overscore \uf8ffapple ₣franc " +
  "İIdotaccent ŸYdieresis ÿydieresis";
/** Viewers and fonts take the characters of each group for one another. */
const ALIKE = [
  " \xa0",
  "-\xad\u2010",
  "\u2206\u0394",
  "\u2126\u03a9",
  "\xb5\u03bc",
  "\u2044\u2215",
  "\xaf\u02c9",
  "\xb7\u2219",
  "ﬁ\uf001",
  "ﬂ\uf002",
  "¤€",
  "ŞȘ\uf6c1",
  "şș\uf6c2",
  "ŢȚ",
  "ţț",
];
/** The accented letters of Central Europe and Turkey: each capital, and the same with this accent. */
const ACCENTED = {
  acute: "CĆ LĹ NŃ RŔ SŚ ZŹ",
  breve: "AĂ GĞ",
  caron: "CČ DĎ EĚ LĽ NŇ RŘ TŤ",
  cedilla: "SŞ TŢ",
  commaaccent: "GĢ KĶ LĻ NŅ RŖ SȘ TŢ",
  croat: "DĐ",
  dotaccent: "EĖ ZŻ",
  hungarumlaut: "OŐ UŰ",
  macron: "AĀ EĒ IĪ OŌ UŪ",
  ogonek: "AĄ EĘ IĮ UŲ",
  ring: "UŮ",
  slash: "LŁ",
};
const CYRILLIC_NAME = /^afii10\d{3}$/;
const CYRILLIC = [...numbersFrom(0x400, 0x4ff), ...numbersFrom(0xf6c4, 0xf6c8)];
const BULLET = 0x2022;

let charactersByName: Map<string, number> | undefined;

const nameOf = (character: string | undefined): string =>
  character ? `uni${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}` : "";

/** Not the name itself, but one that stands for the same character. */
export const macintoshGlyphName = (index: number): string => nameOf(MACINTOSH_GLYPHS[index - 3]);

/** Likewise, and empty for most of the expert set. */
export const cffStandardName = (id: number): string =>
  CFF_LIGATURES[id] ?? nameOf(CFF_GLYPHS[id - 1]);

/** 0, which is ".notdef", for a code that the standard encoding lacks. */
export const standardEncodingStringId = (code: number): number => STANDARD_CODES.indexOf(code) + 1;

/** What follows a full stop only names a variant. */
export function characterNamed(name: string): number | undefined {
  charactersByName ??= new Map([
    ...[...standardGlyphs("Symbol"), ...standardGlyphs("Courier")].map(
      (glyph) => [glyph.name, glyph.character] as const,
    ),
    ...accentedLetters(),
    ...MORE_NAMES.split(" ").map((entry) => [entry.slice(1), entry.charCodeAt(0)] as const),
  ]);
  const [stem = ""] = name.split(".");
  const digits = /^(?:uni(?=.{4}$)|u)([\da-fA-F]{4,6})$/.exec(stem)?.[1];
  return digits ? parseInt(digits, 16) : charactersByName.get(stem);
}

/** Every character that the name may stand for, or undefined when that could be any. */
export function charactersPossiblyNamed(name: string): number[] | undefined {
  const character = characterNamed(name);
  if (character !== undefined) {
    return [character];
  }
  if (name === ".notdef") {
    return [];
  }
  return CYRILLIC_NAME.test(name) ? CYRILLIC : undefined;
}

function accentedLetters(): [name: string, character: number][] {
  return Object.entries(ACCENTED).flatMap(([accent, capitals]) =>
    `${capitals} ${capitals.toLowerCase()}`
      .split(" ")
      .map((pair): [string, number] => [pair.charAt(0) + accent, pair.charCodeAt(1)]),
  );
}

export function numbersFrom(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** What the code stands for in any encoding that a viewer may assume for a font of this name. */
export function charactersOfCode(code: number, fontName: string): number[] {
  const fonts = (["Symbol", "ZapfDingbats"] as const).filter((name) => fontName.includes(name));
  const listed = [...fonts, "Courier" as const]
    .flatMap(standardGlyphs)
    .filter((glyph) => glyph.code === code);
  const others = [
    MAC_ROMAN_FROM_128[code - 128],
    CFF_GLYPHS[standardEncodingStringId(code) - 1],
    pdfDocEncodingDecode(new Uint8Array([code])),
  ];
  return [
    ...(listed.length > 0 ? listed.map(({ character }) => character) : [BULLET]),
    ...others.flatMap((text) => text?.charCodeAt(0) ?? []),
  ];
}

export function withLookalikes(character: number): number[] {
  const group =
    character <= 0xffff && ALIKE.find((alike) => alike.includes(String.fromCharCode(character)));
  return group ? group.split("").map((other) => other.charCodeAt(0)) : [character];
}

export function macRomanCode(character: number): number | undefined {
  const index = MAC_ROMAN_FROM_128.indexOf(String.fromCharCode(character));
  return index < 0 ? undefined : 128 + index;
}
