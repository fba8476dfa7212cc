/** Draws text fields, combo boxes and list boxes (ISO 32000-2, 12.7.5.3 and 12.7.5.4). */
import { type PDFDict, rgb } from "@cantoo/pdf-lib";
import { type Box, heightOf, widthOf } from "@/engine/pdf/geometry";
import { holderOf, numbersAt } from "@/engine/pdf/objects";
import { inset, rectangle } from "@/engine/steps/appearances/drawing/shapes";
import {
  type Appearance,
  type DrawingTools,
  UNDRAWABLE,
} from "@/engine/steps/appearances/appearance";
import { type Flow, layOut, LINE_HEIGHT, USUAL_SIZE } from "@/engine/steps/appearances/text/layout";
import {
  type ListOption,
  optionsOf,
  hasFlag,
  inheritedNumber,
  styleOf,
  fieldValues,
} from "./entries";
import { drawDividers, drawFrame, type Frame } from "./frame";

/** Between the border and the text, in points. */
const PADDING = 2;
/** Acrobat's colour for the chosen rows of a list. */
const SELECTION = rgb(0.6, 0.757, 0.855);

export async function drawTextField(
  widget: PDFDict,
  text: string,
  tools: DrawingTools,
): Promise<Appearance> {
  const frame = drawFrame(widget);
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
  frame.drawing.write(block, style.color);
  return frame.finish();
}

export async function drawListBox(widget: PDFDict, tools: DrawingTools): Promise<Appearance> {
  const frame = drawFrame(widget);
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

/** The value decides what is chosen. I only tells apart the options that share a value. */
async function readList(
  widget: PDFDict,
  tools: DrawingTools,
): Promise<{ options: ListOption[]; chosen: number[] }> {
  const options = await optionsOf(widget, tools);
  const indices = numbersAt(holderOf(widget, "I"), "I");
  const values = (await fieldValues(widget, tools)).filter(Boolean);
  const chosen = values.flatMap((value) => {
    const indexed = indices.filter((at) => options[at]?.value === value);
    if (indexed.length > 0) {
      return indexed;
    }
    const at = options.findIndex((option) => option.value === value || option.label === value);
    // A value that is no option gets a row, so that it is not lost.
    return at < 0 ? options.push({ value, label: value }) - 1 : at;
  });
  return { options, chosen };
}

function flowOf(widget: PDFDict): Flow {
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
