/** What a survey says of a page: how much of it is image, and whether it is one plain photo. */
import type { PDFStream } from "@cantoo/pdf-lib";
import type { Page } from "./document";
import { heightOf, pageBox, pageInches, widthOf } from "./geometry";
import { isJpeg } from "./jpeg";
import { numberAt } from "./objects";
import type { PlacedImage, Survey } from "./survey";

const GRID = 64;
const A3_INCHES = { short: 297 / 25.4, long: 420 / 25.4 };
/** A scanner's A3 is often a few millimetres over. */
const PAPER_TOLERANCE = 1.02;
const CAMERA_PAGE_DPI = 100;

/** Images cover half of the visible page or more. Strips and overlaps are counted on a grid. */
export function isImagePage(page: Page, images: PlacedImage[]): boolean {
  const area = pageBox(page.dict);
  const cell = (offset: number, extent: number): number => Math.round((offset / extent) * GRID);
  const covered = new Uint8Array(GRID * GRID);
  for (const { box } of images) {
    const [left, right] = [
      cell(box[0] - area[0], widthOf(area)),
      cell(box[2] - area[0], widthOf(area)),
    ];
    const top = cell(box[3] - area[1], heightOf(area));
    for (let row = cell(box[1] - area[1], heightOf(area)); row < top; row++) {
      covered.fill(1, row * GRID + left, row * GRID + right);
    }
  }
  return images.length > 0 && covered.reduce((sum, flag) => sum + flag, 0) >= (GRID * GRID) / 2;
}

export type SoleJpeg = PlacedImage & { stream: PDFStream };

/** The JPEG of a page that shows nothing else. */
export function soleJpeg({ images, isOnlyImages }: Survey): SoleJpeg | undefined {
  const [image] = images;
  if (!isOnlyImages || images.length !== 1 || !image?.stream || !isJpeg(image.stream))
    return undefined;
  return { ...image, stream: image.stream };
}

/**
 * The resolution of a camera photo that was given a page of its own at about a point per pixel,
 * which makes that page larger than A3. Undefined for any other page.
 */
export function cameraPhotoDpi(page: Page, survey: Survey): number | undefined {
  const photo = soleJpeg(survey);
  const inches = pageInches(page.dict);
  const isOverA3 =
    Math.min(...inches) > A3_INCHES.short * PAPER_TOLERANCE ||
    Math.max(...inches) > A3_INCHES.long * PAPER_TOLERANCE;
  if (!photo || !isOverA3) return undefined;
  const drawnInches =
    (Math.hypot(photo.matrix[0], photo.matrix[1]) * inches[0]) / widthOf(pageBox(page.dict));
  const dpi = (numberAt(photo.stream.dict, "Width") ?? 0) / drawnInches;
  return dpi > 0 && Math.round(dpi) <= CAMERA_PAGE_DPI ? dpi : undefined;
}
