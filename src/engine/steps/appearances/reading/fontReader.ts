/** Tells what letter each code of a font stands for, and how wide it is (ISO 32000-2, 9.6, 9.7 and 9.10). */
import { PDFArray, type PDFDict, pdfDocEncodingDecode, PDFNumber } from "@cantoo/pdf-lib";
import { glyphSourceOf, isComposite, standardGlyphs } from "@/engine/pdf/fonts";
import { asName, dictAt, itemsAt, nameAt, numberAt, numbersAt } from "@/engine/pdf/objects";
import type { FileTools } from "@/engine/steps/appearances/appearance";
import { numbersIn } from "@/engine/steps/appearances/drawing/pen";
import { standardEmbedder } from "@/engine/steps/appearances/text/standardFonts";
import { nearestStandardFont } from "@/engine/steps/appearances/text/style";
import { type CodeMap, readToUnicode } from "@/engine/steps/appearances/text/toUnicode";

export const UNKNOWN_LETTER = "\ufffd";

export interface FontReader {
  toUnicode: CodeMap;
  codesOf(bytes: Uint8Array): number[];
  letterOf(code: number): string;
  /** At size 1. Undefined when the font's dictionary does not list it. */
  listedWidthOf(code: number): number | undefined;
  widthOf(code: number): number;
}

/** The encodings of East Asia that give ASCII one byte and other letters two. */
const MIXED_WIDTH = /RKSJ|EUC|UHC|B5|GBK/;
const LAST_CODE = 0xffff;

/** The fields of a form share a few fonts. */
const readers = new WeakMap<PDFDict, FontReader>();
let winAnsi: Map<string | number, string> | undefined;

export async function readFont(font: PDFDict, tools: FileTools): Promise<FontReader> {
  let reader = readers.get(font);
  if (!reader) {
    const toUnicode = await readToUnicode(font, tools);
    reader = isComposite(font)
      ? await compositeReader(font, toUnicode, tools)
      : simpleReader(font, toUnicode);
    readers.set(font, reader);
  }
  return reader;
}

function simpleReader(font: PDFDict, toUnicode: CodeMap): FontReader {
  const encoding = dictAt(font, "Encoding");
  const base = nameAt(font, "Encoding") ?? nameAt(encoding, "BaseEncoding");
  const glyphNames = new Map<number, string | undefined>();
  let next = 0;
  for (const item of itemsAt(encoding, "Differences")) {
    if (item instanceof PDFNumber) {
      next = item.asNumber();
    } else {
      glyphNames.set(next++, asName(item));
    }
  }
  const [widths, first] = [numbersAt(font, "Widths"), numberAt(font, "FirstChar") ?? 0];
  const unit = Math.abs(numbersAt(font, "FontMatrix")[0] ?? 0.001);
  const standIn = nearestStandardFont(nameAt(font, "BaseFont") ?? "");

  function encoded(code: number): string | undefined {
    const name = glyphNames.get(code);
    if (name) {
      const hex = /^uni([\dA-F]{4})$/.exec(name)?.[1];
      return hex ? String.fromCharCode(parseInt(hex, 16)) : winAnsiLetter(name);
    }
    if ((code >= 0x20 && code < 0x7f) || base === "PDFDocEncoding") {
      return pdfDocEncodingDecode(Uint8Array.of(code));
    }
    return base === "WinAnsiEncoding" ? (code < 0x20 ? " " : winAnsiLetter(code)) : undefined;
  }
  const letterOf = (code: number): string => toUnicode.get(code) ?? encoded(code) ?? UNKNOWN_LETTER;
  const listedWidthOf = (code: number): number | undefined => {
    const width = widths[code - first];
    return width === undefined ? undefined : width * unit;
  };
  function standardWidthOf(letter: string): number {
    const embedder = standardEmbedder(standIn);
    const isKnown = [...letter].every((part) =>
      embedder.encoding.canEncodeUnicodeCodePoint(part.charCodeAt(0)),
    );
    return isKnown ? embedder.widthOfTextAtSize(letter, 1) : 0.5;
  }
  return {
    toUnicode,
    codesOf: (bytes) => [...bytes],
    letterOf,
    listedWidthOf,
    widthOf: (code) => listedWidthOf(code) ?? standardWidthOf(letterOf(code)),
  };
}

async function compositeReader(
  font: PDFDict,
  toUnicode: CodeMap,
  tools: FileTools,
): Promise<FontReader> {
  const cmap = nameAt(font, "Encoding") ?? "";
  const descendant = glyphSourceOf(font);
  const isMixed = MIXED_WIDTH.test(cmap);
  const isUnicode = /UCS2|UTF16/.test(cmap);
  const isSingle = (byte: number): boolean =>
    isMixed && (byte < 0x80 || (cmap.includes("RKSJ") && byte > 0xa0 && byte < 0xe0));
  // Widths are listed by CID, which under a named encoding is not the code.
  const isByCode = !isMixed && !isUnicode;
  const widths = isByCode ? await readWidths(descendant, tools) : undefined;
  const usualWidth = (numberAt(descendant, "DW") ?? 1000) / 1000;
  return {
    toUnicode,
    codesOf(bytes) {
      const codes: number[] = [];
      for (let at = 0; at < bytes.length; at++) {
        const byte = bytes[at] ?? 0;
        codes.push(isSingle(byte) ? byte : byte * 256 + (bytes[++at] ?? 0));
      }
      return codes;
    },
    letterOf: (code) =>
      isUnicode || (isMixed && code < 0x80)
        ? String.fromCharCode(code)
        : (toUnicode.get(code) ?? UNKNOWN_LETTER),
    listedWidthOf: (code) => widths?.get(code),
    widthOf: (code) => widths?.get(code) ?? (!isByCode && code < 0x100 ? 0.5 : usualWidth),
  };
}

/** W holds a first CID and its list of widths, or a first and a last CID and their one width. */
async function readWidths(descendant: PDFDict, { pacer }: FileTools): Promise<Map<number, number>> {
  const widths = new Map<number, number>();
  let numbers: number[] = [];
  for (const item of itemsAt(descendant, "W")) {
    if (item instanceof PDFNumber && numbers.push(item.asNumber()) < 3) {
      continue;
    }
    const [first = 0, last = -1, width = 0] = numbers;
    if (item instanceof PDFArray) {
      numbersIn(item).forEach((listed, at) => widths.set(first + at, listed / 1000));
    }
    for (let code = Math.max(0, first); code <= Math.min(last, LAST_CODE); code++) {
      widths.set(code, width / 1000);
    }
    numbers = [];
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return widths;
}

function winAnsiLetter(codeOrName: string | number): string | undefined {
  if (!winAnsi) {
    winAnsi = new Map();
    for (const { character, code, name } of standardGlyphs("Courier")) {
      const letter = String.fromCharCode(character);
      winAnsi.set(code, letter).set(name, winAnsi.get(name) ?? letter);
    }
  }
  return winAnsi.get(codeOrName);
}
