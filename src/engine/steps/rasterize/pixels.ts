/** How many pixels a page gets. Neither bound changes the size of the page. */
import { pageInches } from "@/engine/pdf/geometry";
import type { PixelSize } from "@/types/ports";
import type { Candidate } from "./candidates";

const A4_WIDTH_INCHES = 210 / 25.4;
const MAX_PIXELS = 16_000_000;
/** Browsers' canvases end here. */
const MAX_SIDE = 16_384;

/** Before the page's rotation. */
export function pixelsFor({ page, cameraPhotoDpi }: Candidate, presetDpi: number): PixelSize {
  const [width, height] = pageInches(page.dict);
  const asIfA4 = (presetDpi * A4_WIDTH_INCHES) / Math.min(width, height);
  const wanted =
    cameraPhotoDpi === undefined ? presetDpi : Math.min(presetDpi, asIfA4, cameraPhotoDpi);
  const most = Math.min(
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );
  const toPixels = (inches: number): number =>
    Math.max(1, Math.min(Math.round(inches * wanted), Math.floor(inches * most)));
  return { width: toPixels(width), height: toPixels(height) };
}

/** Even a blank JPEG spends more than a byte on each block of 16 by 16 pixels. */
export function leastJpegBytes({ width, height }: PixelSize): number {
  return (width * height) / 256;
}
