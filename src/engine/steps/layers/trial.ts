/**
 * Holds the layers against a JPEG of the same bytes. Squares are cut from where the ink is, stacked,
 * and made a real JPEG that weighs what their share of the layers does. The smaller error wins.
 */
import { PDFRawStream } from "@cantoo/pdf-lib";
import { isScan, segments } from "@/engine/pdf/jpeg";
import { imageAsJpeg, imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/steps/workbench";
import type { PixelSize } from "@/types/ports";
import { type Bitmap, BLOCK, CELL, eachRow, type Grid, newGrid, TILE } from "./grid";
import { imageDict, jpegLayer } from "./layerImages";
import type { Separation } from "./separate";

export const SAMPLE_SIDE = 96;
const SAMPLE_COUNT = 12;
/** A JPEG of print is about truest for its bytes at this quality, with the pixels that it can then have. */
const RIVAL_QUALITY = 0.45;
/** Its first size is a guess by these bytes a pixel, and its bytes grow as this power of its side. */
const GUESSED_BYTES_A_PIXEL = 0.2;
const GROWTH = 1.6;

interface Square {
  x: number;
  y: number;
  markedCells: number;
}

export interface Weights {
  paperBytes: number;
  inkBytes: number;
}

export async function isTruerThanJpeg(
  bench: Workbench,
  bitmap: Bitmap,
  separation: Separation,
  { paperBytes, inkBytes }: Weights,
  signal: AbortSignal,
): Promise<boolean> {
  const { pacer } = bench.pdf;
  const all = await squaresOf(separation.marked, bench);
  const squares = spreadOverInk(all);
  const size = { width: SAMPLE_SIDE, height: SAMPLE_SIDE * squares.length };
  const tones = newGrid(size);
  let layersError = 0;
  await eachRow(size.height, pacer, (row) => {
    const { x, y } = squares[Math.floor(row / SAMPLE_SIDE)] as Square;
    const line = tones.values.subarray(row * SAMPLE_SIDE, (row + 1) * SAMPLE_SIDE);
    layersError += sampleLine(bitmap, separation, x, y + (row % SAMPLE_SIDE), line);
  });

  const bytes =
    (inkBytes * markedIn(squares)) / markedIn(all) +
    (paperBytes * tones.values.length) / bitmap.pixels.length;
  const rival = await throughJpeg(bench, tones, bytes, signal);
  let jpegError = 0;
  await eachRow(size.height, pacer, (row) => {
    jpegError += lineError(tones.values, rival, row * SAMPLE_SIDE);
  });
  return layersError < jpegError;
}

const markedIn = (squares: Square[]): number =>
  squares.reduce((sum, { markedCells }) => sum + markedCells, 0);

/** They cover the page. The last of a row or column is moved back to fit in it. */
async function squaresOf({ width, height, values }: Grid, { pdf }: Workbench): Promise<Square[]> {
  const side = SAMPLE_SIDE / CELL;
  const squares: Square[] = [];
  await eachRow(height / side, pdf.pacer, (row) => {
    const top = Math.min(row * side, height - side);
    for (let start = 0; start < width; start += side) {
      const left = Math.min(start, width - side);
      let markedCells = 0;
      for (let first = top * width + left; first < (top + side) * width; first += width) {
        for (let at = first, end = first + side; at < end; at++) {
          markedCells += values[at] as number;
        }
      }
      squares.push({ x: left * CELL, y: top * CELL, markedCells });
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

/** Fills `line` with the scan's tones, and returns the squared error of the layers along it. */
function sampleLine(
  { pixels, width }: Bitmap,
  { paper, inks }: Separation,
  left: number,
  y: number,
  line: Uint8Array,
): number {
  const toneAt = (colours: Uint8Array, index: number): number =>
    ((colours[index * 3] as number) + (colours[index * 3 + 1] as number)) >> 1;
  const shown = new Uint8Array(CELL);
  let error = 0;
  for (let x = left; x < left + SAMPLE_SIDE; x += CELL) {
    const first = y * width + x;
    const block = Math.floor(y / BLOCK) * paper.width + x / BLOCK;
    shown.fill(toneAt(paper.values, block)).fill(toneAt(paper.values, block + 1), BLOCK);
    for (const { mask, colours } of inks) {
      const bits = mask[first / 8] as number;
      const tile = Math.floor(y / TILE) * colours.width + Math.floor(x / TILE);
      const tone = bits && toneAt(colours.palette, colours.values[tile] as number);
      for (let index = 0; (bits << index) & 255; index++) {
        if ((bits << index) & 0x80) {
          shown[index] = tone;
        }
      }
    }
    for (let index = 0; index < CELL; index++) {
      const pixel = pixels[first + index] as number;
      const tone = ((pixel & 255) + ((pixel >> 8) & 255)) >> 1;
      const off = tone - (shown[index] as number);
      line[x - left + index] = tone;
      error += off * off;
    }
  }
  return error;
}

function lineError(tones: Uint8Array, rgba: Uint8Array, first: number): number {
  let error = 0;
  for (let at = first; at < first + SAMPLE_SIDE; at++) {
    const off = (tones[at] as number) - (rgba[at * 4 + 1] as number);
    error += off * off;
  }
  return error;
}

/** The tones as a JPEG of about these bytes shows them, four bytes a pixel. */
async function throughJpeg(
  bench: Workbench,
  tones: Grid,
  bytes: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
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
  const jpeg = jpegLayer(pdf, final);
  return imageAsPixels(bench, PDFRawStream.of(jpeg.dict, final), tones, signal);
}

/** Without the tables, which a whole page pays for only once. */
function codedBytes(jpeg: Uint8Array): number {
  return [...segments(jpeg)].filter(isScan).reduce((sum, { bytes }) => sum + bytes.length, 0);
}
