/** Chooses a font that has every letter of a text: a standard one (ISO 32000-2, 9.6.2.2), or ours. */
import {
  type PDFContext,
  type PDFHexString,
  type PDFRef,
  StandardFontEmbedder,
  type StandardFonts,
} from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { type BundledFont, openBundledFont } from "./bundledFont";

export interface Typeface {
  ref: PDFRef;
  has(letter: string): boolean;
  /** At size 1, without kerning, as the Tj operator advances. */
  widthOf(text: string): number;
  encode(text: string): PDFHexString;
}

type Embedder = Pick<StandardFontEmbedder, "encodeText" | "widthOfTextAtSize">;
type FontName = Parameters<typeof StandardFontEmbedder.for>[0];

export class Typefaces {
  private readonly standardFaces = new Map<StandardFonts, Typeface>();
  private bundled: Promise<{ font: BundledFont; face: Typeface }> | undefined;
  private usesBundled = false;

  constructor(
    private readonly context: PDFContext,
    private readonly loadFont: () => Promise<Uint8Array>,
    private readonly pacer: Pacer,
  ) {}

  /** Undefined when no font of ours has all of the text's letters. */
  async choose(preferred: StandardFonts, text: string): Promise<Typeface | undefined> {
    const letters = [...new Set(text)].filter((letter) => letter !== "\n");
    const standard = this.standard(preferred);
    // The first use of a standard font unpacks its metrics.
    await this.pacer.rest();
    if (letters.every(standard.has)) return standard;
    const { face } = await (this.bundled ??= this.openBundled());
    if (!letters.every(face.has)) return undefined;
    this.usesBundled = true;
    return face;
  }

  standard(name: StandardFonts): Typeface {
    const known = this.standardFaces.get(name);
    if (known) return known;
    // pdf-lib has two enums of the same fourteen names, and exports only one.
    const embedder = StandardFontEmbedder.for(name as string as FontName);
    const ref = embedder.embedIntoContext(this.context);
    const face = typefaceOf(embedder, ref, embedder.encoding.canEncodeUnicodeCodePoint);
    this.standardFaces.set(name, face);
    return face;
  }

  async finish(): Promise<void> {
    if (!this.bundled || !this.usesBundled) return;
    const { font, face } = await this.bundled;
    await this.pacer.rest();
    await font.embedIntoContext(this.context, face.ref);
  }

  private async openBundled(): Promise<{ font: BundledFont; face: Typeface }> {
    const font = await openBundledFont(await this.loadFont(), this.pacer);
    // Glyph 0 is the box that stands for a missing letter.
    const hasCode = (code: number): boolean => Boolean(font.font.glyphForCodePoint(code)?.id);
    return { font, face: typefaceOf(font, this.context.nextRef(), hasCode) };
  }
}

function typefaceOf(embedder: Embedder, ref: PDFRef, hasCode: (code: number) => boolean): Typeface {
  const widths = new Map<string, number>();
  return {
    ref,
    has: (letter) => hasCode(letter.codePointAt(0) ?? 0),
    encode: (text) => embedder.encodeText(text),
    widthOf(text) {
      let total = 0;
      for (const letter of text) {
        let width = widths.get(letter);
        if (width === undefined)
          widths.set(letter, (width = embedder.widthOfTextAtSize(letter, 1)));
        total += width;
      }
      return total;
    },
  };
}
