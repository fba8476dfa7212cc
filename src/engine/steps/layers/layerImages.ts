/** The layers as images. Ink is an image with a mask (ISO 32000-2, 8.9.6.3), as scanners write it. */
import { PDFHexString, type PDFStream } from "@cantoo/pdf-lib";
import { bytesToHex } from "@noble/hashes/utils.js";
import { collect } from "@/engine/pdf/bytes";
import { rgbSpace } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { deflated } from "@/engine/pdf/filters";
import { jpegImage, type NewImage } from "@/engine/steps/images/imageSet";
import { imageAsJpeg } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import type { Ink, Pixels } from "@/types/scanCut";
import { eachRow } from "./grid";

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

/** The paper, or a photograph. */
export async function jpegLayer(
  bench: Workbench,
  source: Pixels,
  { scale, quality }: JpegSettings,
  signal: AbortSignal,
): Promise<NewImage> {
  const { pdf, ports } = bench;
  const [width, height] = [Math.ceil(source.width * scale), Math.ceil(source.height * scale)];
  const settings = { width, height, quality };
  const jpeg =
    (await ports.rasterizer.encodeJpeg?.({ source, ...settings }, signal)) ??
    (await imageAsJpeg(bench, await asImage(pdf, source), settings, signal));
  return jpegImage(pdf, jpeg);
}

/** Its width is a multiple of 4. */
async function asImage({ context, pacer }: PdfDocument, source: Pixels): Promise<PDFStream> {
  const { width, height, pixels } = source;
  const rowWords = (width / 4) * 3;
  const words = new Int32Array(rowWords * height);
  await eachRow(height, pacer, (y) =>
    packRgb(pixels, y * width, words.subarray(y * rowWords, (y + 1) * rowWords)),
  );
  return context.stream(new Uint8Array(words.buffer), {
    ...imageDict(source, 8),
    ColorSpace: "DeviceRGB",
  });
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
  { group4, colours }: Ink,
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
      bytes: group4,
    },
  };
}
