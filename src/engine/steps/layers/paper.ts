/** Takes the ink and its blurred rim out of the blocks' colours, which leaves the paper. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Bitmap, Grid, Pixels } from "@/types/scanCut";
import { samplesOf } from "./cells";
import { type Area, BLOCK, CELL, eachRow } from "./grid";
import type { Levels } from "./levels";

/** A pixel is bare paper down to this share of the faintest ink's depth. */
const BARE_DEPTH = 0.7;
/** Ink is seldom more blocks than this from paper that shows. Further in, its own colour stays. */
const MAX_ROUNDS = 6;
/** In place of a round's number, for a block that ink hides and that has no colour yet. */
const HIDDEN = 255;
const BLOCKS_BETWEEN_RESTS = 512;
const PALE_GREY = 0xebebeb;
/** In cells. */
const RIPPLE_RIM = 2;

export async function clearPaper(
  bitmap: Bitmap,
  paper: Pixels,
  levels: Levels,
  marked: Grid,
  pacer: Pacer,
): Promise<void> {
  const samples = samplesOf(bitmap);
  const { width, pixels } = paper;
  const rounds = new Uint8Array(pixels.length);
  let hidden: number[] = [];
  await eachRow(marked.height, pacer, (row) => {
    const { values, width: columns } = marked;
    for (let column = 0, cell = row * columns; column < columns; column++, cell++) {
      if (!values[cell]) {
        continue;
      }
      const darkest = ((levels.paper.values[cell] as number) - levels.faintest * BARE_DEPTH) | 0;
      for (let corner = 0; corner < 4; corner++) {
        const x = column * 2 + (corner & 1);
        const y = row * 2 + (corner >> 1);
        const colour = bareColour(bitmap.pixels, (y * bitmap.width + x) * BLOCK, samples, darkest);
        if (colour < 0) {
          rounds[y * width + x] = HIDDEN;
          hidden.push(y * width + x);
        } else {
          pixels[y * width + x] = colour;
        }
      }
    }
  });

  for (let round = 1; round <= MAX_ROUNDS; round++) {
    const waiting = hidden;
    hidden = [];
    await eachRow(waiting.length / BLOCKS_BETWEEN_RESTS, pacer, (index) => {
      const some = waiting.slice(index * BLOCKS_BETWEEN_RESTS, (index + 1) * BLOCKS_BETWEEN_RESTS);
      hidden.push(...some.filter((block) => !takesNeighbour(paper, block, rounds, round)));
    });
  }
}

/** What a photograph covers costs least as one colour. A rim stays, for the JPEG to ripple in. */
export function blankUnder({ pixels, width }: Pixels, { left, top, right, bottom }: Area): void {
  const blocks = CELL / BLOCK;
  for (let y = (top + RIPPLE_RIM) * blocks; y < (bottom - RIPPLE_RIM) * blocks; y++) {
    const row = y * width;
    pixels.fill(PALE_GREY, row + (left + RIPPLE_RIM) * blocks, row + (right - RIPPLE_RIM) * blocks);
  }
}

/** The mean of a block's samples that are lighter than `darkest`, or -1 when none is. */
function bareColour(pixels: Int32Array, first: number, samples: number[], darkest: number): number {
  let redAndBlue = 0;
  let greens = 0;
  let count = 0;
  for (let index = 0, end = samples.length; index < end; index++) {
    const pixel = pixels[first + (samples[index] as number)] as number;
    const green = (pixel >> 8) & 255;
    if ((pixel & 255) + green > 2 * darkest) {
      redAndBlue += pixel & 0xff00ff;
      greens += green;
      count++;
    }
  }
  return count === 0
    ? -1
    : ((redAndBlue & 0xffff) / count) |
        ((greens / count) << 8) |
        (((redAndBlue >> 16) / count) << 16);
}

/** Gives a hidden block the colour of one beside it that had its own before this round. */
function takesNeighbour(
  { pixels, width }: Pixels,
  block: number,
  rounds: Uint8Array,
  round: number,
): boolean {
  for (let side = 0; side < 4; side++) {
    const other = block + (side & 1 ? 1 : -1) * (side & 2 ? width : 1);
    if ((rounds[other] ?? HIDDEN) < round) {
      pixels[block] = pixels[other] as number;
      rounds[block] = round;
      return true;
    }
  }
  return false;
}
