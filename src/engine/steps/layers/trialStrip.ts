/** Cuts squares from where the ink is, stacks them, and measures how truly the layers show them. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Bitmap, Grid, Pixels, TrialStrip } from "@/types/scanCut";
import { type Area, BLOCK, CELL, eachRow, newGrid, sizeOfAreas, TILE, touch } from "./grid";
import type { Separation } from "./separate";

export const SAMPLE_SIDE = 96;
const SAMPLE_COUNT = 12;
/** What a JPEG spends on a cell of a photograph, against one of print. */
const PHOTO_CELL_COST = 0.5;

interface Square extends Area {
  markedCells: number;
}

/** Undefined where all the ink is beside photographs. */
export async function cutStrip(
  bitmap: Bitmap,
  separation: Separation,
  pacer: Pacer,
): Promise<TrialStrip | undefined> {
  const all = await squaresOf(separation.marked, pacer);
  const { photos } = separation;
  const squares = spreadOverInk(
    all.filter((square) => !photos.some((photo) => touch(photo, square))),
  );
  if (squares.length === 0) {
    return undefined;
  }
  const size = { width: SAMPLE_SIDE, height: SAMPLE_SIDE * squares.length };
  const tones = newGrid(size);
  const layered = newGrid(size);
  await eachRow(size.height, pacer, (row) => {
    const { left, top } = squares[Math.floor(row / SAMPLE_SIDE)] as Square;
    const [x, y] = [left * CELL, top * CELL + (row % SAMPLE_SIDE)];
    copyTones(bitmap.pixels, y * bitmap.width + x, lineOf(tones, row));
    drawLayers(separation, x, y, lineOf(layered, row));
  });

  const marks = markedIn(all) + PHOTO_CELL_COST * sizeOfAreas(photos);
  return {
    tones,
    layersError: await errorOf(layered, tones, pacer),
    shares: { paper: tones.values.length / bitmap.pixels.length, marks: markedIn(squares) / marks },
  };
}

const markedIn = (squares: Square[]): number =>
  squares.reduce((sum, { markedCells }) => sum + markedCells, 0);

/** They cover the page. The last of a row or column is moved back to fit in it. */
async function squaresOf({ width, height, values }: Grid, pacer: Pacer): Promise<Square[]> {
  const side = SAMPLE_SIDE / CELL;
  const squares: Square[] = [];
  await eachRow(height / side, pacer, (row) => {
    const top = Math.min(row * side, height - side);
    for (let start = 0; start < width; start += side) {
      const left = Math.min(start, width - side);
      let markedCells = 0;
      for (let first = top * width + left; first < (top + side) * width; first += width) {
        for (let at = first, end = first + side; at < end; at++) {
          markedCells += values[at] as number;
        }
      }
      squares.push({ left, top, right: left + side, bottom: top + side, markedCells });
    }
  });
  return squares;
}

/** One at every so many marked cells, so that each kind of print is tried by its share. */
function spreadOverInk(squares: Square[]): Square[] {
  const step = markedIn(squares) / SAMPLE_COUNT;
  let passed = step / 2;
  return squares.filter(
    ({ markedCells }) => Math.floor(passed / step) < Math.floor((passed += markedCells) / step),
  );
}

const lineOf = ({ values, width }: Grid, y: number): Uint8Array =>
  values.subarray(y * width, (y + 1) * width);

function copyTones(pixels: Int32Array, first: number, line: Uint8Array): void {
  for (let x = 0, end = line.length; x < end; x++) {
    const pixel = pixels[first + x] as number;
    line[x] = ((pixel & 255) + ((pixel >> 8) & 255)) >> 1;
  }
}

/** The tones that a reader shows from this pixel on. */
function drawLayers({ paper, inks }: Separation, left: number, y: number, line: Uint8Array): void {
  const blocks = new Uint8Array(SAMPLE_SIDE / BLOCK);
  copyTones(paper.pixels, Math.floor(y / BLOCK) * paper.width + left / BLOCK, blocks);
  for (let x = 0; x < SAMPLE_SIDE; x++) {
    line[x] = blocks[(x / BLOCK) | 0] as number;
  }
  for (const { mask, colours } of inks) {
    const { values, width, palette } = colours;
    const firstTile = Math.floor(y / TILE) * width;
    for (let x = 0, byte = (y * width * TILE + left) / 8; x < SAMPLE_SIDE; x += 8, byte++) {
      const colour = 3 * (values[firstTile + (((left + x) / TILE) | 0)] as number);
      const tone = ((palette[colour] as number) + (palette[colour + 1] as number)) >> 1;
      for (let bits = mask[byte] as number, at = x + 7; bits > 0; bits >>= 1, at--) {
        if (bits & 1) {
          line[at] = tone;
        }
      }
    }
  }
}

/** Squared, over 2 by 2 pixels at a time: like an eye, it forgives a mask its lack of grey edges. */
export async function errorOf(copy: Grid, scan: Grid, pacer: Pacer): Promise<number> {
  let error = 0;
  await eachRow(scan.height / 2, pacer, (pair) => {
    const [shown, tones, width] = [copy.values, scan.values, scan.width];
    let before = 0;
    for (let at = 2 * pair * width, end = at + width; at < end; at++) {
      const off =
        (shown[at] as number) -
        (tones[at] as number) +
        (shown[at + width] as number) -
        (tones[at + width] as number);
      error += (off + before) * (off + before);
      before = off;
    }
  });
  return error;
}

export async function tonesOf(image: Pixels, pacer: Pacer): Promise<Grid> {
  const tones = newGrid(image);
  await eachRow(image.height, pacer, (y) =>
    copyTones(image.pixels, y * image.width, lineOf(tones, y)),
  );
  return tones;
}
