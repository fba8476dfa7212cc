/** The one look at the whole page: a few pixels of each block tell where there is more to see. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Bitmap, Grid, Pixels } from "@/types/scanCut";
import { BLOCK, CELL, eachRow, newGrid } from "./grid";

/** Places in a block, row by row. No dot of 3 by 3 pixels escapes these, one to a row and column. */
const SPARSE_SAMPLES = [1, 7, 8, 14];
/** A checkerboard, which no dot of two pixels escapes. */
const DENSE_SAMPLES = [0, 2, 5, 7, 8, 10, 13, 15];
/** From here on, the decimal point of small print covers 3 by 3 pixels. */
const SPARSE_FROM_DPI = 230;

export interface Cells {
  lightest: Grid;
  darkest: Grid;
  mean: Grid;
  /** The mean colour of each block. */
  blocks: Pixels;
}

/** As distances from a block's first pixel. There are 4 or 8. */
export function samplesOf({ width, dpi }: Bitmap): number[] {
  const places = dpi >= SPARSE_FROM_DPI ? SPARSE_SAMPLES : DENSE_SAMPLES;
  return places.map((place) => Math.floor(place / BLOCK) * width + (place % BLOCK));
}

export async function surveyCells(bitmap: Bitmap, pacer: Pacer): Promise<Cells> {
  const [width, height] = [bitmap.width / BLOCK, bitmap.height / BLOCK];
  const cells: Cells = {
    lightest: newGrid(bitmap, CELL),
    darkest: newGrid(bitmap, CELL),
    mean: newGrid(bitmap, CELL),
    blocks: { width, height, pixels: new Int32Array(width * height) },
  };
  const samples = samplesOf(bitmap);
  await eachRow(cells.mean.height, pacer, (row) => surveyRow(bitmap, samples, row, cells));
  return cells;
}

function surveyRow({ pixels, width }: Bitmap, samples: number[], row: number, cells: Cells): void {
  const blocks = cells.blocks.pixels;
  const lightest = cells.lightest.values;
  const darkest = cells.darkest.values;
  const mean = cells.mean.values;
  const columns = cells.mean.width;
  const [a = 0, b = 0, c = 0, d = 0] = samples;
  // The checkerboard's lower half is like its upper one.
  const again = samples.length > 4 ? 2 * width : 0;
  const shift = again ? 3 : 2;
  for (let column = 0; column < columns; column++) {
    let most = 0;
    let least = 510;
    let total = 0;
    for (let corner = 0; corner < 4; corner++) {
      const x = column * 2 + (corner & 1);
      const y = row * 2 + (corner >> 1);
      let redAndBlue = 0;
      let greens = 0;
      for (let at = (y * width + x) * BLOCK, last = at + again; at <= last; at += 2 * width) {
        const p = pixels[at + a] as number;
        const q = pixels[at + b] as number;
        const r = pixels[at + c] as number;
        const s = pixels[at + d] as number;
        redAndBlue += (p & 0xff00ff) + (q & 0xff00ff) + (r & 0xff00ff) + (s & 0xff00ff);
        greens += (p & 0xff00) + (q & 0xff00) + (r & 0xff00) + (s & 0xff00);
        let tone = (p & 255) + ((p >> 8) & 255);
        most = tone > most ? tone : most;
        least = tone < least ? tone : least;
        tone = (q & 255) + ((q >> 8) & 255);
        most = tone > most ? tone : most;
        least = tone < least ? tone : least;
        tone = (r & 255) + ((r >> 8) & 255);
        most = tone > most ? tone : most;
        least = tone < least ? tone : least;
        tone = (s & 255) + ((s >> 8) & 255);
        most = tone > most ? tone : most;
        least = tone < least ? tone : least;
      }
      blocks[y * columns * 2 + x] =
        ((redAndBlue >> shift) & 0xff00ff) | ((greens >> shift) & 0xff00);
      total += (redAndBlue & 0xffff) + (greens >> 8);
    }
    const cell = row * columns + column;
    lightest[cell] = most >> 1;
    darkest[cell] = least >> 1;
    mean[cell] = total >> (shift + 3);
  }
}
