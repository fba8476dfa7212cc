/** Finds the images that may be encoded anew, and how large each is shown (ISO 32000-2, 8.9). */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { appearanceRoots, artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import { partsOfSpace } from "@/engine/pdf/colour";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { filtersOf } from "@/engine/pdf/filters";
import { areaOf, pageBox } from "@/engine/pdf/geometry";
import { arrayAt, asName, boolAt, key, numberAt, numbersAt, streamAt } from "@/engine/pdf/objects";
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
/** Below this a pixel is a cell that can be seen, as in a heat map, and a JPEG mixes its colour with the next. */
const GRAPHIC_DPI = 40;
const SCAN_SHARE_OF_PAGE = 0.4;
const LOSSY_CODECS = ["DCTDecode", "JPXDecode"];
const ONE_BIT_CODECS = ["CCITTFaxDecode", "JBIG2Decode"];
/** Any other name is one of the page's own, which means nothing where the image is staged. */
const FAMILIES = /^(Device(Gray|RGB|CMYK|N)|Cal(Gray|RGB)|Lab|ICCBased|Indexed|Separation)$/;

export interface SourceImage extends PixelSize {
  stream: PDFStream;
  /** A graphic is a diagram, screenshot or barcode: few colours, and edges that must stay sharp. */
  kind: "photo" | "graphic" | "oneBit";
  /** Its soft mask, unless another image shares it or it has one bit a pixel. */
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
  const paperUnits = new Map<Page, number>();
  function paperUnitOf(page: Page): number {
    const unit = paperUnits.get(page) ?? paperInchesPerUnit(page, usage.surveys.get(page));
    paperUnits.set(page, unit);
    return unit;
  }

  const images: SourceImage[] = [];
  let maskUsers: Map<PDFStream, number> | undefined;
  for (const [stream, uses] of usage.images) {
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    const { dict } = stream;
    const mask = streamAt(dict, "SMask");
    if (weigh(stream, mask) < LEAST_BYTES) {
      continue;
    }
    maskUsers ??= await countMaskUsers(pdf);
    const { pages, inches, coversMuchOfPage } = await sumUp(pdf, uses, paperUnitOf);
    const kind = !maskUsers.has(stream) && kindOf(pdf, stream, inches);
    if (!kind) {
      continue;
    }
    const isOwn = mask && maskUsers.get(mask) === 1 && !usage.images.has(mask);
    const ownMask = isOwn && !isOneBit(mask.dict) ? mask : undefined;
    images.push({
      stream,
      ...sizeOf(dict),
      kind,
      ownMask,
      weight: weigh(stream, ownMask),
      pages,
      inches,
      mayBeScan: kind !== "oneBit" && !isMasked(dict) && coversMuchOfPage,
    });
  }
  return images;
}

export function sizeOf(image: PDFDict): PixelSize {
  return { width: numberAt(image, "Width") ?? 0, height: numberAt(image, "Height") ?? 0 };
}

export function pixelCount({ dict }: PDFStream): number {
  const { width, height } = sizeOf(dict);
  return width * height;
}

export function isMasked(image: PDFDict): boolean {
  return !!maskOf(image);
}

export function hasPlainDecode(image: PDFDict): boolean {
  return numbersAt(image, "Decode").every((value, index) => value === index % 2);
}

export function hasOneBitMask(image: PDFDict): boolean {
  const mask = maskOf(image);
  return !!mask && isOneBit(mask.dict);
}

function maskOf(image: PDFDict): PDFStream | undefined {
  return streamAt(image, "SMask") ?? streamAt(image, "Mask");
}

function isOneBit(image: PDFDict): boolean {
  return boolAt(image, "ImageMask") || numberAt(image, "BitsPerComponent") === 1;
}

/** Scaling by a pixel or two would only blur, as where A4 at 300 dpi is rounded up. */
export function isNearlyOne(scale: number): boolean {
  return Math.abs(scale - 1) <= 0.002;
}

/** The pixels that the largest use needs at this resolution, and never more than there are. */
export function neededPixels(
  own: PixelSize,
  inches: SourceImage["inches"],
  dpi: number,
): PixelSize {
  const side = (pixels: number, length: number): number =>
    isNearlyOne(Math.min(1, (length * dpi) / pixels))
      ? pixels
      : Math.max(1, Math.round(length * dpi));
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
  inches: SourceImage["inches"],
): SourceImage["kind"] | undefined {
  const { dict } = stream;
  const { width, height } = sizeOf(dict);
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
  if (isOneBit(dict)) {
    return LOSSY_CODECS.includes(codec) ? undefined : "oneBit";
  }
  // A colour key names exact colours, and a JPEG has no place for the alpha inside a JPEG 2000.
  if (arrayAt(dict, "Mask") || numberAt(dict, "SMaskInData")) {
    return undefined;
  }
  // Some readers apply Decode to a JPEG 2000, and others do not.
  if (codec === "JPXDecode" && !hasPlainDecode(dict)) {
    return undefined;
  }
  const [family, , lastColour] = partsOfSpace(pdf, dict.get(key("ColorSpace")));
  if (family ? !FAMILIES.test(asName(family) ?? "") : codec !== "JPXDecode") {
    return undefined;
  }
  const hasFewColours =
    (numberAt(dict, "BitsPerComponent") ?? 8) < 8 ||
    (asName(family) === "Indexed" && Number(lastColour?.toString()) < GRAPHIC_COLOURS) ||
    stream.getContentsSize() < GRAPHIC_BYTES_PER_PIXEL * width * height;
  const showsEachPixel = Math.max(width / inches[0], height / inches[1]) < GRAPHIC_DPI;
  return (hasFewColours || showsEachPixel) && !LOSSY_CODECS.includes(codec) ? "graphic" : "photo";
}

/** Merging equal streams can make one image another's mask, and a mask must stay grey. */
async function countMaskUsers(pdf: PdfDocument): Promise<Map<PDFStream, number>> {
  const users = new Map<PDFStream, number>();
  await walkArtwork(pdf, [...pdf.pages.flatMap(artworkRoots), ...(await appearanceRoots(pdf))], {
    visit({ object }) {
      const mask = object instanceof PDFStream && maskOf(object.dict);
      if (mask) {
        users.set(mask, (users.get(mask) ?? 0) + 1);
      }
    },
  });
  return users;
}

async function sumUp(
  { pacer }: PdfDocument,
  uses: ImageUse[],
  paperUnitOf: (page: Page) => number,
): Promise<Pick<SourceImage, "pages" | "inches"> & { coversMuchOfPage: boolean }> {
  const pages = new Set<Page>();
  let [width, height, coversMuchOfPage] = [0, 0, false];
  for (const { page, matrix } of uses) {
    const [a, b, c, d] = matrix;
    pages.add(page);
    width = Math.max(width, Math.hypot(a, b) * paperUnitOf(page));
    height = Math.max(height, Math.hypot(c, d) * paperUnitOf(page));
    coversMuchOfPage ||= Math.abs(a * d - b * c) >= SCAN_SHARE_OF_PAGE * areaOf(pageBox(page.dict));
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return { pages: [...pages], inches: [width, height], coversMuchOfPage };
}
