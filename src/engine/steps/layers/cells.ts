/** The one look at the whole page: a few pixels of each block tell where there is more to see. */
import type { Pacer } from "@/engine/pdf/pacer";
import { type Bitmap, BLOCK, CELL, eachRow, type Grid, newGrid } from "./grid";

/** One pixel in each row and each column of a block, which no dot of 3 by 3 escapes. */
const SPARSE_SAMPLES = [1, 7, 8, 14];
/** A checkerboard, which no dot of two pixels escapes. */
const DENSE_SAMPLES = [0, 2, 5, 7, 8, 10, 13, 15];
/** From here on, the decimal point of small print covers 3 by 3 pixels. */
const SPARSE_FROM_DPI = 230;

export interface Cells {
  lightest: Grid;
  darkest: Grid;
  mean: Grid;
  /** The mean colour of each block, three bytes each. */
  blocks: Uint8Array;
}

/** As distances from a block's first pixel. There are 4 or 8. */
export function samplesOf({ width, dpi }: Bitmap): number[] {
  const places = dpi >= SPARSE_FROM_DPI ? SPARSE_SAMPLES : DENSE_SAMPLES;
  return places.map((place) => Math.floor(place / BLOCK) * width + (place % BLOCK));
}

export async function surveyCells(bitmap: Bitmap, pacer: Pacer): Promise<Cells> {
  const cells: Cells = {
    lightest: newGrid(bitmap, CELL),
    darkest: newGrid(bitmap, CELL),
    mean: newGrid(bitmap, CELL),
    blocks: new Uint8Array((bitmap.pixels.length / BLOCK ** 2) * 3),
  };
  const samples = samplesOf(bitmap);
  await eachRow(cells.mean.height, pacer, (row) => surveyRow(bitmap, samples, row, cells));
  return cells;
}

function surveyRow({ pixels, width }: Bitmap, samples: number[], row: number, cells: Cells): void {
  const { blocks } = cells;
  const [lightest, darkest, mean] = [
    cells.lightest.values,
    cells.darkest.values,
    cells.mean.values,
  ];
  const columns = cells.mean.width;
  const count = samples.length;
  const shift = Math.log2(count) | 0;
  for (let column = 0; column < columns; column++) {
    let most = 0;
    let least = 510;
    let total = 0;
    for (let corner = 0; corner < 4; corner++) {
      const blockX = column * 2 + (corner & 1);
      const blockY = row * 2 + (corner >> 1);
      const first = (blockY * width + blockX) * BLOCK;
      let redAndBlue = 0;
      let greens = 0;
      for (let index = 0; index < count; index++) {
        const pixel = pixels[first + (samples[index] as number)] as number;
        const green = (pixel >> 8) & 255;
        const twiceTone = (pixel & 255) + green;
        redAndBlue += pixel & 0xff00ff;
        greens += green;
        if (twiceTone > most) {
          most = twiceTone;
        }
        if (twiceTone < least) {
          least = twiceTone;
        }
      }
      const at = (blockY * columns * 2 + blockX) * 3;
      blocks[at] = redAndBlue >> shift;
      blocks[at + 1] = greens >> shift;
      blocks[at + 2] = redAndBlue >> (16 + shift);
      total += (redAndBlue & 0xffff) + greens;
    }
    const cell = row * columns + column;
    lightest[cell] = most >> 1;
    darkest[cell] = least >> 1;
    mean[cell] = total >> (shift + 3);
  }
}
