/** As much of the graphics state as tells where a mark lands, and how it looks (ISO 32000-2, 8.4). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { type Box, IDENTITY, type Matrix, multiply, toMatrix } from "@/engine/pdf/geometry";
import { dictAt, nameAt, numberAt } from "@/engine/pdf/objects";
import type { FontReader } from "./fontReader";
import { FIRST_TEXT_STATE, type TextState } from "./textCursor";

type Rgb = [red: number, green: number, blue: number];

export interface GraphicsState extends TextState {
  matrix: Matrix;
  clip: Box;
  font: FontReader | undefined;
  fill: Rgb;
  stroke: Rgb;
  lineWidth: number;
  isOpaque: boolean;
  isValue: boolean;
}

const SETS_FILL = new Set(["g", "rg", "k", "sc", "scn"]);
const SETS_STROKE = new Set(["G", "RG", "K", "SC", "SCN"]);

export function firstState(clip: Box): GraphicsState {
  return {
    ...FIRST_TEXT_STATE,
    matrix: IDENTITY,
    clip,
    font: undefined,
    fill: [0, 0, 0],
    stroke: [0, 0, 0],
    lineWidth: 1,
    isOpaque: true,
    isValue: false,
  };
}

export function applyToState(
  state: GraphicsState,
  operator: string,
  numbers: number[],
  resources: PDFDict | undefined,
  name: string,
): void {
  if (operator === "cm") {
    state.matrix = multiply(toMatrix(numbers), state.matrix);
  } else if (operator === "w") {
    state.lineWidth = numbers[0] ?? 1;
  } else if (SETS_FILL.has(operator)) {
    state.fill = rgbOf(numbers);
  } else if (SETS_STROKE.has(operator)) {
    state.stroke = rgbOf(numbers);
  } else if (operator === "gs") {
    const parameters = dictAt(dictAt(resources, "ExtGState"), name);
    const opacity = Math.min(numberAt(parameters, "ca") ?? 1, numberAt(parameters, "CA") ?? 1);
    state.isOpaque &&= opacity > 0.9 && (nameAt(parameters, "BM") ?? "Normal") === "Normal";
  }
}

function rgbOf(components: number[]): Rgb {
  const [first = 0, second = first, third = first, black] = components;
  const fromInk = (ink: number): number => (1 - ink) * (1 - (black ?? 0));
  return black === undefined
    ? [first, second, third]
    : [fromInk(first), fromInk(second), fromInk(third)];
}

export function isDark(color: Rgb): boolean {
  return Math.max(...color) < 0.35;
}

export function isRed([red, green, blue]: Rgb): boolean {
  return red > 0.5 && green < 0.4 && blue < 0.4;
}
