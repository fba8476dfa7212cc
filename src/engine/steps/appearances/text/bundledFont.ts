/** Opens the bundled TrueType font for embedding as a subset (ISO 32000-2, 9.9). */
import { CustomFontSubsetEmbedder } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";

export type BundledFont = CustomFontSubsetEmbedder;

type Fontkit = Parameters<typeof CustomFontSubsetEmbedder.for>[0];

/** Six capitals and a plus sign mark a subset. */
const SUBSET_NAME = "PDFPRP+Montserrat-Regular";

export async function openBundledFont(bytes: Uint8Array, pacer: Pacer): Promise<BundledFont> {
  await pacer.rest();
  const font = await withAsciiDecoder(async () => {
    const fontkit = await import("@cantoo/fontkit");
    return fontkit.create(bytes);
  });
  if ("fonts" in font) throw new Error("The bundled font is a collection, not one face.");
  await pacer.rest();
  // One glyph a letter. Shaping would parse the font's largest tables, for ligatures alone.
  const unshaped = Object.assign(font, {
    layout: (text: string) => ({ glyphs: font.glyphsForString(text) }),
  });
  const opened = { create: () => unshaped } as unknown as Fontkit;
  return CustomFontSubsetEmbedder.for(opened, bytes, SUBSET_NAME);
}

/**
 * fontkit asks for an ASCII decoder as it loads, and for the tags of a font's tables. The phone
 * has only UTF-8, which reads ASCII alike, so that stands in while `work` runs.
 */
async function withAsciiDecoder<Result>(work: () => Promise<Result>): Promise<Result> {
  const PlatformDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = class extends PlatformDecoder {
    constructor(label?: string, options?: TextDecoderOptions) {
      super(label === "ascii" ? "utf-8" : label, options);
    }
  };
  try {
    return await work();
  } finally {
    globalThis.TextDecoder = PlatformDecoder;
  }
}
