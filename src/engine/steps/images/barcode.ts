/** A barcode must still scan, and is often stored as a photo is. So its pixels are looked at. */
import { imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import { neededPixels, type SourceImage } from "./findImages";
import { Verdicts } from "./verdicts";

/** The narrowest bars in use, of 0.19 mm, then have over two pixels. */
const BARCODE_DPI = 300;
/** Finer, so that few pixels lie on the edge of a bar. */
const LOOK_DPI = 450;
/** A larger code has bars that any preset keeps. A camera's photo has more pixels. */
const MOST = { squareInches: 8, pixels: 6_000_000 };
const SAMPLES = 4000;
const LEVELS = { dark: 90, light: 165 };
const LEAST_SHARES = { each: 0.15, together: 0.8 };

const verdicts = new Verdicts<SourceImage>();

/** `dpi`, or more for a small image that looks all black and white, through its mask. */
export async function barcodeSafeDpi(
  bench: Workbench,
  image: SourceImage,
  dpi: number,
  signal: AbortSignal,
): Promise<number> {
  const { width, height, inches } = image;
  const isAtRisk =
    dpi < BARCODE_DPI &&
    (width > inches[0] * dpi || height > inches[1] * dpi) &&
    inches[0] * inches[1] <= MOST.squareInches &&
    width * height <= MOST.pixels;
  const look = (): Promise<boolean> =>
    imageAsPixels(bench, image.stream, neededPixels(image, inches, LOOK_DPI), signal).then(
      isBlackAndWhite,
    );
  return isAtRisk && (await verdicts.of(image, look)) ? BARCODE_DPI : dpi;
}

function isBlackAndWhite(pixels: Uint8Array): boolean {
  let [dark, light] = [0, 0];
  for (let sample = 0; sample < SAMPLES; sample++) {
    // An even step could fall on one column in every row.
    const at = 4 * Math.floor((((sample * Math.SQRT2) % 1) * pixels.length) / 4);
    const [red, green, blue] = [pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0];
    dark += Number(Math.max(red, green, blue) < LEVELS.dark);
    light += Number(Math.min(red, green, blue) > LEVELS.light);
  }
  return (
    Math.min(dark, light) >= SAMPLES * LEAST_SHARES.each &&
    dark + light >= SAMPLES * LEAST_SHARES.together
  );
}
