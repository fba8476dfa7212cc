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
import { asDict, boolAt, dictAt, key, nameAt, numberAt, numbersAt, valueAt } from "./objects";

const PAINTS = new Set(["S", "s", "f", "F", "f*", "B", "B*", "b", "b*", "sh"]);
const CURVES = new Set(["m", "l", "c", "v", "y"]);
const SHOWS_TEXT = new Set(["Tj", "TJ", "'", '"']);
const INVISIBLE_TEXT = 3;
/** Forms that draw each other can multiply without end; a real page needs far fewer. */
const MAX_FORM_DRAWS = 5000;
const MAX_FORM_DEPTH = 32;

export interface PlacedImage {
  /** None for an inline image. */
  stream: PDFStream | undefined;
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

/** Surveys the page's own content, or `overlay`, a form that is drawn over it. */
export async function surveyPage(
  pdf: PdfDocument,
  page: Page,
  overlay?: PDFStream,
): Promise<Survey> {
  const surveyor = new Surveyor(pdf);
  const state: State = { matrix: IDENTITY, clip: pageBox(page.dict), font: undefined, textMode: 0 };
  const { text } = await readContent(overlay ? [overlay] : contentStreams(page.dict), pdf.pacer);
  await surveyor.follow(text, [dictAt((overlay ?? page).dict, "Resources")], state);
  return surveyor.survey;
}

class Surveyor {
  readonly survey: Survey = {
    images: [],
    characters: 0,
    invisibleCharacters: 0,
    needsSystemFont: false,
    isOnlyImages: true,
  };
  private readonly openForms = new Set<PDFStream>();
  private readonly formTexts = new Map<PDFStream, string>();
  private formDraws = 0;

  constructor(private readonly pdf: PdfDocument) {}

  /** `scopes` are the resources in force, the nearest first. */
  async follow(text: string, scopes: (PDFDict | undefined)[], initial: State): Promise<void> {
    const { survey } = this;
    const saved: State[] = [];
    let state = { ...initial };
    let path: Operation | "none" | "complex" = "none";
    for (const operation of operations(text)) {
      if (this.pdf.pacer.isDue) await this.pdf.pacer.rest();
      const { operator, name } = operation;
      if (CURVES.has(operator)) path = "complex";
      else if (SHOWS_TEXT.has(operator)) this.showText(operation.stringBytes, state);
      else if (operator === "re") path = path === "none" ? operation : "complex";
      else if (operator === "n" || PAINTS.has(operator)) {
        survey.isOnlyImages &&= operator === "n";
        path = "none";
      } else if (operator === "q") saved.push({ ...state });
      else if (operator === "Q") state = saved.pop() ?? state;
      else if (operator === "cm")
        state.matrix = multiply(toMatrix(numbersOf(operation)), state.matrix);
      else if (operator === "Tf") state.font = asDict(resource(scopes, "Font", name));
      else if (operator === "Tr") state.textMode = numbersOf(operation)[0] ?? 0;
      else if (operator === "gs")
        survey.isOnlyImages &&= isNeutral(asDict(resource(scopes, "ExtGState", name)));
      else if (operator === "BDC") survey.isOnlyImages &&= name !== "OC";
      else if (operator === "W" || operator === "W*") this.clip(path, state);
      else if (operator === "BI") {
        const dictionary = text.slice(operation.start, operation.start + 200);
        this.place(
          undefined,
          /\/(IM|ImageMask)\s*true|\/(BPC|BitsPerComponent)\s*1\b/.test(dictionary),
          state,
        );
      } else if (operator === "Do")
        await this.draw(resource(scopes, "XObject", name), scopes, state);
    }
  }

  private async drawForm(
    form: PDFStream,
    scopes: (PDFDict | undefined)[],
    state: State,
  ): Promise<void> {
    const isTooMuch = this.openForms.size >= MAX_FORM_DEPTH || ++this.formDraws > MAX_FORM_DRAWS;
    this.survey.isOnlyImages &&= !isTooMuch && !form.dict.has(key("OC"));
    if (isTooMuch || this.openForms.has(form)) return;
    const matrix = multiply(toMatrix(numbersAt(form.dict, "Matrix")), state.matrix);
    const bounds = boxAt(form.dict, "BBox");
    const clip = bounds ? intersect(state.clip, transformBox(bounds, matrix)) : state.clip;
    const text = this.formTexts.get(form) ?? (await readContent([form], this.pdf.pacer)).text;
    this.formTexts.set(form, text);
    this.openForms.add(form);
    await this.follow(text, [dictAt(form.dict, "Resources"), ...scopes], {
      ...state,
      matrix,
      clip,
    });
    this.openForms.delete(form);
  }

  private async draw(
    object: PDFObject | undefined,
    scopes: (PDFDict | undefined)[],
    state: State,
  ): Promise<void> {
    if (!(object instanceof PDFStream)) return;
    if (nameAt(object.dict, "Subtype") !== "Image") return this.drawForm(object, scopes, state);
    this.place(
      object,
      boolAt(object.dict, "ImageMask") || numberAt(object.dict, "BitsPerComponent") === 1,
      state,
    );
  }

  private place(stream: PDFStream | undefined, isBilevel: boolean, { matrix, clip }: State): void {
    const box = intersect(transformBox(UNIT_SQUARE, matrix), clip);
    if (!isEmpty(box)) this.survey.images.push({ stream, matrix, box, isBilevel });
  }

  private clip(path: Operation | string, state: State): void {
    const isUpright = state.matrix[1] === 0 && state.matrix[2] === 0;
    this.survey.isOnlyImages &&= typeof path !== "string" && isUpright;
    if (typeof path === "string") return;
    const [x = 0, y = 0, width = 0, height = 0] = numbersOf(path);
    state.clip = intersect(state.clip, transformBox([x, y, x + width, y + height], state.matrix));
  }

  private showText(stringBytes: number, { font, textMode }: State): void {
    const { survey } = this;
    const characters = stringBytes / bytesPerCharacter(font);
    survey.characters += characters;
    if (textMode === INVISIBLE_TEXT) survey.invisibleCharacters += characters;
    else if (characters > 0) {
      survey.isOnlyImages = false;
      survey.needsSystemFont ||= dependsOnSystemFont(font);
    }
  }
}

function resource(
  scopes: (PDFDict | undefined)[],
  category: string,
  name: string | undefined,
): PDFObject | undefined {
  if (name === undefined) return undefined;
  return scopes.map((scope) => valueAt(dictAt(scope, category), name)).find(Boolean);
}

/** A graphics state with no transparency, blending or transfer function. */
function isNeutral(state: PDFDict | undefined): boolean {
  const isDefault = (name: string, ...defaults: string[]): boolean =>
    !valueAt(state, name) || defaults.includes(nameAt(state, name) ?? "");
  const hasNoTransfer = isDefault("TR", "Identity") && isDefault("TR2", "Identity", "Default");
  return (
    (numberAt(state, "ca") ?? 1) === 1 &&
    isDefault("SMask", "None") &&
    isDefault("BM", "Normal") &&
    hasNoTransfer
  );
}
