/** The layers as images. Ink is an image with a mask (ISO 32000-2, 8.9.6.3), as scanners write it. */
import { PDFHexString } from "@cantoo/pdf-lib";
import { bytesToHex } from "@noble/hashes/utils.js";
import { collect } from "@/engine/pdf/bytes";
import { rgbSpace } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { deflated } from "@/engine/pdf/filters";
import { jpegImage, type NewImage } from "@/engine/steps/images/imageSet";
import { imageAsJpeg } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import type { Ink, RgbImage } from "@/types/scanCut";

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
  source: RgbImage,
  { scale, quality }: JpegSettings,
  signal: AbortSignal,
): Promise<NewImage> {
  const { pdf } = bench;
  const image = pdf.context.stream(source.samples, {
    ...imageDict(source, 8),
    ColorSpace: "DeviceRGB",
  });
  const size = { width: Math.ceil(source.width * scale), height: Math.ceil(source.height * scale) };
  return jpegImage(pdf, await imageAsJpeg(bench, image, { ...size, quality }, signal));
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
