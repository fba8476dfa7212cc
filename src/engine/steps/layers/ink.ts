/**
 * Tells ink from paper, pixel by pixel. A pixel's depth is how much darker it is than the paper, and
 * it is ink when that is near half the depth of the stroke that it belongs to. So a stroke keeps its
 * width, however faint it is and whatever stands beside it.
 */
import type { Pacer } from "@/engine/pdf/pacer";
import type { PixelSize } from "@/types/ports";
import type { Bitmap, Grid } from "@/types/scanCut";
import { CELL, eachRow, newGrid, TILE } from "./grid";
import type { Levels } from "./levels";

/** Shares of a stroke's depth: its edge, and the core that gives its colour. */
const EDGE = 0.46;
const CORE = 0.75;
/**
 * Blur widens a thin stroke and keeps it from full black. One that does reach black gets a little
 * width too, without which small figures read worse: from this share of the paper's tone on.
 */
const BLACK_FROM = 0.82;
const BLACK_EDGE = 0.36;
/** A pixel this near the edge follows the one to its left, which spares ragged edges their bytes. */
const LEEWAY = 0.04;
/** Ink is pale under this share of the paper's tone, or of the depth of the ink nearby. */
const PALE_ALONE = 0.35;
const PALE_BESIDE = 0.4;
/** In a cell with darker ink it is more likely a letter's hairline. */
const PALE_WITHIN = 0.28;
/** Fewer pale pixels than this, in a cell with dark ink, are its ripples. */
const LEAST_PALE_PIXELS = 5;
/** Of the faintest ink's depth, as a cell's few samples may miss the middle of a stroke. */
const SAMPLED_DEPTH = 0.74;
/** A JPEG leaves ripples around print, up to this share of its depth. */
const RIPPLE = 0.11;

export interface InkMask extends PixelSize {
  /** Packed rows, in which a 1 is ink. */
  mask: Uint8Array;
  /** Four numbers a tile: the sums of its cores' red, green and blue, and their count. */
  sums: Int32Array;
}

/** Pale ink is kept apart, as a rule would share its colour with the figures on it and fade them. */
export interface Inks {
  pale: InkMask;
  dark: InkMask;
  /** Not 0 for a cell with anything in it that is darker than paper. */
  marked: Grid;
}

/** `skipped` is not 0 for the cells to leave alone. */
export async function findInks(
  bitmap: Bitmap,
  darkest: Grid,
  levels: Levels,
  skipped: Grid,
  pacer: Pacer,
): Promise<Inks> {
  const { width, height, pixels } = bitmap;
  const newInk = (): InkMask => ({
    width,
    height,
    mask: new Uint8Array(pixels.length / 8),
    sums: new Int32Array((pixels.length / TILE ** 2) * 4),
  });
  const inks = { pale: newInk(), dark: newInk(), marked: newGrid(darkest) };
  const around = [2, -2, 2 * width, -2 * width, width + 1, -width - 1, width - 1, 1 - width];
  await eachRow(darkest.height, pacer, (row) => {
    const [paper, least, skip] = [levels.paper.values, darkest.values, skipped.values];
    // One index below zero would slow the loop for good, where there is a JIT.
    const sides = row > 0 ? around : around.map(Math.abs);
    const contrast = levels.faintest * SAMPLED_DEPTH;
    for (let column = 0, cell = row * darkest.width; column < darkest.width; column++, cell++) {
      if ((paper[cell] as number) - (least[cell] as number) >= contrast && !skip[cell]) {
        inks.marked.values[cell] = 1;
        separateCell(bitmap, sides, levels, least[cell] as number, column, row, inks);
      }
    }
  });
  return inks;
}

/** Tones are doubled here, being red and green added up. */
function separateCell(
  { pixels, width }: Bitmap,
  around: number[],
  levels: Levels,
  darkest: number,
  column: number,
  row: number,
  { pale, dark }: Inks,
): void {
  const columns = width / CELL;
  const cell = row * columns + column;
  const paper = 2 * (levels.paper.values[cell] as number);
  const tile = (row >> 1) * (columns >> 1) + (column >> 1);
  const deepest = paper - 2 * (levels.ink.values[tile] as number);
  const faintest = Math.max(2 * levels.faintest, deepest * RIPPLE);
  const ownDepth = paper - 2 * darkest;
  const paleShare = ownDepth > deepest * CORE ? PALE_WITHIN : PALE_BESIDE;
  const paleUnder = deepest < paper * PALE_ALONE ? Infinity : deepest * paleShare;
  const edge = Math.max(BLACK_EDGE, EDGE - Math.max(0, deepest / paper - BLACK_FROM));
  const surelyPaper = (faintest * (edge - LEEWAY)) | 0;
  const surelyInk = Math.max(faintest, deepest * (edge + LEEWAY)) | 0;
  let redAndBlue = 0;
  let greens = 0;
  let cores = 0;
  let palePixels = 0;
  // A stroke's rim mostly has the stroke on the same side as the pixel before had.
  let likelySide = 0;

  for (let y = row * CELL, end = y + CELL; y < end; y++) {
    const byte = y * columns + column;
    let darkBits = 0;
    let paleBits = 0;
    let inkAt =
      column > 0 && ((dark.mask[byte - 1] as number) | (pale.mask[byte - 1] as number)) & 1
        ? byte * 8 - 1
        : -2;
    nextPixel: for (let at = byte * 8, bit = 0x80; bit > 0; at++, bit >>= 1) {
      const pixel = pixels[at] as number;
      const depth = paper - (pixel & 255) - ((pixel >> 8) & 255);
      if (depth <= surelyPaper) {
        continue;
      }
      let stroke = depth;
      if (depth < surelyInk) {
        const tooDeep = depth / (inkAt === at - 1 ? edge - LEEWAY : edge + LEEWAY);
        for (let side = likelySide, last = side + 7; side <= last; side++) {
          const other = pixels[at + (around[side & 7] as number)] ?? pixel;
          const otherDepth = paper - (other & 255) - ((other >> 8) & 255);
          if (otherDepth > stroke) {
            if (otherDepth > tooDeep) {
              likelySide = side & 7;
              continue nextPixel;
            }
            stroke = otherDepth;
          }
        }
        if (stroke < faintest) {
          continue;
        }
      }
      inkAt = at;
      if (stroke >= paleUnder) {
        darkBits |= bit;
        if (depth >= ownDepth * CORE) {
          redAndBlue += pixel & 0xff00ff;
          greens += (pixel >> 8) & 255;
          cores++;
        }
      } else {
        paleBits |= bit;
        palePixels++;
        if (depth >= stroke * CORE) {
          addColours(pale.sums, tile * 4, pixel & 0xff00ff, (pixel >> 8) & 255, 1);
        }
      }
    }
    dark.mask[byte] = darkBits;
    pale.mask[byte] = paleBits;
  }
  addColours(dark.sums, tile * 4, redAndBlue, greens, cores);
  if (cores > 0 && palePixels > 0 && palePixels < LEAST_PALE_PIXELS) {
    for (let y = row * CELL, end = y + CELL; y < end; y++) {
      pale.mask[y * columns + column] = 0;
    }
  }
}

function addColours(
  sums: Int32Array,
  at: number,
  redAndBlue: number,
  greens: number,
  count: number,
): void {
  sums[at] = (sums[at] as number) + (redAndBlue & 0xffff);
  sums[at + 1] = (sums[at + 1] as number) + greens;
  sums[at + 2] = (sums[at + 2] as number) + (redAndBlue >> 16);
  sums[at + 3] = (sums[at + 3] as number) + count;
}
