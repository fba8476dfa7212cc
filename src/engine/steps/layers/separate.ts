/** Takes a scan's pixels apart: its paper, its inks and its photographs. */
import type { Pacer } from "@/engine/pdf/pacer";
import type { Bitmap, Grid, InkColours, Pixels } from "@/types/scanCut";
import { surveyCells } from "./cells";
import { type Area, newGrid, sizeOfAreas } from "./grid";
import { findInks } from "./ink";
import { inkColours } from "./inkColours";
import { findLevels } from "./levels";
import { blankUnder, clearPaper } from "./paper";
import { findPhotos } from "./photos";

/** With more, the page is a photograph. */
const MAX_PHOTO_SHARE = 0.6;
const COLOUR_TOLERANCE = { pale: 14, dark: 28 };

interface InkLayer {
  /** Packed rows of the bitmap's size, in which a 1 is ink. */
  mask: Uint8Array;
  colours: InkColours;
}

export interface Separation {
  /** One pixel a block. */
  paper: Pixels;
  /** In the order of drawing. There is at least one. */
  inks: InkLayer[];
  /** In cells. No ink is inside them. */
  photos: Area[];
  /** Not 0 for the cells with ink, or its rim. */
  marked: Grid;
}

/** Undefined for a page with no ink, or that is mostly photographs. */
export async function separate(bitmap: Bitmap, pacer: Pacer): Promise<Separation | undefined> {
  const cells = await surveyCells(bitmap, pacer);
  const levels = await findLevels(cells, pacer);
  const photos = await findPhotos(cells, levels, bitmap.dpi, pacer);
  const inPhoto = newGrid(levels.ground);
  for (const { left, top, right, bottom } of photos) {
    for (let y = top; y < bottom; y++) {
      inPhoto.values.fill(1, y * inPhoto.width + left, y * inPhoto.width + right);
    }
  }
  if (sizeOfAreas(photos) > MAX_PHOTO_SHARE * inPhoto.values.length) {
    return undefined;
  }

  const found = await findInks(bitmap, cells.darkest, levels, inPhoto, pacer);
  const inks: InkLayer[] = [];
  for (const kind of ["pale", "dark"] as const) {
    const colours = await inkColours(found[kind], COLOUR_TOLERANCE[kind], pacer);
    if (colours) {
      inks.push({ mask: found[kind].mask, colours });
    }
  }
  if (inks.length === 0) {
    return undefined;
  }
  await clearPaper(bitmap, cells.blocks, levels, found.marked, pacer);
  const paper = cells.blocks;
  for (const area of photos) {
    blankUnder(paper, area);
  }
  return { paper, inks, photos, marked: found.marked };
}
