/** Draws lines, squares, circles, polygons and ink (ISO 32000-2, 12.5.6.7 to 12.5.6.9, 12.5.6.13). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { type Box, isEmpty } from "@/engine/pdf/geometry";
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
  boxIn,
  distance,
  ellipse,
  inset,
  type Path,
  type Position,
  pointsOf,
  polygon,
  polyline,
  rectangle,
} from "@/engine/steps/appearances/drawing/shapes";
import type { Drawing } from "@/engine/steps/appearances/drawing/drawing";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { drawEndedLine } from "./lineEndings";

export function drawSquare(markup: PDFDict, drawing: Drawing): void {
  drawWithinRect(markup, drawing, rectangle);
}

export function drawCircle(markup: PDFDict, drawing: Drawing): void {
  drawWithinRect(markup, drawing, ellipse);
}

export function drawPolygon(markup: PDFDict, drawing: Drawing): void {
  const path = polygon(pointsOf(numbersAt(markup, "Vertices")));
  drawing.draw(path, { ...penOf(markup), isRound: true }, colorAt(markup, "IC"));
}

export function drawPolyLine(markup: PDFDict, drawing: Drawing): void {
  drawWithEndings(markup, drawing, pointsOf(numbersAt(markup, "Vertices")));
}

/** A dimension line is set off from the points that it measures, and leader lines lead to it. */
export function drawLine(markup: PDFDict, drawing: Drawing): void {
  const [start, end] = pointsOf(numbersAt(markup, "L"));
  if (!start || !end) {
    return;
  }
  const place = axesAlong(start, end);
  const ends = [0, distance(start, end)];
  const leader = numberAt(markup, "LL") ?? 0;
  const gap = Math.sign(leader) * (numberAt(markup, "LLO") ?? 0);
  const overshoot = Math.sign(leader) * (numberAt(markup, "LLE") ?? 0);
  drawWithEndings(
    markup,
    drawing,
    ends.map((along) => place(along, gap + leader)),
  );
  if (leader === 0) {
    return;
  }
  for (const along of ends) {
    drawing.draw(
      polyline([place(along, gap), place(along, gap + leader + overshoot)]),
      penOf(markup),
    );
  }
}

export async function drawInk(
  markup: PDFDict,
  drawing: Drawing,
  { pacer }: DrawingTools,
): Promise<void> {
  const pen = { ...penOf(markup), isRound: true };
  for (const stroke of itemsAt(markup, "InkList")) {
    if (pacer.isDue) {
      await pacer.rest();
    }
    const points = pointsOf(numbersIn(stroke));
    // A tap of the pen is one point, and shows as a dot.
    drawing.draw(polyline(points.length === 1 ? [...points, ...points] : points), pen);
  }
}

/** The Rect less the margins in RD, which leave room for a callout or a border effect. */
export function innerRect(markup: PDFDict): Box {
  const rect = boxIn(markup, "Rect");
  // The standard says left, top, right, bottom, but PDFBox and others use the order of a Rect.
  const [left = 0, bottom = 0, right = 0, top = 0] = numbersAt(markup, "RD");
  const inner: Box = [rect[0] + left, rect[1] + bottom, rect[2] - right, rect[3] - top];
  return isEmpty(inner) ? rect : inner;
}

function penOf(markup: PDFDict): Pen {
  return borderPen(markup, colorAt(markup, "C", BLACK));
}

function drawWithinRect(markup: PDFDict, drawing: Drawing, outline: (box: Box) => Path): void {
  const [box, pen] = [innerRect(markup), penOf(markup)];
  if (!isEmpty(box)) {
    drawing.draw(outline(inset(box, pen.width / 2)), pen, colorAt(markup, "IC"));
  }
}

function drawWithEndings(markup: PDFDict, drawing: Drawing, points: Position[]): void {
  const endings = itemsAt(markup, "LE").map(asName);
  drawEndedLine(drawing, points, endings, penOf(markup), colorAt(markup, "IC"));
}
