/**
 * Holds the layers against a JPEG of the same bytes. A strip of the scan is made a real JPEG that
 * weighs what its share of the layers does. The smaller error wins.
 */
import { PDFBool, PDFRawStream } from "@cantoo/pdf-lib";
import { isScan, segments } from "@/engine/pdf/jpeg";
import { key } from "@/engine/pdf/objects";
import { jpegImage } from "@/engine/steps/images/imageSet";
import { imageAsJpeg, imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import type { Grid, TrialStrip } from "@/types/scanCut";
import { asPixels } from "./grid";
import { imageDict } from "./layerImages";
import { errorOf, SAMPLE_SIDE, tonesOf } from "./trialStrip";

/** A JPEG of print is about truest for its bytes at this quality, with the pixels that it can then have. */
const RIVAL_QUALITY = 0.45;
/** Its first size is a guess by these bytes a pixel, and its bytes grow as this power of its side. */
const GUESSED_BYTES_A_PIXEL = 0.2;
const GROWTH = 1.6;

/** Of the JPEG's error. On a tie, as on a blurred carbon copy, a JPEG reads better. */
const WINNING_SHARE = 0.9;

export interface Weights {
  paperBytes: number;
  /** Of the inks and the photographs. */
  markBytes: number;
}

export async function isTruerThanJpeg(
  bench: Workbench,
  { tones, layersError, shares }: TrialStrip,
  { paperBytes, markBytes }: Weights,
  signal: AbortSignal,
): Promise<boolean> {
  const bytes = markBytes * shares.marks + paperBytes * shares.paper;
  const rival = await throughJpeg(bench, tones, bytes, signal);
  return layersError < (await errorOf(rival, tones, bench.pdf.pacer)) * WINNING_SHARE;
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
  const shown = await imageAsPixels(bench, PDFRawStream.of(jpeg.dict, final), tones, signal);
  return tonesOf(asPixels(shown, tones), pdf.pacer);
}

/** Without the tables, which a whole page pays for only once. */
function codedBytes(jpeg: Uint8Array): number {
  return [...segments(jpeg)].filter(isScan).reduce((sum, { bytes }) => sum + bytes.length, 0);
}
