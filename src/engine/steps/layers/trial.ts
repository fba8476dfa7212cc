/**
 * Holds the layers against a JPEG of the same bytes. Squares are cut from where the ink is, stacked,
 * and made a real JPEG that weighs what their share of the layers does. The smaller error wins.
 */
import { PDFBool, PDFRawStream } from "@cantoo/pdf-lib";
import { isScan, segments } from "@/engine/pdf/jpeg";
import { key } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import { jpegImage } from "@/engine/steps/images/imageSet";
import { imageAsJpeg, imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import {
  type Area,
  asPixels,
  type Bitmap,
  BLOCK,
  CELL,
  eachRow,
  type Grid,
  newGrid,
  sizeOfAreas,
  TILE,
  touch,
} from "./grid";
import { imageDict } from "./layerImages";
import type { Separation } from "./separate";

export const SAMPLE_SIDE = 96;
const SAMPLE_COUNT = 12;
/** A JPEG of print is about truest for its bytes at this quality, with the pixels that it can then have. */
const RIVAL_QUALITY = 0.45;
/** Its first size is a guess by these bytes a pixel, and its bytes grow as this power of its side. */
const GUESSED_BYTES_A_PIXEL = 0.2;
const GROWTH = 1.6;

/** Of the JPEG's error. On a tie, as on a blurred carbon copy, a JPEG reads better. */
const WINNING_SHARE = 0.9;
/** What a JPEG spends on a cell of a photograph, against one of print. */
const PHOTO_CELL_COST = 0.5;

interface Square extends Area {
  markedCells: number;
}

export interface Weights {
  paperBytes: number;
  /** Of the inks and the photographs. */
  markBytes: number;
}

export async function isTruerThanJpeg(
  bench: Workbench,
  bitmap: Bitmap,
  separation: Separation,
  { paperBytes, markBytes }: Weights,
  signal: AbortSignal,
): Promise<boolean> {
  const { pacer } = bench.pdf;
  const all = await squaresOf(separation.marked, pacer);
  const { photos } = separation;
  const squares = spreadOverInk(
    all.filter((square) => !photos.some((photo) => touch(photo, square))),
  );
  if (squares.length === 0) {
    return false;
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
  const bytes =
    (markBytes * markedIn(squares)) / marks +
    (paperBytes * tones.values.length) / bitmap.pixels.length;
  const rival = await throughJpeg(bench, tones, bytes, signal);
  const layersError = await errorOf(layered, tones, pacer);
  const jpegError = await errorOf(rival, tones, pacer);
  return layersError < jpegError * WINNING_SHARE;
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
async function errorOf(copy: Grid, scan: Grid, pacer: Pacer): Promise<number> {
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

/** The tones as a JPEG of about these bytes shows them. */
async function throughJpeg(
  bench: Workbench,
  tones: Grid,
  bytes: number,
  signal: AbortSignal,
): Promise<Grid> {
  const { pdf } = bench;
  const source = pdf.context.stream(tones.values, {
    ...imageDict(tones, 8),
    ColorSpace: "DeviceGray",
  });
  const scaled = (scale: number): PixelSize => {
    const side = Math.max(1, Math.round(SAMPLE_SIDE * Math.min(1, scale)));
    return { width: side, height: (side * tones.height) / SAMPLE_SIDE };
  };
  const encode = (size: PixelSize): Promise<Uint8Array> =>
    imageAsJpeg(bench, source, { ...size, quality: RIVAL_QUALITY }, signal);
  const guess = scaled(Math.sqrt(bytes / GUESSED_BYTES_A_PIXEL / tones.values.length));
  const miss = bytes / codedBytes(await encode(guess));
  const final = await encode(scaled((guess.width / SAMPLE_SIDE) * miss ** (1 / GROWTH)));
  const jpeg = jpegImage(pdf, final);
  // Enlarged without it, a JPEG would be blamed for the renderer's square pixels.
  jpeg.dict.set(key("Interpolate"), PDFBool.True);
  const { pixels } = asPixels(
    await imageAsPixels(bench, PDFRawStream.of(jpeg.dict, final), tones, signal),
    tones,
  );
  const shown = newGrid(tones);
  await eachRow(shown.height, pdf.pacer, (y) =>
    copyTones(pixels, y * shown.width, lineOf(shown, y)),
  );
  return shown;
}

/** Without the tables, which a whole page pays for only once. */
function codedBytes(jpeg: Uint8Array): number {
  return [...segments(jpeg)].filter(isScan).reduce((sum, { bytes }) => sum + bytes.length, 0);
}
