/** The colour of an ink, tile by tile, from a palette so short that plain print deflates to little. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Grid, InkColours } from "@/types/scanCut";
import { eachRow, newGrid, TILE } from "./grid";
import type { InkMask } from "./ink";

const MAX_COLOURS = 255;
/** Against a change of tone. */
const HUE_WEIGHT = 1.5;
/** A tile with this many cores is a filled area, where a step in colour shows far more than in print. */
const FILLED_CORES = TILE ** 2 / 2;
const FILLED_TOLERANCE = 5;
/** The rest of the palette is kept for print, so that no pen loses its colour. */
const MAX_FILLED_COLOURS = 128;

interface Shade {
  /** The first tile's colour, which the others are near. */
  red: number;
  green: number;
  blue: number;
  sums: [red: number, green: number, blue: number, count: number];
}

/** Tiles within `tolerance` may share a colour. Undefined when there is no ink. */
export async function inkColours(
  ink: InkMask,
  tolerance: number,
  pacer: Pacer,
): Promise<InkColours | undefined> {
  const { sums } = ink;
  const grid = newGrid(ink, TILE);
  const { width, height, values } = grid;
  const shades: Shade[] = [];
  let last = 0;
  await eachRow(height, pacer, (y) => {
    for (let tile = y * width, end = tile + width; tile < end; tile++) {
      const count = sums[tile * 4 + 3] as number;
      if (count > 0) {
        const red = (sums[tile * 4] as number) / count;
        const green = (sums[tile * 4 + 1] as number) / count;
        const blue = (sums[tile * 4 + 2] as number) / count;
        const isFilled = count >= FILLED_CORES && shades.length < MAX_FILLED_COLOURS;
        last = shadeFor(shades, last, red, green, blue, isFilled ? FILLED_TOLERANCE : tolerance);
        const total = (shades[last] as Shade).sums;
        total[0] += red * count;
        total[1] += green * count;
        total[2] += blue * count;
        total[3] += count;
        values[tile] = last;
      }
    }
  });
  if (shades.length === 0) {
    return undefined;
  }
  await eachRow(height, pacer, (y) => fillRow(grid, sums, y));
  const palette = shades.flatMap(({ sums: [red, green, blue, count] }) => [
    red / count,
    green / count,
    blue / count,
  ]);
  return { width, height, values, palette: new Uint8Array(palette.map(Math.round)) };
}

/** The shade before if it will do, as runs cost least; else the nearest, or a new one. */
function shadeFor(
  shades: Shade[],
  before: number,
  red: number,
  green: number,
  blue: number,
  tolerance: number,
): number {
  let nearest = before;
  let least = distance(shades[before], red, green, blue);
  if (least <= tolerance) {
    return before;
  }
  for (let index = 0; index < shades.length; index++) {
    const apart = distance(shades[index], red, green, blue);
    if (apart < least) {
      nearest = index;
      least = apart;
    }
  }
  const isNew = least > tolerance && shades.length < MAX_COLOURS;
  return isNew ? shades.push({ red, green, blue, sums: [0, 0, 0, 0] }) - 1 : nearest;
}

function distance(shade: Shade | undefined, red: number, green: number, blue: number): number {
  if (!shade) {
    return Infinity;
  }
  const lighter = shade.green - green;
  const hue = Math.max(Math.abs(shade.red - red - lighter), Math.abs(shade.blue - blue - lighter));
  return Math.max(Math.abs(lighter), hue * HUE_WEIGHT);
}

/** Readers blend each tile with those around it, so an empty one takes a neighbour's colour. */
function fillRow({ width, values }: Grid, sums: Int32Array, y: number): void {
  const around = [-1, 1, -width, width, -width - 1, 1 - width, width - 1, width + 1];
  for (let tile = y * width, end = tile + width; tile < end; tile++) {
    if (sums[tile * 4 + 3] === 0) {
      let source = tile - 1;
      for (let index = 0; index < 8; index++) {
        const other = tile + (around[index] as number);
        if (other >= 0 && sums[other * 4 + 3]) {
          source = other;
          break;
        }
      }
      values[tile] = values[source] ?? 0;
    }
  }
}
