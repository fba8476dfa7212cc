/** What each cell's pixels are held against: the tone of the paper there, and of the ink nearby. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Grid } from "@/types/scanCut";
import type { Cells } from "./cells";
import { eachRow, halved, newGrid, spread } from "./grid";

/** What is fainter than this, or than the grain allows, stays in the paper's colour. */
const FAINTEST_INK = 18;
const INK_OVER_GRAIN = 1.7;
/** At least this share of a page's cells are bare paper, whose range of tones is the grain. */
const BARE_SHARE = 0.3;
/** A crowded page has fewer, and its print must not pass for grain. */
const CROWDED_BARE_SHARE = 0.05;
const MAX_GRAIN = 24;
/** A filled area this much darker than the paper beside it gets a sharp edge, as ink does. */
const SOLID_CONTRAST = 70;
/** Tones this far apart are two things, such as print and the colour that it is printed on. */
export const DISTINCT = 32;

export interface Levels {
  /** The lightest tones with strokes closed over: the page as it would be without its print. */
  ground: Grid;
  paper: Grid;
  /** By tile: the darkest tone in it and those around it. */
  ink: Grid;
  /** How much darker than the paper a mark must be. */
  faintest: number;
}

export async function findLevels(cells: Cells, pacer: Pacer): Promise<Levels> {
  const grain = await grainOf(cells, pacer);
  const overStrokes = await spread(cells.lightest, "lightest", [1], pacer);
  const ground = await spread(overStrokes, "darkest", [-1], pacer);
  const ink = await spread(
    await halved(cells.darkest, "darkest", pacer),
    "darkest",
    [1, -1],
    pacer,
  );
  const light = await spread(
    await halved(cells.lightest, "lightest", pacer),
    "lightest",
    [1, -2, 1],
    pacer,
  );

  const beneath = newGrid(ground);
  beneath.values.set(ground.values);
  await eachRow(ground.height, pacer, (y) => raiseSolids(beneath, cells.mean, light, ink, y));
  // Where two colours of paper meet, the darker one counts, so that it does not pass for ink.
  const paper = await spread(beneath, "darkest", [1, -1], pacer);
  await eachRow(ground.height, pacer, (y) => settlePaper(paper, beneath, cells, grain, y));
  const faintest = Math.max(FAINTEST_INK, Math.round(grain * INK_OVER_GRAIN));
  return { ground, paper, ink, faintest };
}

/** The rim of a filled area is held against the paper beside it, unless something is printed on it. */
function raiseSolids({ values, width }: Grid, mean: Grid, light: Grid, ink: Grid, y: number): void {
  const means = mean.values;
  const lights = light.values;
  const firstTile = (y >> 1) * light.width;
  for (let x = 0, at = y * width; x < width; x++, at++) {
    const around = lights[firstTile + (x >> 1)] as number;
    if (around - (means[at] as number) < SOLID_CONTRAST) {
      continue;
    }
    const limit = Math.min(
      around - SOLID_CONTRAST,
      (ink.values[firstTile + (x >> 1)] as number) + DISTINCT,
    );
    if ((means[at] as number) <= limit && isInDarkSquare(mean, at, limit)) {
      values[at] = around;
    }
  }
}

/** Of 2 by 2 cells, which print on a lighter ground never fills. */
function isInDarkSquare({ values, width }: Grid, at: number, limit: number): boolean {
  for (let corner = 0; corner < 4; corner++) {
    const across = corner & 1 ? 1 : -1;
    const down = corner & 2 ? width : -width;
    if (
      (values[at + across] ?? 0) <= limit &&
      (values[at + down] ?? 0) <= limit &&
      (values[at + across + down] ?? 0) <= limit
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Light print is no second colour of paper, having no bare cell of its own tone beside it: there,
 * the ground is ink around it. And paper's mean tone is half its grain under its lightest.
 */
function settlePaper(
  { values, width }: Grid,
  beneath: Grid,
  cells: Cells,
  grain: number,
  y: number,
): void {
  const owns = beneath.values;
  const lightests = cells.lightest.values;
  const overMean = grain >> 1;
  for (let at = y * width, end = at + width; at < end; at++) {
    const own = owns[at] as number;
    const darker = values[at] as number;
    const isLightPrint =
      own - darker >= DISTINCT &&
      (lightests[at] as number) - lightestAround(cells.mean, at) >= DISTINCT;
    const tone = isLightPrint ? own : darker;
    values[at] = tone > overMean ? tone - overMean : 0;
  }
}

function lightestAround({ values, width }: Grid, at: number): number {
  let most = 0;
  for (let middle = at - width; middle <= at + width; middle += width) {
    most = Math.max(most, values[middle - 1] ?? 0, values[middle] ?? 0, values[middle + 1] ?? 0);
  }
  return most;
}

async function grainOf({ lightest, darkest }: Cells, pacer: Pacer): Promise<number> {
  const { width, height } = lightest;
  const counts = new Int32Array(256);
  const step = 5;
  await eachRow(height, pacer, (y) => {
    for (let at = y * width + (y % step); at < (y + 1) * width; at += step) {
      const range = (lightest.values[at] as number) - (darkest.values[at] as number);
      counts[range] = (counts[range] as number) + 1;
    }
  });
  const total = counts.reduce((sum, count) => sum + count);
  const rangeAt = (share: number): number => {
    let left = share * total;
    return counts.findIndex((count) => (left -= count) <= 0);
  };
  return Math.min(
    rangeAt(BARE_SHARE),
    2 * rangeAt(CROWDED_BARE_SHARE) + FAINTEST_INK / 2,
    MAX_GRAIN,
  );
}
