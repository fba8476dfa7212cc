/** What is too large for one JPEG, such as a screenshot of a whole web page, is drawn in bands. */
import { type Box, concatenate, fit, type Matrix, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { sideBySide } from "@/engine/steps/rasterize/sideBySide";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import type { ImageSet, NewImage } from "./imageSet";

/** Browsers' canvases end here. */
export const MAX_PIXELS = 16_000_000;
const MAX_SIDE = 16_384;
/** Without it, a viewer that smooths edges shows a hairline between two bands. */
const OVERLAP_PIXELS = 8;

export interface Band extends PixelSize {
  /** From the unit square to the band's own pixels. */
  matrix: Matrix;
}

export function needsBands({ width, height }: PixelSize): boolean {
  return width * height > MAX_PIXELS || Math.max(width, height) > MAX_SIDE;
}

/** With a `bench`, several are drawn at once. */
export async function drawInBands(
  size: PixelSize,
  render: (band: Band) => Promise<NewImage>,
  bench?: Workbench,
): Promise<ImageSet> {
  const { width, height } = size;
  if (!needsBands(size)) {
    return { images: [await render({ ...size, matrix: [width, 0, 0, height, 0, 0] })] };
  }
  const isTall = height >= width;
  const [length, breadth] = isTall ? [height, width] : [width, height];
  const longest = Math.floor(Math.min(MAX_SIDE, MAX_PIXELS / breadth)) - OVERLAP_PIXELS;
  const step = Math.ceil(length / Math.ceil(length / longest));
  const bands: Band[] = [];
  let content = "";
  for (let start = 0; start < length; start += step) {
    const end = Math.min(length, start + step + OVERLAP_PIXELS);
    const part: Box = isTall
      ? [0, start / length, 1, end / length]
      : [start / length, 0, end / length, 1];
    const pixels = isTall ? { width, height: end - start } : { width: end - start, height };
    content += `q ${concatenate(fit(UNIT_SQUARE, part))} /L${bands.length} Do Q\n`;
    bands.push({ ...pixels, matrix: fit(part, [0, 0, pixels.width, pixels.height]) });
  }
  const images: NewImage[] = [];
  const draw = async ([index, band]: [number, Band]): Promise<void> => {
    images[index] = await render(band);
  };
  if (bench) {
    await sideBySide(bench, [...bands.entries()], draw);
  } else {
    for (const entry of bands.entries()) {
      await draw(entry);
    }
  }
  return { images, content };
}
