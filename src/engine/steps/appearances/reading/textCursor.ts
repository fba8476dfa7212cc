/** Follows where text is set (ISO 32000-2, 9.3 and 9.4). */
import { IDENTITY, type Matrix, multiply, toMatrix } from "@/engine/pdf/geometry";

/** The part of the graphics state that moves text. */
export interface TextState {
  size: number;
  leading: number;
  letterSpacing: number;
  wordSpacing: number;
  stretch: number;
  rise: number;
  mode: number;
}

export const FIRST_TEXT_STATE: TextState = {
  size: 0,
  leading: 0,
  letterSpacing: 0,
  wordSpacing: 0,
  stretch: 100,
  rise: 0,
  mode: 0,
};

const PARAMETERS = new Map<string, keyof TextState>([
  ["Tf", "size"],
  ["TL", "leading"],
  ["Tc", "letterSpacing"],
  ["Tw", "wordSpacing"],
  ["Tz", "stretch"],
  ["Ts", "rise"],
  ["Tr", "mode"],
]);

export class TextCursor {
  private lineStart = IDENTITY;
  private position = IDENTITY;

  /** Takes any operator, and heeds those that set the text state or start a line. */
  obey(operator: string, numbers: number[], state: TextState): void {
    const [first = 0, second = 0] = numbers;
    const parameter = PARAMETERS.get(operator);
    if (parameter) {
      state[parameter] = first;
    } else if (operator === "BT" || operator === "Tm") {
      this.position = this.lineStart = toMatrix(numbers);
    } else if (operator === "Td" || operator === "TD") {
      state.leading = operator === "TD" ? -second : state.leading;
      this.startLine(first, second);
    } else if (operator === "T*" || operator === "'" || operator === '"') {
      this.startLine(0, -state.leading);
    }
  }

  /** Moves past a glyph, and returns the matrix that places it, from a size of 1. */
  place(width: number, isSpace: boolean, state: TextState): Matrix {
    const { size, stretch, rise, letterSpacing, wordSpacing } = state;
    const placed = multiply([(size * stretch) / 100, 0, 0, size, 0, rise], this.position);
    this.advance(width * size + letterSpacing + (isSpace ? wordSpacing : 0), state);
    return placed;
  }

  advance(distance: number, { stretch }: TextState): void {
    this.position = multiply([1, 0, 0, 1, (distance * stretch) / 100, 0], this.position);
  }

  private startLine(x: number, y: number): void {
    this.position = this.lineStart = multiply([1, 0, 0, 1, x, y], this.lineStart);
  }
}
