/** Draws text fields, combo boxes and list boxes (ISO 32000-2, 12.7.5.3 and 12.7.5.4). */
import { type PDFDict, rgb } from "@cantoo/pdf-lib";
import { holderOf, numbersAt } from "@/engine/pdf/objects";
import { type Bounds, inset, rectangle } from "@/engine/steps/appearances/drawing/shapes";
import { type Appearance, type Studio, UNDRAWABLE } from "@/engine/steps/appearances/studio";
import { type Flow, layOut, LINE_HEIGHT, USUAL_SIZE } from "@/engine/steps/appearances/text/layout";
import { type Choice, choicesOf, hasFlag, inheritedNumber, styleOf, fieldValues } from "./field";
import { drawDividers, drawFrame, type Frame } from "./frame";

/** Between the border and the text, in points. */
const PADDING = 2;
/** Acrobat's colour for the chosen rows of a list. */
const SELECTION = rgb(0.6, 0.757, 0.855);

export async function drawTextField(
  widget: PDFDict,
  text: string,
  studio: Studio,
): Promise<Appearance> {
  const frame = drawFrame(widget);
  const flow = flowOf(widget);
  if (typeof flow === "object") drawDividers(frame, flow.cells);
  if (!text.trim()) return frame.finish();
  const style = styleOf(widget, studio);
  const block = await layOut(text, flow, textBox(frame, flow), style, studio);
  if (!block) return UNDRAWABLE;
  frame.sketch.write(block, style.color);
  return frame.finish();
}

export async function drawListBox(widget: PDFDict, studio: Studio): Promise<Appearance> {
  const frame = drawFrame(widget);
  const { inner, sketch } = frame;
  const style = styleOf(widget, studio);
  const { choices, chosen } = await readList(widget, studio);
  const size = style.size || USUAL_SIZE;

  // The list scrolls to its chosen rows, and closes up when they are too far apart to show at once.
  const [firstChosen, lastChosen] = [Math.min(...chosen), Math.max(...chosen)];
  const fitting = Math.floor(inner.height / (size * LINE_HEIGHT));
  const rows = Math.max(1, fitting, lastChosen - firstChosen + 1);
  const height = Math.min(size * LINE_HEIGHT, inner.height / rows);
  const scrolledTo = Math.floor(inheritedNumber(widget, "TI") ?? 0);
  const top = Math.min(Math.max(0, scrolledTo, lastChosen - rows + 1), firstChosen);

  for (const [at, { label }] of choices.slice(top, top + rows).entries()) {
    const row = { ...inner, y: inner.y + inner.height - (at + 1) * height, height };
    const block = await layOut(label, "line", inset(row, PADDING, 0), { ...style, size }, studio);
    if (!block) return UNDRAWABLE;
    if (chosen.includes(top + at)) sketch.fill(rectangle(row), SELECTION);
    sketch.write(block, style.color);
  }
  return frame.finish();
}

/** The value decides what is chosen. I only tells apart the options that share a value. */
async function readList(
  widget: PDFDict,
  studio: Studio,
): Promise<{ choices: Choice[]; chosen: number[] }> {
  const choices = await choicesOf(widget, studio);
  const indices = numbersAt(holderOf(widget, "I"), "I");
  const values = (await fieldValues(widget, studio)).filter(Boolean);
  const chosen = values.flatMap((value) => {
    const indexed = indices.filter((at) => choices[at]?.value === value);
    if (indexed.length > 0) return indexed;
    const at = choices.findIndex((choice) => choice.value === value || choice.label === value);
    // A value that is no option gets a row, so that it is not lost.
    return at < 0 ? choices.push({ value, label: value }) - 1 : at;
  });
  return { choices, chosen };
}

function flowOf(widget: PDFDict): Flow {
  if (hasFlag(widget, "multiline")) return "paragraphs";
  const cells = Math.floor(inheritedNumber(widget, "MaxLen") ?? 0);
  return hasFlag(widget, "comb") && cells > 0 ? { cells } : "line";
}

function textBox({ outer, inner }: Frame, flow: Flow): Bounds {
  if (typeof flow === "object") return { ...inner, x: outer.x, width: outer.width };
  // A box for one letter, or for one line, has no room to spare.
  const sideways = Math.min(PADDING, inner.width / 10);
  const isTall = flow === "paragraphs" && inner.height > 2 * USUAL_SIZE;
  return inset(inner, sideways, isTall ? PADDING / 2 : 0);
}
