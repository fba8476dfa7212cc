/**
 * Writes in a Chinese, Japanese or Korean font that the file names and viewers bring, whose codes
 * are Unicode (ISO 32000-2, 9.7.5.2). It is how a viewer would show the same field.
 */
import { type PDFDict, PDFHexString } from "@cantoo/pdf-lib";
import { nameAt } from "@/engine/pdf/objects";
import { hexOf } from "./toUnicode";
import { type Typeface, typefaceOf } from "./typeface";

const UNICODE_CMAP = /^Uni(GB|CNS|JIS|KS)-(UCS2|UTF16)(-HW)?-H$/;
/** ASCII, punctuation, kana, the common ideographs and the full-width forms. */
const COMMON_LETTER = /[ -~\u3000-\u3017\u3041-\u3093\u30a1-\u30fc\u4e00-\u9fa5\uff01-\uff5e]/;
const HANGUL = /[\uac00-\ud7a3]/;

export function eastAsianTypeface(font: PDFDict): Typeface | undefined {
  const collection = UNICODE_CMAP.exec(nameAt(font, "Encoding") ?? "")?.[1];
  if (!collection) {
    return undefined;
  }
  return typefaceOf(font.context.register(font.clone()), {
    has: (letter) => COMMON_LETTER.test(letter) || (collection === "KS" && HANGUL.test(letter)),
    // No letter is wider, whatever widths the font lists, so the text cannot overflow.
    widthOf: () => 1,
    encode: (text) =>
      PDFHexString.of([...text].map((letter) => hexOf(letter.charCodeAt(0), 2)).join("")),
  });
}
