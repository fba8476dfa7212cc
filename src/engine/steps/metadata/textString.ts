import { PDFHexString, PDFString } from "@cantoo/pdf-lib";

/** A plain name stays in ASCII, as programs that look a file up by its bytes expect. */
export function textString(text: string): PDFString | PDFHexString {
  return /^[\w .-]*$/.test(text) ? PDFString.of(text) : PDFHexString.fromText(text);
}
