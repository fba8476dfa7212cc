/** Draws highlights, underlines, squiggles and strike-outs (ISO 32000-2, 12.5.6.10). */
import { BlendMode, type PDFDict, rgb } from "@cantoo/pdf-lib";
import { numbersAt } from "@/engine/pdf/objects";
import { BLACK, colorAt } from "@/engine/steps/appearances/drawing/pen";
import {
  boxIn,
  cornersOf,
  distance,
  type Position,
  pointsOf,
  polygon,
  polyline,
} from "@/engine/steps/appearances/drawing/shapes";
import type { Drawing } from "@/engine/steps/appearances/drawing/drawing";

/** Anticlockwise from the lower left, as the text reads. */
type Quad = [Position, Position, Position, Position];

const YELLOW = rgb(1, 1, 0);
/** In units of the marked line's height. */
const THICKNESS = 1 / 14;
const WAVE = 1 / 7;
const MOST_WAVES = 1000;

export function drawHighlight(markup: PDFDict, drawing: Drawing): void {
  drawing.blendMode = BlendMode.Multiply;
  const color = colorAt(markup, "C", YELLOW);
  for (const quad of quadsOf(markup)) {
    drawing.fill(polygon(quad), color);
  }
}

export function drawUnderline(markup: PDFDict, drawing: Drawing): void {
  drawAlongText(markup, drawing, () => [THICKNESS, THICKNESS]);
}

export function drawStrikeOut(markup: PDFDict, drawing: Drawing): void {
  drawAlongText(markup, drawing, () => [0.45, 0.45]);
}

export function drawSquiggly(markup: PDFDict, drawing: Drawing): void {
  drawAlongText(markup, drawing, (length) => {
    const turns = Math.min(MOST_WAVES, Math.ceil(length / WAVE));
    return Array.from({ length: turns + 1 }, (_, turn) => THICKNESS / 2 + (turn % 2) * WAVE);
  });
}

/** `levelsFor` takes a line's length and gives evenly spaced levels, all in units of its height. */
function drawAlongText(
  markup: PDFDict,
  drawing: Drawing,
  levelsFor: (length: number) => number[],
): void {
  const color = colorAt(markup, "C", BLACK);
  for (const [start, end, , top] of quadsOf(markup)) {
    const [length, height] = [distance(start, end), distance(start, top)];
    if (length === 0 || height === 0) {
      continue;
    }
    const points = levelsFor(length / height).map((level, at, { length: count }) => {
      const along = at / (count - 1);
      return {
        x: start.x + (end.x - start.x) * along + (top.x - start.x) * level,
        y: start.y + (end.y - start.y) * along + (top.y - start.y) * level,
      };
    });
    drawing.draw(polyline(points), { color, width: height * THICKNESS });
  }
}

function quadsOf(markup: PDFDict): Quad[] {
  const points = pointsOf(numbersAt(markup, "QuadPoints"));
  const quads: Quad[] = [];
  for (let at = 0; at + 4 <= points.length; at += 4) {
    quads.push(inOrder(points.slice(at, at + 4) as Quad));
  }
  return quads.length > 0 ? quads : [cornersOf(boxIn(markup, "Rect"))];
}

/**
 * The standard lists the corners around the quadrilateral, the lower edge first. Acrobat, and so
 * nearly every file, lists them in a Z from the upper left. The second edge's direction tells which.
 */
function inOrder([first, second, third, fourth]: Quad): Quad {
  const isZ =
    (second.x - first.x) * (fourth.x - third.x) + (second.y - first.y) * (fourth.y - third.y) > 0;
  return isZ ? [third, fourth, second, first] : [first, second, third, fourth];
}
