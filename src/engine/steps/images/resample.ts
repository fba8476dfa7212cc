/** Encodes a bare image as a JPEG of a given size: by the image codec where it can, else by rendering. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { filtersOf } from "@/engine/pdf/filters";
import { concatenate, multiply, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { frameOf, isColourProfile, isMetadata, isScan, segments } from "@/engine/pdf/jpeg";
import { key, nameAt } from "@/engine/pdf/objects";
import { imageAsJpeg, type JpegSettings } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/steps/workbench";
import { PrepError } from "@/types/errors";
import { type Band, drawInBands, needsBands } from "./bands";
import type { BareImage } from "./bareImage";
import { hasPlainDecode } from "./findImages";
import { type ImageSet, jpegImage } from "./imageSet";

const PLAIN_COMPONENTS = new Map([
  ["DeviceGray", 1],
  ["DeviceRGB", 3],
]);

/** `jpeg` is the image's own JPEG file, if it is one. */
export async function resample(
  bench: Workbench,
  { stream, colours }: BareImage,
  jpeg: Uint8Array | undefined,
  settings: JpegSettings,
  signal: AbortSignal,
): Promise<ImageSet> {
  const { pdf } = bench;
  const scaled =
    jpeg && !needsBands(settings) && (await scale(bench, stream, jpeg, settings, signal));
  if (scaled) {
    return { images: [jpegImage(pdf, scaled, colours)] };
  }
  return drawInBands(settings, async (band) => {
    const shown = needsBands(settings) ? partOf(stream, band) : stream;
    return jpegImage(
      pdf,
      await imageAsJpeg(bench, shown, { ...settings, ...band }, signal),
      colours,
    );
  });
}

/** A form that shows only the band's part of the image. */
function partOf(image: PDFStream, { width, height, matrix }: Band): PDFStream {
  const { context } = image.dict;
  const drawing = `${concatenate(multiply(matrix, [1 / width, 0, 0, 1 / height, 0, 0]))} /Whole Do`;
  const Resources = { XObject: { Whole: context.register(image) } };
  return context.stream(drawing, { Subtype: "Form", BBox: UNIT_SQUARE, Resources });
}

/** About three times as fast as rendering, and the same where the PDF adds nothing to the JPEG. */
async function scale(
  { ports, scratch }: Workbench,
  { dict }: PDFStream,
  jpeg: Uint8Array,
  { width, height, quality }: JpegSettings,
  signal: AbortSignal,
): Promise<Uint8Array | undefined> {
  const isPlain =
    frameOf(jpeg)?.components === PLAIN_COMPONENTS.get(nameAt(dict, "ColorSpace") ?? "") &&
    hasPlainDecode(dict) &&
    !filtersOf(dict).at(-1)?.parameters?.has(key("ColorTransform"));
  if (!ports.rasterizer.scaleJpeg || !isPlain) {
    return undefined;
  }
  const path = scratch.newPath("jpg");
  await scratch.write(path, (file) => scratch.pour(withBareHeader(jpeg), file));
  try {
    return await ports.rasterizer.scaleJpeg({ path, width, height, quality }, signal);
  } catch (error) {
    // Image codecs refuse a slightly flawed JPEG that PDF renderers draw whole.
    if (PrepError.from(error).name === "RasterizerFailed") {
      return undefined;
    }
    throw error;
  } finally {
    await ports.files.remove(path);
  }
}

/** Without the EXIF rotation and the profile, which PDF ignores and codecs obey. */
function withBareHeader(jpeg: Uint8Array): Uint8Array[] {
  return [...segments(jpeg, true)]
    .filter((segment) => !isMetadata(segment) && !isColourProfile(segment))
    .map((segment) =>
      isScan(segment) ? jpeg.subarray(segment.bytes.byteOffset - jpeg.byteOffset) : segment.bytes,
    );
}
