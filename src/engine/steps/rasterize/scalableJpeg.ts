/**
 * Most scanned pages are one JPEG and nothing else. Scaling that JPEG is about three times as fast
 * as rendering the page, and gives the same picture when nothing in the PDF changes how it looks.
 */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { collect, head, latin1 } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import { decodedChunks, filtersOf, UndecodableStream } from "@/engine/pdf/filters";
import {
  type Box,
  heightOf,
  pageBox,
  transformBox,
  UNIT_SQUARE,
  widthOf,
} from "@/engine/pdf/geometry";
import {
  frameOf,
  isColourProfile,
  isMetadata,
  isScan,
  jpegChunks,
  segments,
} from "@/engine/pdf/jpeg";
import { asName, dictAt, itemsAt, key, numberAt, numbersAt } from "@/engine/pdf/objects";
import type { Candidate } from "./candidates";

/** Scanners round the page and the image differently. */
const EDGE_TOLERANCE = 0.005;
/** A phone's image codec holds the whole bitmap; past this, the page renderer is the safer path. */
const MAX_SOURCE_PIXELS = 40_000_000;
const PROFILE_HEAD_BYTES = 4096;
const CHANGES_THE_LOOK = ["SMask", "Mask", "OC", "Alternates"].map(key);

/** The page's JPEG, without the EXIF rotation and profile that PDF ignores and codecs obey. */
export async function scalableJpeg(
  pdf: PdfDocument,
  { page, overlay, soleJpeg }: Candidate,
): Promise<Uint8Array[] | undefined> {
  if (!soleJpeg || overlay.form) return undefined;
  const { stream, matrix, box } = soleJpeg;
  const { dict } = stream;
  const area = pageBox(page.dict);
  const isSquareToPage =
    (matrix[1] === 0 && matrix[2] === 0) || (matrix[0] === 0 && matrix[3] === 0);
  if (!isSquareToPage || !isAbout(transformBox(UNIT_SQUARE, matrix), area) || !isAbout(box, area))
    return undefined;

  const isRemapped = numbersAt(dict, "Decode").some((value, index) => value !== index % 2);
  const hasColourTransform = filtersOf(dict).at(-1)?.parameters?.has(key("ColorTransform"));
  const hasOwnDefaults = dictAt(dictAt(page.dict, "Resources"), "ColorSpace")
    ?.keys()
    .some((name) => asName(name)?.startsWith("Default"));
  if (
    isRemapped ||
    hasColourTransform ||
    hasOwnDefaults ||
    CHANGES_THE_LOOK.some((name) => dict.has(name))
  )
    return undefined;

  try {
    const components = plainComponents(dict);
    const jpeg = components && (await collect(jpegChunks(stream), pdf.pacer));
    const frame = jpeg && frameOf(jpeg);
    if (
      !jpeg ||
      !frame ||
      frame.components !== components ||
      frame.width * frame.height > MAX_SOURCE_PIXELS
    )
      return undefined;
    const isAsDeclared =
      frame.width === numberAt(dict, "Width") && frame.height === numberAt(dict, "Height");
    return isAsDeclared ? withBareHeader(jpeg) : undefined;
  } catch (error) {
    if (error instanceof UndecodableStream) return undefined;
    throw error;
  }
}

function isAbout(box: Box, area: Box): boolean {
  const slack = [widthOf(area) * EDGE_TOLERANCE, heightOf(area) * EDGE_TOLERANCE];
  return box.every((edge, side) => Math.abs(edge - (area[side] ?? 0)) <= (slack[side % 2] ?? 0));
}

/** 1 or 3 for grey or RGB that needs no conversion. */
function plainComponents(image: PDFDict): number | undefined {
  const [family, profile] = itemsAt(image, "ColorSpace");
  if (asName(family) === "DeviceGray") return 1;
  if (asName(family) === "DeviceRGB") return 3;
  if (asName(family) !== "ICCBased" || !(profile instanceof PDFStream)) return undefined;
  const isSrgb = latin1(head(decodedChunks(profile), PROFILE_HEAD_BYTES)).includes(
    "sRGB IEC61966-2.1",
  );
  return isSrgb && numberAt(profile.dict, "N") === 3 ? 3 : undefined;
}

function withBareHeader(jpeg: Uint8Array): Uint8Array[] | undefined {
  const header = [...segments(jpeg, true)];
  const scan = header.pop();
  if (!scan || !isScan(scan)) return undefined;
  const kept = header.filter((segment) => !isMetadata(segment) && !isColourProfile(segment));
  return [
    ...kept.map(({ bytes }) => bytes),
    jpeg.subarray(scan.bytes.byteOffset - jpeg.byteOffset),
  ];
}
