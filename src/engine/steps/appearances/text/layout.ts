/**
 * Sets text in a box (ISO 32000-2, 12.7.4.3). A live field scrolls, but a baked one cannot, so text
 * that overflows is set smaller. pdf-lib's layout lets it run out of the box, measures with kerning
 * that it does not draw, and grows automatic multi-line text to fill the field.
 */
import { type Box, heightOf, widthOf } from "@/engine/pdf/geometry";
import type { Position } from "@/engine/steps/appearances/drawing/shapes";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { inVisualOrder, withJoinedLetters } from "./scripts";
import type { TextStyle } from "./style";
import type { Typeface } from "./typeface";

export interface TextBlock {
  typeface: Typeface;
  size: number;
  /** Each starts at its point, on the baseline. */
  runs: (Position & { text: string })[];
}

/** One line, wrapped lines, or one line with a letter in each of so many cells. */
export type Flow = "line" | "paragraphs" | { cells: number };

/** In units of the font size. */
export const LINE_HEIGHT = 1.15;
const DESCENT = 0.22;
const HALF_CAP_HEIGHT = 0.35;

/** Viewers give this size to automatic text of several lines. */
export const USUAL_SIZE = 12;
const SMALLEST_SIZE = 4;
const SHRINK_STEP = 0.94;
/** Several pages of print, which no box holds. */
const LONGEST_TEXT = 20_000;

/** Undefined when a letter is in no font at hand, or the text would be too small to read. */
export async function layOut(
  text: string,
  flow: Flow,
  box: Box,
  style: TextStyle,
  tools: DrawingTools,
): Promise<TextBlock | undefined> {
  const spelling = text.length > LONGEST_TEXT ? undefined : withJoinedLetters(text);
  if (spelling === undefined) {
    return undefined;
  }
  const typed = spelling.replace(/\n/g, " ");
  const line = inVisualOrder(typed);
  // Brackets are mirrored in right-to-left text.
  const typeface = await tools.typefaces.choose(style, typed + line);
  if (!typeface) {
    return undefined;
  }
  if (flow === "paragraphs") {
    return setParagraphs(spelling.trimEnd(), box, style, typeface, tools);
  }
  const letters = [...line];
  // Programs that fill forms pay no heed to MaxLen.
  if (flow === "line" || letters.length > flow.cells) {
    return setCells([line], 1, box, style, typeface);
  }
  return setCells(letters, flow.cells, box, style, typeface, 0.5);
}

function isLegible(size: number, style: TextStyle): boolean {
  return size >= Math.min(SMALLEST_SIZE, style.size || SMALLEST_SIZE);
}

/** Centres capitals in the box, but keeps descenders inside it. */
export function baselineIn(box: Box, size: number): number {
  return box[1] + Math.max(heightOf(box) / 2 - HALF_CAP_HEIGHT * size, DESCENT * size);
}

export function startOf(width: number, box: Box, alignment: number): number {
  return box[0] + (widthOf(box) - width) * alignment;
}

function setCells(
  texts: string[],
  cells: number,
  box: Box,
  style: TextStyle,
  typeface: Typeface,
  alignmentInCell = style.alignment,
): TextBlock | undefined {
  const cellWidth = widthOf(box) / cells;
  const widest = texts.reduce((most, text) => Math.max(most, typeface.widthOf(text.trimEnd())), 0);
  const size = Math.min(
    style.size || heightOf(box) / LINE_HEIGHT,
    heightOf(box),
    cellWidth / widest,
  );
  if (!isLegible(size, style)) {
    return undefined;
  }
  const firstCell = Math.floor((cells - texts.length) * style.alignment);
  const runs = texts.map((text, at) => {
    const left = box[0] + (firstCell + at) * cellWidth;
    const cell: Box = [left, box[1], left + cellWidth, box[3]];
    const x = startOf(typeface.widthOf(text.trimEnd()) * size, cell, alignmentInCell);
    return { text: text.trimEnd(), x, y: baselineIn(box, size) };
  });
  return { typeface, size, runs };
}

async function setParagraphs(
  text: string,
  box: Box,
  style: TextStyle,
  typeface: Typeface,
  { pacer }: DrawingTools,
): Promise<TextBlock | undefined> {
  const largest = Math.min(style.size || USUAL_SIZE, heightOf(box), widthOf(box));
  for (let size = largest; isLegible(size, style); size *= SHRINK_STEP) {
    const lines: string[] = [];
    for (const paragraph of text.split("\n")) {
      if (pacer.isDue) {
        await pacer.rest();
      }
      lines.push(
        ...wrap(paragraph, widthOf(box) / size, typeface).map((line) =>
          inVisualOrder(line, paragraph),
        ),
      );
    }
    // Lines close up before the letters shrink.
    const step = Math.min(LINE_HEIGHT * size, heightOf(box) / lines.length);
    if (step < size) {
      continue;
    }
    const runs = lines.map((line, at) => ({
      text: line,
      x: startOf(typeface.widthOf(line) * size, box, style.alignment),
      y: box[3] - (at + 1) * step + DESCENT * size,
    }));
    return { typeface, size, runs };
  }
  return undefined;
}

/** Breaks after spaces, and within a word only when it is longer than a line. */
function wrap(paragraph: string, room: number, typeface: Typeface): string[] {
  const lines: string[] = [];
  let line = "";
  let used = 0;
  for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
    for (const piece of typeface.widthOf(word.trimEnd()) > room ? [...word] : [word]) {
      if (line && piece.trim() && used + typeface.widthOf(piece.trimEnd()) > room) {
        lines.push(line.trimEnd());
        [line, used] = ["", 0];
      }
      line += piece;
      used += typeface.widthOf(piece);
    }
  }
  return [...lines, line.trimEnd()];
}
