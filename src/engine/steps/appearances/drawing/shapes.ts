/** Points and boxes, and the paths around them (ISO 32000-2, 8.5.2). */
import {
  appendBezierCurve,
  closePath,
  lineTo,
  moveTo,
  type PDFDict,
  type PDFOperator,
} from "@cantoo/pdf-lib";
import { boxAt } from "@/engine/pdf/geometry";

export interface Point {
  x: number;
  y: number;
}

/** A box by its lower left corner and its size, which suits layout better than two corners. */
export interface Bounds extends Point {
  width: number;
  height: number;
}

/** A path, and points whose bounding box holds it. */
export interface Path {
  operators: PDFOperator[];
  hull: Point[];
}

/** How far along its tangent a Bézier control point lies, for a quarter of a unit circle. */
const KAPPA = 0.5523;

export function pointsOf(coordinates: number[]): Point[] {
  return coordinates.flatMap((y, at) => (at % 2 ? [{ x: coordinates[at - 1] ?? 0, y }] : []));
}

export function boundsOf(points: Point[]): Bounds {
  if (points.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < bottom) bottom = y;
    if (y > top) top = y;
  }
  return { x: left, y: bottom, width: right - left, height: top - bottom };
}

/** A rectangle entry that is missing or broken has no area. */
export function boundsAt(dict: PDFDict, name: string): Bounds {
  return boundsOf(pointsOf(boxAt(dict, name) ?? []));
}

export function hasArea({ width, height }: Bounds): boolean {
  return width > 0 && height > 0;
}

/** Negative margins grow the box. It shrinks no further than to its middle. */
export function inset(box: Bounds, sideways: number, upright = sideways): Bounds {
  const dx = Math.min(sideways, box.width / 2);
  const dy = Math.min(upright, box.height / 2);
  return { x: box.x + dx, y: box.y + dy, width: box.width - 2 * dx, height: box.height - 2 * dy };
}

/** Anticlockwise from the lower left. */
export function cornersOf({ x, y, width, height }: Bounds): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Places points by how far they lie from `origin` towards `target`, and to the left of that line. */
export function axesAlong(origin: Point, target: Point): (ahead: number, left: number) => Point {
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

export function polyline(points: Point[]): Path {
  const operators = points.map(({ x, y }, at) => (at ? lineTo : moveTo)(rounded(x), rounded(y)));
  return { operators, hull: points };
}

export function polygon(points: Point[]): Path {
  return { operators: [...polyline(points).operators, closePath()], hull: points };
}

export function rectangle(box: Bounds): Path {
  return polygon(cornersOf(box));
}

export function ellipse(box: Bounds): Path {
  const x = (unit: number): number => rounded(box.x + (box.width * (1 + unit)) / 2);
  const y = (unit: number): number => rounded(box.y + (box.height * (1 + unit)) / 2);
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
