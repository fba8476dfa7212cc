/** Draws lines, squares, circles, polygons and ink (ISO 32000-2, 12.5.6.7 to 12.5.6.9, 12.5.6.13). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { asName, itemsAt, numberAt, numbersAt } from "@/engine/pdf/objects";
import {
  BLACK,
  borderPen,
  colorAt,
  numbersIn,
  type Pen,
} from "@/engine/steps/appearances/drawing/pen";
import {
  axesAlong,
  type Bounds,
  boundsAt,
  distance,
  ellipse,
  hasArea,
  inset,
  type Path,
  type Point,
  pointsOf,
  polygon,
  polyline,
  rectangle,
} from "@/engine/steps/appearances/drawing/shapes";
import type { Sketch } from "@/engine/steps/appearances/drawing/sketch";
import type { Studio } from "@/engine/steps/appearances/studio";
import { drawEndedLine } from "./lineEndings";

export function drawSquare(markup: PDFDict, sketch: Sketch): void {
  drawWithinRect(markup, sketch, rectangle);
}

export function drawCircle(markup: PDFDict, sketch: Sketch): void {
  drawWithinRect(markup, sketch, ellipse);
}

export function drawPolygon(markup: PDFDict, sketch: Sketch): void {
  const path = polygon(pointsOf(numbersAt(markup, "Vertices")));
  sketch.draw(path, { ...penOf(markup), isRound: true }, colorAt(markup, "IC"));
}

export function drawPolyLine(markup: PDFDict, sketch: Sketch): void {
  drawWithEndings(markup, sketch, pointsOf(numbersAt(markup, "Vertices")));
}

/** A dimension line is set off from the points that it measures, and leader lines lead to it. */
export function drawLine(markup: PDFDict, sketch: Sketch): void {
  const [start, end] = pointsOf(numbersAt(markup, "L"));
  if (!start || !end) return;
  const place = axesAlong(start, end);
  const ends = [0, distance(start, end)];
  const leader = numberAt(markup, "LL") ?? 0;
  const gap = Math.sign(leader) * (numberAt(markup, "LLO") ?? 0);
  const overshoot = Math.sign(leader) * (numberAt(markup, "LLE") ?? 0);
  drawWithEndings(
    markup,
    sketch,
    ends.map((along) => place(along, gap + leader)),
  );
  if (leader === 0) return;
  for (const along of ends) {
    sketch.draw(
      polyline([place(along, gap), place(along, gap + leader + overshoot)]),
      penOf(markup),
    );
  }
}

export async function drawInk(markup: PDFDict, sketch: Sketch, { pacer }: Studio): Promise<void> {
  const pen = { ...penOf(markup), isRound: true };
  for (const stroke of itemsAt(markup, "InkList")) {
    if (pacer.isDue) await pacer.rest();
    const points = pointsOf(numbersIn(stroke));
    // A tap of the pen is one point, and shows as a dot.
    sketch.draw(polyline(points.length === 1 ? [...points, ...points] : points), pen);
  }
}

/** The Rect less the margins in RD, which leave room for a callout or a border effect. */
export function innerRect(markup: PDFDict): Bounds {
  const rect = boundsAt(markup, "Rect");
  // The standard says left, top, right, bottom, but PDFBox and others use the order of a Rect.
  const [left = 0, bottom = 0, right = 0, top = 0] = numbersAt(markup, "RD");
  const inner = {
    x: rect.x + left,
    y: rect.y + bottom,
    width: rect.width - left - right,
    height: rect.height - bottom - top,
  };
  return hasArea(inner) ? inner : rect;
}

function penOf(markup: PDFDict): Pen {
  return borderPen(markup, colorAt(markup, "C", BLACK));
}

function drawWithinRect(markup: PDFDict, sketch: Sketch, outline: (box: Bounds) => Path): void {
  const [box, pen] = [innerRect(markup), penOf(markup)];
  if (hasArea(box)) sketch.draw(outline(inset(box, pen.width / 2)), pen, colorAt(markup, "IC"));
}

function drawWithEndings(markup: PDFDict, sketch: Sketch, points: Point[]): void {
  const endings = itemsAt(markup, "LE").map(asName);
  drawEndedLine(sketch, points, endings, penOf(markup), colorAt(markup, "IC"));
}
