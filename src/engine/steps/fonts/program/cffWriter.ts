/** Writes a CFF font anew with only some of its glyphs (Adobe Technical Note 5176). */
import { mergeUint8Arrays } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { CFF_STANDARD_STRING_COUNT } from "@/engine/steps/fonts/encodings";
import { packed, setNumber, totalLength } from "./binary";
import type { Cff, CffEncoding } from "./cffReader";
import { DICT_KEYS, writeDict, writeIndex } from "./cffStructures";
import { END_GLYPH, standaloneOutline } from "./charstrings";

type Changes = Parameters<typeof writeDict>[1];

const HEADER = new Uint8Array([1, 0, 4, 4]);
const BLANK_GLYPH = new Uint8Array([END_GLYPH]);
const NOTHING = new Uint8Array(0);
/** A printer that keeps glyphs under these numbers would take the subset for the whole font. */
const IDENTIFIERS = [DICT_KEYS.uniqueId, DICT_KEYS.extendedUniqueId, DICT_KEYS.uniqueIdBase];

/**
 * Adds to `glyphs` those that they are composed of. Where content finds a glyph by its name or its
 * CID the others are left out, and otherwise they stay as blanks, so that `keepsNumbers` holds.
 */
export async function trimCff(
  cff: Cff,
  glyphs: Set<number>,
  keepsNumbers: boolean,
  pacer: Pacer,
): Promise<Uint8Array[]> {
  const outlines = new Map<number, Uint8Array>();
  for (const glyph of glyphs) {
    const { charstring, components } = standaloneOutline(cff, glyph);
    outlines.set(glyph, charstring);
    for (const component of components) {
      glyphs.add(component);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  const order: number[] = [];
  const charstrings: Uint8Array[] = [];
  for (let glyph = 0; glyph < cff.charstrings.count; glyph++) {
    if (keepsNumbers || glyphs.has(glyph)) {
      order.push(glyph);
      charstrings.push(outlines.get(glyph) ?? BLANK_GLYPH);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }

  const tables = new Map([
    [DICT_KEYS.charset, await writeCharset(cff, order, pacer)],
    [DICT_KEYS.charstrings, await writeIndex(charstrings, pacer)],
  ]);
  if (cff.isCidKeyed) {
    tables.set(DICT_KEYS.fontDictOfGlyphs, await writeSubfontOfGlyph(cff, order, pacer));
  }
  if (cff.encoding) {
    tables.set(DICT_KEYS.encoding, writeEncoding(cff, cff.encoding, order));
  }
  return assemble(cff, await writeStrings(cff, order, pacer), tables, pacer);
}

/** `tables` are found by the top dictionary, under these keys. */
async function assemble(
  cff: Cff,
  strings: Uint8Array,
  tables: Map<number, Uint8Array>,
  pacer: Pacer,
): Promise<Uint8Array[]> {
  const privates = cff.subfonts.map(({ privateDict }) =>
    writeDict(privateDict, [[DICT_KEYS.subroutines, undefined]]),
  );

  async function layOut(bodyStart: number): Promise<{ front: Uint8Array[]; body: Uint8Array[] }> {
    const body: Uint8Array[] = [];
    const add = (part: Uint8Array): number =>
      bodyStart + totalLength(body.slice(0, body.push(part) - 1));
    const changes: Changes = IDENTIFIERS.map((key) => [key, undefined]);
    for (const [key, table] of tables) {
      changes.push([key, [add(table)]]);
    }
    const places: Changes = privates.map((part) => [DICT_KEYS.private, [part.length, add(part)]]);
    if (cff.isCidKeyed) {
      const dicts = cff.subfonts.map(({ dict }, index) =>
        writeDict(dict, places.slice(index, index + 1)),
      );
      changes.push(
        [DICT_KEYS.fontDicts, [add(await writeIndex(dicts, pacer))]],
        [DICT_KEYS.private, undefined],
        [DICT_KEYS.encoding, undefined],
      );
    } else {
      changes.push(...places);
    }
    const front = [
      HEADER,
      await writeIndex([cff.name], pacer),
      await writeIndex([writeDict(cff.top, changes)], pacer),
      strings,
      await writeIndex([], pacer),
    ];
    return { front, body };
  }

  const { front, body } = await layOut(totalLength((await layOut(0)).front));
  return [...front, ...body];
}

/** The names of glyphs that are left out become empty, so that the other strings keep their numbers. */
async function writeStrings(
  { strings, charset, isCidKeyed, top }: Cff,
  order: number[],
  pacer: Pacer,
): Promise<Uint8Array> {
  const unused = new Set(isCidKeyed ? [] : charset);
  for (const glyph of isCidKeyed ? [] : order) {
    unused.delete(charset[glyph] ?? 0);
  }
  for (const { operands } of top.values()) {
    unused.delete(operands[0] ?? 0);
  }
  const kept: Uint8Array[] = [];
  for (let index = 0; index < strings.count; index++) {
    kept.push(unused.has(CFF_STANDARD_STRING_COUNT + index) ? NOTHING : strings.item(index));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  while (kept.at(-1) === NOTHING) {
    kept.pop();
  }
  return writeIndex(kept, pacer);
}

/** As ranges, each a first number and how many follow it. */
async function writeCharset({ charset }: Cff, order: number[], pacer: Pacer): Promise<Uint8Array> {
  const table = new Uint8Array(1 + order.length * 4);
  table[0] = 2;
  let [end, first, previous] = [1, NaN, NaN];
  for (const glyph of order.slice(1)) {
    const id = charset[glyph] ?? 0;
    if (id !== previous + 1) {
      first = id;
      end += 4;
    }
    setNumber(table, end - 4, 4, (first << 16) | (id - first));
    previous = id;
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return table.subarray(0, end);
}

/** As ranges, each a first glyph and its subfont. */
async function writeSubfontOfGlyph(
  { subfontOfGlyph }: Cff,
  order: number[],
  pacer: Pacer,
): Promise<Uint8Array> {
  const ranges: number[] = [];
  for (let place = 0, previous = NaN; place < order.length; place++) {
    const subfont = subfontOfGlyph[order[place] ?? 0] ?? 0;
    if (subfont !== previous) {
      ranges.push((place << 8) | subfont);
    }
    previous = subfont;
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return mergeUint8Arrays([
    packed(3, [(3 << 16) | ranges.length]),
    packed(3, ranges),
    packed(2, [order.length]),
  ]);
}

/** The glyphs that have a code come first, and still do when some are left out. */
function writeEncoding(
  { charset }: Cff,
  { codes, supplements }: CffEncoding,
  order: number[],
): Uint8Array {
  const kept = order.slice(1, 1 + codes.length).flatMap((glyph) => codes[glyph - 1] ?? []);
  const ids = new Set(order.map((glyph) => charset[glyph]));
  const more = supplements
    .filter(([, id]) => ids.has(id))
    .flatMap(([code, id]) => [code, id >> 8, id]);
  const hasMore = more.length > 0;
  return packed(1, [
    hasMore ? 0x80 : 0,
    kept.length,
    ...kept,
    ...(hasMore ? [more.length / 3, ...more] : []),
  ]);
}
