/** What a survey says of a page: how much of it is image, and whether it is one plain photo. */
import type { PDFStream } from "@cantoo/pdf-lib";
import type { Page } from "./document";
import { areaOf, heightOf, pageBox, pageInches, widthOf } from "./geometry";
import { isJpeg } from "./jpeg";
import { numberAt } from "./objects";
import type { PlacedImage, Survey } from "./survey";

const GRID = 64;
const A3_INCHES = { short: 297 / 25.4, long: 420 / 25.4 };
/** A scanner's A3 is often a few millimetres over. */
const PAPER_TOLERANCE = 1.02;
const A4_WIDTH_INCHES = 210 / 25.4;
const CAMERA_PAGE_DPI = 100;
/** The rest may be a margin, or a strip for a caption. */
const CAMERA_SHARE_OF_PAGE = 0.75;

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
  if (!isOnlyImages || images.length !== 1 || !image?.stream || !isJpeg(image.stream)) {
    return undefined;
  }
  return { ...image, stream: image.stream };
}

/**
 * How long a unit of the page is on paper. Cameras' photos are often given a page at about a point a
 * pixel, which makes it larger than A3: such a page counts as A4, whatever else is on it.
 */
export function paperInchesPerUnit(page: Page, survey: Survey | undefined): number {
  const area = pageBox(page.dict);
  const inches = pageInches(page.dict);
  const unit = inches[0] / widthOf(area);
  const isOverA3 =
    Math.min(...inches) > A3_INCHES.short * PAPER_TOLERANCE ||
    Math.max(...inches) > A3_INCHES.long * PAPER_TOLERANCE;
  const isCameraPhoto = ({ stream, matrix, box }: PlacedImage): boolean => {
    const dpi = (numberAt(stream?.dict, "Width") ?? 0) / (Math.hypot(matrix[0], matrix[1]) * unit);
    const fillsPage = areaOf(box) >= CAMERA_SHARE_OF_PAGE * areaOf(area);
    return !!stream && fillsPage && Math.round(dpi) <= CAMERA_PAGE_DPI && isJpeg(stream);
  };
  return isOverA3 && survey?.images.some(isCameraPhoto)
    ? unit * Math.min(1, A4_WIDTH_INCHES / Math.min(...inches))
    : unit;
}
