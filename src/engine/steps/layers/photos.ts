/** Finds the parts of a page that are not ink on paper, and so stay a JPEG. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Grid } from "@/types/scanCut";
import { areasOf, countCell, inCells, newTally, type Tally } from "./areas";
import type { Cells } from "./cells";
import { type Area, eachRow } from "./grid";
import { DISTINCT, type Levels } from "./levels";

const BEND_REACH_INCHES = 0.075;
/** How far the tones on either side must be from in line with the one between, added up. */
const LEAST_BEND = 6;
/** On grainy paper it is this share of the faintest ink's depth. */
const BEND_OVER_FAINTEST = 0.4;
/** A ground this deep, against the ink nearby, joins that ink's mask. */
const BURYING_DEPTH = 0.28;
const PHOTO_SHARES = { starting: 0.38, joining: 0.2 };
const ON_COLOUR_SHARES = { starting: 0.045, joining: 0.08 };

/** In cells. No two overlap. */
export async function findPhotos(
  cells: Cells,
  levels: Levels,
  dpi: number,
  pacer: Pacer,
): Promise<Area[]> {
  const { ground, faintest } = levels;
  const { width, height } = ground;
  const bends = newTally(ground, dpi, PHOTO_SHARES);
  const onColour = newTally(ground, dpi, ON_COLOUR_SHARES);
  const reach = inCells(BEND_REACH_INCHES, dpi);
  await eachRow(height - 2 * reach, pacer, (row) => {
    countBends(
      ground,
      row + reach,
      reach,
      Math.max(LEAST_BEND, faintest * BEND_OVER_FAINTEST),
      bends,
    );
    countLightPrint(cells, row + reach, Math.max(DISTINCT, faintest), onColour);
    countBuriedPrint(cells, levels, row + reach, onColour);
  });
  return (await areasOf([bends, onColour], pacer)).map((area) => ({
    ...area,
    right: Math.min(width, area.right),
    bottom: Math.min(height, area.bottom),
  }));
}

/**
 * Without its print a document is flat, or lit unevenly, or changes along the straight edges of its
 * boxes. A photograph's tones bend both across and down.
 */
function countBends(
  { values, width }: Grid,
  y: number,
  reach: number,
  least: number,
  tally: Tally,
): void {
  const down = reach * width;
  for (let x = reach, at = y * width + reach, end = width - reach; x < end; x++, at++) {
    const twice = 2 * (values[at] as number);
    const across = (values[at - reach] as number) + (values[at + reach] as number) - twice;
    if (across >= least || -across >= least) {
      const along = (values[at - down] as number) + (values[at + down] as number) - twice;
      if (along >= least || -along >= least) {
        countCell(tally, x, y);
      }
    }
  }
}

/**
 * Print that is lighter than its ground, which no mask holds. A cell of it has the bare ground on one
 * side and more of that ground on the other, where the edge of a box has paper, or darker print.
 */
function countLightPrint(cells: Cells, y: number, contrast: number, tally: Tally): void {
  const { values: lightest, width } = cells.lightest;
  const darkest = cells.darkest.values;
  const mean = cells.mean.values;
  const sides = [1, -1, width, -width];
  for (let x = 1, at = y * width + 1, end = width - 1; x < end; x++, at++) {
    const light = lightest[at] as number;
    if (light - (mean[at] as number) < contrast / 4) {
      continue;
    }
    for (let index = 0; index < 4; index++) {
      const side = sides[index] as number;
      if (light - (lightest[at + side] as number) < contrast) {
        continue;
      }
      const ground = mean[at + side] as number;
      const partlyGround = light - (light - ground) / 4;
      if (
        (lightest[at + side] as number) - ground < (light - ground) / 4 &&
        (mean[at] as number) < partlyGround &&
        (mean[at - side] as number) < partlyGround &&
        (darkest[at - side] as number) > ground - contrast
      ) {
        countCell(tally, x, y);
        break;
      }
    }
  }
}

/**
 * Print on a band so narrow that the band passes for a stroke, and would share a mask with it. Three
 * cells in a line then have contrast in them, and yet no paper.
 */
function countBuriedPrint(cells: Cells, { paper, ink }: Levels, y: number, tally: Tally): void {
  const { values: lightest, width } = cells.lightest;
  const darkest = cells.darkest.values;
  const papers = paper.values;
  for (let x = 1, at = y * width + 1, end = width - 1; x < end; x++, at++) {
    const light = lightest[at] as number;
    const bare = papers[at] as number;
    if (bare - light < DISTINCT || light - (darkest[at] as number) < DISTINCT) {
      continue;
    }
    const limit =
      bare - BURYING_DEPTH * (bare - (ink.values[(y >> 1) * ink.width + (x >> 1)] as number));
    const across = Math.max(light, lightest[at - 1] as number, lightest[at + 1] as number);
    const down = Math.max(light, lightest[at - width] as number, lightest[at + width] as number);
    if (across < limit || down < limit) {
      countCell(tally, x, y);
    }
  }
}
