/** The names of a font and of its glyphs (ISO 14496-22, the name and post tables). */
import { mergeUint8Arrays } from "@cantoo/pdf-lib";
import { latin1 } from "@/engine/pdf/bytes";
import type { Pacer } from "@/engine/pdf/pacer";
import { macintoshGlyphName } from "@/engine/steps/fonts/encodings";
import { numberIn, packed, partOf, setNumber } from "./binary";

const [STANDARD_NAMES, LISTED_NAMES, NO_NAMES] = [0x10000, 0x20000, 0x30000];
const STANDARD_NAME_COUNT = 258;
const POST_HEADER_BYTES = 32;
const NAME_RECORD_BYTES = 12;
/** FreeType tells by the family's name which fonts it has to draw with their hints. */
const IDENTIFYING_NAMES = [1, 6, 16];
/** The copyright, the style and the full name. */
const ENGLISH_NAMES = [0, 2, 4, 17];
const [WINDOWS, WINDOWS_ENGLISH] = [3, 0x09];

/** For each glyph, the number of a standard name, or its own name with its length before it. */
async function readPost(post: Uint8Array, pacer: Pacer): Promise<(number | Uint8Array)[]> {
  const count = numberIn(post, POST_HEADER_BYTES, 2);
  const listAt = POST_HEADER_BYTES + 2;
  const ownNames: Uint8Array[] = [];
  for (let at = listAt + count * 2; at < post.length; at += 1 + numberIn(post, at, 1)) {
    ownNames.push(post.subarray(at, at + 1 + numberIn(post, at, 1)));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  const names: (number | Uint8Array)[] = [];
  for (let glyph = 0; glyph < count; glyph++) {
    const index = numberIn(post, listAt + glyph * 2, 2);
    names.push(index < STANDARD_NAME_COUNT ? index : (ownNames[index - STANDARD_NAME_COUNT] ?? 0));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return names;
}

/** Undefined for a way of listing them that is no longer in use. */
export async function readGlyphNames(
  post: Uint8Array | undefined,
  pacer: Pacer,
): Promise<string[] | undefined> {
  const version = post ? numberIn(post, 0, 4) : NO_NAMES;
  if (version === STANDARD_NAMES) {
    return Array.from({ length: STANDARD_NAME_COUNT }, (_, index) => macintoshGlyphName(index));
  }
  if (!post || !listsNames(post)) {
    return version === NO_NAMES || version === LISTED_NAMES ? [] : undefined;
  }
  const names: string[] = [];
  for (const name of await readPost(post, pacer)) {
    names.push(typeof name === "number" ? macintoshGlyphName(name) : latin1(name.subarray(1)));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return names;
}

function listsNames(post: Uint8Array): boolean {
  return post.length > POST_HEADER_BYTES + 2 && numberIn(post, 0, 4) === LISTED_NAMES;
}

export async function trimGlyphNames(
  post: Uint8Array,
  glyphs: Set<number>,
  pacer: Pacer,
): Promise<Uint8Array> {
  if (!listsNames(post)) {
    return post;
  }
  const names = await readPost(post, pacer);
  const list = new Uint8Array(names.length * 2);
  const ownNames: Uint8Array[] = [];
  for (let glyph = 0; glyph < names.length; glyph++) {
    const name = glyphs.has(glyph) ? names[glyph] : undefined;
    if (name !== undefined) {
      const index = typeof name === "number" ? name : STANDARD_NAME_COUNT + ownNames.push(name) - 1;
      setNumber(list, glyph * 2, 2, index);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return mergeUint8Arrays([post.subarray(0, POST_HEADER_BYTES + 2), list, ...ownNames]);
}

/** Drops licences, descriptions, samples and translations. */
export function trimFontNames(table: Uint8Array): Uint8Array {
  const records: Uint8Array[] = [];
  const texts: Uint8Array[] = [];
  let offset = 0;
  for (let index = 0; index < numberIn(table, 2, 2); index++) {
    const record = partOf(table, 6 + index * NAME_RECORD_BYTES, NAME_RECORD_BYTES);
    const word = (place: number): number => numberIn(record, place * 2, 2);
    const [platform, language, id, length] = [word(0), word(2), word(3), word(4)];
    const isEnglish =
      platform === WINDOWS ? (language & 0x3ff) === WINDOWS_ENGLISH : language === 0;
    if (!IDENTIFYING_NAMES.includes(id) && !(isEnglish && ENGLISH_NAMES.includes(id))) {
      continue;
    }
    records.push(packed(2, [platform, word(1), language, id, length, offset]));
    texts.push(partOf(table, numberIn(table, 4, 2) + word(5), length));
    offset += length;
    if (offset > table.length) {
      return table;
    }
  }
  const header = packed(2, [0, records.length, 6 + records.length * NAME_RECORD_BYTES]);
  return mergeUint8Arrays([header, ...records, ...texts]);
}
