/** Draws a line with the arrowheads and other endings of table 179 (ISO 32000-2, 12.5.6.7). */
import type { Color } from "@cantoo/pdf-lib";
import type { Pen } from "@/engine/steps/appearances/drawing/pen";
import {
  axesAlong,
  distance,
  ellipse,
  inset,
  type Path,
  type Position,
  pointsOf,
  polygon,
  polyline,
} from "@/engine/steps/appearances/drawing/shapes";
import type { Drawing } from "@/engine/steps/appearances/drawing/drawing";

/**
 * Each outline is pairs of how far a corner lies from the tip back along the line, and to its side,
 * in units of the ending's size.
 */
const OPEN_ENDINGS = new Map([
  ["OpenArrow", [1, 0.5, 0, 0, 1, -0.5]],
  ["ROpenArrow", [-1, 0.5, 0, 0, -1, -0.5]],
  ["Butt", [0, 0.5, 0, -0.5]],
  ["Slash", [0.25, 0.43, -0.25, -0.43]],
]);
const CLOSED_ENDINGS = new Map([
  ["ClosedArrow", [1, 0.5, 0, 0, 1, -0.5]],
  ["RClosedArrow", [-1, 0.5, 0, 0, -1, -0.5]],
  ["Square", [0.5, 0.5, -0.5, 0.5, -0.5, -0.5, 0.5, -0.5]],
  ["Diamond", [0.5, 0, 0, 0.5, -0.5, 0, 0, -0.5]],
]);
const SIZE_PER_WIDTH = 6;

export function drawEndedLine(
  drawing: Drawing,
  points: Position[],
  [startEnding, endEnding]: (string | undefined)[],
  pen: Pen,
  interior: Color | undefined,
): void {
  const roundPen = { ...pen, isRound: true };
  drawing.draw(polyline(points), roundPen);
  const ends = [
    { name: startEnding, fromTip: points },
    { name: endEnding, fromTip: [...points].reverse() },
  ];
  for (const { name = "None", fromTip } of ends) {
    const [tip] = fromTip;
    const behind = tip && fromTip.find((point) => distance(tip, point) > 0);
    if (!tip || !behind) {
      continue;
    }
    const path = endingAt(name, tip, behind, SIZE_PER_WIDTH * Math.max(1, pen.width));
    if (!path) {
      continue;
    }
    drawing.draw(
      path,
      { ...roundPen, dashes: undefined },
      OPEN_ENDINGS.has(name) ? undefined : interior,
    );
  }
}

function endingAt(name: string, tip: Position, behind: Position, size: number): Path | undefined {
  if (name === "Circle") {
    return ellipse(inset([tip.x, tip.y, tip.x, tip.y], -size / 2));
  }
  const outline = OPEN_ENDINGS.get(name) ?? CLOSED_ENDINGS.get(name);
  if (!outline) {
    return undefined;
  }
  const place = axesAlong(tip, behind);
  const corners = pointsOf(outline).map(({ x, y }) => place(x * size, y * size));
  return OPEN_ENDINGS.has(name) ? polyline(corners) : polygon(corners);
}
