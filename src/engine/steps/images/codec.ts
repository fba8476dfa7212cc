/** Hands a JPEG straight to the platform's image codec, which is about three times as fast as rendering. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { filtersOf } from "@/engine/pdf/filters";
import { frameOf, isColourProfile, isMetadata, isScan, segments } from "@/engine/pdf/jpeg";
import { key, nameAt } from "@/engine/pdf/objects";
import type { Workbench } from "@/engine/workbench/workbench";
import { PrepError } from "@/types/errors";
import type { JpegFile } from "@/types/ports";
import { hasPlainDecode, sizeOf } from "./findImages";

const PLAIN_COMPONENTS = new Map([
  ["DeviceGray", 1],
  ["DeviceRGB", 3],
]);

/** Undefined where the PDF changes how the JPEG looks, or the codec refuses it. */
export async function throughCodec(
  { ports, scratch }: Workbench,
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
  const path = scratch.newPath("jpg");
  await scratch.write(path, (file) => scratch.pour(withBareHeader(jpeg), file));
  try {
    return await call({ path, ownSize: sizeOf(dict) });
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
