/**
 * Finds photographs on a page. Without its print a document is flat, or lit unevenly, or changes
 * along the straight edges of its boxes. A photograph bends both across and down, over an area.
 */
import type { Pacer } from "@/engine/pdf/pacer";
import { type Area, CELL, eachRow, type Grid, newGrid } from "./grid";

const BEND_REACH_INCHES = 0.075;
/** The least difference between a tone and the mean of those on either side. */
const LEAST_BEND = 4;
const SQUARE_INCHES = 0.16;
/** Shares of a square's cells that bend: over 3 by 3 squares to start a photograph, and to go on. */
const STARTING_SHARE = 0.42;
const JOINING_SHARE = 0.2;

/** In cells. No two overlap. */
export async function findPhotos(
  ground: Grid,
  dpi: number,
  faintest: number,
  pacer: Pacer,
): Promise<Area[]> {
  const inCells = (inches: number): number => Math.max(1, Math.round((inches * dpi) / CELL));
  const side = inCells(SQUARE_INCHES);
  const bends = newGrid(ground, side);
  const reach = inCells(BEND_REACH_INCHES);
  const least = Math.max(LEAST_BEND, faintest / 4);
  await eachRow(ground.height - 2 * reach, pacer, (row) =>
    countBends(ground, row + reach, reach, least, side, bends),
  );

  let photos: Area[] = [];
  const seen = new Uint8Array(bends.values.length);
  await eachRow(bends.height - 2, pacer, (row) => {
    for (let at = (row + 1) * bends.width + 1, end = at + bends.width - 2; at < end; at++) {
      if (!seen[at] && meanAround(bends, at) >= STARTING_SHARE * side ** 2) {
        photos = withArea(photos, extentFrom(bends, at, JOINING_SHARE * side ** 2, seen));
      }
    }
  });
  return photos.map(({ left, top, right, bottom }) => ({
    left: left * side,
    top: top * side,
    right: Math.min(ground.width, right * side),
    bottom: Math.min(ground.height, bottom * side),
  }));
}

function countBends(
  { values, width }: Grid,
  y: number,
  reach: number,
  least: number,
  side: number,
  bends: Grid,
): void {
  const firstSquare = Math.floor(y / side) * bends.width;
  const down = reach * width;
  const limit = 2 * least;
  for (let x = reach, at = y * width + reach; x < width - reach; x++, at++) {
    const twice = 2 * (values[at] as number);
    const across = (values[at - reach] as number) + (values[at + reach] as number) - twice;
    if (across < limit && across > -limit) {
      continue;
    }
    const along = (values[at - down] as number) + (values[at + down] as number) - twice;
    if (along >= limit || along <= -limit) {
      const square = firstSquare + Math.floor(x / side);
      bends.values[square] = (bends.values[square] as number) + 1;
    }
  }
}

function meanAround({ values, width }: Grid, at: number): number {
  let sum = 0;
  for (let middle = at - width; middle <= at + width; middle += width) {
    sum +=
      (values[middle - 1] as number) + (values[middle] as number) + (values[middle + 1] as number);
  }
  return sum / 9;
}

/** Around all the squares that join up with this one, with a margin of one. */
function extentFrom(
  { values, width, height }: Grid,
  start: number,
  least: number,
  seen: Uint8Array,
): Area {
  const extent = { left: width, top: height, right: 0, bottom: 0 };
  seen[start] = 1;
  for (let waiting = [start], at; (at = waiting.pop()) !== undefined;) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const around = {
      left: Math.max(0, x - 1),
      top: Math.max(0, y - 1),
      right: Math.min(width, x + 2),
      bottom: Math.min(height, y + 2),
    };
    Object.assign(extent, union(extent, around));
    for (let row = around.top; row < around.bottom; row++) {
      for (let next = row * width + around.left; next < row * width + around.right; next++) {
        if (!seen[next] && (values[next] as number) >= least) {
          seen[next] = 1;
          waiting.push(next);
        }
      }
    }
  }
  return extent;
}

function withArea(areas: Area[], added: Area): Area[] {
  const touched = areas.find(
    ({ left, top, right, bottom }) =>
      left <= added.right && added.left <= right && top <= added.bottom && added.top <= bottom,
  );
  return touched
    ? withArea(
        areas.filter((area) => area !== touched),
        union(touched, added),
      )
    : [...areas, added];
}

function union(a: Area, b: Area): Area {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}
