/** Follows a path as it is built, for where it lies (ISO 32000-2, 8.5.2). */
import { type Box, type Matrix, transformBox } from "@/engine/pdf/geometry";
import {
  boxAround,
  cornersOf,
  holds,
  pointsOf,
  type Position,
} from "@/engine/steps/appearances/drawing/shapes";

const BUILDS_PATH = new Set(["m", "l", "c", "v", "y", "re"]);
/** A line that rises or runs less than this is level or upright. */
const HAIR = 0.05;

export class PathTracer {
  /** A curve or a slanted line passes through the middle: borders, bevels and comb cells have none. */
  isFreehand = false;
  private readonly rectangles: Box[] = [];
  private readonly points: Position[] = [];

  constructor(private readonly middle: Box) {}

  get box(): Box {
    return boxAround(this.points);
  }

  /** What a fill covers. One rectangle within another makes a border, which covers nothing. */
  get areas(): Box[] {
    const [outer, inner, ...others] = this.rectangles;
    if (!outer) {
      return [this.box];
    }
    return inner && others.length === 0 && holds(outer, inner) ? [] : this.rectangles;
  }

  obey(operator: string, numbers: number[], matrix: Matrix): void {
    if (!BUILDS_PATH.has(operator)) {
      return;
    }
    if (operator === "re") {
      const [x = 0, y = 0, width = 0, height = 0] = numbers;
      const rectangle = transformBox([x, y, x + width, y + height], matrix);
      this.rectangles.push(rectangle);
      this.points.push(...cornersOf(rectangle));
      return;
    }
    const [a, b, c, d, e, f] = matrix;
    const added = pointsOf(numbers).map(({ x, y }) => ({
      x: a * x + c * y + e,
      y: b * x + d * y + f,
    }));
    const [from, to] = [this.points.at(-1), added.at(-1)];
    this.points.push(...added);
    if (operator === "m" || !from || !to) {
      return;
    }
    const isSlanted = Math.abs(to.x - from.x) > HAIR && Math.abs(to.y - from.y) > HAIR;
    const halfway = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    const telling = operator !== "l" ? added : isSlanted ? [halfway] : [];
    this.isFreehand ||= telling.some(({ x, y }) => holds(this.middle, [x, y, x, y]));
  }
}
