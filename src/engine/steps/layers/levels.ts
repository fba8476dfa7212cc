/** What each cell's pixels are held against: the tone of the paper there, and of the ink nearby. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Cells } from "./cells";
import { eachRow, type Grid, newGrid, spread } from "./grid";

/** What is fainter than this, or than the grain allows, stays in the paper's colour. */
const FAINTEST_INK = 18;
const INK_OVER_GRAIN = 1.7;
/** At least this share of a page's cells are bare paper, whose range of tones is the grain. */
const BARE_SHARE = 0.3;
/** A filled area this much darker than the paper beside it gets a sharp edge, as ink does. */
const SOLID_CONTRAST = 70;
/** Tones this far apart are two things, such as print and the colour that it is printed on. */
const DISTINCT = 32;

export interface Levels {
  /** The lightest tones with strokes closed over: the page as it would be without its print. */
  ground: Grid;
  paper: Grid;
  /** The darkest tone within two cells. */
  ink: Grid;
  /** How much darker than the paper a mark must be. */
  faintest: number;
}

export async function findLevels(cells: Cells, pacer: Pacer): Promise<Levels> {
  const closed = async (grid: Grid): Promise<Grid> =>
    spread(await spread(grid, "lightest", [1], pacer), "darkest", [-1], pacer);
  const grain = await grainOf(cells, pacer);
  const ground = await closed(cells.lightest);
  const ink = await spread(cells.darkest, "darkest", [1, -1, 1, -1], pacer);
  const lightAround = await spread(cells.lightest, "lightest", [1, -2, 2, -1], pacer);
  const groundMean = await closed(cells.mean);
  const meanAround = await spread(cells.mean, "lightest", [1, -1], pacer);
  const { width, height } = ground;

  // The rim of a filled area is held against the paper beside it, unless something is printed on it.
  const beneath = newGrid(ground);
  await eachRow(height, pacer, (y) => {
    const [own, light, mean, dark, out] = [
      ground.values,
      lightAround.values,
      groundMean.values,
      ink.values,
      beneath.values,
    ];
    for (let at = y * width, end = at + width; at < end; at++) {
      const tone = mean[at] as number;
      const around = light[at] as number;
      const isSolid = around - tone >= SOLID_CONTRAST && tone - (dark[at] as number) < DISTINCT;
      out[at] = isSolid ? around : (own[at] as number);
    }
  });

  // Where two colours of paper meet, the darker one counts, so that it does not pass for ink.
  // Light print has no bare cell of its own tone beside it: there, all the rest is ink around it.
  const paper = await spread(beneath, "darkest", [1, -1], pacer);
  await eachRow(height, pacer, (y) => {
    const [light, mean, own, out] = [
      cells.lightest.values,
      meanAround.values,
      beneath.values,
      paper.values,
    ];
    const overMean = grain >> 1;
    for (let at = y * width, end = at + width; at < end; at++) {
      const mayBeLightPrint = (light[at] as number) - (mean[at] as number) >= DISTINCT;
      const tone = (mayBeLightPrint ? own[at] : out[at]) as number;
      out[at] = tone > overMean ? tone - overMean : 0;
    }
  });
  return {
    ground,
    paper,
    ink,
    faintest: Math.max(FAINTEST_INK, Math.round(grain * INK_OVER_GRAIN)),
  };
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
  let left = BARE_SHARE * counts.reduce((sum, count) => sum + count);
  return counts.findIndex((count) => (left -= count) <= 0);
}
