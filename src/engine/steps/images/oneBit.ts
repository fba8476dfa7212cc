/** Stores a one-bit image as a fax does. Every pixel stays, so barcodes and halftones do too. */
import { collect } from "@/engine/pdf/bytes";
import { componentsOf } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { decodedChunks } from "@/engine/pdf/filters";
import { encodeGroup4 } from "@/engine/pdf/group4";
import { key } from "@/engine/pdf/objects";
import type { ImageSet } from "./imageSet";
import type { SourceImage } from "./findImages";
import { unlessUndecodable } from "./intact";

const SAMPLING_STEP = 101;
const REST_BYTES = 65_536;

export async function inGroup4(
  pdf: PdfDocument,
  { stream, width, height }: SourceImage,
): Promise<ImageSet | undefined> {
  const space = stream.dict.get(key("ColorSpace"));
  const rows = await collect(decodedChunks(stream), pdf.pacer).catch(unlessUndecodable);
  if (!rows || rows.length < Math.ceil(width / 8) * height || componentsOf(pdf, space) !== 1) {
    return undefined;
  }
  // Group 4 codes long runs of white best, so the commoner bit is made its white.
  let lean = 0;
  for (let at = 0; at < rows.length; at += SAMPLING_STEP) {
    lean += rows[at] === 0 ? 1 : rows[at] === 0xff ? -1 : 0;
  }
  const BlackIs1 = lean >= 0;
  for (let at = 0; !BlackIs1 && at < rows.length; at++) {
    rows[at] = ~(rows[at] ?? 0);
    if (at % REST_BYTES === 0) {
      await pdf.pacer.rest();
    }
  }
  const dict = pdf.context.obj({
    Width: width,
    Height: height,
    BitsPerComponent: 1,
    ColorSpace: space,
    Decode: stream.dict.get(key("Decode")),
    Filter: "CCITTFaxDecode",
    DecodeParms: { K: -1, Columns: width, Rows: height, BlackIs1 },
  });
  return { images: [{ dict, bytes: await encodeGroup4(rows, width, height, pdf.pacer) }] };
}
