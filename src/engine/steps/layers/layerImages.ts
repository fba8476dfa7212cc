/** The layers as images. Ink is an image with a mask (ISO 32000-2, 8.9.6.3), as scanners write it. */
import { type PDFDict, PDFHexString } from "@cantoo/pdf-lib";
import { bytesToHex } from "@noble/hashes/utils.js";
import { collect } from "@/engine/pdf/bytes";
import { rgbSpace } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { deflated } from "@/engine/pdf/filters";
import { encodeGroup4 } from "@/engine/pdf/group4";
import { frameOf } from "@/engine/pdf/jpeg";
import { PrepError } from "@/types/errors";
import type { PixelSize } from "@/types/ports";
import type { InkLayer } from "./separate";

export interface LayerImage {
  dict: PDFDict;
  bytes: Uint8Array;
  /** To be stored too, and named as this image's /Mask. Without it the image hides the page. */
  mask?: LayerImage;
}

export function imageDict(
  { width, height }: PixelSize,
  bits: number,
): Record<string, string | number> {
  return { Subtype: "Image", Width: width, Height: height, BitsPerComponent: bits };
}

export function jpegLayer(pdf: PdfDocument, bytes: Uint8Array): LayerImage {
  const frame = frameOf(bytes);
  if (!frame) {
    throw new PrepError("RasterizerFailed", "The renderer returned no JPEG");
  }
  const ColorSpace = frame.components === 1 ? "DeviceGray" : rgbSpace(pdf);
  return {
    dict: pdf.context.obj({ ...imageDict(frame, 8), ColorSpace, Filter: "DCTDecode" }),
    bytes,
  };
}

export async function inkLayer(
  pdf: PdfDocument,
  { mask, colours }: InkLayer,
  size: PixelSize,
): Promise<Required<LayerImage>> {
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
