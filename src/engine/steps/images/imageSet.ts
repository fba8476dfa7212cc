/** Newly encoded images, and the one XObject that shows them on the unit square. */
import type { PDFDict, PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { rgbSpace } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { UNIT_SQUARE } from "@/engine/pdf/geometry";
import { frameOf } from "@/engine/pdf/jpeg";
import { key, removeEntries } from "@/engine/pdf/objects";
import { FileStream } from "@/engine/pdf/streams";
import type { Append } from "@/engine/workbench/scratch";
import { PrepError } from "@/types/errors";
import type { PixelSize } from "@/types/ports";

/** About what an image's dictionary and its row in the index weigh. */
export const OBJECT_BYTES = 170;
/** These say how an image's own bytes are read, or hold other versions of it. */
const ENCODING_ENTRIES =
  "Length Filter DecodeParms DL Width Height BitsPerComponent ColorSpace Decode SMaskInData Alternates".split(
    " ",
  );
/** What an image and a form can both have. */
const SHARED_ENTRIES = ["OC", "StructParent", "Metadata"].map(key);

export interface NewImage {
  dict: PDFDict;
  bytes: Uint8Array;
  softMask?: NewImage | undefined;
  /** One bit a pixel: the image shows only through it. */
  mask?: NewImage | undefined;
}

export interface ImageSet {
  images: NewImage[];
  /** Draws the images, as /L0, /L1… One image that fills the square needs none. */
  content?: string | undefined;
  isLayered?: boolean;
}

export function weightOf({ images, content }: ImageSet): number {
  return images
    .flatMap((image) => [image, image.softMask ?? [], image.mask ?? []].flat())
    .reduce(
      (sum, { bytes }) => sum + bytes.length + OBJECT_BYTES,
      content ? content.length + OBJECT_BYTES : 0,
    );
}

/** Even a blank JPEG spends more than a byte on each block of 16 by 16 pixels. */
export function leastJpegBytes({ width, height }: PixelSize): number {
  return (width * height) / 256;
}

/** `colours` are the entries that give an RGB JPEG's samples their meaning. */
export function jpegImage(
  pdf: PdfDocument,
  bytes: Uint8Array,
  colours?: Record<string, PDFObject | undefined>,
): NewImage {
  const frame = frameOf(bytes);
  if (!frame) {
    throw new PrepError("RasterizerFailed", "The renderer returned no JPEG");
  }
  const dict = pdf.context.obj({
    Subtype: "Image",
    Width: frame.width,
    Height: frame.height,
    BitsPerComponent: 8,
    Filter: "DCTDecode",
    ...(frame.components === 1
      ? { ColorSpace: "DeviceGray" }
      : (colours ?? { ColorSpace: rgbSpace(pdf) })),
  });
  return { dict, bytes };
}

/** `original` is the image that it replaces, whose masks, layer and tag it takes over. */
export async function storeImages(
  { context }: PdfDocument,
  { images, content }: ImageSet,
  append: Append,
  original: PDFDict = context.obj({}),
): Promise<PDFStream> {
  async function store(
    { dict, bytes, softMask, mask }: NewImage,
    base: PDFDict = context.obj({}),
  ): Promise<PDFStream> {
    const merged = base.clone();
    removeEntries(merged, ...ENCODING_ENTRIES);
    for (const [name, value] of dict.entries()) {
      merged.set(name, value);
    }
    if (softMask) {
      merged.set(key("SMask"), context.register(await store(softMask)));
    }
    if (mask) {
      merged.set(key("Mask"), context.register(await store(mask)));
    }
    return new FileStream(merged, await append([bytes]));
  }
  if (content === undefined && images[0]) {
    return store(images[0], original);
  }

  const XObject = context.obj({});
  for (const [index, image] of images.entries()) {
    XObject.set(key(`L${index}`), context.register(await store(image)));
  }
  const form = context.stream(content ?? "", {
    Subtype: "Form",
    BBox: UNIT_SQUARE,
    Resources: { XObject },
  });
  for (const [name, value] of original.entries()) {
    if (SHARED_ENTRIES.includes(name)) {
      form.dict.set(name, value);
    }
  }
  return form;
}
