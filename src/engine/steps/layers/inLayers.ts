/**
 * A scan in layers: a coarse JPEG of its paper, its ink as sharp one-bit masks with coarse colour,
 * and a JPEG of each photograph on it. Every mark is coded where it stands, from its own pixels.
 */
import type { PDFStream } from "@cantoo/pdf-lib";
import { type Box, concatenate, fit, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { imageAsJpeg, imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/steps/workbench";
import type { LayerRule } from "@/rules/layers";
import type { PixelSize } from "@/types/ports";
import { type Area, type Bitmap, CELL, type Grid, TILE } from "./grid";
import { imageDict, inkLayer, jpegLayer, type LayerImage } from "./layerImages";
import { separate } from "./separate";
import { isTruerThanJpeg, SAMPLE_SIDE } from "./trial";

/** A mask has no greys, so it needs more pixels than a coarse scan has to show the same shapes. */
const MAX_ENLARGEMENT = 2;
const LEAST_DPI = 140;
const MAX_PIXELS = 16_000_000;
const MAX_SIDE = 16_384;
const PAPER_QUALITY = 0.5;

export interface Scan extends PixelSize {
  /** Opaque. */
  image: PDFStream;
  /** Its own, as on paper: a phone's photo counts as A4. */
  dpi: number;
}

export interface LayeredScan {
  /** Some have a `mask`, which must be stored with them. */
  images: LayerImage[];
  /** Draws them on the unit square, as /L0, /L1… */
  content: string;
}

/** Undefined where a JPEG of the same bytes is truer to the scan. */
export async function inLayers(
  bench: Workbench,
  scan: Scan,
  rule: LayerRule,
  signal: AbortSignal,
): Promise<LayeredScan | undefined> {
  const { pdf } = bench;
  const bitmap = await bitmapOf(bench, scan, rule, signal);
  const separation = bitmap && (await separate(bitmap, pdf.pacer));
  if (!bitmap || !separation) {
    return undefined;
  }

  const paper = await paperLayer(bench, separation.paper, signal);
  const images = [paper];
  let inkBytes = 0;
  for (const ink of separation.inks) {
    const image = await inkLayer(pdf, ink, bitmap);
    images.push(image);
    inkBytes += image.bytes.length + image.mask.bytes.length;
  }
  const weights = { paperBytes: paper.bytes.length, inkBytes };
  if (!(await isTruerThanJpeg(bench, bitmap, separation, weights, signal))) {
    return undefined;
  }

  const draws = images.map((_, index) => `/L${index} Do`);
  for (const area of separation.photos) {
    const box = boxOf(area, bitmap);
    draws.push(`q ${concatenate(fit(UNIT_SQUARE, box))} /L${images.length} Do Q`);
    images.push(await photoLayer(bench, scan, box, rule, signal));
  }
  return { images, content: draws.join("\n") };
}

/** Undefined for a scan too coarse, too large or too small to be taken apart. */
async function bitmapOf(
  bench: Workbench,
  scan: Scan,
  rule: LayerRule,
  signal: AbortSignal,
): Promise<Bitmap | undefined> {
  const scale = Math.min(
    rule.dpi / scan.dpi,
    MAX_ENLARGEMENT,
    Math.sqrt(MAX_PIXELS / (scan.width * scan.height)),
    MAX_SIDE / Math.max(scan.width, scan.height),
  );
  const inTiles = (pixels: number): number => Math.floor((pixels * scale) / TILE) * TILE;
  const size = { width: inTiles(scan.width), height: inTiles(scan.height) };
  const dpi = scan.dpi * scale;
  if (!(dpi >= LEAST_DPI && Math.min(size.width, size.height) >= SAMPLE_SIDE)) {
    return undefined;
  }
  const { buffer, byteOffset } = await imageAsPixels(bench, scan.image, size, signal);
  return { ...size, dpi, pixels: new Int32Array(buffer, byteOffset, size.width * size.height) };
}

async function paperLayer(bench: Workbench, paper: Grid, signal: AbortSignal): Promise<LayerImage> {
  const { width, height, values } = paper;
  const image = bench.pdf.context.stream(values, {
    ...imageDict(paper, 8),
    ColorSpace: "DeviceRGB",
  });
  return jpegLayer(
    bench.pdf,
    await imageAsJpeg(bench, image, { width, height, quality: PAPER_QUALITY }, signal),
  );
}

/** Its place on the unit square, whose rows count from the bottom. */
function boxOf({ left, top, right, bottom }: Area, { width, height }: PixelSize): Box {
  const [across, down] = [CELL / width, CELL / height];
  return [left * across, 1 - bottom * down, right * across, 1 - top * down];
}

async function photoLayer(
  bench: Workbench,
  scan: Scan,
  box: Box,
  { photo }: LayerRule,
  signal: AbortSignal,
): Promise<LayerImage> {
  const { context } = bench.pdf;
  const scale = Math.min(1, photo.dpi / scan.dpi);
  const settings = {
    width: Math.ceil((box[2] - box[0]) * scan.width * scale),
    height: Math.ceil((box[3] - box[1]) * scan.height * scale),
    quality: photo.quality,
  };
  const Scan = context.register(scan.image);
  const part = context.stream(`${concatenate(fit(box, UNIT_SQUARE))} /Scan Do`, {
    Subtype: "Form",
    BBox: UNIT_SQUARE,
    Resources: { XObject: { Scan } },
  });
  const jpeg = await imageAsJpeg(bench, part, settings, signal);
  context.delete(Scan);
  return jpegLayer(bench.pdf, jpeg);
}
