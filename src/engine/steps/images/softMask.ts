/** Scales an image's transparency, and stores it losslessly (ISO 32000-2, 11.6.5). */
import type { PDFStream } from "@cantoo/pdf-lib";
import { type Chunks, collect } from "@/engine/pdf/bytes";
import { deflated } from "@/engine/pdf/filters";
import { key } from "@/engine/pdf/objects";
import { imageAsPixels } from "@/engine/steps/rasterize/staging";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize } from "@/types/ports";
import { needsBands } from "./bands";
import { opaqueImage } from "./bareImage";
import type { NewImage } from "./imageSet";
import { isDecodable } from "./intact";
import { Verdicts } from "./verdicts";

const PNG_UP = 2;
const ROWS_BYTES = 16_384;

const verdicts = new Verdicts<PDFStream>();

/** Undefined when the mask cannot be decoded for certain. */
export async function scaleSoftMask(
  bench: Workbench,
  mask: PDFStream,
  size: PixelSize,
  signal: AbortSignal,
): Promise<NewImage | undefined> {
  const { pdf } = bench;
  const grey = opaqueImage(mask);
  grey.dict.set(key("ColorSpace"), key("DeviceGray"));
  if (needsBands(size) || !(await verdicts.of(mask, () => isDecodable(bench, grey, signal)))) {
    return undefined;
  }
  const pixels = await imageAsPixels(bench, grey, size, signal);
  const dict = pdf.context.obj({
    Subtype: "Image",
    Width: size.width,
    Height: size.height,
    ColorSpace: "DeviceGray",
    BitsPerComponent: 8,
    Filter: "FlateDecode",
    DecodeParms: { Predictor: 12, Columns: size.width },
    Matte: mask.dict.get(key("Matte")),
  });
  return { dict, bytes: await collect(deflated(rowDifferences(pixels, size)), pdf.pacer) };
}

function* rowDifferences(pixels: Uint8Array, { width, height }: PixelSize): Chunks {
  const rowsAtOnce = Math.ceil(ROWS_BYTES / width);
  for (let top = 0; top < height; top += rowsAtOnce) {
    const rows = new Uint8Array(Math.min(rowsAtOnce, height - top) * (width + 1));
    for (let to = 0, from = top * width * 4; to < rows.length;) {
      rows[to++] = PNG_UP;
      for (const end = to + width; to < end; from += 4) {
        rows[to++] = (pixels[from] ?? 0) - (from < width * 4 ? 0 : (pixels[from - width * 4] ?? 0));
      }
    }
    yield rows;
  }
}
