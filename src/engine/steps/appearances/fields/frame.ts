/** Draws a widget's background and border (ISO 32000-2, 12.5.4 and 12.5.6.19). */
import { grayscale, type PDFDict } from "@cantoo/pdf-lib";
import { dictAt, nameAt, numberAt } from "@/engine/pdf/objects";
import { borderPen, colorAt, type Pen } from "@/engine/steps/appearances/drawing/pen";
import {
  type Bounds,
  boundsAt,
  cornersOf,
  ellipse,
  inset,
  polygon,
  polyline,
  rectangle,
} from "@/engine/steps/appearances/drawing/shapes";
import { Sketch } from "@/engine/steps/appearances/drawing/sketch";
import type { Appearance } from "@/engine/steps/appearances/studio";

export interface Frame {
  sketch: Sketch;
  /** The whole widget, and the part within its border, both as its text is turned. */
  outer: Bounds;
  inner: Bounds;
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
  const rect = boundsAt(widget, "Rect");
  const sketch = new Sketch();
  const outer = sketch.turn(rect, numberAt(looks, "R") ?? 0);
  const pen = borderPen(widget, colorAt(looks, "BC"));
  const style = nameAt(dictAt(widget, "BS"), "S");
  const outline = shape === "round" ? circleIn : rectangle;
  const edge = inset(outer, pen.width / 2);

  sketch.fill(outline(outer), colorAt(looks, "BG"));
  sketch.draw(style === "U" ? polyline(cornersOf(edge).slice(0, 2)) : outline(edge), pen);
  let inner = inset(outer, pen.color ? pen.width : 0);
  const relief = RELIEFS.get(style);
  if (relief && pen.color && shape === "square")
    inner = drawRelief(sketch, inner, pen.width, relief);
  return { sketch, outer, inner, pen, finish: () => sketch.toAppearance(widget.context, rect) };
}

/** The lines between the cells of a comb field, which has them when it has a border. */
export function drawDividers({ sketch, outer, pen }: Frame, cells: number): void {
  // Cells under a point wide are a MaxLen that stands for "no limit".
  if (cells > Math.min(outer.width, 1000)) return;
  for (let cell = 1; cell < cells; cell++) {
    const x = outer.x + (outer.width * cell) / cells;
    sketch.draw(polyline([outer.y, outer.y + outer.height].map((y) => ({ x, y }))), pen);
  }
}

function circleIn(box: Bounds): ReturnType<typeof ellipse> {
  const diameter = Math.min(box.width, box.height);
  return ellipse(inset(box, (box.width - diameter) / 2, (box.height - diameter) / 2));
}

/** Returns the box that is left within. */
function drawRelief(
  sketch: Sketch,
  box: Bounds,
  width: number,
  [light, dark]: [number, number],
): Bounds {
  const within = inset(box, width);
  const [a, b, c, d] = cornersOf(box);
  const [innerA, innerB, innerC, innerD] = cornersOf(within);
  sketch.fill(polygon([a, d, c, innerC, innerD, innerA]), grayscale(light));
  sketch.fill(polygon([a, b, c, innerC, innerB, innerA]), grayscale(dark));
  return within;
}
