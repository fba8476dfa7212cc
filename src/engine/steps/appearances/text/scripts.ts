/** What writing systems other than ours need: right-to-left order, and Arabic's joined letters. */

const RTL = "\\u0590-\\u065f\\u066e-\\u06ef\\u06fa-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc";
const LTR = "A-Za-z\\u00c0-\\u02af\\u0370-\\u058f\\u1e00-\\u1fff\\u3040-\\ud7ff";
const DIGIT = "0-9\\u0660-\\u066c\\u06f0-\\u06f9";
const HAS_RTL = new RegExp(`[${RTL}]`);
const STARTS_RTL = new RegExp(`^[^${LTR}]*?[${RTL}]`);
const RTL_RUN = new RegExp(`[${RTL}](?:[^${LTR}]*[${RTL}${DIGIT}])?`, "g");
/** A run of left-to-right words, a number, or any one character. */
const UNIT = new RegExp(
  `[${DIGIT}]*[${LTR}](?:[^${RTL}]*[${LTR}${DIGIT}])?|[$€£₪#]?[${DIGIT}]+(?:[-+.,:/][${DIGIT}]+)*[%$€£₪]?|[^]`,
  "gu",
);
const ORDERED_RUN = new RegExp(
  `[${RTL}][${RTL}\\s]*|[${LTR}]+|[${DIGIT}]+(?:[.,:/][${DIGIT}]+)*`,
  "g",
);
const BRACKETS = "()[]{}<>«»";
/** From Syriac to the scripts of South-East Asia, and Mongolian: only a shaper can choose their glyphs. */
const SHAPED = /[\u0700-\u109f]|[\u1780-\u18af]/;
const ARABIC_LETTER = /[\u0620-\u064a\u066e\u066f\u0671-\u06d3\u06d5\u06ee\u06ef\u06fa-\u06ff]/;
const JOINED_FORM = /[\ufb50-\ufdff\ufe70-\ufefc]/;
/** Lam and alef are one glyph. Vowel signs do not part a letter from its neighbours. */
const ARABIC_UNIT = /(\u0644[\u0622\u0623\u0625\u0627]|[^])([\u064b-\u065f\u0670]*)/g;
const PRESENTATION_FORMS = [
  [0xfb50, 0xfbb1],
  [0xfbd3, 0xfbdc],
  [0xfbfc, 0xfbff],
  [0xfe80, 0xfefc],
] as const;

let joinedForms: Map<string, string[]> | undefined;

export const needsShaper = (text: string): boolean => SHAPED.test(text);
export const isArabicLetter = (letter: string): boolean => ARABIC_LETTER.test(letter);
export const hasJoinedForm = (text: string): boolean => JOINED_FORM.test(text);
export const hasRightToLeft = (text: string): boolean => HAS_RTL.test(text);

/** Its glyphs do not stand in the order of its letters. */
export const isReordered = (text: string): boolean => HAS_RTL.test(text) || needsShaper(text);

/** One line of `paragraph`, from left to right: the plain cases of Unicode's bidirectional algorithm. */
export function inVisualOrder(line: string, paragraph = line): string {
  if (!HAS_RTL.test(paragraph)) {
    return line;
  }
  return STARTS_RTL.test(paragraph) ? reversed(line) : line.replace(RTL_RUN, reversed);
}

/** A line that holds right-to-left text as it is read, from its glyphs as they stand. */
export function inReadingOrder(glyphs: string[]): string {
  // The letters of a ligature are in reading order already.
  const letters = glyphs.map((glyph) =>
    HAS_RTL.test(glyph) ? [...glyph.normalize("NFKC")].reverse().join("") : glyph,
  );
  return reversed(letters.join(""));
}

/** The stretches whose inner order is the same however a writer orders the line. */
export function orderedRuns(text: string): string[] {
  return text.match(ORDERED_RUN) ?? [];
}

function reversed(text: string): string {
  const units: string[] = text.match(UNIT) ?? [];
  return units
    .reverse()
    .map((unit) => {
      const bracket = unit.length === 1 ? BRACKETS.indexOf(unit) : -1;
      return bracket < 0 ? unit : BRACKETS.charAt(bracket ^ 1);
    })
    .join("");
}

/**
 * Gives each Arabic letter the form that joins it to its neighbours. Undefined when Unicode has no
 * such forms for one of them, as for some of Kurdish and Pashto.
 */
export function withJoinedLetters(text: string): string | undefined {
  if (!ARABIC_LETTER.test(text)) {
    return text;
  }
  const forms = (joinedForms ??= listJoinedForms());
  if ([...text].some((letter) => isArabicLetter(letter) && !forms.has(letter))) {
    return undefined;
  }
  const units = [...text.matchAll(ARABIC_UNIT)];
  const countAt = (at: number): number => forms.get(units[at]?.[1] ?? "")?.length ?? 0;
  const joinsNext = (at: number): boolean => countAt(at) === 4 && countAt(at + 1) > 1;
  return units
    .map(([, letter = "", signs], at) => {
      const form = (joinsNext(at - 1) ? 1 : 0) + (joinsNext(at) ? 2 : 0);
      return (
        (form === 0 && letter.length === 1 ? letter : (forms.get(letter)?.[form] ?? letter)) + signs
      );
    })
    .join("");
}

/** Unicode lists each letter's forms together: isolated, final, initial and medial. */
function listJoinedForms(): Map<string, string[]> {
  const forms = new Map([["\u0640", Array<string>(4).fill("\u0640")]]);
  for (const [first, last] of PRESENTATION_FORMS) {
    for (let code: number = first; code <= last; code++) {
      const form = String.fromCharCode(code);
      const letter = form.normalize("NFKC");
      forms.set(letter, [...(forms.get(letter) ?? []), form]);
    }
  }
  return forms;
}
