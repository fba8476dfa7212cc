/** Reads what an appearance stream shows, and where, in the units of its BBox (ISO 32000-2, 8.2 and 9.4.3). */
import {
  PDFArray,
  type PDFDict,
  PDFNumber,
  type PDFObject,
  type PDFStream,
  typedArrayFor,
} from "@cantoo/pdf-lib";
import { latin1 } from "@/engine/pdf/bytes";
import { numbersOf, operations } from "@/engine/pdf/content";
import {
  type Box,
  heightOf,
  intersect,
  isEmpty,
  type Matrix,
  multiply,
  toMatrix,
  transformBox,
  widthOf,
} from "@/engine/pdf/geometry";
import { parseOrUndefined } from "@/engine/pdf/indirectObject";
import { ObjectParser } from "@/engine/pdf/parser";
import { dictAt, isString, nameAt, numbersAt, streamAt } from "@/engine/pdf/objects";
import { PAINTS_PATH, SHOWS_TEXT } from "@/engine/pdf/operators";
import type { FileTools } from "@/engine/steps/appearances/appearance";
import { boxIn, holds, inset } from "@/engine/steps/appearances/drawing/shapes";
import { hasRightToLeft, inReadingOrder } from "@/engine/steps/appearances/text/scripts";
import { type FontReader, readFont } from "./fontReader";
import { applyToState, firstState, type GraphicsState, isDark, isRed } from "./graphicsState";
import { PathTracer } from "./pathTracer";
import { TextCursor } from "./textCursor";

/** Where an operator and its operands lie in a stream. */
export type Span = [start: number, end: number];

export interface ShownLine {
  /** In reading order. */
  text: string;
  /** As they were drawn, each with its place along the baseline. */
  glyphs: { letter: string; along: number }[];
  /** The middle part of its first glyph. */
  start: Box;
  /** Some letter lies too far outside the clip to be read. */
  isCut: boolean;
  isRed: boolean;
  /** Within the marked content that viewers replace when the value changes. */
  isValue: boolean;
  /** The operators that show it. */
  spans: Span[];
  /** Some of it is in a form that the stream draws. */
  isNested: boolean;
}

/** A filled area, or a broad stroke. */
interface Patch {
  box: Box;
  isDark: boolean;
  isOpaque: boolean;
}

export interface LookContent {
  box: Box;
  lines: ShownLine[];
  patches: Patch[];
  /** An image or a shading. */
  hasImage: boolean;
  /** Handwriting, or the outlines of letters. */
  hasFreehand: boolean;
  paintsPath: boolean;
  /** The fonts that the stream names and its own resources lack. */
  missingFonts: Set<string>;
}

/** Writers wrap a field's text in a form or two. More than this is artwork, or a cycle. */
const MOST_FORMS = 8;
const INVISIBLE_TEXT = 3;
/** The narrowest stroke that can hide a line of small print. */
const BROAD_STROKE = 5;

export async function readLook(form: PDFStream, tools: FileTools): Promise<LookContent> {
  const reader = new LookReader(form, tools);
  await reader.read(form, dictAt(form.dict, "Resources"), firstState(reader.content.box));
  // Writers draw right-to-left glyphs in either order, so only their places tell what is read.
  for (const line of reader.content.lines.filter(({ text }) => hasRightToLeft(text))) {
    const fromLeft = [...line.glyphs].sort((one, other) => one.along - other.along);
    line.text = inReadingOrder(fromLeft.map(({ letter }) => letter));
  }
  return reader.content;
}

class LookReader {
  readonly content: LookContent;
  private readonly middle: Box;
  private formsLeft = MOST_FORMS;
  /** The last glyph's baseline, in units of its size. */
  private level = NaN;
  private showing = { span: [0, 0] as Span, isNested: false };

  constructor(
    private readonly form: PDFStream,
    private readonly tools: FileTools,
  ) {
    const box = boxIn(form.dict, "BBox");
    this.middle = inset(box, Math.min(widthOf(box), heightOf(box)) / 4);
    this.content = {
      box,
      lines: [],
      patches: [],
      hasImage: false,
      hasFreehand: false,
      paintsPath: false,
      missingFonts: new Set(),
    };
  }

  async read(
    stream: PDFStream,
    resources: PDFDict | undefined,
    first: GraphicsState,
  ): Promise<void> {
    const { pacer, readStream } = this.tools;
    const source = latin1(await readStream(stream));
    const cursor = new TextCursor();
    const saved: GraphicsState[] = [];
    const marks: (string | undefined)[] = [];
    let [state, path, operandsStart] = [first, new PathTracer(this.middle), 0];
    for (const operation of operations(source)) {
      if (pacer.isDue) {
        await pacer.rest();
      }
      const { operator, name = "", start, end } = operation;
      const numbers = numbersOf(operation);
      cursor.obey(operator, numbers, state);
      path.obey(operator, numbers, state.matrix);
      applyToState(state, operator, numbers, resources, name);
      const isValue = first.isValue || marks.includes("Tx");
      if (operator === "q") {
        saved.push({ ...state });
      } else if (operator === "Q") {
        state = saved.pop() ?? state;
      } else if (operator === "BMC" || operator === "BDC") {
        marks.push(name);
      } else if (operator === "EMC") {
        marks.pop();
      } else if (operator === "W" || operator === "W*") {
        state.clip = intersect(state.clip, path.box);
      } else if (PAINTS_PATH.has(operator) || operator === "n") {
        this.paint(operator, path, state);
        path = new PathTracer(this.middle);
      } else if (operator === "Tf") {
        state.font = await this.fontNamed(name, resources, stream);
      } else if (SHOWS_TEXT.has(operator)) {
        this.showing = { span: [operandsStart, end], isNested: stream !== this.form };
        await this.show(source.slice(operandsStart, start), cursor, { ...state, isValue });
      } else if (operator === "BI" || operator === "sh") {
        this.content.hasImage = true;
      } else if (operator === "Do") {
        await this.draw(name, resources, { ...state, isValue });
      }
      operandsStart = end;
    }
  }

  private async fontNamed(
    name: string,
    resources: PDFDict | undefined,
    stream: PDFStream,
  ): Promise<FontReader> {
    const { acroForm, context } = this.tools;
    const own = dictAt(dictAt(resources, "Font"), name);
    if (!own && stream === this.form) {
      this.content.missingFonts.add(name);
    }
    const font = own ?? dictAt(dictAt(dictAt(acroForm, "DR"), "Font"), name);
    return readFont(
      font ?? context.obj({ BaseFont: name, Encoding: "WinAnsiEncoding" }),
      this.tools,
    );
  }

  private async draw(
    name: string,
    resources: PDFDict | undefined,
    state: GraphicsState,
  ): Promise<void> {
    const object = streamAt(dictAt(resources, "XObject"), name);
    if (!object) {
      return;
    }
    const { dict } = object;
    if (nameAt(dict, "Subtype") === "Image" || this.formsLeft-- <= 0) {
      this.content.hasImage = true;
      return;
    }
    const matrix = multiply(toMatrix(numbersAt(dict, "Matrix")), state.matrix);
    const clip = intersect(state.clip, transformBox(boxIn(dict, "BBox"), matrix));
    await this.read(object, dictAt(dict, "Resources") ?? resources, { ...state, matrix, clip });
  }

  private paint(operator: string, path: PathTracer, state: GraphicsState): void {
    if (operator === "n") {
      return;
    }
    const { content } = this;
    const { isOpaque, lineWidth, matrix } = state;
    content.paintsPath = true;
    content.hasFreehand ||= path.isFreehand;
    const breadth = lineWidth * Math.hypot(matrix[0], matrix[1]);
    const isFilled = operator !== "S" && operator !== "s";
    const stroked = breadth >= BROAD_STROKE ? [inset(path.box, -breadth / 2)] : [];
    for (const area of isFilled ? path.areas : stroked) {
      const box = intersect(area, state.clip);
      if (!isEmpty(box)) {
        content.patches.push({
          box,
          isDark: isDark(isFilled ? state.fill : state.stroke),
          isOpaque,
        });
      }
    }
  }

  private async show(operands: string, cursor: TextCursor, state: GraphicsState): Promise<void> {
    const { context, pacer } = this.tools;
    const font = state.font ?? (await readFont(context.obj({}), this.tools));
    const list = parseOrUndefined(new ObjectParser(typedArrayFor(`[${operands}\n]`), context));
    const last = list instanceof PDFArray ? list.asArray().at(-1) : undefined;
    const items: (PDFObject | undefined)[] = last instanceof PDFArray ? last.asArray() : [last];
    for (const item of items) {
      if (item instanceof PDFNumber) {
        cursor.advance((-item.asNumber() / 1000) * state.size, state);
      }
      for (const code of isString(item) ? font.codesOf(item.asBytes()) : []) {
        const width = font.widthOf(code);
        const placed = multiply(cursor.place(width, code === 0x20, state), state.matrix);
        if (state.mode !== INVISIBLE_TEXT) {
          this.addGlyph(font.letterOf(code), width, placed, state);
        }
        if (pacer.isDue) {
          await pacer.rest();
        }
      }
    }
  }

  private addGlyph(letter: string, width: number, placed: Matrix, state: GraphicsState): void {
    const { lines } = this.content;
    const [onX, onY, upX, upY, x, y] = placed;
    const level = (x * upX + y * upY) / (upX ** 2 + upY ** 2);
    // A letter can lose its margins, tail and top, and still be read.
    const core = transformBox([0.25 * width, 0.08, 0.75 * width, 0.55], placed);
    const isInk = letter.trim() !== "";
    let line = lines.at(-1);
    if (!line || line.isValue !== state.isValue || !(Math.abs(level - this.level) < 0.5)) {
      if (!isInk) {
        return;
      }
      lines.push(
        (line = {
          text: "",
          glyphs: [],
          start: core,
          isCut: false,
          isRed: isRed(state.fill),
          isValue: state.isValue,
          spans: [],
          isNested: false,
        }),
      );
    }
    this.level = level;
    line.text += letter;
    line.glyphs.push({ letter, along: (x * onX + y * onY) / Math.hypot(onX, onY) });
    line.isNested ||= this.showing.isNested;
    if (line.spans.at(-1) !== this.showing.span) {
      line.spans.push(this.showing.span);
    }
    line.isCut ||= isInk && !(holds(state.clip, core) && heightOf(core) > 0);
  }
}
