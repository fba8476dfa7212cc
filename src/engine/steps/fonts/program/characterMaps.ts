/** A font's own maps from characters to glyphs (ISO 14496-22, the cmap table). */
import { mergeUint8Arrays } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure, numberIn, packed, partOf, searchHints } from "./binary";

export interface CharacterMap {
  /** By its places in the table's list, the platform and encoding there, as one number. */
  labels: Map<number, number>;
  format: number;
  bytes: Uint8Array;
  /** By character, in rising order. */
  glyphs: Map<number, number>;
}

type Run = [first: number, last: number, firstGlyph: number];

const [BYTES, HIGH_BYTES, SEGMENTS, ARRAY, GROUPS, VARIATIONS] = [0, 2, 4, 6, 12, 14];
const [LAST_OF_TWO_BYTES, LAST_OF_UNICODE] = [0xffff, 0x10ffff];
const MAX_MAPS = 32;
/** Where a map may have the 256 codes of a simple font (ISO 32000-2, 9.6.5.4). */
export const BYTE_CODE_PAGES = [0, 0xf000, 0xf100, 0xf200];

export async function readCharacterMaps(table: Uint8Array, pacer: Pacer): Promise<CharacterMap[]> {
  const byOffset = new Map<number, CharacterMap>();
  const count = numberIn(table, 2, 2);
  ensure(count <= MAX_MAPS, "few character maps");
  for (let place = 0; place < count; place++) {
    const offset = numberIn(table, 8 + place * 8, 4);
    const format = numberIn(table, offset, 2);
    if (format === VARIATIONS) {
      continue;
    }
    let map = byOffset.get(offset);
    if (!map) {
      const length =
        format === GROUPS ? numberIn(table, offset + 4, 4) : numberIn(table, offset + 2, 2);
      // Distiller overstates the length of a map of segments, and readers let that pass.
      const bytes =
        format === SEGMENTS
          ? table.subarray(offset, offset + length)
          : partOf(table, offset, length);
      map = { labels: new Map(), format, bytes, glyphs: new Map() };
      byOffset.set(offset, map);
      await fill(map, pacer);
    }
    map.labels.set(place, numberIn(table, 4 + place * 8, 4));
  }
  return [...byOffset.values()];
}

async function fill(map: CharacterMap, pacer: Pacer): Promise<void> {
  let previous = -1;
  for (const { first, last, glyphOf } of stretchesOf(map)) {
    ensure(first > previous && last >= first - 1 && last <= LAST_OF_UNICODE, "characters in order");
    previous = last;
    for (let character = first; character <= last; character++) {
      const glyph = glyphOf(character);
      if (glyph !== 0) {
        map.glyphs.set(character, glyph);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
}

function* stretchesOf({
  format,
  bytes,
}: CharacterMap): Iterable<{ first: number; last: number; glyphOf(character: number): number }> {
  const word = (at: number): number => numberIn(bytes, at, 2);
  /** The number at `pointer` is the distance from there to a list of glyphs. */
  function listedGlyph(pointer: number, index: number, delta: number): number {
    const listed = word(pointer + word(pointer) + index * 2);
    return listed && (listed + delta) & 0xffff;
  }

  if (format === BYTES) {
    yield { first: 0, last: 255, glyphOf: (code) => numberIn(bytes, 6 + code, 1) };
  } else if (format === HIGH_BYTES) {
    for (let high = 0; high <= 0xff; high++) {
      // Codes of one byte are under the first header, and no others are.
      const header = high === 0 ? 0 : word(6 + high * 2);
      const at = 518 + header;
      const first = high * 256 + word(at);
      if (high === 0 || header > 0) {
        const glyphOf = (code: number): number => listedGlyph(at + 6, code - first, word(at + 4));
        yield { first, last: first + word(at + 2) - 1, glyphOf };
      }
    }
  } else if (format === ARRAY) {
    const first = word(6);
    yield { first, last: first + word(8) - 1, glyphOf: (code) => word(10 + (code - first) * 2) };
  } else if (format === GROUPS) {
    for (let at = 16; at < 16 + numberIn(bytes, 12, 4) * 12; at += 12) {
      const [first, firstGlyph] = [numberIn(bytes, at, 4), numberIn(bytes, at + 8, 4)];
      yield {
        first,
        last: numberIn(bytes, at + 4, 4),
        glyphOf: (code) => firstGlyph + code - first,
      };
    }
  } else {
    ensure(format === SEGMENTS, "a common kind of character map");
    const column = word(6);
    for (let at = 16; at < 16 + column; at += 2) {
      const [first, delta, listAt] = [word(at + column), word(at + 2 * column), at + 3 * column];
      const distance = word(listAt);
      if (first === LAST_OF_TWO_BYTES) {
        return;
      }
      const glyphOf = (code: number): number =>
        distance ? listedGlyph(listAt, code - first, delta) : (code + delta) & 0xffff;
      yield { first, last: word(at - 2), glyphOf };
    }
  }
}

/** The same maps in the same order, as viewers choose among them, with only the wanted entries. */
export async function writeCharacterMaps(
  maps: CharacterMap[],
  isWanted: (character: number, glyph: number) => boolean,
  pacer: Pacer,
): Promise<Uint8Array> {
  const records: number[][] = [];
  const bodies: Uint8Array[] = [];
  const count = maps.reduce((sum, { labels }) => sum + labels.size, 0);
  let offset = 4 + count * 8;
  for (const map of maps) {
    const runs: Run[] = [];
    for (const [character, glyph] of map.glyphs) {
      if (pacer.isDue) {
        await pacer.rest();
      }
      if (!isWanted(character, glyph)) {
        continue;
      }
      const run = runs.at(-1);
      if (run && run[1] === character - 1 && run[2] + character - run[0] === glyph) {
        run[1]++;
      } else {
        runs.push([character, character, glyph]);
      }
    }
    const body = shortestSpelling(map, runs);
    for (const [place, label] of map.labels) {
      records[place] = [label, offset];
    }
    bodies.push(body);
    offset += body.length;
  }
  return mergeUint8Arrays([packed(2, [0, count]), packed(4, records.flat()), ...bodies]);
}

function shortestSpelling({ format, bytes }: CharacterMap, runs: Run[]): Uint8Array {
  if (format === GROUPS) {
    return packed(4, [GROUPS << 16, 16 + runs.length * 12, 0, runs.length, ...runs.flat()]);
  }
  const segments =
    runs.at(-1)?.[1] === LAST_OF_TWO_BYTES
      ? runs
      : [...runs, [LAST_OF_TWO_BYTES, LAST_OF_TWO_BYTES, 0] satisfies Run];
  const length = 16 + segments.length * 8;
  if (format !== SEGMENTS || length >= bytes.length) {
    return bytes;
  }
  return packed(2, [
    ...[
      SEGMENTS,
      length,
      numberIn(bytes, 4, 2),
      segments.length * 2,
      ...searchHints(segments.length, 2),
    ],
    ...segments.map(([, last]) => last),
    0,
    ...segments.map(([first]) => first),
    ...segments.map(([first, , glyph]) => glyph - first),
    ...segments.map(() => 0),
  ]);
}
