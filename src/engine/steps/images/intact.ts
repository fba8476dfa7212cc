/** Renderers draw what they cannot decode as white, without a word. Such an image must stay as it is. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { collect } from "@/engine/pdf/bytes";
import { componentsOf } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { decodedChunks, filtersOf, UndecodableStream, withoutFilter } from "@/engine/pdf/filters";
import { endsWithImage, frameOf, isJpeg, jpegChunks, segments } from "@/engine/pdf/jpeg";
import { key, numberAt } from "@/engine/pdf/objects";
import { imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import { PrepError } from "@/types/errors";
import type { PixelSize } from "@/types/ports";
import { opaqueImage } from "./bareImage";
import { sizeOf } from "./findImages";

const THUMBNAIL = { width: 64, height: 64 };
/** No encoder spends more on a white JPEG. */
const BLANK_JPEG = { bytes: 2000, bytesPerPixel: 1 / 40 };

export async function isDecodable(
  bench: Workbench,
  image: PDFStream,
  signal: AbortSignal,
): Promise<boolean> {
  if (isJpeg(image)) {
    return !!(await wholeJpeg(bench.pdf, image));
  }
  // JPEG 2000 is taken on the renderer's word, and it draws white when it fails.
  return filtersOf(image.dict).at(-1)?.name === "JPXDecode"
    ? !(await drawsNothing(bench, opaqueImage(image), signal))
    : hasAllSamples(bench.pdf, image);
}

/** The JPEG file in a stream, or undefined when it is cut short or is not what the PDF declares. */
export async function wholeJpeg(
  pdf: PdfDocument,
  image: PDFStream,
): Promise<Uint8Array | undefined> {
  const jpeg = await collect(jpegChunks(image), pdf.pacer).catch(unlessUndecodable);
  const frame = jpeg && frameOf(jpeg);
  const { width, height } = sizeOf(image.dict);
  const components = componentsOf(pdf, image.dict.get(key("ColorSpace")));
  if (
    !jpeg ||
    frame?.width !== width ||
    frame.height !== height ||
    frame.components !== components
  ) {
    return undefined;
  }
  // A camera may add data of its own after the image.
  const ends =
    endsWithImage(jpeg.subarray(-16)) || endsWithImage([...segments(jpeg)].at(-1)?.bytes ?? jpeg);
  return ends ? jpeg : undefined;
}

export function unlessUndecodable(error: unknown): undefined {
  if (!(error instanceof UndecodableStream) && PrepError.from(error).name !== "StreamTooLarge") {
    throw error;
  }
  return undefined;
}

/** False when an image that is stored as plain samples has fewer of them than its size needs. */
export async function hasAllSamples(pdf: PdfDocument, image: PDFStream): Promise<boolean> {
  const filters = filtersOf(image.dict);
  if (/^(DCT|JPX|CCITT|JBIG2)/.test(filters.at(-1)?.name ?? "")) {
    return true;
  }
  const { width, height } = sizeOf(image.dict);
  const bits = numberAt(image.dict, "BitsPerComponent") ?? 8;
  const pixelBits = bits * componentsOf(pdf, image.dict.get(key("ColorSpace")));
  // A predictor is left on, as undoing it is slow. PNG's adds a byte to each row.
  const last = filters.pop();
  const tagBytes = (numberAt(last?.parameters, "Predictor") ?? 1) >= 10 ? 1 : 0;
  let missing = (Math.ceil((width * pixelBits) / 8) + tagBytes) * height;
  try {
    const outer = decodedChunks(image, filters);
    for (const chunk of last ? withoutFilter(outer, last, pdf.context) : outer) {
      missing -= chunk.length;
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  } catch (error) {
    unlessUndecodable(error);
  }
  return missing <= 0;
}

export function mayBeBlank(jpegBytes: number, { width, height }: PixelSize): boolean {
  return jpegBytes <= BLANK_JPEG.bytes + width * height * BLANK_JPEG.bytesPerPixel;
}

export async function drawsNothing(
  bench: Workbench,
  image: PDFStream,
  signal: AbortSignal,
): Promise<boolean> {
  const pixels = await imageAsPixels(bench, image, THUMBNAIL, signal);
  return pixels.every((level, at) => level === 255 || at % 4 === 3);
}
