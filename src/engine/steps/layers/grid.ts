/**
 * A scan's pixels, and coarser grids of numbers about them. The loops of this folder run without a
 * JIT, so they call no function for a pixel, and cast an array's item in place of checking it.
 * A grid is never made by spreading another: each would get a shape of its own, and a JIT start over.
 * A tone is the mean of red and green. Without blue, a yellow highlighter counts as paper.
 */
import type { Pacer } from "@/engine/pdf/pacer";
import type { PixelSize } from "@/types/ports";
import type { Grid, Pixels } from "@/types/scanCut";

/** The side in pixels of what has one colour of paper. */
export const BLOCK = 4;
/** Of what has one level of paper. Its row is one byte of a mask. */
export const CELL = 8;
/** Of what has one colour of ink. A bitmap's sides are multiples of it. */
export const TILE = 16;

/** Whole places of a grid. `right` and `bottom` are just outside. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function sizeOfAreas(areas: Area[]): number {
  return areas.reduce(
    (sum, { left, top, right, bottom }) => sum + (right - left) * (bottom - top),
    0,
  );
}

export function enlarged({ left, top, right, bottom }: Area, times: number): Area {
  return { left: left * times, top: top * times, right: right * times, bottom: bottom * times };
}

export function touch(a: Area, b: Area): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function newGrid(size: PixelSize, side = 1): Grid {
  const [width, height] = [Math.ceil(size.width / side), Math.ceil(size.height / side)];
  return { width, height, values: new Uint8Array(width * height) };
}

export async function eachRow(
  count: number,
  pacer: Pacer,
  work: (row: number) => void,
): Promise<void> {
  for (let row = 0; row < count; row++) {
    work(row);
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
}

/** With its bits flipped by this, the extreme of some tones is the largest. */
const FLIPS = { lightest: 0, darkest: 255 };
type Extreme = keyof typeof FLIPS;

/**
 * Each place takes the extreme of the 2 by 2 places that start at it (`step` 1) or end at it (-1).
 * With a longer step they are that far apart, which widens the square of an earlier call.
 */
export async function spread(
  grid: Grid,
  extreme: Extreme,
  steps: number[],
  pacer: Pacer,
): Promise<Grid> {
  const { width, height } = grid;
  let from = grid.values;
  for (const step of steps) {
    const to = new Uint8Array(from.length);
    await eachRow(height, pacer, (y) => {
      const other = Math.max(0, Math.min(height - 1, y + step));
      spreadRow(from, to, y * width, other * width, width, step, FLIPS[extreme]);
    });
    from = to;
  }
  return { width, height, values: from };
}

/** One place for each 2 by 2, with their extreme. */
export async function halved(grid: Grid, extreme: Extreme, pacer: Pacer): Promise<Grid> {
  const half = newGrid(grid, 2);
  await eachRow(half.height, pacer, (y) => halveRow(grid, half, y, FLIPS[extreme]));
  return half;
}

function halveRow({ values, width }: Grid, half: Grid, y: number, flip: number): void {
  const halves = half.values;
  for (let at = 2 * y * width, end = at + width, to = y * half.width; at < end; at += 2, to++) {
    const a = (values[at] as number) ^ flip;
    const b = (values[at + 1] as number) ^ flip;
    const c = (values[at + width] as number) ^ flip;
    const d = (values[at + width + 1] as number) ^ flip;
    const upper = a > b ? a : b;
    const lower = c > d ? c : d;
    halves[to] = (upper > lower ? upper : lower) ^ flip;
  }
}

function spreadRow(
  from: Uint8Array,
  to: Uint8Array,
  row: number,
  otherRow: number,
  width: number,
  step: number,
  flip: number,
): void {
  const stride = step < 0 ? -step : step;
  for (let phase = 0; phase < stride; phase++) {
    let before = 0;
    for (let x = step < 0 ? phase : width - 1 - phase; x >= 0 && x < width; x -= step) {
      const a = (from[row + x] as number) ^ flip;
      const b = (from[otherRow + x] as number) ^ flip;
      const here = a > b ? a : b;
      to[row + x] = (here > before ? here : before) ^ flip;
      before = here;
    }
  }
}

export function asPixels({ buffer, byteOffset }: Uint8Array, { width, height }: PixelSize): Pixels {
  return { width, height, pixels: new Int32Array(buffer, byteOffset, width * height) };
}
