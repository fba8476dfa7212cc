/** The two structures that a CFF font is built from: INDEX and DICT (Adobe Technical Note 5176, 4 and 5). */
import { mergeUint8Arrays } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure, numberIn, packed, partOf, setNumber } from "./binary";

export interface Index {
  count: number;
  item(index: number): Uint8Array;
  /** Where it ends in the font. */
  end: number;
}

/** Each operator's operands, as numbers and as they are spelt. A real number reads as NaN. */
export type Dict = Map<number, { operands: number[]; spelling: Uint8Array }>;

export const ESCAPE = 12;
export const SHORT_INTEGER = 28;
const [LAST_OPERATOR, LONG_INTEGER, REAL] = [21, 29, 30];
const END_OF_REAL = 0x0f;
const MAX_DICT_BYTES = 16_384;

/** An operator of two bytes. */
export const escaped = (operator: number): number => (ESCAPE << 8) | operator;

export const DICT_KEYS = {
  uniqueId: 13,
  extendedUniqueId: 14,
  charset: 15,
  encoding: 16,
  charstrings: 17,
  private: 18,
  subroutines: 19,
  charstringType: escaped(6),
  syntheticBase: escaped(20),
  characterCollection: escaped(30),
  uniqueIdBase: escaped(35),
  fontDicts: escaped(36),
  fontDictOfGlyphs: escaped(37),
};

export function readIndex(font: Uint8Array, start: number): Index {
  const count = numberIn(font, start, 2);
  const size = count > 0 ? numberIn(font, start + 2, 1) : 1;
  ensure(size >= 1 && size <= 4, "offsets of one to four bytes");
  const beforeData = start + 2 + (count + 1) * size;
  const locate = (index: number): number =>
    beforeData + numberIn(font, start + 3 + index * size, size);
  return {
    count,
    end: count > 0 ? locate(count) : start + 2,
    item(index) {
      ensure(index >= 0 && index < count, "an item of the index");
      return partOf(font, locate(index), locate(index + 1) - locate(index));
    },
  };
}

export async function writeIndex(items: Uint8Array[], pacer: Pacer): Promise<Uint8Array> {
  if (items.length === 0) {
    return packed(2, [0]);
  }
  let length = 0;
  for (const item of items) {
    length += item.length;
  }
  const size = Math.ceil((32 - Math.clz32(length + 1)) / 8);
  const dataAt = 3 + (items.length + 1) * size;
  const bytes = new Uint8Array(dataAt + length);
  setNumber(bytes, 0, 3, (items.length << 8) | size);
  let [at, offset] = [3, 0];
  for (const item of items) {
    setNumber(bytes, at, size, offset + 1);
    bytes.set(item, dataAt + offset);
    at += size;
    offset += item.length;
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  setNumber(bytes, at, size, offset + 1);
  return bytes;
}

/** How many bytes an integer takes that starts with this one, in a DICT and in a charstring alike. */
export function integerLength(first: number): number {
  if (first === SHORT_INTEGER) {
    return 3;
  }
  return first <= 246 ? 1 : 2;
}

export function integerAt(bytes: Uint8Array, at: number): number {
  const first = numberIn(bytes, at, 1);
  if (first === SHORT_INTEGER) {
    return (numberIn(bytes, at + 1, 2) << 16) >> 16;
  }
  ensure(first >= 32 && first < 255, "an integer");
  if (first <= 246) {
    return first - 139;
  }
  const magnitude = ((first - 247) % 4) * 256 + numberIn(bytes, at + 1, 1) + 108;
  return first <= 250 ? magnitude : -magnitude;
}

export function readDict(bytes: Uint8Array): Dict {
  ensure(bytes.length <= MAX_DICT_BYTES, "a small dictionary");
  const dict: Dict = new Map();
  let operands: number[] = [];
  for (let at = 0, start = 0; at < bytes.length;) {
    const first = numberIn(bytes, at, 1);
    if (first <= LAST_OPERATOR) {
      const size = first === ESCAPE ? 2 : 1;
      dict.set(numberIn(bytes, at, size), { operands, spelling: bytes.subarray(start, at) });
      start = at += size;
      operands = [];
    } else if (first === REAL) {
      while ((numberIn(bytes, at, 1) & END_OF_REAL) !== END_OF_REAL) {
        at++;
      }
      at++;
      operands.push(NaN);
    } else if (first === LONG_INTEGER) {
      operands.push(numberIn(bytes, at + 1, 4) | 0);
      at += 5;
    } else {
      operands.push(integerAt(bytes, at));
      at += integerLength(first);
    }
  }
  return dict;
}

/** A change of undefined drops the entry. New numbers take five bytes, so no offset alters the length. */
export function writeDict(
  dict: Dict,
  changes: [key: number, operands: number[] | undefined][],
): Uint8Array {
  const spellings = new Map([...dict].map(([key, { spelling }]) => [key, [spelling]]));
  for (const [key, operands] of changes) {
    if (operands) {
      spellings.set(
        key,
        operands.flatMap((value) => [packed(1, [LONG_INTEGER]), packed(4, [value])]),
      );
    } else {
      spellings.delete(key);
    }
  }
  return mergeUint8Arrays(
    [...spellings].flatMap(([key, parts]) => [...parts, packed(key > 0xff ? 2 : 1, [key])]),
  );
}
