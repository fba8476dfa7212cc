/** The metrics and encodings of the fonts that every viewer brings (ISO 32000-2, 9.6.2.2). */
import { StandardFontEmbedder, type StandardFonts } from "@cantoo/pdf-lib";

type FontName = Parameters<typeof StandardFontEmbedder.for>[0];

/** The first call for a font unpacks its metrics. */
export function standardEmbedder(name: StandardFonts): StandardFontEmbedder {
  // pdf-lib has two enums of the same fourteen names, and exports only one.
  return StandardFontEmbedder.for(name as string as FontName);
}
