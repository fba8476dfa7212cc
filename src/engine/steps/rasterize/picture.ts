/** Renders a page, with its fields and markups, as the picture that will take its place. */
import { fit, multiply, pageBox, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { drawInBands, MAX_PIXELS } from "@/engine/steps/images/bands";
import { type ImageSet, jpegImage } from "@/engine/steps/images/imageSet";
import type { Workbench } from "@/engine/workbench/workbench";
import type { ImageRule } from "@/rules/presets";
import type { PixelSize } from "@/types/ports";
import type { Candidate } from "./candidates";
import { renderView } from "./staging";

/** A poster is read from afar, but a page that is only long is read like any other. */
const POSTER_MAX_RATIO = 2;
const LONG_PAGE_MAX_PIXELS = 8 * MAX_PIXELS;

/** Before the page's rotation. */
export function picturePixels({ inches: [width, height] }: Candidate, dpi: number): PixelSize {
  const short = Math.min(width, height);
  const mostDpi = Math.sqrt(
    Math.min(
      MAX_PIXELS / Math.min(width * height, short * short * POSTER_MAX_RATIO),
      LONG_PAGE_MAX_PIXELS / (width * height),
    ),
  );
  const toPixels = (length: number): number =>
    Math.max(1, Math.min(Math.round(length * dpi), Math.floor(length * mostDpi)));
  return { width: toPixels(width), height: toPixels(height) };
}

export function drawPicture(
  bench: Workbench,
  candidate: Candidate,
  { dpi, quality }: ImageRule,
  signal: AbortSignal,
): Promise<ImageSet> {
  const { page, overlay } = candidate;
  const toUnitSquare = fit(pageBox(page.dict), UNIT_SQUARE);
  return drawInBands(picturePixels(candidate, dpi), async (band) => {
    const view = {
      ...band,
      page,
      overlay: overlay.form,
      quality,
      matrix: multiply(toUnitSquare, band.matrix),
    };
    return jpegImage(bench.pdf, await renderView(bench, view, signal));
  });
}
