/** A font as text is laid out and written in it. */
import type { PDFHexString, PDFRef } from "@cantoo/pdf-lib";

export interface Typeface {
  ref: PDFRef;
  has(letter: string): boolean;
  /** At size 1, without kerning, as the Tj operator advances. */
  widthOf(text: string): number;
  encode(text: string): PDFHexString;
  /** Writes the font's dictionary, where that depends on the text that was set in it. */
  finish?(): Promise<unknown>;
}

/** The `widthOf` that is given measures one letter. */
export function typefaceOf(ref: PDFRef, letters: Omit<Typeface, "ref">): Typeface {
  const widths = new Map<string, number>();
  return {
    ...letters,
    ref,
    widthOf(text) {
      let total = 0;
      for (const letter of text) {
        let width = widths.get(letter);
        if (width === undefined) {
          widths.set(letter, (width = letters.widthOf(letter)));
        }
        total += width;
      }
      return total;
    },
  };
}
