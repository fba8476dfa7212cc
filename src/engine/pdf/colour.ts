/** Colour spaces, as far as encoding an image anew needs them (ISO 32000-2, 8.6). */
import { PDFArray, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import type { PdfDocument } from "./document";
import { asName, dictsAt, key, numberAt, streamAt } from "./objects";

const COMPONENTS = new Map(Object.entries({ DeviceRGB: 3, CalRGB: 3, Lab: 3, DeviceCMYK: 4 }));
/** The white, gamma and primaries of sRGB. */
const CALIBRATED_RGB = {
  WhitePoint: [0.9505, 1, 1.089],
  Gamma: [2.2, 2.2, 2.2],
  Matrix: [0.4124, 0.2126, 0.0193, 0.3576, 0.7152, 0.1192, 0.1805, 0.0722, 0.9505],
};

/** The space of what a renderer draws. PDF/A allows DeviceRGB only under an RGB output intent. */
export function rgbSpace({ catalog, context, isArchival }: PdfDocument): PDFObject {
  const components = dictsAt(catalog, "OutputIntents").map((intent) =>
    numberAt(streamAt(intent, "DestOutputProfile")?.dict, "N"),
  );
  const allowsDeviceRgb =
    components.length > 0 ? components.every((count) => count === 3) : !isArchival;
  return allowsDeviceRgb ? key("DeviceRGB") : context.obj(["CalRGB", CALIBRATED_RGB]);
}

/** A space's family, and then its parameters. */
export function partsOfSpace(
  { context }: PdfDocument,
  space: PDFObject | undefined,
): (PDFObject | undefined)[] {
  const value = context.lookup(space);
  return value instanceof PDFArray ? value.asArray().map((part) => context.lookup(part)) : [value];
}

export function componentsOf(pdf: PdfDocument, space: PDFObject | undefined): number {
  const [family, parameter] = partsOfSpace(pdf, space);
  if (parameter instanceof PDFStream && asName(family) === "ICCBased") {
    return numberAt(parameter.dict, "N") ?? 1;
  }
  if (parameter instanceof PDFArray && asName(family) === "DeviceN") {
    return parameter.size();
  }
  return COMPONENTS.get(asName(family) ?? "") ?? 1;
}

/** Its samples are amounts of printing ink: CMYK or spot colours, directly or through a palette. */
export function isInk(pdf: PdfDocument, space: PDFObject | undefined): boolean {
  const [family, base] = partsOfSpace(pdf, space);
  const painted = asName(family) === "Indexed" ? base : space;
  const paintedFamily = asName(partsOfSpace(pdf, painted)[0]) ?? "";
  return ["Separation", "DeviceN"].includes(paintedFamily) || componentsOf(pdf, painted) === 4;
}

/** Its three channels can be scaled and coded as if they were plain RGB, and keep their meaning. */
export function passesAsRgb(pdf: PdfDocument, space: PDFObject | undefined): boolean {
  const family = asName(partsOfSpace(pdf, space)[0]) ?? "";
  return (
    ["DeviceRGB", "CalRGB", "Lab", "ICCBased"].includes(family) && componentsOf(pdf, space) === 3
  );
}
