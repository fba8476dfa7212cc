/** Makes a font's dictionaries say that its program is now a subset (ISO 32000-2, 9.9.2). */
import { type PDFDict, PDFName, type PDFObject, PDFRef, type PDFStream } from "@cantoo/pdf-lib";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { descriptorOf, glyphSourceOf, isComposite, SUBSET_TAG } from "@/engine/pdf/fonts";
import { arrayAt, key, nameAt, removeEntries, valueAt } from "@/engine/pdf/objects";

const STANDARD_LETTERS = /^(Arial|Helvetica|Times|Courier)/;
const STANDARD_SYMBOLS = /^(Symbol|ZapfDingbats)$/;

export interface Subset {
  tag: string;
  /** A composite font's trimmed widths. */
  widths: PDFObject | undefined;
  /** Which CIDs the program has, where the file must say so. */
  cidSet: PDFStream | undefined;
}

/** Six capitals, the same on every run. `seed` keeps two programs with the same glyphs apart. */
export function subsetTag(seed: string, glyphs: Set<number>): string {
  const mix = [...glyphs].reduce((sum, glyph) => (Math.imul(sum, 31) + glyph) | 0, 0);
  const digest = sha256(utf8ToBytes(`${seed} ${mix}`));
  return String.fromCharCode(...digest.subarray(0, 6).map((byte) => 65 + (byte % 26)));
}

/** Viewers give a standard font the widths or the encoding that it leaves out, until its name changes. */
export function reliesOnItsName(font: PDFDict): boolean {
  const name = nameAt(font, "BaseFont") ?? "";
  if (isComposite(font)) {
    return false;
  }
  const isComplete = !!valueAt(font, "Widths") && !!valueAt(font, "Encoding");
  return STANDARD_SYMBOLS.test(name) || (STANDARD_LETTERS.test(name) && !isComplete);
}

/** Each of the font's dictionaries that is an indirect object, with its successor. */
export function subsetDictionaries(
  font: PDFDict,
  { tag, widths, cidSet }: Subset,
): [PDFDict, PDFDict][] {
  const { context } = font;
  const successors: [PDFDict, PDFDict][] = [];
  const [source, descriptor] = [glyphSourceOf(font), descriptorOf(font)];
  const newFont = tagged(font, "BaseFont", tag);
  const newSource = source === font ? newFont : tagged(source, "BaseFont", tag);
  if (widths) {
    newSource.set(key("W"), widths);
  }

  if (descriptor) {
    const newDescriptor = tagged(descriptor, "FontName", tag);
    // These list what the program had. They are optional, and PDF/A allows them only if they are right.
    removeEntries(newDescriptor, "CharSet", "CIDSet");
    if (cidSet) {
      newDescriptor.set(key("CIDSet"), context.register(cidSet));
    }
    if (source.get(key("FontDescriptor")) instanceof PDFRef) {
      successors.push([descriptor, newDescriptor]);
    } else {
      newSource.set(key("FontDescriptor"), newDescriptor);
    }
  }
  if (source !== font) {
    const listed = arrayAt(font, "DescendantFonts")?.get(0) ?? font.get(key("DescendantFonts"));
    if (listed instanceof PDFRef) {
      successors.push([source, newSource]);
    } else {
      newFont.set(key("DescendantFonts"), context.obj([newSource]));
    }
  }
  return [...successors, [font, newFont]];
}

function tagged(dict: PDFDict, entry: string, tag: string): PDFDict {
  const copy = dict.clone();
  const name = valueAt(dict, entry);
  if (name instanceof PDFName) {
    copy.set(key(entry), PDFName.of(`${tag}+${name.asString().slice(1).replace(SUBSET_TAG, "")}`));
  }
  return copy;
}
