/** Opens TrueType fonts: ours, to embed a subset of it (ISO 32000-2, 9.9), and those in a form. */
import type * as Fontkit from "@cantoo/fontkit";
import { CustomFontSubsetEmbedder } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";

export type FontFile = Exclude<ReturnType<typeof Fontkit.create>, { fonts: unknown } | null>;

type FontOpener = Parameters<typeof CustomFontSubsetEmbedder.for>[0];

/** Six capitals and a plus sign mark a subset. */
const SUBSET_NAME = "PDFPRP+Montserrat-Regular";

export async function openFontFile(bytes: Uint8Array, pacer: Pacer): Promise<FontFile> {
  await pacer.rest();
  const font = withAsciiDecoder(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded on demand, and at once
    const fontkit = require("@cantoo/fontkit") as typeof Fontkit;
    return fontkit.create(bytes);
  });
  if ("fonts" in font) {
    throw new Error("The font is a collection, not one face.");
  }
  await pacer.rest();
  return font;
}

/** Any other table of letters may be keyed by a subset's own codes. */
export function hasUnicodeTable(font: FontFile): boolean {
  const { cmap } = font as { cmap?: { tables: { platformID: number; encodingID: number }[] } };
  return (cmap?.tables ?? []).some(
    ({ platformID, encodingID }) =>
      platformID === 0 || (platformID === 3 && [1, 10].includes(encodingID)),
  );
}

export async function openBundledFont(
  bytes: Uint8Array,
  pacer: Pacer,
): Promise<CustomFontSubsetEmbedder> {
  const font = await openFontFile(bytes, pacer);
  // One glyph a letter. Shaping would parse the font's largest tables, for ligatures alone.
  const unshaped = Object.assign(font, {
    layout: (text: string) => ({ glyphs: font.glyphsForString(text) }),
  });
  const opener = { create: () => unshaped } as unknown as FontOpener;
  return CustomFontSubsetEmbedder.for(opener, bytes, SUBSET_NAME);
}

/**
 * fontkit asks for an ASCII decoder as it loads, and for the tags of a font's tables. The phone
 * has only UTF-8, which reads ASCII alike (appearancesPhone.test.ts). `work` must not be async, so
 * that no other code meets the stand-in.
 */
function withAsciiDecoder<Result>(work: () => Result): Result {
  const PlatformDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = class extends PlatformDecoder {
    constructor(label?: string, options?: TextDecoderOptions) {
      super(label === "ascii" ? "utf-8" : label, options);
    }
  };
  try {
    return work();
  } finally {
    globalThis.TextDecoder = PlatformDecoder;
  }
}
