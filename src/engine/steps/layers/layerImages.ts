/** The layers as images. Ink is an image with a mask (ISO 32000-2, 8.9.6.3), as scanners write it. */
import { PDFHexString } from "@cantoo/pdf-lib";
import { bytesToHex } from "@noble/hashes/utils.js";
import { collect } from "@/engine/pdf/bytes";
import { rgbSpace } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { deflated } from "@/engine/pdf/filters";
import { encodeGroup4 } from "@/engine/pdf/group4";
import { jpegImage, type NewImage } from "@/engine/steps/images/imageSet";
import { imageAsJpeg } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import { type Area, CELL, eachRow, enlarged, type Pixels } from "./grid";
import type { InkLayer } from "./separate";

const PAPER_QUALITY = 0.5;

interface JpegSettings {
  scale: number;
  quality: number;
}

export function imageDict(
  { width, height }: PixelSize,
  bits: number,
): Record<string, string | number> {
  return { Subtype: "Image", Width: width, Height: height, BitsPerComponent: bits };
}

export function paperLayer(
  bench: Workbench,
  paper: Pixels,
  signal: AbortSignal,
): Promise<NewImage> {
  const all = { left: 0, top: 0, right: paper.width, bottom: paper.height };
  return cutAsJpeg(bench, paper, all, { scale: 1, quality: PAPER_QUALITY }, signal);
}

/** Cut from the pixels at hand, as drawing the scan again would decode all of it for each photograph. */
export function photoLayer(
  bench: Workbench,
  bitmap: Pixels,
  cells: Area,
  settings: JpegSettings,
  signal: AbortSignal,
): Promise<NewImage> {
  return cutAsJpeg(bench, bitmap, enlarged(cells, CELL), settings, signal);
}

/** The area's width is a multiple of 4. */
async function cutAsJpeg(
  bench: Workbench,
  source: Pixels,
  { left, top, right, bottom }: Area,
  { scale, quality }: JpegSettings,
  signal: AbortSignal,
): Promise<NewImage> {
  const { pdf } = bench;
  const [width, height] = [right - left, bottom - top];
  const rowWords = (width / 4) * 3;
  const words = new Int32Array(rowWords * height);
  await eachRow(height, pdf.pacer, (y) => {
    packRgb(
      source.pixels,
      (top + y) * source.width + left,
      words.subarray(y * rowWords, (y + 1) * rowWords),
    );
  });
  const image = pdf.context.stream(new Uint8Array(words.buffer), {
    ...imageDict({ width, height }, 8),
    ColorSpace: "DeviceRGB",
  });
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return jpegImage(pdf, await imageAsJpeg(bench, image, { ...size, quality }, signal));
}

/** Four pixels fill three words. */
function packRgb(pixels: Int32Array, first: number, words: Int32Array): void {
  for (let from = first, to = 0, end = words.length; to < end; from += 4, to += 3) {
    const second = pixels[from + 1] as number;
    const third = pixels[from + 2] as number;
    words[to] = ((pixels[from] as number) & 0xffffff) | (second << 24);
    words[to + 1] = ((second >> 8) & 0xffff) | (third << 16);
    words[to + 2] = ((third >> 16) & 0xff) | ((pixels[from + 3] as number) << 8);
  }
}

export async function inkLayer(
  pdf: PdfDocument,
  { mask, colours }: InkLayer,
  size: PixelSize,
): Promise<NewImage> {
  const { context, pacer } = pdf;
  const { palette } = colours;
  return {
    dict: context.obj({
      ...imageDict(colours, 8),
      ColorSpace: [
        "Indexed",
        rgbSpace(pdf),
        palette.length / 3 - 1,
        PDFHexString.of(bytesToHex(palette)),
      ],
      Filter: "FlateDecode",
    }),
    bytes: await collect(deflated([colours.values]), pacer),
    mask: {
      // Black is read as 0, and a mask lets its image show where it is 0.
      dict: context.obj({
        ...imageDict(size, 1),
        ImageMask: true,
        Filter: "CCITTFaxDecode",
        DecodeParms: { K: -1, Columns: size.width, Rows: size.height },
      }),
      bytes: await encodeGroup4(mask, size.width, size.height, pacer),
    },
  };
}
