/** An image as the rasterizer is given it: opaque, on no layer, and in plain RGB where it can be. */
import type { PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { passesAsRgb } from "@/engine/pdf/colour";
import type { PdfDocument } from "@/engine/pdf/document";
import { arrayAt, asName, key, removeEntries, valueAt } from "@/engine/pdf/objects";
import { withDict } from "@/engine/pdf/withDict";

export interface BareImage {
  stream: PDFStream;
  /**
   * Set when the samples pass through the rasterizer unconverted: these entries then give the result
   * its colours, so that every reader shows it as it showed the source.
   */
  colours?: { ColorSpace: PDFObject | undefined; Decode?: PDFObject | undefined };
}

/** In its own colours. */
export function opaqueImage(image: PDFStream): PDFStream {
  const dict = image.dict.clone();
  removeEntries(dict, "SMask", "Mask", "Matte", "OC", "Alternates", "Metadata");
  return withDict(image, dict);
}

export function bareImage(pdf: PdfDocument, image: PDFStream): BareImage {
  const stream = opaqueImage(image);
  const { dict } = stream;
  const space = dict.get(key("ColorSpace"));
  const [family, base, ...palette] = arrayAt(dict, "ColorSpace")?.asArray() ?? [];
  if (asName(family) === "Indexed" && passesAsRgb(pdf, base)) {
    dict.set(key("ColorSpace"), pdf.context.obj(["Indexed", "DeviceRGB", ...palette]));
    return { stream, colours: { ColorSpace: base } };
  }
  if (!passesAsRgb(pdf, space)) {
    return { stream };
  }
  const Decode = valueAt(dict, "Decode");
  removeEntries(dict, "Decode");
  dict.set(key("ColorSpace"), key("DeviceRGB"));
  return { stream, colours: { ColorSpace: space, Decode } };
}
