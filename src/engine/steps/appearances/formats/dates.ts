/** What Acrobat's AFDate_Format and AFTime_Format make of a value. */
import type { Formatted } from "./numbers";

/** The patterns that the two calls choose among by number. */
export const DATE_PATTERNS = [
  "m/d",
  "m/d/yy",
  "mm/dd/yy",
  "mm/yy",
  "d-mmm",
  "d-mmm-yy",
  "dd-mmm-yy",
  "yy-mm-dd",
  "mmm-yy",
  "mmmm-yy",
  "mmm d, yyyy",
  "mmmm d, yyyy",
  "m/d/yy h:MM tt",
  "m/d/yy HH:MM",
];
export const TIME_PATTERNS = ["HH:MM", "h:MM tt", "HH:MM:ss", "h:MM:ss tt"];

const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );
/** How each begins in English, French, German, Dutch, Spanish, Portuguese and Italian. */
const MONTH_BEGINNINGS = [
  /^(j[aä]n|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r|maa|mr[tz])/,
  /^a[bpv]r/,
  /^(ma[giy]|mei)/,
  /^(jui?n|giu)/,
  /^(jui?l|lug)/,
  /^(aug|ago|ao[uû])/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d([eé][cz]|ic)/,
];
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const TOKEN = /\\.|m{1,4}|d{1,4}|yyyy|yy|HH?|hh?|MM?|ss?|tt?/g;
const TIME = /(\d{1,2}):(\d\d)(?::(\d\d))?(?:\s*([ap])\.?m?\.?(?![a-z]))?/i;
const YEAR_FIRST = /^(?:(\d{4})[-/.](\d\d?)[-/.](\d\d?)T?|(?:D:)?(\d{4})(\d\d)(\d\d))$/;
/** A year of two digits below this is in our century. */
const CENTURY_TURN = 50;

/** Keyed by the letter that a pattern has for each part. */
type DateParts = Partial<Record<string, number>>;

/** From 1, for an English name or its first three letters. */
export function monthNamedIn(text: string): number | undefined {
  const words = wordsOf(text);
  const index = MONTHS.map((month) => month.toLowerCase()).findIndex(
    (month) => words.includes(month) || words.includes(month.slice(0, 3)),
  );
  return index < 0 ? undefined : index + 1;
}

/** From 1: those that a word of the text may name, in a viewer's own language. */
export function monthsSuggestedBy(text: string): number[] {
  const words = wordsOf(text);
  return MONTH_BEGINNINGS.flatMap((beginning, at) =>
    words.some((word) => beginning.test(word)) ? [at + 1] : [],
  );
}

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z\u00c0-\u024f]+/g) ?? [];
}

/** Undefined unless the value gives each part of the pattern beyond doubt. */
export function formatDate(value: string, pattern: string): Formatted | undefined {
  const parts = { ...readDay(value.replace(TIME, "").trim(), pattern), ...readTime(value) };
  const hasOtherWords = (value.replace(TIME, "").match(/[^-\s\d.,:/]+/g) ?? []).some(
    (word) => !monthNamedIn(word) && !/^(T|D|st|nd|rd|th)$/.test(word),
  );
  const tokens: string[] = pattern.match(TOKEN) ?? [];
  if (hasOtherWords || tokens.length === 0 || tokens.some((token) => !write(token, parts))) {
    return undefined;
  }
  return { text: pattern.replace(TOKEN, (token) => write(token, parts) ?? "") };
}

function readTime(value: string): DateParts {
  const [, hours, minutes, seconds = 0, half] = TIME.exec(value) ?? [];
  const H = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const [M, s] = [Number(minutes), Number(seconds)];
  return H < 24 && M < 60 && s < 60 ? { H, M, s } : {};
}

/** The numbers come in the pattern's order, unless the year leads. */
function readDay(text: string, pattern: string): DateParts {
  const named = monthNamedIn(text);
  const yearFirst = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
  const numbers: string[] = yearFirst ?? text.match(/\d+/g) ?? [];
  const order = (yearFirst ? ["y", "m", "d"] : (pattern.match(TOKEN) ?? []))
    .filter((token) => /^(y+|m+|dd?)$/.test(token))
    .map((token) => token.charAt(0))
    .filter((part) => part !== "m" || !named);
  if (numbers.length !== order.length) {
    return {};
  }
  const parts: DateParts = { m: named };
  order.forEach((part, at) => (parts[part] = Number(numbers[at])));
  if (parts.y !== undefined && parts.y < 100) {
    parts.y += parts.y < CENTURY_TURN ? 2000 : 1900;
  }
  const { y = 2000, m = 1, d = 1 } = parts;
  const date = new Date(Date.UTC(y, m - 1, d));
  if (y < 1000 || date.getUTCMonth() !== m - 1 || date.getUTCDate() !== d) {
    return {};
  }
  return parts.y && parts.m && parts.d ? { ...parts, weekday: date.getUTCDay() } : parts;
}

function write(token: string, parts: DateParts): string | undefined {
  const [letter, { length }] = [token.charAt(0), token];
  if (letter === "\\") {
    return token.slice(1);
  }
  if (length > 2 && letter !== "y") {
    const name = letter === "m" ? MONTHS[(parts.m ?? 0) - 1] : WEEKDAYS[parts.weekday ?? -1];
    return length === 3 ? name?.slice(0, 3) : name;
  }
  const number = parts[letter === "h" || letter === "t" ? "H" : letter];
  if (number === undefined) {
    return undefined;
  }
  if (letter === "t") {
    return (number < 12 ? "am" : "pm").slice(0, length);
  }
  const shown = letter === "h" ? number % 12 || 12 : token === "yy" ? number % 100 : number;
  return String(shown).padStart(length, "0");
}
