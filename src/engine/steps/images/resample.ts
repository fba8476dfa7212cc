/** Encodes a bare image as a JPEG of a given size: by the image codec where it can, else by rendering. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { concatenate, multiply, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { imageAsJpeg, type JpegSettings } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import { type Band, drawInBands, needsBands } from "./bands";
import type { BareImage } from "./bareImage";
import { throughCodec } from "./codec";
import { type ImageSet, jpegImage, type NewImage } from "./imageSet";

/** Each band is staged with the whole image, so those of a heavier one are drawn one at a time. */
const LIGHT_BYTES = 5_000_000;

/** `jpeg` is the image's own JPEG file, if it is one. */
export async function resample(
  bench: Workbench,
  { stream, colours }: BareImage,
  jpeg: Uint8Array | undefined,
  settings: JpegSettings,
  signal: AbortSignal,
): Promise<ImageSet> {
  const { pdf } = bench;
  const { scaleJpeg } = bench.ports.rasterizer;
  const scaled =
    jpeg &&
    scaleJpeg &&
    !needsBands(settings) &&
    (await throughCodec(bench, stream, jpeg, (file) =>
      scaleJpeg({ ...file, ...settings }, signal),
    ));
  if (scaled) {
    return { images: [jpegImage(pdf, scaled, colours)] };
  }
  async function render(band: Band): Promise<NewImage> {
    const shown = needsBands(settings) ? partOf(stream, band) : stream;
    return jpegImage(
      pdf,
      await imageAsJpeg(bench, shown, { ...settings, ...band }, signal),
      colours,
    );
  }
  return drawInBands(settings, render, stream.getContentsSize() <= LIGHT_BYTES ? bench : undefined);
}

/** A form that shows only the band's part of the image. */
function partOf(image: PDFStream, { width, height, matrix }: Band): PDFStream {
  const { context } = image.dict;
  const drawing = `${concatenate(multiply(matrix, [1 / width, 0, 0, 1 / height, 0, 0]))} /Whole Do`;
  const Resources = { XObject: { Whole: context.register(image) } };
  return context.stream(drawing, { Subtype: "Form", BBox: UNIT_SQUARE, Resources });
}
