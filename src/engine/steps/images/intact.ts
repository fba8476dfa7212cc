/** Renderers draw what they cannot decode as white, without a word. Such an image must stay as it is. */
import { PDFRawStream, type PDFStream } from "@cantoo/pdf-lib";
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
import { bareImage, opaqueImage } from "./bareImage";
import { decodedPixels } from "./codec";
import { sizeOf } from "./findImages";
import { type ImageSet, weightOf } from "./imageSet";
import { Verdicts } from "./verdicts";

const THUMBNAIL = { width: 64, height: 64 };
/** No encoder spends more on a white JPEG. */
const BLANK_JPEG = { bytes: 2000, bytesPerPixel: 1 / 40 };
/** A JPEG rounds white, by a level or two. */
const WHITE_IN_JPEG = 250;

const sampleVerdicts = new Verdicts<PDFStream>();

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
export function hasAllSamples(pdf: PdfDocument, image: PDFStream): Promise<boolean> {
  return sampleVerdicts.of(image, () => inflatesWhole(pdf, image));
}

async function inflatesWhole(pdf: PdfDocument, image: PDFStream): Promise<boolean> {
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

/** `encoded` was drawn from `image`, at `size`. It is looked at first, being far quicker to decode. */
export async function cameOutBlank(
  bench: Workbench,
  image: PDFStream,
  encoded: ImageSet,
  size: PixelSize,
  signal: AbortSignal,
): Promise<boolean> {
  if (weightOf(encoded) > BLANK_JPEG.bytes + size.width * size.height * BLANK_JPEG.bytesPerPixel) {
    return false;
  }
  for (const { dict, bytes } of encoded.images) {
    const { stream } = bareImage(bench.pdf, PDFRawStream.of(dict, bytes));
    const pixels = await decodedPixels(
      bench,
      stream,
      isJpeg(stream) ? bytes : undefined,
      THUMBNAIL,
      signal,
    );
    if (!isWhite(pixels, WHITE_IN_JPEG)) {
      return false;
    }
  }
  return drawsNothing(bench, opaqueImage(image), signal);
}

async function drawsNothing(
  bench: Workbench,
  image: PDFStream,
  signal: AbortSignal,
): Promise<boolean> {
  return isWhite(await imageAsPixels(bench, image, THUMBNAIL, signal), 255);
}

function isWhite(pixels: Uint8Array, leastLevel: number): boolean {
  return pixels.every((level, at) => level >= leastLevel || at % 4 === 3);
}
