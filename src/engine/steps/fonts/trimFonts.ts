/** Takes out of each embedded font the glyphs that no content shows, and the tables that PDF does not use. */
import { type PDFDict, PDFNumber, type PDFObject, type PDFStream } from "@cantoo/pdf-lib";
import { archivalPart } from "@/engine/pdf/archival";
import type { PdfDocument } from "@/engine/pdf/document";
import { glyphSourceOf, programOf } from "@/engine/pdf/fonts";
import { key, nameAt } from "@/engine/pdf/objects";
import type { Usage } from "@/engine/pdf/usage";
import type { Append } from "@/engine/workbench/scratch";
import type { Workbench } from "@/engine/workbench/workbench";
import { chooseGlyphs, readShownFont, type ShownFont } from "./chooseGlyphs";
import { cidSetOf } from "./cidSet";
import { trimCidTables } from "./cidTables";
import { readFontStream, writeFontStream } from "./fontStreams";
import { totalLength, unlessUnreadable } from "./program/binary";
import { readProgram, trimProgram } from "./program/program";
import { reliesOnItsName, subsetDictionaries, subsetTag } from "./subsetDictionaries";

/** A program that keeps more of its weight than this stays as it is. */
const MOST_KEPT = 0.95;

interface TrimmedProgram {
  successor: PDFStream;
  fonts: ShownFont[];
  glyphs: Set<number>;
  cidSets: Map<PDFDict, PDFStream>;
}

/** Each object to replace, and its successor. Changes nothing: the caller applies them all with `pdf.replace`. */
export async function trimFonts(
  { pdf, scratch }: Workbench,
  usage: Usage,
  { dropsHints }: { dropsHints: boolean },
): Promise<Map<PDFObject, PDFObject>> {
  const successors = new Map<PDFObject, PDFObject>();
  const candidates = await trimmablePrograms(pdf, usage);
  if (candidates.size === 0) {
    return successors;
  }

  await scratch.spool(async (append) => {
    const programs = new Map<PDFStream, TrimmedProgram>();
    for (const [stream, shown] of candidates) {
      const trimmed = await unlessUnreadable(() => trim(pdf, stream, shown, append, dropsHints));
      if (trimmed) {
        programs.set(stream, trimmed);
      }
    }
    const fonts = [...programs.values()].flatMap((program) => program.fonts);
    const composites = new Map(
      fonts.flatMap(({ font, text }) => (text ? [[font, text] as const] : [])),
    );
    const others = [...usage.wholeFonts, ...usage.shownCodes.keys()].filter(
      (font) => !composites.has(font),
    );
    const { streams, widths } = await trimCidTables(pdf, composites, others, append);
    streams.forEach((successor, stream) => successors.set(stream, successor));

    for (const [stream, { successor, fonts: users, glyphs, cidSets }] of programs) {
      const tag = subsetTag(`${successors.size} ${successor.getContentsSize()}`, glyphs);
      successors.set(stream, successor);
      if (users.some(({ font }) => usage.directFonts.has(font))) {
        continue;
      }
      for (const { font } of users) {
        const subset = { tag, widths: widths.get(glyphSourceOf(font)), cidSet: cidSets.get(font) };
        for (const [dict, newDict] of subsetDictionaries(font, subset)) {
          successors.set(dict, newDict);
        }
        if (pdf.pacer.isDue) {
          await pdf.pacer.rest();
        }
      }
    }
  });
  return successors;
}

/** Each program that none of its fonts needs whole, with what those fonts show. */
async function trimmablePrograms(
  pdf: PdfDocument,
  { shownCodes, wholeFonts, directFonts }: Usage,
): Promise<Map<PDFStream, Usage["shownCodes"]>> {
  // A direct font cannot be marked as a subset, which an archival file would require.
  const unmarkable = directFonts.size > 0 && (await archivalPart(pdf)) ? directFonts : [];
  const whole = new Set([...wholeFonts, ...unmarkable].map(programOf));
  const programs = new Map<PDFStream, Usage["shownCodes"]>();
  for (const [font, pieces] of shownCodes) {
    const program = programOf(font);
    if (reliesOnItsName(font)) {
      whole.add(program);
    }
    if (program) {
      programs.set(program, (programs.get(program) ?? new Map()).set(font, pieces));
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  return new Map([...programs].filter(([program]) => !whole.has(program)));
}

/** Some Chinese fonts assemble their strokes by their hints, so only Latin text can do without. */
function isLatin({ font, text }: ShownFont): boolean {
  return !text && /^(WinAnsi|MacRoman)Encoding$/.test(nameAt(font, "Encoding") ?? "");
}

async function trim(
  pdf: PdfDocument,
  stream: PDFStream,
  shown: Usage["shownCodes"],
  append: Append,
  dropsHints: boolean,
): Promise<TrimmedProgram | undefined> {
  const { pacer } = pdf;
  const fonts: ShownFont[] = [];
  for (const [font, pieces] of shown) {
    fonts.push(await readShownFont(font, pieces, pacer));
  }
  const bytes = await readFontStream(stream, pacer);
  const program = await readProgram(bytes, pacer);
  const choice = await chooseGlyphs(program, fonts, pacer);
  // PDF/A-1 would want the names of a simple CFF font's glyphs listed, and the standard ones are not at hand.
  if (pdf.isClassic && program.cff && choice.hasByteCodes) {
    return undefined;
  }
  const parts = await trimProgram(
    program,
    { ...choice, dropsHints: dropsHints && fonts.every(isLatin) },
    pacer,
  );
  if (totalLength(parts) > bytes.length * MOST_KEPT && !program.tables) {
    return undefined;
  }

  const dict = stream.dict.clone();
  if (dict.has(key("Length1"))) {
    dict.set(key("Length1"), PDFNumber.of(totalLength(parts)));
  }
  const successor = await writeFontStream(dict, parts, append);
  if (successor.getContentsSize() > stream.getContentsSize() * MOST_KEPT) {
    return undefined;
  }

  const cidSets = new Map<PDFDict, PDFStream>();
  for (const { font, text } of pdf.isClassic ? fonts : []) {
    const bits = text && (await cidSetOf(font, program, choice, pacer));
    if (bits) {
      cidSets.set(font, await writeFontStream(pdf.context.obj({}), [bits], append));
    }
  }
  return { successor, fonts, glyphs: choice.glyphs, cidSets };
}
