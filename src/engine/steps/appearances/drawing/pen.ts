/** Reads an annotation's colours and border style (ISO 32000-2, 12.5.2 and 12.5.4). */
import {
  type Color,
  componentsToColor,
  grayscale,
  PDFArray,
  type PDFDict,
  PDFNumber,
  type PDFObject,
} from "@cantoo/pdf-lib";
import { arrayAt, dictAt, itemsAt, nameAt, numberAt, numbersAt } from "@/engine/pdf/objects";

export interface Pen {
  /** Undefined is transparent. */
  color: Color | undefined;
  width: number;
  dashes?: number[];
  isRound?: boolean;
}

export const BLACK = grayscale(0);

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function colorOf(components: number[]): Color | undefined {
  return componentsToColor(components.map(clampToUnit));
}

/** An empty array is transparent; only a missing one takes the fallback. */
export function colorAt(
  dict: PDFDict | undefined,
  name: string,
  fallback?: Color,
): Color | undefined {
  return arrayAt(dict, name) ? colorOf(numbersAt(dict, name)) : fallback;
}

/** The width and dashes come from BS, or else from the older Border array. */
export function borderPen(annotation: PDFDict, color: Color | undefined): Pen {
  const style = dictAt(annotation, "BS");
  if (style) {
    const isDashed = (nameAt(style, "S") ?? (arrayAt(style, "D") ? "D" : "S")) === "D";
    const dashes = isDashed ? (dashesOf(arrayAt(style, "D")) ?? [3]) : undefined;
    return { color, width: Math.max(0, numberAt(style, "W") ?? 1), dashes };
  }
  const width = Math.max(0, numbersAt(annotation, "Border")[2] ?? 1);
  return { color, width, dashes: dashesOf(itemsAt(annotation, "Border")[3]) };
}

export function numbersIn(array: PDFObject | undefined): number[] {
  if (!(array instanceof PDFArray)) {
    return [];
  }
  return array.asArray().flatMap((_, at) => {
    const item = array.lookup(at);
    return item instanceof PDFNumber ? [item.asNumber()] : [];
  });
}

/** A pattern of zeros, or with a negative length, is an error in a content stream. */
function dashesOf(array: PDFObject | undefined): number[] | undefined {
  const lengths = numbersIn(array);
  const isValid = lengths.some((length) => length > 0) && lengths.every((length) => length >= 0);
  return isValid ? lengths : undefined;
}
