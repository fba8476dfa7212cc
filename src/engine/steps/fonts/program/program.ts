/** An embedded font program, whichever of the three kinds it is (ISO 32000-2, 9.9). */
import { mergeUint8Arrays } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure, unlessUnreadable } from "./binary";
import { type Cff, readCff } from "./cffReader";
import { trimCff } from "./cffWriter";
import {
  BYTE_CODE_PAGES,
  type CharacterMap,
  readCharacterMaps,
  writeCharacterMaps,
} from "./characterMaps";
import { glyphCountOf, trimMetrics, trimOutlines } from "./glyphTables";
import { trimFontNames, trimGlyphNames } from "./nameTables";
import { isSfnt, readTables, type Tables, writeTables } from "./sfnt";

const HINT_TABLES = ["cvt ", "fpgm", "prep"];

/** TrueType has only tables, bare CFF has none, and OpenType has a CFF font among its tables. */
export interface FontProgram {
  signature: Uint8Array;
  tables: Tables | undefined;
  cff: Cff | undefined;
  glyphCount: number;
  /** Undefined when they cannot be read. */
  characterMaps: CharacterMap[] | undefined;
}

export interface GlyphChoice {
  glyphs: Set<number>;
  /** Some viewer may find a glyph by its place in the font, and not by its name or its CID. */
  keepsNumbers: boolean;
  /** A simple font uses the program. */
  hasByteCodes: boolean;
}

export async function readProgram(bytes: Uint8Array, pacer: Pacer): Promise<FontProgram> {
  const signature = bytes.subarray(0, 4);
  if (!isSfnt(bytes)) {
    const cff = await readCff(bytes, pacer);
    return {
      signature,
      tables: undefined,
      cff,
      glyphCount: cff.charstrings.count,
      characterMaps: [],
    };
  }
  const tables = readTables(bytes);
  const [compact, cmap] = [tables.get("CFF "), tables.get("cmap")];
  ensure(!compact || !tables.has("glyf"), "one kind of outlines");
  const cff = compact && (await readCff(compact, pacer));
  return {
    signature,
    tables,
    cff,
    glyphCount: cff?.charstrings.count ?? glyphCountOf(tables),
    characterMaps: cmap ? await unlessUnreadable(() => readCharacterMaps(cmap, pacer)) : [],
  };
}

/** Adds to the chosen glyphs those that they are composed of. */
export async function trimProgram(
  { signature, tables, cff, characterMaps }: FontProgram,
  { glyphs, keepsNumbers, hasByteCodes, dropsHints }: GlyphChoice & { dropsHints: boolean },
  pacer: Pacer,
): Promise<Uint8Array[]> {
  const compact = cff ? await trimCff(cff, glyphs, keepsNumbers, pacer) : [];
  if (!tables) {
    return compact;
  }
  const outlines: Tables = cff
    ? new Map([["CFF ", mergeUint8Arrays(compact)]])
    : await trimOutlines(tables, glyphs, dropsHints, pacer);
  const trimmed = new Map([...tables, ...outlines]);
  for (const tag of dropsHints ? HINT_TABLES : []) {
    trimmed.delete(tag);
  }

  /** A flaw in one of these tables leaves it as it is. */
  async function shorten(
    tag: string,
    trim: (table: Uint8Array) => Promise<Uint8Array>,
  ): Promise<void> {
    const table = tables?.get(tag);
    const shorter = table && (await unlessUnreadable(() => trim(table)));
    if (shorter) {
      trimmed.set(tag, shorter);
    }
  }
  // PDFium goes on to another map when one has no glyph for any byte, so those entries all stay.
  const isWanted = (character: number, glyph: number): boolean =>
    glyphs.has(glyph) || (hasByteCodes && BYTE_CODE_PAGES.includes(character & ~0xff));
  await shorten("hmtx", () => trimMetrics(tables, glyphs, pacer));
  await shorten("post", (table) => trimGlyphNames(table, glyphs, pacer));
  await shorten("name", async (table) => trimFontNames(table));
  if (characterMaps?.length) {
    await shorten("cmap", () => writeCharacterMaps(characterMaps, isWanted, pacer));
  }
  return writeTables(signature, trimmed, pacer);
}
