/** Follows a page's drawing just far enough to know its images and its text (ISO 32000-2, 8 and 9). */
import { type PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { contentStreams, numbersOf, type Operation, operations, readContent } from "./content";
import type { Page, PdfDocument } from "./document";
import { bytesPerCharacter, dependsOnSystemFont } from "./fonts";
import {
  type Box,
  boxAt,
  IDENTITY,
  intersect,
  isEmpty,
  type Matrix,
  multiply,
  pageBox,
  toMatrix,
  transformBox,
  UNIT_SQUARE,
} from "./geometry";
import { isNeutralState, type Scopes, resourceNamed } from "./resources";
import { inlineImageAt, isBilevel } from "./inlineImage";
import { asDict, boolAt, dictAt, key, nameAt, numberAt, numbersAt } from "./objects";
import { PAINTS_PATH, SHOWS_TEXT } from "./operators";

const CURVES = new Set(["m", "l", "c", "v", "y"]);
const INVISIBLE_TEXT = 3;
const EVERYWHERE: Box = [-1e9, -1e9, 1e9, 1e9];
/** Forms that draw each other can multiply without end; a real page needs far fewer. */
const MAX_FORMS = 5000;
const MAX_IMAGES = 50_000;

export interface PlacedImage {
  /** None for an inline image. */
  stream: PDFStream | undefined;
  inlineBytes: number;
  matrix: Matrix;
  /** The part of the page that it shows on. */
  box: Box;
  isBilevel: boolean;
}

export interface Survey {
  images: PlacedImage[];
  characters: number;
  invisibleCharacters: number;
  /** Some visible text would be drawn with whatever font the renderer has at hand. */
  needsSystemFont: boolean;
  /** Nothing but its images shows, and nothing changes how they look. */
  isOnlyImages: boolean;
}

interface State {
  matrix: Matrix;
  clip: Box;
  font: PDFDict | undefined;
  textMode: number;
}

const blankSurvey = (): Survey => ({
  images: [],
  characters: 0,
  invisibleCharacters: 0,
  needsSystemFont: false,
  isOnlyImages: true,
});

/** A letterhead is drawn on every page, so each form is surveyed once, in its own space. */
const formSurveys = new WeakMap<PDFStream, { inherited: unknown[]; survey: Survey }>();

/** Surveys the page's own content, or `overlay`, a form that is drawn over it. */
export async function surveyPage(
  pdf: PdfDocument,
  page: Page,
  overlay?: PDFStream,
): Promise<Survey> {
  const state: State = { matrix: IDENTITY, clip: pageBox(page.dict), font: undefined, textMode: 0 };
  const streams = overlay ? [overlay] : contentStreams(page.dict);
  return new Surveyor(pdf).follow(streams, [dictAt((overlay ?? page).dict, "Resources")], state);
}

class Surveyor {
  private readonly openForms = new Set<PDFStream>();
  private formCount = 0;

  constructor(private readonly pdf: PdfDocument) {}

  async follow(streams: PDFStream[], scopes: Scopes, initial: State): Promise<Survey> {
    const { pacer } = this.pdf;
    const { text } = await readContent(streams, pacer);
    const survey = blankSurvey();
    const saved: State[] = [];
    let state = { ...initial };
    let path: Operation | "none" | "complex" = "none";
    for (const operation of operations(text)) {
      if (pacer.isDue) await pacer.rest();
      const { operator, name } = operation;
      if (CURVES.has(operator)) path = "complex";
      else if (SHOWS_TEXT.has(operator)) showText(survey, operation.stringBytes, state);
      else if (operator === "re") path = path === "none" ? operation : "complex";
      else if (operator === "n" || operator === "sh" || PAINTS_PATH.has(operator)) {
        survey.isOnlyImages &&= operator === "n";
        path = "none";
      } else if (operator === "q") saved.push({ ...state });
      else if (operator === "Q") state = saved.pop() ?? state;
      else if (operator === "cm")
        state.matrix = multiply(toMatrix(numbersOf(operation)), state.matrix);
      else if (operator === "Tf") state.font = asDict(resourceNamed(scopes, "Font", name));
      else if (operator === "Tr") state.textMode = numbersOf(operation)[0] ?? 0;
      else if (operator === "gs")
        survey.isOnlyImages &&= isNeutralState(resourceNamed(scopes, "ExtGState", name));
      else if (operator === "BDC") survey.isOnlyImages &&= name !== "OC";
      else if (operator === "W" || operator === "W*") clip(survey, path, state);
      else if (operator === "Do")
        await this.draw(survey, resourceNamed(scopes, "XObject", name), scopes, state);
      else if (operator === "BI") {
        const image = inlineImageAt(text, operation.start);
        place(survey, unitImage(undefined, isBilevel(image), image.end - image.dataStart), state);
      }
    }
    return survey;
  }

  private async draw(
    survey: Survey,
    object: PDFObject | undefined,
    scopes: Scopes,
    state: State,
  ): Promise<void> {
    if (!(object instanceof PDFStream)) return;
    const { dict } = object;
    if (nameAt(dict, "Subtype") === "Image") {
      return place(
        survey,
        unitImage(object, boolAt(dict, "ImageMask") || numberAt(dict, "BitsPerComponent") === 1),
        state,
      );
    }
    const inner = await this.surveyForm(object, scopes, state);
    survey.characters += inner.characters;
    survey.invisibleCharacters += inner.invisibleCharacters;
    survey.needsSystemFont ||= inner.needsSystemFont;
    survey.isOnlyImages &&= inner.isOnlyImages && !dict.has(key("OC"));
    const matrix = multiply(toMatrix(numbersAt(dict, "Matrix")), state.matrix);
    for (const image of inner.images) place(survey, image, { ...state, matrix });
  }

  private async surveyForm(
    form: PDFStream,
    scopes: Scopes,
    { font, textMode }: State,
  ): Promise<Survey> {
    const own = dictAt(form.dict, "Resources");
    const inherited = [dependsOnSystemFont(font), textMode, own ?? scopes[0]];
    const known = formSurveys.get(form);
    // Lines and fills look the same whatever the form inherits.
    const isPlain = known?.survey.images.length === 0 && known.survey.characters === 0;
    if (known && (isPlain || known.inherited.every((value, index) => value === inherited[index])))
      return known.survey;
    if (this.openForms.has(form) || ++this.formCount > MAX_FORMS)
      return { ...blankSurvey(), isOnlyImages: false };

    this.openForms.add(form);
    const state = {
      matrix: IDENTITY,
      clip: boxAt(form.dict, "BBox") ?? EVERYWHERE,
      font,
      textMode,
    };
    const survey = await this.follow([form], own ? [own, ...scopes] : scopes, state);
    this.openForms.delete(form);
    formSurveys.set(form, { inherited, survey });
    return survey;
  }
}

function unitImage(
  stream: PDFStream | undefined,
  isBilevel: boolean,
  inlineBytes = 0,
): PlacedImage {
  return { stream, inlineBytes, isBilevel, matrix: IDENTITY, box: UNIT_SQUARE };
}

function place(survey: Survey, image: PlacedImage, { matrix, clip }: State): void {
  const box = intersect(transformBox(image.box, matrix), clip);
  if (isEmpty(box) || survey.images.length >= MAX_IMAGES) return;
  survey.images.push({ ...image, matrix: multiply(image.matrix, matrix), box });
}

function clip(survey: Survey, path: Operation | string, state: State): void {
  const isUpright = state.matrix[1] === 0 && state.matrix[2] === 0;
  survey.isOnlyImages &&= typeof path !== "string" && isUpright;
  if (typeof path === "string") return;
  const [x = 0, y = 0, width = 0, height = 0] = numbersOf(path);
  state.clip = intersect(state.clip, transformBox([x, y, x + width, y + height], state.matrix));
}

function showText(survey: Survey, stringBytes: number, { font, textMode }: State): void {
  const characters = stringBytes / bytesPerCharacter(font);
  survey.characters += characters;
  if (textMode === INVISIBLE_TEXT) survey.invisibleCharacters += characters;
  else if (characters > 0) {
    survey.isOnlyImages = false;
    survey.needsSystemFont ||= dependsOnSystemFont(font);
  }
}
