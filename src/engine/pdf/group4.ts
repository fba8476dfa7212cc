/**
 * Codes one-bit images in CCITT Group 4 (ITU-T T.6; ISO 32000-2, 7.4.6). Each row is told by where
 * its colour changes, against the changes of the row above.
 */
import { concatBytes } from "@noble/hashes/utils.js";
import type { Pacer } from "./pacer";

/** A code is kept as a number with a 1 before its bits, which gives its length. */
function codes(bits: string): number[] {
  return bits
    .trim()
    .split(/\s+/)
    .map((code) => parseInt(`1${code}`, 2));
}

const PASS = 0b1_0001;
const HORIZONTAL = 0b1_001;
const END_OF_LINE = 0b1_000000000001;
/** For a change from 3 pixels left of the one above to 3 pixels right of it. */
const VERTICAL = codes("0000010 000010 010 1 011 000011 0000011");
const MAX_VERTICAL_SHIFT = 3;

/** T.4, tables 2 and 3: runs of 0 to 63, then of each multiple of 64 up to 2,560. */
const RUNS_FROM_1792 = `
  00000001000 00000001100 00000001101 000000010010 000000010011 000000010100 000000010101
  000000010110 000000010111 000000011100 000000011101 000000011110 000000011111`;
const WHITE_RUNS = codes(`
  00110101 000111 0111 1000 1011 1100 1110 1111 10011 10100 00111 01000 001000 000011 110100 110101
  101010 101011 0100111 0001100 0001000 0010111 0000011 0000100 0101000 0101011 0010011 0100100
  0011000 00000010 00000011 00011010 00011011 00010010 00010011 00010100 00010101 00010110 00010111
  00101000 00101001 00101010 00101011 00101100 00101101 00000100 00000101 00001010 00001011
  01010010 01010011 01010100 01010101 00100100 00100101 01011000 01011001 01011010 01011011
  01001010 01001011 00110010 00110011 00110100
  11011 10010 010111 0110111 00110110 00110111 01100100 01100101 01101000 01100111 011001100
  011001101 011010010 011010011 011010100 011010101 011010110 011010111 011011000 011011001
  011011010 011011011 010011000 010011001 010011010 011000 010011011 ${RUNS_FROM_1792}`);
const BLACK_RUNS = codes(`
  0000110111 010 11 10 011 0011 0010 00011 000101 000100 0000100 0000101 0000111 00000100 00000111
  000011000 0000010111 0000011000 0000001000 00001100111 00001101000 00001101100 00000110111
  00000101000 00000010111 00000011000 000011001010 000011001011 000011001100 000011001101
  000001101000 000001101001 000001101010 000001101011 000011010010 000011010011 000011010100
  000011010101 000011010110 000011010111 000001101100 000001101101 000011011010 000011011011
  000001010100 000001010101 000001010110 000001010111 000001100100 000001100101 000001010010
  000001010011 000000100100 000000110111 000000111000 000000100111 000000101000 000001011000
  000001011001 000000101011 000000101100 000001011010 000001100110 000001100111
  0000001111 000011001000 000011001001 000001011011 000000110011 000000110100 000000110101
  0000001101100 0000001101101 0000001001010 0000001001011 0000001001100 0000001001101
  0000001110010 0000001110011 0000001110100 0000001110101 0000001110110 0000001110111
  0000001010010 0000001010011 0000001010100 0000001010101 0000001011010 0000001011011
  0000001100100 0000001100101 ${RUNS_FROM_1792}`);
const LONGEST_RUN = 2560;

/** A row's changes end with its width this many times, so that looking ahead needs no check. */
const END_MARKS = 3;
const CHUNK_BYTES = 16_384;
/** The clock is asked once for about this many pixels. */
const PIXELS_BETWEEN_RESTS = 32_768;

/**
 * `rows` are packed as PDF stores them, each padded to a byte. A 1 is black, so `/K -1 /BlackIs1
 * true` gives the same bits back.
 */
export async function encodeGroup4(
  rows: Uint8Array,
  width: number,
  height: number,
  pacer: Pacer,
): Promise<Uint8Array> {
  const rowBytes = Math.ceil(width / 8);
  const rowsBetweenRests = Math.ceil(PIXELS_BETWEEN_RESTS / width);
  const writer = new CodeWriter();
  // Blank stretches are passed over 32 pixels at a time.
  const words = new Int32Array(Math.ceil(width / 32));
  const row = new Uint8Array(words.buffer);
  let above = new Int32Array(words.length * 32 + END_MARKS).fill(width);
  let changes = new Int32Array(above.length);
  for (let y = 0; y < height; y++) {
    row.set(rows.subarray(y * rowBytes, (y + 1) * rowBytes));
    findChanges(words, width, changes);
    writeRow(writer, changes, above, width);
    const done = above;
    above = changes;
    changes = done;
    if (y % rowsBetweenRests === 0 && pacer.isDue) {
      await pacer.rest();
    }
  }
  writer.write(END_OF_LINE);
  writer.write(END_OF_LINE);
  return writer.finish();
}

/** Those at even places turn black, and those at odd places white. */
function findChanges(row: Int32Array, width: number, changes: Int32Array): void {
  const { clz32 } = Math;
  let count = 0;
  let unchanged = 0;
  for (let at = 0, end = row.length; at < end; at++) {
    const word = row[at] as number;
    if (word === unchanged) {
      continue;
    }
    // The first pixel's byte is the lowest, on every processor that the app runs on.
    const bits = (word << 24) | ((word & 0xff00) << 8) | ((word >> 8) & 0xff00) | (word >>> 24);
    for (let flips = bits ^ ((bits >>> 1) | (unchanged << 31)); flips !== 0;) {
      const bit = clz32(flips);
      changes[count++] = at * 32 + bit;
      flips ^= 1 << (31 - bit);
    }
    unchanged = (bits << 31) >> 31;
  }
  // The padding may hold anything.
  while (count > 0 && (changes[count - 1] ?? 0) >= width) {
    count--;
  }
  changes.fill(width, count, count + END_MARKS);
}

/** The names a0, a1, a2, b1 and b2 are those of T.6, 2.2.2. */
function writeRow(writer: CodeWriter, changes: Int32Array, above: Int32Array, width: number): void {
  let a0 = -1;
  let next = 0;
  let passedAbove = 0;
  while (a0 < width) {
    while ((above[passedAbove] ?? width) <= a0) {
      passedAbove++;
    }
    const sameTurnAbove = passedAbove + ((passedAbove ^ next) & 1);
    const a1 = changes[next] ?? width;
    const b2 = above[sameTurnAbove + 1] ?? width;
    const shift = a1 - (above[sameTurnAbove] ?? width);
    if (b2 < a1) {
      writer.write(PASS);
      a0 = b2;
    } else if (shift >= -MAX_VERTICAL_SHIFT && shift <= MAX_VERTICAL_SHIFT) {
      writer.write(VERTICAL[shift + MAX_VERTICAL_SHIFT] ?? 0);
      a0 = a1;
      next++;
    } else {
      const a2 = changes[next + 1] ?? width;
      writer.write(HORIZONTAL);
      writeRun(writer, a0 < 0 ? a1 : a1 - a0, next & 1 ? BLACK_RUNS : WHITE_RUNS);
      writeRun(writer, a2 - a1, next & 1 ? WHITE_RUNS : BLACK_RUNS);
      a0 = a2;
      next += 2;
    }
  }
}

function writeRun(writer: CodeWriter, length: number, runs: number[]): void {
  let left = length;
  while (left >= 64) {
    const multiple = (left < LONGEST_RUN ? left : LONGEST_RUN) >> 6;
    writer.write(runs[63 + multiple] ?? 0);
    left -= multiple << 6;
  }
  writer.write(runs[left] ?? 0);
}

class CodeWriter {
  private readonly full: Uint8Array[] = [];
  private chunk = new Uint8Array(CHUNK_BYTES);
  private length = 0;
  private waiting = 0;
  private waitingBits = 0;

  write(code: number): void {
    const codeBits = 31 - Math.clz32(code);
    const waiting = (this.waiting << codeBits) | (code ^ (1 << codeBits));
    let bits = this.waitingBits + codeBits;
    while (bits >= 8) {
      bits -= 8;
      this.chunk[this.length++] = waiting >> bits;
      if (this.length === CHUNK_BYTES) {
        this.full.push(this.chunk);
        this.chunk = new Uint8Array(CHUNK_BYTES);
        this.length = 0;
      }
    }
    this.waiting = waiting & 0xff;
    this.waitingBits = bits;
  }

  /** Fills the last byte with zeros. */
  finish(): Uint8Array {
    this.write(1 << (-this.waitingBits & 7));
    return concatBytes(...this.full, this.chunk.subarray(0, this.length));
  }
}
