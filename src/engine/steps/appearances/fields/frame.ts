/** Draws a widget's background and border (ISO 32000-2, 12.5.4 and 12.5.6.19). */
import { grayscale, type PDFDict } from "@cantoo/pdf-lib";
import { type Box, heightOf, widthOf } from "@/engine/pdf/geometry";
import { dictAt, nameAt, numberAt } from "@/engine/pdf/objects";
import { borderPen, colorAt, type Pen } from "@/engine/steps/appearances/drawing/pen";
import {
  boxIn,
  cornersOf,
  ellipse,
  inset,
  polygon,
  polyline,
  rectangle,
} from "@/engine/steps/appearances/drawing/shapes";
import { Drawing } from "@/engine/steps/appearances/drawing/drawing";
import type { Appearance } from "@/engine/steps/appearances/appearance";

export interface Frame {
  drawing: Drawing;
  /** The whole widget, and the part within its border, both as its text is turned. */
  outer: Box;
  inner: Box;
  pen: Pen;
  finish(): Appearance;
}

/** The greys of the upper left and the lower right edge, for a bevelled and an inset border. */
const RELIEFS = new Map<string | undefined, [number, number]>([
  ["B", [1, 0.5]],
  ["I", [0.5, 0.75]],
]);

export function drawFrame(widget: PDFDict, shape: "square" | "round" = "square"): Frame {
  const looks = dictAt(widget, "MK");
  const rect = boxIn(widget, "Rect");
  const drawing = new Drawing();
  const outer = drawing.turn(rect, numberAt(looks, "R") ?? 0);
  const pen = borderPen(widget, colorAt(looks, "BC"));
  const style = nameAt(dictAt(widget, "BS"), "S");
  const outline = shape === "round" ? circleIn : rectangle;
  const edge = inset(outer, pen.width / 2);

  drawing.fill(outline(outer), colorAt(looks, "BG"));
  drawing.draw(style === "U" ? polyline(cornersOf(edge).slice(0, 2)) : outline(edge), pen);
  let inner = inset(outer, pen.color ? pen.width : 0);
  const relief = RELIEFS.get(style);
  if (relief && pen.color && shape === "square") {
    inner = drawRelief(drawing, inner, pen.width, relief);
  }
  return { drawing, outer, inner, pen, finish: () => drawing.toAppearance(widget.context, rect) };
}

/** The lines between the cells of a comb field, which has them when it has a border. */
export function drawDividers({ drawing, outer, pen }: Frame, cells: number): void {
  // Cells under a point wide are a MaxLen that stands for "no limit".
  if (cells > Math.min(widthOf(outer), 1000)) {
    return;
  }
  const [left, bottom, , top] = outer;
  for (let cell = 1; cell < cells; cell++) {
    const x = left + (widthOf(outer) * cell) / cells;
    drawing.draw(polyline([bottom, top].map((y) => ({ x, y }))), pen);
  }
}

function circleIn(box: Box): ReturnType<typeof ellipse> {
  const diameter = Math.min(widthOf(box), heightOf(box));
  return ellipse(inset(box, (widthOf(box) - diameter) / 2, (heightOf(box) - diameter) / 2));
}

/** Returns the box that is left within. */
function drawRelief(
  drawing: Drawing,
  box: Box,
  width: number,
  [light, dark]: [number, number],
): Box {
  const within = inset(box, width);
  const [a, b, c, d] = cornersOf(box);
  const [innerA, innerB, innerC, innerD] = cornersOf(within);
  drawing.fill(polygon([a, d, c, innerC, innerD, innerA]), grayscale(light));
  drawing.fill(polygon([a, b, c, innerC, innerB, innerA]), grayscale(dark));
  return within;
}
