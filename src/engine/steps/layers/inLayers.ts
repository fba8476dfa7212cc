/**
 * A scan in layers: a coarse JPEG of its paper, its ink as sharp one-bit masks with coarse colour,
 * and a JPEG of each photograph on it. Every mark is coded where it stands, from its own pixels.
 */
import type { PDFStream } from "@cantoo/pdf-lib";
import { type Box, concatenate, fit, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { MAX_PIXELS, needsBands } from "@/engine/steps/images/bands";
import { throughCodec } from "@/engine/steps/images/codec";
import { type NewImage, weightOf } from "@/engine/steps/images/imageSet";
import { imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { LayerRule } from "@/rules/layers";
import type { PixelSize } from "@/types/ports";
import { type Area, asPixels, type Bitmap, CELL, TILE } from "./grid";
import { inkLayer, paperLayer, photoLayer } from "./layerImages";
import { separate } from "./separate";
import { isTruerThanJpeg, SAMPLE_SIDE } from "./trial";

/** A mask has no greys, so it needs more pixels than a coarse scan has to show the same shapes. */
const MAX_ENLARGEMENT = 2;
const LEAST_DPI = 140;

export interface Scan extends PixelSize {
  /** Opaque. */
  image: PDFStream;
  /** Its JPEG file, if it is one. */
  jpeg?: Uint8Array | undefined;
  /** Its own, as on paper: a phone's photo counts as A4. */
  dpi: number;
}

export interface LayeredScan {
  images: NewImage[];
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
  const draws = ["/L0 Do"];
  for (const ink of separation.inks) {
    draws.push(`/L${images.length} Do`);
    images.push(await inkLayer(pdf, ink, bitmap));
  }
  const photoScale = Math.min(rule.photo.dpi, scan.dpi) / bitmap.dpi;
  for (const area of separation.photos) {
    draws.push(`q ${concatenate(fit(UNIT_SQUARE, boxOf(area, bitmap)))} /L${images.length} Do Q`);
    images.push(
      await photoLayer(
        bench,
        bitmap,
        area,
        { scale: photoScale, quality: rule.photo.quality },
        signal,
      ),
    );
  }

  const paperBytes = paper.bytes.length;
  const markBytes = weightOf({ images: images.slice(1) });
  const isTruer = await isTruerThanJpeg(
    bench,
    bitmap,
    separation,
    { paperBytes, markBytes },
    signal,
  );
  return isTruer ? { images, content: draws.join("\n") } : undefined;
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
  );
  const inTiles = (pixels: number): number => Math.floor((pixels * scale) / TILE) * TILE;
  const size = { width: inTiles(scan.width), height: inTiles(scan.height) };
  const dpi = scan.dpi * scale;
  if (!(dpi >= LEAST_DPI && Math.min(size.width, size.height) >= SAMPLE_SIDE) || needsBands(size)) {
    return undefined;
  }
  const { decodeJpeg } = bench.ports.rasterizer;
  const decoded =
    scan.jpeg &&
    decodeJpeg &&
    (await throughCodec(bench, scan.image, scan.jpeg, (path) =>
      decodeJpeg({ path, ...size }, signal),
    ));
  return {
    ...asPixels(decoded ?? (await imageAsPixels(bench, scan.image, size, signal)), size),
    dpi,
  };
}

/** Its place on the unit square, whose rows count from the bottom. */
function boxOf({ left, top, right, bottom }: Area, { width, height }: PixelSize): Box {
  const [across, down] = [CELL / width, CELL / height];
  return [left * across, 1 - bottom * down, right * across, 1 - top * down];
}
