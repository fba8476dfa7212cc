/** Collects paths and text, and makes a form XObject of them (ISO 32000-2, 8.10). */
import {
  beginText,
  type BlendMode,
  type Color,
  drawObject,
  endText,
  fill,
  fillAndStroke,
  LineCapStyle,
  LineJoinStyle,
  type PDFContext,
  type PDFOperator,
  type PDFRef,
  rotateDegrees,
  setDashPattern,
  setFillingColor,
  setFontAndSize,
  setGraphicsState,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  setTextMatrix,
  showText,
  stroke,
  translate,
} from "@cantoo/pdf-lib";
import { type Box, heightOf, widthOf } from "@/engine/pdf/geometry";
import { type Appearance, BLANK } from "@/engine/steps/appearances/appearance";
import type { TextBlock } from "@/engine/steps/appearances/text/layout";
import type { Pen } from "./pen";
import { boxAround, cornersOf, inset, type Path, type Position, rounded } from "./shapes";

export class Drawing {
  opacity = 1;
  blendMode: BlendMode | undefined;

  private readonly content: string[] = [];
  private readonly fonts: Record<string, PDFRef> = {};
  private readonly reach: Position[] = [];

  /** The box around the paths so far, with the width of their strokes. */
  get box(): Box {
    return boxAround(this.reach);
  }

  /**
   * Turns what follows anticlockwise within `box`, by a multiple of 90 degrees, and returns that
   * box as it is then seen.
   */
  turn(box: Box, degrees: number): Box {
    const quarters = ((Math.round(degrees / 90) % 4) + 4) % 4;
    if (quarters === 0) {
      return box;
    }
    const origin = cornersOf(box)[quarters] ?? { x: 0, y: 0 };
    this.add([translate(origin.x, origin.y), rotateDegrees(90 * quarters)]);
    return quarters === 2
      ? [0, 0, widthOf(box), heightOf(box)]
      : [0, 0, heightOf(box), widthOf(box)];
  }

  fill(path: Path, color: Color | undefined): void {
    this.draw(path, { color: undefined, width: 0 }, color);
  }

  /** Draws nothing when both the pen and the interior are transparent. */
  draw(path: Path, pen: Pen, interior?: Color): void {
    const outline = pen.width > 0 ? pen.color : undefined;
    if ((!outline && !interior) || path.hull.length < 2) {
      return;
    }
    if (interior) {
      this.add([setFillingColor(interior)]);
    }
    if (outline) {
      this.add([
        setStrokingColor(outline),
        setLineWidth(rounded(pen.width)),
        setDashPattern(pen.dashes ?? [], 0),
        setLineCap(pen.isRound && !pen.dashes ? LineCapStyle.Round : LineCapStyle.Butt),
        setLineJoin(pen.isRound ? LineJoinStyle.Round : LineJoinStyle.Miter),
      ]);
    }
    const paint = !outline ? fill : interior ? fillAndStroke : stroke;
    this.add([...path.operators, paint()]);
    this.reach.push(...cornersOf(inset(boxAround(path.hull), outline ? -pen.width / 2 : 0)));
  }

  write({ typeface, size, runs }: TextBlock, color: Color): void {
    const visible = runs.filter(({ text }) => text.trim());
    if (visible.length === 0) {
      return;
    }
    const name = `F${typeface.ref.objectNumber}`;
    this.fonts[name] = typeface.ref;
    this.add([beginText(), setFillingColor(color), setFontAndSize(name, rounded(size))]);
    for (const { text, x, y } of visible) {
      this.add([
        setTextMatrix(1, 0, 0, 1, rounded(x), rounded(y)),
        showText(typeface.encode(text)),
      ]);
    }
    this.add([endText()]);
  }

  /** `box` is the place on the page, so the form is not scaled. */
  toAppearance(context: PDFContext, box: Box): Appearance {
    const isBlank = this.reach.length === 0 && Object.keys(this.fonts).length === 0;
    if (isBlank || this.opacity === 0) {
      return BLANK;
    }
    const form = (content: string[], entries: Parameters<PDFContext["stream"]>[1]): PDFRef => {
      const dict = { Type: "XObject", Subtype: "Form", BBox: box };
      return context.register(context.stream(content.join("\n"), { ...dict, ...entries }));
    };
    const Resources = { Font: this.fonts };
    if (this.opacity === 1 && !this.blendMode) {
      return { kind: "drawn", form: form(this.content, { Resources }), rect: box };
    }
    // As a group, so that a stroke is not darker where it lies over a fill or another stroke.
    const group = form(this.content, { Resources, Group: { S: "Transparency" } });
    const state = { CA: this.opacity, ca: this.opacity, BM: this.blendMode };
    const blended = form([setGraphicsState("State"), drawObject("Group")].map(String), {
      Resources: { ExtGState: { State: state }, XObject: { Group: group } },
    });
    return { kind: "drawn", form: blended, rect: box };
  }

  private add(operators: PDFOperator[]): void {
    this.content.push(operators.join("\n"));
  }
}
