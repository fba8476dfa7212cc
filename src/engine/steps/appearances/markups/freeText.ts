/** Draws text that is typed onto the page, with its box and callout (ISO 32000-2, 12.5.6.6). */
import type { PDFDict } from "@cantoo/pdf-lib";
import {
  asName,
  dictAt,
  itemsAt,
  numberAt,
  numbersAt,
  textAt,
  valueAt,
} from "@/engine/pdf/objects";
import { borderPen, colorAt } from "@/engine/steps/appearances/drawing/pen";
import { inset, pointsOf, rectangle } from "@/engine/steps/appearances/drawing/shapes";
import type { Drawing } from "@/engine/steps/appearances/drawing/drawing";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { layOut } from "@/engine/steps/appearances/text/layout";
import { plainTextOf, withoutMarkup } from "@/engine/steps/appearances/text/plainText";
import { readStyle, withCss } from "@/engine/steps/appearances/text/style";
import { innerRect } from "./figures";
import { drawEndedLine } from "./lineEndings";

/** C is the box's fill. The border takes DA's colour, and so does the text unless DS names one. */
export async function drawFreeText(
  markup: PDFDict,
  drawing: Drawing,
  tools: DrawingTools,
): Promise<"undrawable" | undefined> {
  const resources = dictAt(tools.acroForm, "DR");
  const plainStyle = readStyle(textAt(markup, "DA"), numberAt(markup, "Q"), resources);
  const pen = borderPen(markup, plainStyle.color);
  const box = innerRect(markup);
  const background = colorAt(markup, "C");
  const callout = pointsOf(numbersAt(markup, "CL"));
  // A callout's line shows even when its box has no border.
  const calloutPen = { ...pen, width: pen.width || 1 };
  drawEndedLine(
    drawing,
    callout,
    itemsAt(markup, "LE").slice(0, 1).map(asName),
    calloutPen,
    background,
  );
  drawing.draw(rectangle(inset(box, pen.width / 2)), pen, background);

  const text =
    (await plainTextOf(valueAt(markup, "Contents"), tools)) ||
    withoutMarkup(await plainTextOf(valueAt(markup, "RC"), tools));
  if (!text.trim()) {
    return undefined;
  }
  const style = withCss(plainStyle, textAt(markup, "DS"));
  // Rotate is Acrobat's own entry, which keeps text upright on a rotated page.
  const turned = drawing.turn(box, numberAt(markup, "Rotate") ?? 0);
  const block = await layOut(text, "paragraphs", inset(turned, 2 * pen.width), style, tools);
  if (!block) {
    return "undrawable";
  }
  drawing.write(block, style.color);
  return undefined;
}
