/** Draws check boxes, radio buttons and push buttons (ISO 32000-2, 12.7.5.2). */
import { type PDFDict, StandardFonts } from "@cantoo/pdf-lib";
import { dictAt, textAt, valueAt } from "@/engine/pdf/objects";
import { type Appearance, type Studio, UNDRAWABLE } from "@/engine/steps/appearances/studio";
import { baselineIn, layOut, startOf } from "@/engine/steps/appearances/text/layout";
import { printable } from "@/engine/steps/appearances/text/plainText";
import { hasFlag, styleOf } from "./field";
import { drawFrame } from "./frame";

/** The captions that Acrobat offers are codes in ZapfDingbats. */
const MARKS = new Map(
  Object.entries({
    "4": "✔",
    l: "●",
    "8": "✘",
    u: "◆",
    n: "■",
    H: "★",
    "5": "✕",
    "6": "✖",
    "3": "✓",
    "7": "✗",
  }),
);
const DOT = "●";
const TICK = "✔";

export function drawToggle(widget: PDFDict, isOn: boolean, studio: Studio): Appearance {
  const isRadio = hasFlag(widget, "radio");
  const mark = MARKS.get(textAt(dictAt(widget, "MK"), "CA") ?? "") ?? (isRadio ? DOT : TICK);
  const frame = drawFrame(widget, isRadio && mark === DOT ? "round" : "square");
  if (!isOn) return frame.finish();

  const { inner } = frame;
  const style = styleOf(widget, studio);
  const typeface = studio.typefaces.standard(StandardFonts.ZapfDingbats);
  const room = Math.min(inner.width, inner.height);
  const size = Math.min(style.size || room * (mark === DOT ? 0.7 : 0.9), room);
  const x = startOf(typeface.widthOf(mark) * size, inner, 0.5);
  const runs = [{ text: mark, x, y: baselineIn(inner, size) }];
  frame.sketch.write({ typeface, size, runs }, style.color);
  return frame.finish();
}

export async function drawPushButton(widget: PDFDict, studio: Studio): Promise<Appearance> {
  const looks = dictAt(widget, "MK");
  if (valueAt(looks, "I")) return UNDRAWABLE;
  const frame = drawFrame(widget);
  const caption = printable(textAt(looks, "CA") ?? "");
  if (!caption.trim()) return frame.finish();
  const style = { ...styleOf(widget, studio), alignment: 0.5 };
  const block = await layOut(caption, "line", frame.inner, style, studio);
  if (!block) return UNDRAWABLE;
  frame.sketch.write(block, style.color);
  return frame.finish();
}
