/**
 * A scan in layers: a coarse JPEG of its paper, its ink as sharp one-bit masks with coarse colour,
 * and a JPEG of each photograph on it. Every mark is coded where it stands, from its own pixels.
 */
import type { PDFStream } from "@cantoo/pdf-lib";
import { concatenate, fit, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { MAX_PIXELS, needsBands } from "@/engine/steps/images/bands";
import { decodedPixels } from "@/engine/steps/images/codec";
import { isNearlyOne } from "@/engine/steps/images/findImages";
import { type NewImage, weightOf } from "@/engine/steps/images/imageSet";
import type { Workbench } from "@/engine/workbench/workbench";
import type { LayerRule } from "@/rules/layers";
import type { PixelSize } from "@/types/ports";
import type { Bitmap, ScanCut } from "@/types/scanCut";
import { cutScan } from "./cutScan";
import { asPixels, TILE } from "./grid";
import { inkLayer, jpegLayer } from "./layerImages";
import { inWholeTiles } from "./padding";
import { isTruerThanJpeg } from "./trial";
import { SAMPLE_SIDE } from "./trialStrip";

/** A mask has no greys, so it needs more pixels than a coarse scan has to show the same shapes. */
const MAX_ENLARGEMENT = 2;
const LEAST_DPI = 140;
const PAPER = { scale: 1, quality: 0.5 };

export interface Scan extends PixelSize {
  /** Opaque. */
  image: PDFStream;
  /** Its JPEG file, if it is one. */
  jpeg?: Uint8Array | undefined;
  /** Its own, as on paper: a phone's photo counts as A4. */
  dpi: number;
}

type BitmapSize = Omit<Bitmap, "pixels">;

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
  const size = bitmapSize(scan, rule);
  const cut = size && (await cutAt(bench, scan, size, signal));
  if (!size || !cut) {
    return undefined;
  }

  const paper = await jpegLayer(bench, cut.paper, PAPER, signal);
  const images = [paper];
  const whole = inWholeTiles(size);
  const [right, bottom] = [whole.width / size.width, 1 - whole.height / size.height];
  const draws = [concatenate(fit(UNIT_SQUARE, [0, bottom, right, 1])), "/L0 Do"];
  for (const ink of cut.inks) {
    draws.push(`/L${images.length} Do`);
    images.push(await inkLayer(bench.pdf, ink, whole));
  }
  const scale = Math.min(rule.photo.dpi, scan.dpi) / size.dpi;
  for (const photo of cut.photos) {
    draws.push(`q ${concatenate(fit(UNIT_SQUARE, photo.box))} /L${images.length} Do Q`);
    images.push(await jpegLayer(bench, photo, { scale, quality: rule.photo.quality }, signal));
  }

  const weights = {
    paperBytes: paper.bytes.length,
    markBytes: weightOf({ images: images.slice(1) }),
  };
  const isTruer = await isTruerThanJpeg(bench, cut.strip, weights, signal);
  return isTruer ? { images, content: draws.join("\n") } : undefined;
}

/** Undefined for a scan too coarse, too large or too small to be taken apart. */
export function bitmapSize(scan: Scan, rule: LayerRule): BitmapSize | undefined {
  const scale = Math.min(
    rule.dpi / scan.dpi,
    MAX_ENLARGEMENT,
    Math.sqrt(MAX_PIXELS / (scan.width * scan.height)),
  );
  const keepsPixels = isNearlyOne(scale) && !needsBands(scan);
  // What is scaled anyway is scaled to whole tiles, and needs no padding.
  const side = (pixels: number): number =>
    keepsPixels ? pixels : Math.floor(Math.ceil(pixels * scale) / TILE) * TILE;
  const size = { width: side(scan.width), height: side(scan.height), dpi: scan.dpi * scale };
  const isUsable = size.dpi >= LEAST_DPI && Math.min(size.width, size.height) >= SAMPLE_SIDE;
  return isUsable && !needsBands(size) ? size : undefined;
}

async function cutAt(
  bench: Workbench,
  { image, jpeg }: Scan,
  { dpi, ...size }: BitmapSize,
  signal: AbortSignal,
): Promise<ScanCut | undefined> {
  const { cutScan: cutOnThread } = bench.ports.rasterizer;
  const pixels = await decodedPixels(bench, image, jpeg, size, signal);
  const bitmap = { ...asPixels(pixels, size), dpi };
  return cutOnThread ? cutOnThread(bitmap, signal) : cutScan(bitmap, bench.pdf.pacer);
}
