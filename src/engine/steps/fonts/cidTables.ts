/** Trims what a composite font lists for each of its characters: its text, its glyph and its width. */
import type { PDFArray, PDFDict, PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { type Chunks, textChunks } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import { glyphSourceOf, hasIdentityEncoding } from "@/engine/pdf/fonts";
import { arrayAt, streamAt } from "@/engine/pdf/objects";
import type { Append } from "@/engine/workbench/scratch";
import { glyphMapOf } from "./chooseGlyphs";
import type { CompositeText } from "./compositeText";
import { readFontStream, writeFontStream } from "./fontStreams";
import { unlessUnreadable } from "./program/binary";
import { ToUnicode } from "./toUnicode";
import { trimWidths, widthCount } from "./widths";

/** Less than these is not worth a change. */
const LEAST_STREAM_BYTES = 600;
const LEAST_WIDTHS = 200;
/** Where Adobe's character collections, and nearly all TrueType fonts, have their space. */
const USUAL_SPACES = [1, 3, 32];

export interface TrimmedTables {
  streams: Map<PDFObject, PDFObject>;
  /** By the descendant font that has them. */
  widths: Map<PDFDict, PDFArray>;
}

const toUnicodeOf = (font: PDFDict): PDFStream | undefined => streamAt(font, "ToUnicode");

/** A table that is shared keeps what all of its `fonts` need, and stays if one of the `others` has it. */
export async function trimCidTables(
  pdf: PdfDocument,
  fonts: Map<PDFDict, CompositeText>,
  others: PDFDict[],
  append: Append,
): Promise<TrimmedTables> {
  const { pacer } = pdf;
  const trimmed: TrimmedTables = { streams: new Map(), widths: new Map() };
  const spaces = new Map<PDFStream | undefined, number[]>([[undefined, []]]);

  /** For each table, the codes or CIDs of all the fonts that have it. */
  async function needs<Table>(
    tableOf: (font: PDFDict) => Table | undefined,
    numbersOf: (text: CompositeText, font: PDFDict) => Iterable<number>,
  ): Promise<Map<Table, Set<number>>> {
    const byTable = new Map<Table, Set<number>>();
    for (const [font, text] of fonts) {
      const table = tableOf(font);
      if (table) {
        byTable.set(table, new Set([...(byTable.get(table) ?? []), ...numbersOf(text, font)]));
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    for (const font of others) {
      const table = tableOf(font);
      if (table) {
        byTable.delete(table);
      }
    }
    return byTable;
  }

  async function rewrite(stream: PDFStream, trim: () => Promise<Chunks>): Promise<void> {
    const chunks = stream.getContentsSize() >= LEAST_STREAM_BYTES && (await unlessUnreadable(trim));
    const successor = chunks && (await writeFontStream(stream.dict, chunks, append));
    if (successor && successor.getContentsSize() < stream.getContentsSize()) {
      trimmed.streams.set(stream, successor);
    }
  }

  for (const [stream, codes] of await needs(toUnicodeOf, (text) => text.codes)) {
    const toUnicode = await unlessUnreadable(() => ToUnicode.read(stream, pacer));
    if (!toUnicode) {
      continue;
    }
    const spaceCodes = await toUnicode.codesOfSpace();
    spaces.set(stream, spaceCodes);
    await rewrite(stream, async () =>
      textChunks(await toUnicode.textFor(new Set([...codes, ...spaceCodes]))),
    );
  }

  // PDF/A-1 has the font list its CIDs, which this map is part of.
  for (const [stream, cids] of pdf.isClassic ? [] : await needs(glyphMapOf, (text) => text.cids)) {
    await rewrite(stream, async () => [onlyGlyphsOf(cids, await readFontStream(stream, pacer))]);
  }

  const spacesOf = (font: PDFDict): number[] | undefined =>
    hasIdentityEncoding(font) ? spaces.get(toUnicodeOf(font)) : undefined;
  const unsure = new Set([...fonts.keys()].filter((font) => !spacesOf(font)).map(widthsOf));
  const byWidths = new Map<PDFArray | undefined, PDFArray>();
  for (const [widths, cids] of await needs(widthsOf, (text, font) => [
    ...text.cids,
    ...USUAL_SPACES,
    ...(spacesOf(font) ?? []),
  ])) {
    if (unsure.has(widths) || widthCount(widths) < LEAST_WIDTHS) {
      continue;
    }
    const fewer = await unlessUnreadable(() => trimWidths(widths, cids, pdf));
    if (fewer && widthCount(fewer) < widthCount(widths) / 2) {
      byWidths.set(widths, fewer);
    }
  }
  for (const font of fonts.keys()) {
    const fewer = byWidths.get(widthsOf(font));
    if (fewer) {
      trimmed.widths.set(glyphSourceOf(font), fewer);
    }
  }
  return trimmed;
}

function widthsOf(font: PDFDict): PDFArray | undefined {
  return arrayAt(glyphSourceOf(font), "W");
}

function onlyGlyphsOf(cids: Set<number>, map: Uint8Array): Uint8Array {
  const fewer = new Uint8Array(map.length);
  for (const cid of cids) {
    if (cid * 2 < map.length) {
      fewer.set(map.subarray(cid * 2, cid * 2 + 2), cid * 2);
    }
  }
  return fewer;
}
