/** Gathers the codes that content shows in some fonts. */
import type { PDFDict } from "@cantoo/pdf-lib";
import { stringsIn } from "./content";
import { bytesPerCharacter, hasIdentityEncoding } from "./fonts";

interface Tally {
  /** None where only the font's CMap tells how long a code is. */
  codeBytes: number | undefined;
  pieces: Set<string>;
}

export class ShownText {
  private readonly tallies = new Map<PDFDict, Tally>();

  constructor(fonts: Iterable<PDFDict>) {
    for (const font of fonts) {
      const bytes = bytesPerCharacter(font);
      const codeBytes = bytes === 1 || hasIdentityEncoding(font) ? bytes : undefined;
      this.tallies.set(font, { codeBytes, pieces: new Set() });
    }
  }

  /** Takes the operands of an operator that shows text. Other fonts' text is passed over. */
  add(font: PDFDict, operands: string): void {
    const tally = this.tallies.get(font);
    if (!tally) {
      return;
    }
    const { codeBytes, pieces } = tally;
    for (const text of stringsIn(operands)) {
      const step = codeBytes ?? text.length;
      for (let at = 0; at < text.length; at += step) {
        pieces.add(text.slice(at, at + step));
      }
    }
  }

  /** Each piece is one whole code or more, with a character for each byte. */
  piecesIn(font: PDFDict): Set<string> {
    return this.tallies.get(font)?.pieces ?? new Set();
  }
}
