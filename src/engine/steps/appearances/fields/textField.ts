/** Draws text fields, combo boxes and list boxes (ISO 32000-2, 12.7.5.3 and 12.7.5.4). */
import { rgb } from "@cantoo/pdf-lib";
import { type Box, heightOf, widthOf } from "@/engine/pdf/geometry";
import type { Widget } from "@/engine/pdf/fields";
import type { Formatted } from "@/engine/steps/appearances/formats/numbers";
import { inset, rectangle } from "@/engine/steps/appearances/drawing/shapes";
import {
  type Appearance,
  type DrawingTools,
  UNDRAWABLE,
  withChange,
} from "@/engine/steps/appearances/appearance";
import { type Flow, layOut, LINE_HEIGHT, USUAL_SIZE } from "@/engine/steps/appearances/text/layout";
import { hasFlag, inheritedNumber, readList, styleOf } from "./entries";
import { drawDividers, drawFrame, type Frame } from "./frame";

/** Between the border and the text, in points. */
const PADDING = 2;
/** Acrobat's colour for the chosen rows of a list. */
const SELECTION = rgb(0.6, 0.757, 0.855);
const NEGATIVE = rgb(1, 0, 0);
/** Type that keeps more of its size than this looks the same. */
const NOTICEABLY = 0.95;

export async function drawTextField(
  widget: Widget,
  { text, isRed }: Formatted,
  tools: DrawingTools,
): Promise<Appearance> {
  const frame = drawFrame(widget.dict);
  const flow = flowOf(widget);
  if (typeof flow === "object") {
    drawDividers(frame, flow.cells);
  }
  if (!text.trim()) {
    return frame.finish();
  }
  const style = styleOf(widget, tools);
  const block = await layOut(text, flow, textBox(frame, flow), style, tools);
  if (!block) {
    return UNDRAWABLE;
  }
  frame.drawing.write(block, isRed ? NEGATIVE : style.color);
  const isShrunk = block.size < NOTICEABLY * Math.min(style.size, heightOf(frame.inner));
  return isShrunk ? withChange(frame.finish(), "shrunk") : frame.finish();
}

export async function drawListBox(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  const frame = drawFrame(widget.dict);
  const { inner, drawing } = frame;
  const style = styleOf(widget, tools);
  const { options, chosen } = await readList(widget, tools);
  const size = style.size || USUAL_SIZE;

  // The list scrolls to its chosen rows, and closes up when they are too far apart to show at once.
  const [firstChosen, lastChosen] = [Math.min(...chosen), Math.max(...chosen)];
  const fitting = Math.floor(heightOf(inner) / (size * LINE_HEIGHT));
  const rows = Math.max(1, fitting, lastChosen - firstChosen + 1);
  const height = Math.min(size * LINE_HEIGHT, heightOf(inner) / rows);
  const scrolledTo = Math.floor(inheritedNumber(widget, "TI") ?? 0);
  const top = Math.min(Math.max(0, scrolledTo, lastChosen - rows + 1), firstChosen);

  for (const [at, { label }] of options.slice(top, top + rows).entries()) {
    const rowTop = inner[3] - at * height;
    const row: Box = [inner[0], rowTop - height, inner[2], rowTop];
    const block = await layOut(label, "line", inset(row, PADDING, 0), { ...style, size }, tools);
    if (!block) {
      return UNDRAWABLE;
    }
    if (chosen.includes(top + at)) {
      drawing.fill(rectangle(row), SELECTION);
    }
    drawing.write(block, style.color);
  }
  return frame.finish();
}

function flowOf(widget: Widget): Flow {
  if (hasFlag(widget, "multiline")) {
    return "paragraphs";
  }
  const cells = Math.floor(inheritedNumber(widget, "MaxLen") ?? 0);
  return hasFlag(widget, "comb") && cells > 0 ? { cells } : "line";
}

function textBox({ outer, inner }: Frame, flow: Flow): Box {
  if (typeof flow === "object") {
    return [outer[0], inner[1], outer[2], inner[3]];
  }
  // A box for one letter, or for one line, has no room to spare.
  const sideways = Math.min(PADDING, widthOf(inner) / 10);
  const isTall = flow === "paragraphs" && heightOf(inner) > 2 * USUAL_SIZE;
  return inset(inner, sideways, isTall ? PADDING / 2 : 0);
}
