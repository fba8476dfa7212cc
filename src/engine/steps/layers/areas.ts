/** Gathers cells of some kind, counted by squares of the page, into the rectangles that hold them. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Grid } from "@/types/scanCut";
import { type Area, CELL, eachRow, enlarged, newGrid, sizeOfAreas, touch } from "./grid";

const SQUARE_INCHES = 0.16;
/** Of the page. A smaller hole is a plain part of a photograph. */
const LEAST_HOLE_SHARE = 0.06;

/** Of a square's cells, that must be counted. */
interface Shares {
  /** Over 3 by 3 squares, for an area to start there. */
  starting: number;
  /** For it to go on through a square. */
  joining: number;
}

export interface Tally extends Grid {
  /** A square's, in cells. */
  side: number;
  shares: Shares;
}

/** At least two. */
export function inCells(inches: number, dpi: number): number {
  return Math.max(2, Math.round((inches * dpi) / CELL));
}

export function newTally(cells: Grid, dpi: number, shares: Shares): Tally {
  const side = inCells(SQUARE_INCHES, dpi);
  const { width, height, values } = newGrid(cells, side);
  return { width, height, values, side, shares };
}

export function countCell({ values, width, side }: Tally, x: number, y: number): void {
  const square = Math.floor(y / side) * width + Math.floor(x / side);
  values[square] = (values[square] as number) + 1;
}

/** In cells. No two overlap. Each has a margin of one square, which may pass the page's end. */
export async function areasOf(tallies: [Tally, ...Tally[]], pacer: Pacer): Promise<Area[]> {
  const [first] = tallies;
  const covered = newGrid(first);
  let areas: Area[] = [];
  for (const tally of tallies) {
    const { values, width, height, side, shares } = tally;
    const [starting, joining] = [shares.starting * 9 * side ** 2, shares.joining * side ** 2];
    const seen = new Uint8Array(values.length);
    await eachRow(height, pacer, (y) => {
      for (let at = y * width; at < (y + 1) * width; at++) {
        if (!seen[at] && (values[at] as number) >= joining && countAround(tally, at) >= starting) {
          areas = withArea(areas, extentFrom(tally, at, joining, seen, covered));
        }
      }
    });
  }
  return areas
    .flatMap((area) => withoutHoles(area, covered))
    .map((area) => enlarged(area, first.side));
}

/** A desk around a sheet is a frame, and the sheet inside it is no part of it. */
function withoutHoles(area: Area, covered: Grid): Area[] {
  const hole = largestHole(area, covered);
  if (sizeOfAreas([hole]) < LEAST_HOLE_SHARE * covered.values.length) {
    return [area];
  }
  return [
    { ...area, bottom: hole.top },
    { ...area, top: hole.bottom },
    { ...hole, left: area.left, right: hole.left },
    { ...hole, left: hole.right, right: area.right },
  ]
    .filter((part) => sizeOfAreas([part]) > 0)
    .flatMap((part) => withoutHoles(part, covered));
}

function largestHole({ left, top, right, bottom }: Area, { values, width }: Grid): Area {
  let hole = { left, top, right: left, bottom: top };
  let most = 0;
  /** How many free squares each column has, up from this row. */
  const heights = new Int32Array(right);
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      let height = (heights[x] = values[y * width + x] ? 0 : (heights[x] as number) + 1);
      for (let start = x; start >= left && height * (x + 1 - left) > most; start--) {
        height = Math.min(height, heights[start] as number);
        if (height * (x + 1 - start) > most) {
          most = height * (x + 1 - start);
          hole = { left: start, top: y + 1 - height, right: x + 1, bottom: y + 1 };
        }
      }
    }
  }
  return hole;
}

/** Areas that touch become one. */
function withArea(areas: Area[], added: Area): Area[] {
  const touched = areas.find((area) => touch(area, added));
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

/** The square and those that touch it. */
function around({ width, height }: Grid, at: number): Area {
  const x = at % width;
  const y = (at - x) / width;
  return {
    left: Math.max(0, x - 1),
    top: Math.max(0, y - 1),
    right: Math.min(width, x + 2),
    bottom: Math.min(height, y + 2),
  };
}

function eachSquare(
  { width }: Grid,
  { left, top, right, bottom }: Area,
  visit: (at: number) => void,
): void {
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      visit(y * width + x);
    }
  }
}

function countAround(tally: Grid, at: number): number {
  let count = 0;
  eachSquare(tally, around(tally, at), (square) => (count += tally.values[square] as number));
  return count;
}

function extentFrom(
  tally: Grid,
  start: number,
  least: number,
  seen: Uint8Array,
  covered: Grid,
): Area {
  let extent = around(tally, start);
  const waiting = [start];
  for (let at; (at = waiting.pop()) !== undefined;) {
    const near = around(tally, at);
    extent = union(extent, near);
    eachSquare(tally, near, (square) => {
      covered.values[square] = 1;
      if (!seen[square] && (tally.values[square] as number) >= least) {
        seen[square] = 1;
        waiting.push(square);
      }
    });
  }
  return extent;
}
