/** Follows a page's drawing just far enough to know its images and its text (ISO 32000-2, 8 and 9). */
import { type PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { contentStreams, numbersOf, type Operation, operations, readContent } from "./content";
import type { Page, PdfDocument } from "./document";
import {
  blankDrawing,
  clip,
  type FollowedContent,
  type OpenContent,
  include,
  isNew,
  noteUse,
  place,
  resource,
  setFont,
  setGraphicsState,
  showText,
  type State,
  type Survey,
  type TextState,
  unitImage,
} from "./drawing";
import { type Box, boxAt, IDENTITY, type Matrix, multiply, pageBox, toMatrix } from "./geometry";
import { inlineImageAt, isBilevel } from "./inlineImage";
import {
  asDict,
  boolAt,
  dictAt,
  key,
  nameAt,
  numberAt,
  numbersAt,
  valueAt,
  valuesOf,
} from "./objects";
import { PAINTS_PATH, SHOWS_TEXT } from "./operators";
import type { Scopes } from "./resources";
import type { ShownText } from "./shownText";

export type { PlacedImage, Survey } from "./drawing";

const CURVES = new Set(["m", "l", "c", "v", "y"]);
const EVERYWHERE: Box = [-1e9, -1e9, 1e9, 1e9];
/** Forms that draw each other can multiply without end; a real page needs far fewer. */
const MAX_FORMS = 5000;

interface KnownForm {
  drawing: FollowedContent;
  scopes: Scopes;
  style: TextState;
}

type InkState = State & { overprints?: boolean | undefined };

type KnownForms = WeakMap<PDFStream, KnownForm>;

const NO_STYLE: TextState = { font: undefined, fontSize: 1, textMode: 0 };

const surveyedForms: KnownForms = new WeakMap();

/** Surveys the page's own content, or `overlay`, a form that is drawn over it. */
export async function surveyPage(
  pdf: PdfDocument,
  page: Page,
  overlay?: PDFStream,
): Promise<Survey> {
  return (await new Surveyor(pdf).followPage(page, overlay)).survey;
}

export class Surveyor {
  /** The images that overprint or are part of a soft mask, where ink and RGB act differently. */
  readonly inkSensitive = new Set<PDFStream>();
  private readonly openForms = new Set<PDFStream>();
  /** A letterhead is drawn on every page, so each form is surveyed once, in its own space. */
  private readonly knownForms: KnownForms;
  private formCount = 0;

  /** With `shownText` to fill, it also goes into patterns, soft masks and Type 3 glyphs. */
  constructor(
    private readonly pdf: PdfDocument,
    private readonly shownText?: ShownText,
  ) {
    this.knownForms = shownText ? new WeakMap() : surveyedForms;
  }

  followPage(page: Page, overlay?: PDFStream): Promise<FollowedContent> {
    this.formCount = 0;
    const streams = overlay ? [overlay] : contentStreams(page.dict);
    const scopes = [dictAt((overlay ?? page).dict, "Resources")];
    return this.follow(streams, scopes, pageBox(page.dict), NO_STYLE);
  }

  /** The form's own Matrix is not applied. */
  async followForm(form: PDFStream, scopes: Scopes, style = NO_STYLE): Promise<FollowedContent> {
    const known = this.knownForms.get(form);
    if (known && drawsTheSame(known, scopes, style)) {
      return known.drawing;
    }
    if (this.openForms.has(form) || ++this.formCount > MAX_FORMS) {
      const cut = blankDrawing();
      cut.isWhole = cut.survey.isOnlyImages = false;
      return cut;
    }

    this.openForms.add(form);
    const bounds = boxAt(form.dict, "BBox") ?? EVERYWHERE;
    const drawing = await this.follow(
      [form],
      [dictAt(form.dict, "Resources"), ...scopes],
      bounds,
      style,
    );
    this.openForms.delete(form);
    this.knownForms.set(form, { drawing, scopes, style: { ...style } });
    return drawing;
  }

  private async follow(
    streams: PDFStream[],
    scopes: Scopes,
    bounds: Box,
    { font, fontSize, textMode }: TextState,
  ): Promise<FollowedContent> {
    const { pacer } = this.pdf;
    const { text, isWhole } = await readContent(streams, pacer);
    const drawing = { ...blankDrawing(), isWhole };
    const { survey } = drawing;
    const saved: InkState[] = [];
    let state: InkState = {
      matrix: IDENTITY,
      clip: bounds,
      font,
      fontSize,
      textMode,
      hasOwnFont: false,
    };
    const frame: OpenContent = { drawing, scopes, state, noted: new Map(), plainFonts: new Set() };
    let path: Operation | "none" | "complex" = "none";
    for (const operation of operations(text)) {
      if (pacer.isDue) {
        await pacer.rest();
      }
      const { operator, name } = operation;
      const usesBefore = drawing.uses.length;
      drawing.isSound &&= operation.isSound;
      if (CURVES.has(operator)) {
        path = "complex";
      } else if (SHOWS_TEXT.has(operator)) {
        showText(survey, operation.stringBytes, state);
        drawing.borrowsFont ||= !state.hasOwnFont;
        if (!this.shownText || !state.font) {
          continue;
        }
        this.shownText.add(state.font, text.slice(operation.operandsStart, operation.start));
        if (!frame.plainFonts.has(state.font)) {
          await this.noteGlyphs(frame, state.font);
        }
      } else if (operator === "Tm") {
        state.textMatrix = operation;
      } else if (operator === "BT") {
        state.textMatrix = undefined;
      } else if (operator === "re") {
        path = path === "none" ? operation : "complex";
      } else if (operator === "n" || operator === "sh" || PAINTS_PATH.has(operator)) {
        survey.isOnlyImages &&= operator === "n";
        path = "none";
      } else if (operator === "q") {
        saved.push({ ...state });
      } else if (operator === "Q") {
        frame.state = state = saved.pop() ?? state;
      } else if (operator === "cm") {
        state.matrix = multiply(toMatrix(numbersOf(operation)), state.matrix);
      } else if (operator === "Tf") {
        setFont(state, resource(frame, "Font", name), Number(operation.numbers));
      } else if (operator === "Tr") {
        state.textMode = numbersOf(operation)[0] ?? 0;
      } else if (operator === "Tz") {
        state.textScale = operation;
      } else if (operator === "gs") {
        const entries = asDict(resource(frame, "ExtGState", name));
        const overprint = ["op", "OP"].find((entry) => valueAt(entries, entry));
        state.overprints = overprint ? boolAt(entries, overprint) : state.overprints;
        const mask = setGraphicsState(frame, entries);
        if (mask && this.shownText) {
          await this.notePaint(frame, mask, state.matrix);
          this.noteInkSensitive(drawing, usesBefore);
        }
      } else if (operator === "BDC") {
        survey.isOnlyImages &&= name !== "OC";
      } else if (operator === "W" || operator === "W*") {
        clip(survey, path, state);
      } else if (operator === "Do") {
        await this.draw(frame, resource(frame, "XObject", name));
        if (state.overprints) {
          this.noteInkSensitive(drawing, usesBefore);
        }
      } else if (operator === "BI") {
        const image = inlineImageAt(text, operation.start);
        place(survey, unitImage(undefined, isBilevel(image), image.end - image.dataStart), state);
      } else if (
        name !== undefined &&
        this.shownText &&
        (operator === "scn" || operator === "SCN")
      ) {
        const pattern = resource(frame, "Pattern", name);
        // A pattern is laid out in the content's own space, whatever the matrix is by now.
        if (pattern instanceof PDFStream) {
          await this.notePaint(frame, pattern, IDENTITY);
        }
      }
    }
    return drawing;
  }

  private async draw(frame: OpenContent, object: PDFObject | undefined): Promise<void> {
    if (!(object instanceof PDFStream)) {
      return;
    }
    const { drawing, scopes, state } = frame;
    const { survey } = drawing;
    const { dict } = object;
    if (nameAt(dict, "Subtype") === "Image") {
      const isOneBit = boolAt(dict, "ImageMask") || numberAt(dict, "BitsPerComponent") === 1;
      noteUse(drawing, object, state.matrix);
      return place(survey, unitImage(object, isOneBit), state);
    }
    const form = await this.followForm(object, scopes, state);
    const inner = form.survey;
    survey.characters += inner.characters;
    survey.invisibleCharacters += inner.invisibleCharacters;
    survey.needsSystemFont ||= inner.needsSystemFont;
    survey.isOnlyImages &&= inner.isOnlyImages && !dict.has(key("OC"));
    const matrix = multiply(ownMatrix(object), state.matrix);
    for (const image of inner.images) {
      place(survey, image, { ...state, matrix });
    }
    include(frame, form, matrix);
  }

  private noteInkSensitive({ uses }: FollowedContent, from: number): void {
    for (const { stream } of uses.slice(from)) {
      this.inkSensitive.add(stream);
    }
  }

  /** A tiling pattern or a soft mask's group. */
  private async notePaint(frame: OpenContent, paint: PDFStream, matrix: Matrix): Promise<void> {
    if (!isNew(frame, paint, matrix)) {
      return;
    }
    const inner = await this.followForm(paint, frame.scopes, frame.state);
    include(frame, inner, multiply(ownMatrix(paint), matrix));
  }

  /** Every glyph of a Type 3 font counts as shown, at the size that the text has and where its line began. */
  private async noteGlyphs(frame: OpenContent, font: PDFDict): Promise<void> {
    const glyphs = dictAt(font, "CharProcs");
    if (!glyphs) {
      frame.plainFonts.add(font);
      return;
    }
    const { fontSize, textScale, textMatrix, matrix: current } = frame.state;
    const stretch = textScale ? (numbersOf(textScale)[0] ?? 100) / 100 : 1;
    const steps: Matrix[] = [
      [fontSize * stretch, 0, 0, fontSize, 0, 0],
      textMatrix ? toMatrix(numbersOf(textMatrix)) : IDENTITY,
      current,
    ];
    const matrix = steps.reduce(multiply, toMatrix(numbersAt(font, "FontMatrix")));
    if (!isNew(frame, font, matrix)) {
      return;
    }
    const scopes = [dictAt(font, "Resources"), ...frame.scopes];
    const usesBefore = frame.drawing.uses.length;
    for (const glyph of valuesOf(glyphs)) {
      if (glyph instanceof PDFStream) {
        include(frame, await this.followForm(glyph, scopes), matrix);
      }
      if (this.pdf.pacer.isDue) {
        await this.pdf.pacer.rest();
      }
    }
    if (frame.drawing.uses.length === usesBefore) {
      frame.plainFonts.add(font);
    }
  }
}

export function ownMatrix(form: PDFStream): Matrix {
  return toMatrix(numbersAt(form.dict, "Matrix"));
}

function drawsTheSame(known: KnownForm, scopes: Scopes, style: TextState): boolean {
  const { borrowsResources, borrowsFont, survey } = known.drawing;
  const hasSameResources =
    scopes.length === known.scopes.length &&
    scopes.every((scope, at) => scope === known.scopes[at]);
  const hasSameFont = style.font === known.style.font && style.fontSize === known.style.fontSize;
  return (
    (hasSameResources || !borrowsResources) &&
    (hasSameFont || !borrowsFont) &&
    (style.textMode === known.style.textMode || survey.characters === 0)
  );
}
