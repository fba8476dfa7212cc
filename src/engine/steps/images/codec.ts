/** Hands a JPEG straight to the platform's image codec, which is about three times as fast as rendering. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { filtersOf } from "@/engine/pdf/filters";
import { frameOf, isColourProfile, isMetadata, isScan, segments } from "@/engine/pdf/jpeg";
import { key, nameAt } from "@/engine/pdf/objects";
import { imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import { PrepError } from "@/types/errors";
import type { JpegFile, PixelSize } from "@/types/ports";
import { hasPlainDecode, sizeOf } from "./findImages";

const PLAIN_COMPONENTS = new Map([
  ["DeviceGray", 1],
  ["DeviceRGB", 3],
]);

/** Undefined where the PDF changes how the JPEG looks, or the codec refuses it. */
export async function throughCodec(
  { scratch }: Workbench,
  { dict }: PDFStream,
  jpeg: Uint8Array,
  call: (file: JpegFile) => Promise<Uint8Array>,
): Promise<Uint8Array | undefined> {
  const isPlain =
    frameOf(jpeg)?.components === PLAIN_COMPONENTS.get(nameAt(dict, "ColorSpace") ?? "") &&
    hasPlainDecode(dict) &&
    !filtersOf(dict).at(-1)?.parameters?.has(key("ColorTransform"));
  if (!isPlain) {
    return undefined;
  }
  try {
    return await scratch.stage(
      "jpg",
      (file) => scratch.pour(withBareHeader(jpeg), file),
      (path) => call({ path, ownSize: sizeOf(dict) }),
    );
  } catch (error) {
    // Image codecs refuse a slightly flawed JPEG that PDF renderers draw whole.
    if (PrepError.from(error).name === "RasterizerFailed") {
      return undefined;
    }
    throw error;
  }
}

/** Of any image, at this size. `jpeg` is its own JPEG file, if it is one. */
export async function decodedPixels(
  bench: Workbench,
  image: PDFStream,
  jpeg: Uint8Array | undefined,
  size: PixelSize,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { decodeJpeg } = bench.ports.rasterizer;
  const decoded =
    jpeg &&
    decodeJpeg &&
    (await throughCodec(bench, image, jpeg, (file) => decodeJpeg({ ...file, ...size }, signal)));
  return decoded ?? imageAsPixels(bench, image, size, signal);
}

/** Without the EXIF rotation and the profile, which PDF ignores and codecs obey. */
function withBareHeader(jpeg: Uint8Array): Uint8Array[] {
  return [...segments(jpeg, true)]
    .filter((segment) => !isMetadata(segment) && !isColourProfile(segment))
    .map((segment) =>
      isScan(segment) ? jpeg.subarray(segment.bytes.byteOffset - jpeg.byteOffset) : segment.bytes,
    );
}
