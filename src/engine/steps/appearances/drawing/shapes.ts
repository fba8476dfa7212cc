/** Points and boxes, and the paths around them (ISO 32000-2, 8.5.2). */
import {
  appendBezierCurve,
  closePath,
  lineTo,
  moveTo,
  type PDFDict,
  type PDFOperator,
} from "@cantoo/pdf-lib";
import { type Box, boxAt, heightOf, widthOf } from "@/engine/pdf/geometry";

export interface Position {
  x: number;
  y: number;
}

/** A path, and points whose bounding box holds it. */
export interface Path {
  operators: PDFOperator[];
  hull: Position[];
}

/** How far along its tangent a Bézier control point lies, for a quarter of a unit circle. */
const KAPPA = 0.5523;

export function pointsOf(coordinates: number[]): Position[] {
  return coordinates.flatMap((y, at) => (at % 2 ? [{ x: coordinates[at - 1] ?? 0, y }] : []));
}

export function boxAround(points: Position[]): Box {
  if (points.length === 0) {
    return [0, 0, 0, 0];
  }
  let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) {
      left = x;
    }
    if (x > right) {
      right = x;
    }
    if (y < bottom) {
      bottom = y;
    }
    if (y > top) {
      top = y;
    }
  }
  return [left, bottom, right, top];
}

/** A rectangle entry that is missing or broken has no area. */
export function boxIn(dict: PDFDict, name: string): Box {
  return boxAt(dict, name) ?? [0, 0, 0, 0];
}

export function holds(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

/** Negative margins grow the box. It shrinks no further than to its middle. */
export function inset(box: Box, sideways: number, upright = sideways): Box {
  const dx = Math.min(sideways, widthOf(box) / 2);
  const dy = Math.min(upright, heightOf(box) / 2);
  const [left, bottom, right, top] = box;
  return [left + dx, bottom + dy, right - dx, top - dy];
}

/** Anticlockwise from the lower left. */
export function cornersOf([left, bottom, right, top]: Box): [
  Position,
  Position,
  Position,
  Position,
] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}

export function distance(from: Position, to: Position): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Places points by how far they lie from `origin` towards `target`, and to the left of that line. */
export function axesAlong(
  origin: Position,
  target: Position,
): (ahead: number, left: number) => Position {
  const angle = Math.atan2(target.y - origin.y, target.x - origin.x);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (ahead, left) => ({
    x: origin.x + ahead * cos - left * sin,
    y: origin.y + ahead * sin + left * cos,
  });
}

/** A thousandth of a point is finer than any printer, and keeps the streams short. */
export function rounded(value: number): number {
  return Math.round(value * 1000) / 1000;
}

export function polyline(points: Position[]): Path {
  const operators = points.map(({ x, y }, at) => (at ? lineTo : moveTo)(rounded(x), rounded(y)));
  return { operators, hull: points };
}

export function polygon(points: Position[]): Path {
  return { operators: [...polyline(points).operators, closePath()], hull: points };
}

export function rectangle(box: Box): Path {
  return polygon(cornersOf(box));
}

export function ellipse(box: Box): Path {
  const [left, bottom] = box;
  const x = (unit: number): number => rounded(left + (widthOf(box) * (1 + unit)) / 2);
  const y = (unit: number): number => rounded(bottom + (heightOf(box) * (1 + unit)) / 2);
  const operators = [
    moveTo(x(1), y(0)),
    appendBezierCurve(x(1), y(KAPPA), x(KAPPA), y(1), x(0), y(1)),
    appendBezierCurve(x(-KAPPA), y(1), x(-1), y(KAPPA), x(-1), y(0)),
    appendBezierCurve(x(-1), y(-KAPPA), x(-KAPPA), y(-1), x(0), y(-1)),
    appendBezierCurve(x(KAPPA), y(-1), x(1), y(-KAPPA), x(1), y(0)),
    closePath(),
  ];
  return { operators, hull: cornersOf(box) };
}
