/** Finds the images that may be encoded anew, and how large each is shown (ISO 32000-2, 8.9). */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { appearanceRoots, artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import { partsOfSpace } from "@/engine/pdf/colour";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { filtersOf } from "@/engine/pdf/filters";
import { areaOf, pageBox } from "@/engine/pdf/geometry";
import { arrayAt, asName, boolAt, key, numberAt, streamAt } from "@/engine/pdf/objects";
import { paperInchesPerUnit } from "@/engine/pdf/pageKinds";
import type { ImageUse, Usage } from "@/engine/pdf/usage";
import type { PixelSize } from "@/types/ports";
import { OBJECT_BYTES } from "./imageSet";

/** A JPEG's own tables weigh 600 bytes. */
const LEAST_BYTES = 2000;
/** A phone cannot be asked to decode more. */
const MAX_SOURCE_PIXELS = 100_000_000;
/** A photo that is stored losslessly takes a byte a pixel and more. */
const GRAPHIC_BYTES_PER_PIXEL = 0.3;
const GRAPHIC_COLOURS = 32;
const SCAN_SHARE_OF_PAGE = 0.4;
const LOSSY_CODECS = ["DCTDecode", "JPXDecode"];
const ONE_BIT_CODECS = ["CCITTFaxDecode", "JBIG2Decode"];
/** Any other name is one of the page's own, which means nothing where the image is staged. */
const FAMILIES = /^(Device(Gray|RGB|CMYK|N)|Cal(Gray|RGB)|Lab|ICCBased|Indexed|Separation)$/;

export interface SourceImage extends PixelSize {
  stream: PDFStream;
  /** A graphic is a diagram, screenshot or barcode: few colours, and edges that must stay sharp. */
  kind: "photo" | "graphic" | "oneBit";
  /** Its soft mask, unless another image shares it. */
  ownMask: PDFStream | undefined;
  /** With its own mask's. */
  weight: number;
  pages: Page[];
  /** The width and height of its largest use, as on paper. */
  inches: [width: number, height: number];
  /** Opaque, and large enough on some page to be a scan of it. */
  mayBeScan: boolean;
}

export async function findImages(pdf: PdfDocument, usage: Usage): Promise<SourceImage[]> {
  const heavy = [...usage.images].filter(
    ([stream]) => weigh(stream, streamAt(stream.dict, "SMask")) >= LEAST_BYTES,
  );
  const maskUsers = heavy.length > 0 ? await countMaskUsers(pdf) : new Map<PDFStream, number>();
  const images: SourceImage[] = [];
  for (const [stream, uses] of heavy) {
    const { dict } = stream;
    const size = sizeOf(dict);
    const kind = uses.length > 0 && !maskUsers.has(stream) && kindOf(pdf, stream, size);
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    if (!kind) {
      continue;
    }
    const mask = streamAt(dict, "SMask");
    const ownMask = mask && maskUsers.get(mask) === 1 && !usage.images.has(mask) ? mask : undefined;
    const shown = uses.map((use) => inchesOf(use, usage));
    const longest = (side: 0 | 1): number =>
      shown.reduce((most, inches) => Math.max(most, inches[side]), 0);
    images.push({
      stream,
      ...size,
      kind,
      ownMask,
      weight: weigh(stream, ownMask),
      pages: [...new Set(uses.map(({ page }) => page))],
      inches: [longest(0), longest(1)],
      mayBeScan: kind !== "oneBit" && !isMasked(dict) && uses.some(coversMuchOfPage),
    });
  }
  return images;
}

export function sizeOf(image: PDFDict): PixelSize {
  return { width: numberAt(image, "Width") ?? 0, height: numberAt(image, "Height") ?? 0 };
}

export function isMasked(image: PDFDict): boolean {
  return !!(streamAt(image, "SMask") ?? streamAt(image, "Mask"));
}

/** The pixels that the largest use needs at this resolution, and never more than there are. */
export function neededPixels(
  own: PixelSize,
  inches: SourceImage["inches"],
  dpi: number,
): PixelSize {
  const side = (pixels: number, length: number): number =>
    Math.max(1, Math.min(pixels, Math.round(length * dpi)));
  return { width: side(own.width, inches[0]), height: side(own.height, inches[1]) };
}

function weigh(...streams: (PDFStream | undefined)[]): number {
  return streams.reduce(
    (sum, stream) => sum + (stream ? stream.getContentsSize() + OBJECT_BYTES : 0),
    0,
  );
}

/** Undefined for an image that must stay as it is. */
function kindOf(
  pdf: PdfDocument,
  stream: PDFStream,
  { width, height }: PixelSize,
): SourceImage["kind"] | undefined {
  const { dict } = stream;
  const codec = filtersOf(dict).at(-1)?.name ?? "";
  const isSized = [width, height].every((side) => Number.isInteger(side) && side > 0);
  if (
    !isSized ||
    width * height > MAX_SOURCE_PIXELS ||
    dict.has(key("F")) ||
    ONE_BIT_CODECS.includes(codec)
  ) {
    return undefined;
  }
  const bits = numberAt(dict, "BitsPerComponent") ?? 8;
  if (boolAt(dict, "ImageMask") || bits === 1) {
    return LOSSY_CODECS.includes(codec) ? undefined : "oneBit";
  }
  // A colour key names exact colours, and a JPEG has no place for the alpha inside a JPEG 2000.
  if (arrayAt(dict, "Mask") || numberAt(dict, "SMaskInData")) {
    return undefined;
  }
  const [family, , lastColour] = partsOfSpace(pdf, dict.get(key("ColorSpace")));
  if (family ? !FAMILIES.test(asName(family) ?? "") : codec !== "JPXDecode") {
    return undefined;
  }
  const hasFewColours =
    bits < 8 ||
    (asName(family) === "Indexed" && Number(lastColour?.toString()) < GRAPHIC_COLOURS) ||
    stream.getContentsSize() < GRAPHIC_BYTES_PER_PIXEL * width * height;
  return hasFewColours && !LOSSY_CODECS.includes(codec) ? "graphic" : "photo";
}

/** Merging equal streams can make one image another's mask, and a mask must stay grey. */
async function countMaskUsers(pdf: PdfDocument): Promise<Map<PDFStream, number>> {
  const users = new Map<PDFStream, number>();
  await walkArtwork(pdf, [...pdf.pages.flatMap(artworkRoots), ...(await appearanceRoots(pdf))], {
    visit({ object }) {
      const dict = object instanceof PDFStream ? object.dict : undefined;
      const mask = streamAt(dict, "SMask") ?? streamAt(dict, "Mask");
      if (mask) {
        users.set(mask, (users.get(mask) ?? 0) + 1);
      }
    },
  });
  return users;
}

function inchesOf(
  { page, matrix: [a, b, c, d] }: ImageUse,
  { surveys }: Usage,
): SourceImage["inches"] {
  const unit = paperInchesPerUnit(page, surveys.get(page));
  return [Math.hypot(a, b) * unit, Math.hypot(c, d) * unit];
}

function coversMuchOfPage({ page, matrix: [a, b, c, d] }: ImageUse): boolean {
  return Math.abs(a * d - b * c) >= SCAN_SHARE_OF_PAGE * areaOf(pageBox(page.dict));
}
