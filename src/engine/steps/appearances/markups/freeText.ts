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
import type { Sketch } from "@/engine/steps/appearances/drawing/sketch";
import type { Studio } from "@/engine/steps/appearances/studio";
import { layOut } from "@/engine/steps/appearances/text/layout";
import { plainTextOf, withoutMarkup } from "@/engine/steps/appearances/text/plainText";
import { readStyle, withCss } from "@/engine/steps/appearances/text/style";
import { innerRect } from "./figures";
import { drawEndedLine } from "./lineEndings";

/** C is the box's fill. The border takes DA's colour, and so does the text unless DS names one. */
export async function drawFreeText(
  markup: PDFDict,
  sketch: Sketch,
  studio: Studio,
): Promise<"undrawable" | undefined> {
  const resources = dictAt(studio.acroForm, "DR");
  const plainStyle = readStyle(textAt(markup, "DA"), numberAt(markup, "Q"), resources);
  const pen = borderPen(markup, plainStyle.color);
  const box = innerRect(markup);
  const background = colorAt(markup, "C");
  const callout = pointsOf(numbersAt(markup, "CL"));
  // A callout's line shows even when its box has no border.
  const calloutPen = { ...pen, width: pen.width || 1 };
  drawEndedLine(
    sketch,
    callout,
    itemsAt(markup, "LE").slice(0, 1).map(asName),
    calloutPen,
    background,
  );
  sketch.draw(rectangle(inset(box, pen.width / 2)), pen, background);

  const text =
    (await plainTextOf(valueAt(markup, "Contents"), studio)) ||
    withoutMarkup(await plainTextOf(valueAt(markup, "RC"), studio));
  if (!text.trim()) return undefined;
  const style = withCss(plainStyle, textAt(markup, "DS"));
  // Rotate is Acrobat's own entry, which keeps text upright on a rotated page.
  const turned = sketch.turn(box, numberAt(markup, "Rotate") ?? 0);
  const block = await layOut(text, "paragraphs", inset(turned, 2 * pen.width), style, studio);
  if (!block) return "undrawable";
  sketch.write(block, style.color);
  return undefined;
}
