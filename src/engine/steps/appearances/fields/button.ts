/** Draws check boxes, radio buttons and push buttons (ISO 32000-2, 12.7.5.2). */
import { StandardFonts } from "@cantoo/pdf-lib";
import { heightOf, widthOf } from "@/engine/pdf/geometry";
import type { Widget } from "@/engine/pdf/fields";
import { dictAt, textAt, valueAt } from "@/engine/pdf/objects";
import {
  type Appearance,
  type DrawingTools,
  UNDRAWABLE,
} from "@/engine/steps/appearances/appearance";
import { baselineIn, layOut, startOf } from "@/engine/steps/appearances/text/layout";
import { printable } from "@/engine/steps/appearances/text/plainText";
import { hasFlag, styleOf } from "./entries";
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

export function drawToggle(widget: Widget, isOn: boolean, tools: DrawingTools): Appearance {
  const isRadio = hasFlag(widget, "radio");
  const mark = MARKS.get(textAt(dictAt(widget.dict, "MK"), "CA") ?? "") ?? (isRadio ? DOT : TICK);
  const frame = drawFrame(widget.dict, isRadio && mark === DOT ? "round" : "square");
  if (!isOn) {
    return frame.finish();
  }

  const { inner } = frame;
  const style = styleOf(widget, tools);
  const typeface = tools.typefaces.standard(StandardFonts.ZapfDingbats);
  const room = Math.min(widthOf(inner), heightOf(inner));
  const size = Math.min(style.size || room * (mark === DOT ? 0.7 : 0.9), room);
  const x = startOf(typeface.widthOf(mark) * size, inner, 0.5);
  const runs = [{ text: mark, x, y: baselineIn(inner, size) }];
  frame.drawing.write({ typeface, size, runs }, style.color);
  return frame.finish();
}

export async function drawPushButton(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  const looks = dictAt(widget.dict, "MK");
  if (valueAt(looks, "I")) {
    return UNDRAWABLE;
  }
  const frame = drawFrame(widget.dict);
  const caption = printable(textAt(looks, "CA") ?? "");
  if (!caption.trim()) {
    return frame.finish();
  }
  const style = { ...styleOf(widget, tools), alignment: 0.5 };
  const block = await layOut(caption, "line", frame.inner, style, tools);
  if (!block) {
    return UNDRAWABLE;
  }
  frame.drawing.write(block, style.color);
  return frame.finish();
}
