/** What a survey keeps while it follows content, and how each operator changes that. */
import { type PDFDict, PDFNumber, type PDFObject, type PDFStream } from "@cantoo/pdf-lib";
import { numbersOf, type Operation } from "./content";
import { bytesPerCharacter, dependsOnSystemFont } from "./fonts";
import {
  type Box,
  IDENTITY,
  intersect,
  isEmpty,
  type Matrix,
  multiply,
  transformBox,
  UNIT_SQUARE,
} from "./geometry";
import { asDict, dictAt, itemsAt, streamAt } from "./objects";
import { isNeutralState, resourceNamed, type Scopes } from "./resources";

const INVISIBLE_TEXT = 3;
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

/** All that following some content has shown, in that content's own space. */
export interface FollowedContent {
  survey: Survey;
  /** Every image XObject, also where it is clipped away or is part of a pattern, mask or glyph. */
  uses: { stream: PDFStream; matrix: Matrix }[];
  /** False when some content did not decode, or lay past the bounds. */
  isWhole: boolean;
  /** False when it has words that are no operators, which each viewer reads in its own way. */
  isSound: boolean;
  /** It names something that its own resources lack. */
  borrowsResources: boolean;
  borrowsFont: boolean;
}

export interface TextState {
  font: PDFDict | undefined;
  fontSize: number;
  textMode: number;
}

export interface State extends TextState {
  matrix: Matrix;
  clip: Box;
  hasOwnFont: boolean;
  /** The operators that last set these. Only a Type 3 font needs their numbers. */
  textMatrix?: Operation | undefined;
  textScale?: Operation;
}

/** Content that is being followed. */
export interface OpenContent {
  drawing: FollowedContent;
  scopes: Scopes;
  state: State;
  /** The patterns, masks and glyphs that are noted already, each with the sizes that it had. */
  noted: Map<PDFObject, Set<string>>;
  /** The fonts that were shown and have no image in any glyph, so that their size does not matter. */
  plainFonts: Set<PDFDict>;
}

export const blankDrawing = (): FollowedContent => ({
  survey: {
    images: [],
    characters: 0,
    invisibleCharacters: 0,
    needsSystemFont: false,
    isOnlyImages: true,
  },
  uses: [],
  isWhole: true,
  isSound: true,
  borrowsResources: false,
  borrowsFont: false,
});

export function resource(
  { drawing, scopes }: OpenContent,
  category: string,
  name: string | undefined,
): PDFObject | undefined {
  const own = resourceNamed([scopes[0]], category, name);
  drawing.borrowsResources ||= !own;
  return own ?? resourceNamed(scopes, category, name);
}

export function isNew({ noted }: OpenContent, object: PDFObject, matrix: Matrix): boolean {
  const sizes = noted.get(object) ?? new Set();
  const size = matrix.slice(0, 4).join();
  if (sizes.has(size)) {
    return false;
  }
  noted.set(object, sizes.add(size));
  return true;
}

export function include(
  { drawing, state }: OpenContent,
  inner: FollowedContent,
  matrix: Matrix,
): void {
  drawing.isWhole &&= inner.isWhole;
  drawing.isSound &&= inner.isSound;
  drawing.borrowsResources ||= inner.borrowsResources;
  drawing.borrowsFont ||= inner.borrowsFont && !state.hasOwnFont;
  for (const image of inner.uses) {
    if (!noteUse(drawing, image.stream, multiply(image.matrix, matrix))) {
      return;
    }
  }
}

/** False when there is no room for it. */
export function noteUse(drawing: FollowedContent, stream: PDFStream, matrix: Matrix): boolean {
  const hasRoom = drawing.uses.length < MAX_IMAGES;
  if (hasRoom) {
    drawing.uses.push({ stream, matrix });
  }
  drawing.isWhole &&= hasRoom;
  return hasRoom;
}

export function setFont(state: State, font: PDFObject | undefined, size: number): void {
  state.font = asDict(font);
  state.fontSize = size || 1;
  state.hasOwnFont = true;
}

/** Returns the group of the soft mask that it sets, if any. */
export function setGraphicsState(
  { drawing, state }: OpenContent,
  entries: PDFObject | undefined,
): PDFStream | undefined {
  drawing.survey.isOnlyImages &&= isNeutralState(entries);
  const [font, size] = itemsAt(asDict(entries), "Font");
  if (font) {
    setFont(state, font, size instanceof PDFNumber ? size.asNumber() : 1);
    // Some viewers take no font from a graphics state, and go on with the one before.
    drawing.isSound = false;
  }
  return streamAt(dictAt(asDict(entries), "SMask"), "G");
}

export function unitImage(
  stream: PDFStream | undefined,
  isBilevel: boolean,
  inlineBytes = 0,
): PlacedImage {
  return { stream, inlineBytes, isBilevel, matrix: IDENTITY, box: UNIT_SQUARE };
}

export function place(survey: Survey, image: PlacedImage, { matrix, clip }: State): void {
  const box = intersect(transformBox(image.box, matrix), clip);
  if (isEmpty(box) || survey.images.length >= MAX_IMAGES) {
    return;
  }
  survey.images.push({ ...image, matrix: multiply(image.matrix, matrix), box });
}

export function clip(survey: Survey, path: Operation | string, state: State): void {
  const isUpright = state.matrix[1] === 0 && state.matrix[2] === 0;
  survey.isOnlyImages &&= typeof path !== "string" && isUpright;
  if (typeof path === "string") {
    return;
  }
  const [x = 0, y = 0, width = 0, height = 0] = numbersOf(path);
  state.clip = intersect(state.clip, transformBox([x, y, x + width, y + height], state.matrix));
}

export function showText(survey: Survey, stringBytes: number, { font, textMode }: State): void {
  const characters = stringBytes / bytesPerCharacter(font);
  survey.characters += characters;
  if (textMode === INVISIBLE_TEXT) {
    survey.invisibleCharacters += characters;
  } else if (characters > 0) {
    survey.isOnlyImages = false;
    survey.needsSystemFont ||= dependsOnSystemFont(font);
  }
}
