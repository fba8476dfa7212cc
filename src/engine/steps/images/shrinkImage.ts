/** Decides how one image is encoded anew, and whether that is worth it. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { collect } from "@/engine/pdf/bytes";
import { isJpeg } from "@/engine/pdf/jpeg";
import { streamAt, valueAt } from "@/engine/pdf/objects";
import { plainChunks } from "@/engine/pdf/streams";
import { inLayers } from "@/engine/steps/layers/inLayers";
import type { Workbench } from "@/engine/workbench/workbench";
import { type ImageRule, isWorthTheLoss, LEGIBLE_IMAGES } from "@/rules/presets";
import type { PixelSize } from "@/types/ports";
import { MAX_PIXELS, needsBands } from "./bands";
import { barcodeSafeDpi } from "./barcode";
import { bareImage, opaqueImage } from "./bareImage";
import { type ImageSet, leastJpegBytes, OBJECT_BYTES, weightOf } from "./imageSet";
import { isMasked, neededPixels, sizeOf, type SourceImage } from "./findImages";
import { cameOutBlank, hasAllSamples, wholeJpeg } from "./intact";
import { inGroup4 } from "./oneBit";
import { resample } from "./resample";
import { scaleSoftMask } from "./softMask";

/** A JPEG blurs a graphic's edges, so it must save this much of it, and this many bytes. */
const GRAPHIC_SAVING = { share: 0.5, bytes: 30_000 };

/** What the image weighs with these in its place. A mask that stays still counts. */
export function weightWith({ ownMask }: SourceImage, encoded: ImageSet): number {
  const keepsMask = ownMask && !encoded.images[0]?.softMask;
  return weightOf(encoded) + (keepsMask ? ownMask.getContentsSize() + OBJECT_BYTES : 0);
}

export function isWorthShrinking(
  { kind, weight }: SourceImage,
  toBytes: number,
  { takesSmallGains }: ImageRule,
): boolean {
  return kind === "graphic" && !takesSmallGains
    ? weight - toBytes >= Math.max(weight * GRAPHIC_SAVING.share, GRAPHIC_SAVING.bytes)
    : isWorthTheLoss(weight, toBytes);
}

export function dpiFor({ kind }: SourceImage, { dpi }: ImageRule): number {
  return kind === "graphic" ? Math.max(dpi, LEGIBLE_IMAGES.dpi) : dpi;
}

/** Undefined when the image is better left as it is. */
export async function shrinkImage(
  bench: Workbench,
  image: SourceImage,
  rule: ImageRule,
  signal: AbortSignal,
): Promise<ImageSet | undefined> {
  const { pdf } = bench;
  const { stream } = image;
  const worthwhile = (encoded: ImageSet | undefined): ImageSet | undefined =>
    encoded && isWorthShrinking(image, weightWith(image, encoded), rule) ? encoded : undefined;
  if (image.kind === "oneBit") {
    return worthwhile(await inGroup4(pdf, image));
  }
  const jpeg = isJpeg(stream) ? await wholeJpeg(pdf, stream) : undefined;
  if (isJpeg(stream) && !jpeg) {
    return undefined;
  }
  const encoded = worthwhile(
    (await asLayers(bench, image, jpeg, rule, signal)) ??
      (await asJpeg(bench, image, jpeg, rule, signal)),
  );
  if (!encoded || !(await hasAllSamples(pdf, stream))) {
    return undefined;
  }
  const size = neededPixels(image, image.inches, dpiFor(image, rule));
  // Layers are made only where there is ink.
  const isBlank = !encoded.isLayered && (await cameOutBlank(bench, stream, encoded, size, signal));
  return isBlank ? undefined : encoded;
}

async function asLayers(
  bench: Workbench,
  { stream, width, height, inches, mayBeScan }: SourceImage,
  jpeg: Uint8Array | undefined,
  { layers }: ImageRule,
  signal: AbortSignal,
): Promise<ImageSet | undefined> {
  if (!layers || !mayBeScan) {
    return undefined;
  }
  const scan = { image: opaqueImage(stream), jpeg, width, height, dpi: width / inches[0] };
  const layered = await inLayers(bench, scan, layers, signal);
  return layered && { ...layered, isLayered: true };
}

async function asJpeg(
  bench: Workbench,
  image: SourceImage,
  jpeg: Uint8Array | undefined,
  rule: ImageRule,
  signal: AbortSignal,
): Promise<ImageSet | undefined> {
  const { stream, ownMask, inches } = image;
  const { quality } = rule;
  const dpi = await barcodeSafeDpi(bench, image, dpiFor(image, rule), signal);
  const bare = bareImage(bench.pdf, stream);
  // A matte is a colour of the image's own space, blended in by a mask of the image's own size.
  const hasMatte = !!valueAt(streamAt(stream.dict, "SMask")?.dict, "Matte");
  const size = neededPixels(image, inches, hasMatte && !ownMask ? Infinity : dpi);
  const isImpossible = (hasMatte && !bare.colours) || (needsBands(size) && isMasked(stream.dict));
  if (isImpossible || !isWorthShrinking(image, leastJpegBytes(size), rule)) {
    return undefined;
  }

  const drawing = resample(bench, bare, jpeg, { ...size, quality }, signal);
  // That verdict is wanted next, and takes as long. A small graphic most often stays, and needs none.
  if (image.kind !== "graphic" || image.width * image.height > MAX_PIXELS) {
    await Promise.allSettled([drawing, hasAllSamples(bench.pdf, stream)]);
  }
  const encoded = await drawing;
  const [only] = encoded.images;
  if (!ownMask || !only || !isWorthShrinking(image, weightOf(encoded), rule)) {
    return encoded;
  }
  const maskSize = hasMatte ? size : neededPixels(sizeOf(ownMask.dict), inches, dpi);
  if (hasSize(ownMask, maskSize)) {
    return encoded;
  }
  const softMask = await scaleSoftMask(bench, ownMask, maskSize, signal);
  if (softMask && (hasMatte || isWorthTheLoss(ownMask.getContentsSize(), softMask.bytes.length))) {
    // The saving may all be the mask's, as where a few pixels colour a large one.
    const colours =
      hasMatte || isWorthTheLoss(stream.getContentsSize(), only.bytes.length)
        ? only
        : { dict: stream.dict, bytes: await collect(plainChunks(stream), bench.pdf.pacer) };
    return { images: [{ ...colours, softMask }] };
  }
  return hasMatte ? undefined : encoded;
}

function hasSize({ dict }: PDFStream, { width, height }: PixelSize): boolean {
  const own = sizeOf(dict);
  return own.width === width && own.height === height;
}
