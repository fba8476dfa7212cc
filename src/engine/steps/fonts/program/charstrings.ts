/** Makes a CFF glyph stand alone, by writing its subroutines into it (Adobe Technical Note 5177). */
import { standardEncodingStringId } from "@/engine/steps/fonts/encodings";
import { ensure, numberIn } from "./binary";
import type { Cff } from "./cffReader";
import {
  ESCAPE,
  escaped,
  type Index,
  integerAt,
  integerLength,
  SHORT_INTEGER,
} from "./cffStructures";

export const END_GLYPH = 14;
const [CALL_LOCAL, RETURN, CALL_GLOBAL, FIRST_NUMBER, FIXED_NUMBER] = [10, 11, 29, 32, 255];
const STEMS = new Set([1, 3, 18, 23]);
const MASKS = new Set([19, 20]);
const DIVIDE = escaped(12);
/** Moves, lines, curves, flexes and the dot section: each only takes all that is on the stack. */
const DRAWING = new Set([
  4,
  5,
  6,
  7,
  8,
  21,
  22,
  24,
  25,
  26,
  27,
  30,
  31,
  ...[0, 34, 35, 36, 37].map(escaped),
]);
const MAX_DEPTH = 10;
/** Also the most bytes that a charstring may have. */
const MAX_BYTES_READ = 65_535;

export interface Outline {
  charstring: Uint8Array;
  /** The letter and the accent that it is composed of, if it is. */
  components: number[];
}

export function standaloneOutline(cff: Cff, glyph: number): Outline {
  const locals = cff.subfonts[cff.subfontOfGlyph[glyph] ?? 0]?.subroutines;
  const written: number[] = [];
  const stack: number[] = [];
  let [stemCount, bytesRead] = [0, 0];
  /** Where the last thing written starts, while that is an integer. */
  let integerStart: number | undefined;

  /** True once the glyph has ended. */
  function follow(code: Uint8Array, depth: number): boolean {
    bytesRead += code.length + 1;
    ensure(depth <= MAX_DEPTH && bytesRead <= MAX_BYTES_READ, "a glyph of ordinary size");
    for (let at = 0, length = 1; at < code.length; at += length) {
      const first = code[at] ?? 0;
      length = first === ESCAPE ? 2 : 1;
      if (first === RETURN) {
        return false;
      }
      if (first === CALL_LOCAL || first === CALL_GLOBAL) {
        ensure(integerStart !== undefined, "a subroutine's number, spelt out");
        written.length = integerStart;
        integerStart = undefined;
        const called = subroutine(
          first === CALL_LOCAL ? locals : cff.globalSubroutines,
          stack.pop(),
        );
        if (follow(called, depth + 1)) {
          return true;
        }
        continue;
      }

      integerStart = undefined;
      if (first === FIXED_NUMBER) {
        length = 5;
        stack.push((numberIn(code, at + 1, 4) | 0) / 0x10000);
      } else if (first >= FIRST_NUMBER || first === SHORT_INTEGER) {
        length = integerLength(first);
        integerStart = written.length;
        stack.push(integerAt(code, at));
      } else if (first !== END_GLYPH) {
        length += operate(numberIn(code, at, length));
      }
      for (let next = at; next < at + length; next++) {
        written.push(code[next] ?? 0);
      }
      ensure(at + length <= code.length, "a whole mask");
      if (first === END_GLYPH) {
        return true;
      }
    }
    return false;
  }

  /** Returns how many bytes of a mask come after the operator. */
  function operate(operator: number): number {
    if (operator === DIVIDE) {
      const [dividend = NaN, divisor = NaN] = stack.splice(-2);
      stack.push(dividend / divisor);
      return 0;
    }
    if (STEMS.has(operator) || MASKS.has(operator)) {
      stemCount += stack.length >> 1;
    } else {
      ensure(DRAWING.has(operator), "a glyph that computes nothing");
    }
    stack.length = 0;
    return MASKS.has(operator) ? Math.ceil(stemCount / 8) : 0;
  }

  const hasEnded = follow(cff.charstrings.item(glyph), 0);
  const codes = hasEnded && stack.length >= 4 ? stack.slice(-2) : [];
  const components = codes.map((code) => cff.charset.indexOf(standardEncodingStringId(code)));
  return {
    charstring: new Uint8Array(written),
    components: components.filter((component) => component >= 0),
  };
}

function subroutine(subroutines: Index | undefined, number = NaN): Uint8Array {
  ensure(subroutines, "subroutines");
  const bias = subroutines.count < 1240 ? 107 : subroutines.count < 33_900 ? 1131 : 32_768;
  return subroutines.item(number + bias);
}
