import { type PDFContext, PDFDict, typedArrayFor } from "@cantoo/pdf-lib";
import { parseOrUndefined } from "./indirectObject";
import type { InlineImage } from "./inlineImage";
import { ObjectParser } from "./parser";

/** An inline image's entries, abbreviated as they are. Undefined when they do not parse. */
export function inlineImageDict(
  { entries }: InlineImage,
  context: PDFContext,
): PDFDict | undefined {
  const dict = parseOrUndefined(new ObjectParser(typedArrayFor(`<<${entries} >>`), context));
  return dict instanceof PDFDict ? dict : undefined;
}
