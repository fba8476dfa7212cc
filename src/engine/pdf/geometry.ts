/** Matrices, boxes, and how a page is displayed (ISO 32000-2, 8.3 and 14.11.2). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { numberAt, numbersAt } from "./objects";

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];
export type Box = [left: number, bottom: number, right: number, top: number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
export const UNIT_SQUARE: Box = [0, 0, 1, 1];
/** What viewers assume of a page with no usable MediaBox. */
const LETTER: Box = [0, 0, 612, 792];

export const widthOf = (box: Box): number => box[2] - box[0];
export const heightOf = (box: Box): number => box[3] - box[1];
export const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
export const isEmpty = (box: Box): boolean => !(widthOf(box) > 0 && heightOf(box) > 0);

/** Applies `first`, then `second`. */
export function multiply([a, b, c, d, e, f]: Matrix, [g, h, i, j, k, l]: Matrix): Matrix {
  return [
    a * g + b * i,
    a * h + b * j,
    c * g + d * i,
    c * h + d * j,
    e * g + f * i + k,
    e * h + f * j + l,
  ];
}

/** The upright box around a transformed one. */
export function transformBox([left, bottom, right, top]: Box, [a, b, c, d, e, f]: Matrix): Box {
  return [
    Math.min(a * left, a * right) + Math.min(c * bottom, c * top) + e,
    Math.min(b * left, b * right) + Math.min(d * bottom, d * top) + f,
    Math.max(a * left, a * right) + Math.max(c * bottom, c * top) + e,
    Math.max(b * left, b * right) + Math.max(d * bottom, d * top) + f,
  ];
}

export function intersect(a: Box, b: Box): Box {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** Scales and moves one box onto another. */
export function fit(from: Box, to: Box): Matrix {
  const [x, y] = [widthOf(to) / widthOf(from), heightOf(to) / heightOf(from)];
  return [x, 0, 0, y, to[0] - from[0] * x, to[1] - from[1] * y];
}

/** About the origin. */
export function turnClockwise(quarters: number): Matrix {
  const [cos, sin] = [
    Math.round(Math.cos((quarters * Math.PI) / 2)),
    Math.round(Math.sin((quarters * Math.PI) / 2)),
  ];
  return [cos, -sin, sin, cos, 0, 0];
}

/** The "cm" operator. PDF has no exponent notation. */
export function concatenate(matrix: Matrix): string {
  return `${matrix.map((value) => value.toFixed(7).replace(/\.?0+$/, "")).join(" ")} cm`;
}

export function toMatrix(numbers: number[]): Matrix {
  return numbers.length === 6 && numbers.every(Number.isFinite) ? (numbers as Matrix) : IDENTITY;
}

/** A box may be given by any two opposite corners. */
export function boxAt(dict: PDFDict, name: string): Box | undefined {
  const numbers = numbersAt(dict, name);
  return numbers.length === 4 ? transformBox(numbers as Box, IDENTITY) : undefined;
}

export function pageBox(page: PDFDict, name: "MediaBox" | "CropBox" = "CropBox"): Box {
  const outer = name === "CropBox" ? pageBox(page, "MediaBox") : undefined;
  const own = boxAt(page, name);
  const box = own && outer ? intersect(own, outer) : own;
  return box && !isEmpty(box) ? box : (outer ?? LETTER);
}

export function quarterTurns(page: PDFDict): number {
  const turns = (numberAt(page, "Rotate") ?? 0) / 90;
  return Number.isInteger(turns) ? ((turns % 4) + 4) % 4 : 0;
}

/** The visible width and height in inches, before rotation. */
export function pageInches(page: PDFDict): [width: number, height: number] {
  const userUnit = numberAt(page, "UserUnit") ?? 1;
  const inchesPerUnit = (userUnit > 0 ? userUnit : 1) / 72;
  const box = pageBox(page);
  return [widthOf(box) * inchesPerUnit, heightOf(box) * inchesPerUnit];
}
