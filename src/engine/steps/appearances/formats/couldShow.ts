/** Judges whether a script that we do not know could have made a text of a value. */
import { monthNamedIn, monthsSuggestedBy } from "./dates";
import { digitsOf, numberIn } from "./numbers";

const NEGATIVE = /^\D*[-−–▲△]|\d\s*(?:[-−]|CR|DR)\s*$|^\D*\([^()]*\)\D*$/i;
const MASK = /[*•●#xX]{2}/;
const AMOUNT = /^\D*(\d{1,3}([,.' ’]\d{2,3})*|\d*)[.,]\d{1,2}\D*$/;
/** Each letter of East Asia may be a word. */
const WORD_BREAK = /[\s!-/:-@]|(?=[\u2e80-\ud7ff])/;
const CLOCK = /(\d{1,2})(:\d\d(?::\d\d)?)\s*([ap])\.?m?\.?(?![a-z])/i;

/** It calls a function of the document's own, or reads something other than the value. */
const LOOKS_ELSEWHERE = /(^|[^.\w$])(?!if\b)[\w$]+\s*\(|\b(this|target)\b/;

const lettersOf = (text: string): string => text.toLowerCase().replace(/[\s!-/:-@]/g, "");

export function couldShow(
  shown: { text: string; isRed: boolean },
  value: string,
  script: string,
): boolean {
  const text = shown.text.trim();
  const isQuoted = ['"', "'"].some((quote) => script.includes(quote + text + quote));
  // Scripts show a prompt or "0.00" in an empty field.
  if (!value.trim()) {
    const isZero = /^[^1-9]*0[^1-9]*$/.test(text) || !lettersOf(text);
    return isQuoted || isZero || (!/\d/.test(text) && LOOKS_ELSEWHERE.test(script));
  }
  if (MASK.test(text) && digitsOf(value).includes(digitsOf(text))) {
    return true;
  }
  if (!/\d/.test(value)) {
    return isQuoted || holdsWords(text, value);
  }
  const number = numberIn(value);
  if (number === undefined) {
    return isSameCode(text, value) || isSameMoment(text, value);
  }
  // A number may be spelt out, or stand for a word.
  if (!/\d/.test(text)) {
    return true;
  }
  const hasItsSign = number < 0 ? NEGATIVE.test(text) || shown.isRed : !NEGATIVE.test(text);
  const isGrouped = /^\d+$/.test(value) && !AMOUNT.test(text) && digitsOf(text) === value;
  const isDate =
    /^(19|20)\d{6}$/.test(value) && isSameMoment(text, value.replace(/(..)(..)$/, "-$1-$2"));
  return (hasItsSign && (isGrouped || isSameAmount(text, Math.abs(number)))) || isDate;
}

/** As whole words: "Joanna" does not hold "Joan". */
function holdsWords(text: string, value: string): boolean {
  const wanted = lettersOf(value);
  const ends = new Set([0]);
  let letters = "";
  for (const word of text.split(WORD_BREAK)) {
    letters += lettersOf(word);
    ends.add(letters.length);
  }
  return [...ends].some((at) => letters.startsWith(wanted, at) && ends.has(at + wanted.length));
}

function isSameAmount(text: string, amount: number): boolean {
  const figures = /\d(?:[\d\s,.'’]*\d)?/.exec(text);
  const before = text.charAt((figures?.index ?? 0) - 1);
  const written = (/[.,]/.test(before) ? before : "") + (figures?.[0] ?? "");
  const decimals = /[.,](\d+)$/.exec(written)?.[1]?.length ?? 0;
  // A last separator before three digits may as well part thousands.
  const readings = decimals === 3 ? [3, 0] : [decimals];
  const factors = text.includes("%") ? [100, 1] : [1];
  // Scripts differ in how they round a half.
  return readings.some((places) =>
    factors.some(
      (factor) => Math.abs(Number(digitsOf(written)) - amount * factor * 10 ** places) <= 0.5001,
    ),
  );
}

/** The same letters and digits, perhaps in other groups or with words around them. */
function isSameCode(text: string, value: string): boolean {
  return digitsOf(text) === digitsOf(value) && lettersOf(text).includes(lettersOf(value));
}

/** A format reorders the parts, and may drop some, shorten the year or spell out the month. */
function isSameMoment(text: string, value: string): boolean {
  if (!/\d[-/.:]\d+[-/.]\d|\d:\d\d|^\d\d?[-/]\d+$/.test(value) && !monthNamedIn(value)) {
    return false;
  }
  const held = partsOf(value, monthNamedIn(value));
  const months = monthsSuggestedBy(text);
  return (months.length > 0 ? months : [undefined]).some((month) =>
    oneHoldsOther(partsOf(text, month), held),
  );
}

function oneHoldsOther(one: number[], other: number[]): boolean {
  const [few, many] = one.length <= other.length ? [one, other] : [other, one];
  const countIn = (parts: number[], part: number): number =>
    parts.filter((each) => each === part).length;
  return few.length > 0 && few.every((part) => countIn(few, part) <= countIn(many, part));
}

function partsOf(moment: string, month: number | undefined): number[] {
  const on24Hours = moment.replace(
    CLOCK,
    (_, hours: string, rest: string, half: string) =>
      `${(Number(hours) % 12) + (/p/i.test(half) ? 12 : 0)}${rest}`,
  );
  const numbers = on24Hours.match(/\d+/g)?.map((part) => Number(part) % 100) ?? [];
  return month ? [...numbers, month] : numbers;
}
