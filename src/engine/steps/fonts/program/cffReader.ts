/** Reads a font in the Compact Font Format (Adobe Technical Note 5176). */
import { latin1 } from "@/engine/pdf/bytes";
import type { Pacer } from "@/engine/pdf/pacer";
import { CFF_STANDARD_STRING_COUNT, cffStandardName } from "@/engine/steps/fonts/encodings";
import { ensure, numberIn, partOf } from "./binary";
import { type Dict, DICT_KEYS, type Index, readDict, readIndex } from "./cffStructures";

const HAS_SUPPLEMENTS = 0x80;
const [EXPERT_ENCODING, LAST_EXPERT_CHARSET] = [1, 2];

/** What a group of glyphs has in common. A font that is keyed by name has one, under its top dictionary. */
interface Subfont {
  dict: Dict;
  privateDict: Dict;
  subroutines: Index | undefined;
}

export interface CffEncoding {
  /** The code of each glyph from number 1. */
  codes: number[];
  supplements: [code: number, stringId: number][];
}

export interface Cff {
  name: Uint8Array;
  top: Dict;
  strings: Index;
  globalSubroutines: Index;
  charstrings: Index;
  isCidKeyed: boolean;
  /** Each glyph's CID, or the number of its name. */
  charset: Uint16Array;
  /** None for the standard one. */
  encoding: CffEncoding | undefined;
  subfonts: Subfont[];
  subfontOfGlyph: Uint8Array;
}

export async function readCff(font: Uint8Array, pacer: Pacer): Promise<Cff> {
  ensure(font[0] === 1, "version 1 of CFF");
  const names = readIndex(font, numberIn(font, 2, 1));
  const tops = readIndex(font, names.end);
  const strings = readIndex(font, tops.end);
  const top = readDict(tops.item(0));
  const hasType2 = (top.get(DICT_KEYS.charstringType)?.operands[0] ?? 2) === 2;
  ensure(tops.count === 1 && hasType2 && !top.has(DICT_KEYS.syntheticBase), "one ordinary font");
  const offsetOf = (key: number): number => top.get(key)?.operands[0] ?? 0;
  ensure(offsetOf(DICT_KEYS.charstrings) > 0, "charstrings");
  const charstrings = readIndex(font, offsetOf(DICT_KEYS.charstrings));
  const isCidKeyed = top.has(DICT_KEYS.characterCollection);

  const subfonts = isCidKeyed ? [] : [readSubfont(font, top)];
  const subfontOfGlyph = new Uint8Array(charstrings.count);
  if (isCidKeyed) {
    ensure(
      offsetOf(DICT_KEYS.fontDicts) > 0 && offsetOf(DICT_KEYS.fontDictOfGlyphs) > 0,
      "subfonts",
    );
    const dicts = readIndex(font, offsetOf(DICT_KEYS.fontDicts));
    for (let index = 0; index < dicts.count; index++) {
      subfonts.push(readSubfont(font, readDict(dicts.item(index))));
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    await assignSubfonts(
      font.subarray(offsetOf(DICT_KEYS.fontDictOfGlyphs)),
      subfontOfGlyph,
      pacer,
    );
  }
  return {
    name: names.item(0),
    top,
    strings,
    globalSubroutines: readIndex(font, strings.end),
    charstrings,
    isCidKeyed,
    charset: await readCharset(font, offsetOf(DICT_KEYS.charset), charstrings.count, pacer),
    encoding: isCidKeyed ? undefined : readEncoding(font, offsetOf(DICT_KEYS.encoding)),
    subfonts,
    subfontOfGlyph,
  };
}

export function glyphNameIn({ charset, strings }: Cff, glyph: number): string {
  const id = charset[glyph] ?? 0;
  return id < CFF_STANDARD_STRING_COUNT
    ? cffStandardName(id)
    : latin1(strings.item(id - CFF_STANDARD_STRING_COUNT));
}

function readSubfont(font: Uint8Array, dict: Dict): Subfont {
  const [length, start] = dict.get(DICT_KEYS.private)?.operands ?? [];
  ensure(length !== undefined && start !== undefined, "a private dictionary");
  const privateDict = readDict(partOf(font, start, length));
  const distance = privateDict.get(DICT_KEYS.subroutines)?.operands[0];
  return {
    dict,
    privateDict,
    subroutines: distance ? readIndex(font, start + distance) : undefined,
  };
}

async function assignSubfonts(
  table: Uint8Array,
  subfontOfGlyph: Uint8Array,
  pacer: Pacer,
): Promise<void> {
  if (table[0] === 0) {
    return subfontOfGlyph.set(partOf(table, 1, subfontOfGlyph.length));
  }
  ensure(table[0] === 3, "ranges of glyphs");
  const end = 3 + numberIn(table, 1, 2) * 3;
  for (let at = 3; at < end; at += 3) {
    subfontOfGlyph.fill(
      numberIn(table, at + 2, 1),
      numberIn(table, at, 2),
      numberIn(table, at + 3, 2),
    );
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
}

async function readCharset(
  font: Uint8Array,
  start: number,
  count: number,
  pacer: Pacer,
): Promise<Uint16Array> {
  const charset = new Uint16Array(count);
  if (start === 0) {
    return charset.map((_, glyph) => glyph);
  }
  // A format's number is also how many bytes the length of a range takes.
  const format = numberIn(font, start, 1);
  ensure(start > LAST_EXPERT_CHARSET && format <= 2, "a charset of the font's own");
  for (let glyph = 1, at = start + 1; glyph < count; at += 2 + format) {
    const first = numberIn(font, at, 2);
    const last = first + numberIn(font, at + 2, format);
    for (let id = first; id <= last && glyph < count; id++) {
      charset[glyph++] = id;
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return charset;
}

function readEncoding(font: Uint8Array, start: number): CffEncoding | undefined {
  if (start === 0) {
    return undefined;
  }
  const flags = numberIn(font, start, 1);
  const format = flags & ~HAS_SUPPLEMENTS;
  ensure(start !== EXPERT_ENCODING && format <= 1, "an encoding of the font's own");
  const encoding: CffEncoding = { codes: [], supplements: [] };
  const end = start + 2 + numberIn(font, start + 1, 1) * (1 + format);
  for (let at = start + 2; at < end; at += 1 + format) {
    const first = numberIn(font, at, 1);
    const last = first + numberIn(font, at + 1, format);
    ensure(last <= 0xff && encoding.codes.length + last - first < 0xff, "codes of one byte");
    for (let code = first; code <= last; code++) {
      encoding.codes.push(code);
    }
  }
  const supplementCount = flags & HAS_SUPPLEMENTS ? numberIn(font, end, 1) : 0;
  for (let at = end + 1; at <= end + supplementCount * 3; at += 3) {
    encoding.supplements.push([numberIn(font, at, 1), numberIn(font, at + 1, 2)]);
  }
  return encoding;
}
