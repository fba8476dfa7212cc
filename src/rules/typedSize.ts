/** A size as people type it: "2MB", "500 kB", "1,5 Mo". Each problem has a name that src/lang words. */
import { MB } from "./sizes";

export type SizeProblem = "sizeMissing" | "sizeUnreadable" | "sizeAmbiguous";
export type TargetProblem = SizeProblem | "targetTooSmall" | "targetTooLarge";
export type TypedSize<Problem> = { bytes: number } | { problem: Problem };

export const TARGET_BYTES = { least: 20_000, most: 500 * MB } as const;

const UNITS: [spelling: RegExp, bytes: number][] = [
  [/^(b|o|bytes?|octets?)$/, 1],
  [/^(k|kb|ko|kilobytes?|kilo-?octets?)$/, 1_000],
  [/^(|m|mb|mo|megabytes?|m[eé]ga-?octets?)$/, MB],
  [/^(g|gb|go|gigabytes?|giga-?octets?)$/, 1_000 * MB],
];

/** Arabic-Indic and Persian digits. In both runs a digit's value is its code modulo 16. */
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Unseen marks of direction, which come along when a figure is pasted. */
const DIRECTION_MARK = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_COMMA = /\u060c/g;
/** Commas and points aside, these part thousands: a space, an apostrophe, the Arabic separator. */
const GROUPED = /^([1-9]\d{0,2}([ '’\u066c.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,\u066b](\d*))?$/;
const UNGROUPED = /^(\d*)(?:[.,\u066b](\d*))?$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** A bare number is in MB, and units count in thousands. No bounds are applied. */
export function parseSize(typed: string): TypedSize<SizeProblem> {
  const text = plainSpelling(typed);
  if (text === "") {
    return { problem: "sizeMissing" };
  }
  const [, figure = "", unitName = ""] = /^(.*?) ?([a-zé-]*)$/.exec(text) ?? [];
  const unit = UNITS.find(([spelling]) => spelling.test(unitName))?.[1];
  if (unit === undefined || !/\d/.test(figure)) {
    return { problem: "sizeUnreadable" };
  }
  if (isAmbiguous(figure, unit)) {
    return { problem: "sizeAmbiguous" };
  }
  const value = valueOf(figure, unit);
  return value === undefined ? { problem: "sizeUnreadable" } : { bytes: Math.round(value * unit) };
}

/** The size that one job must not exceed. */
export function parseTarget(typed: string): TypedSize<TargetProblem> {
  const size = parseSize(typed);
  if ("problem" in size) {
    return size;
  }
  if (size.bytes < TARGET_BYTES.least) {
    return { problem: "targetTooSmall" };
  }
  return size.bytes > TARGET_BYTES.most ? { problem: "targetTooLarge" } : size;
}

/** With Western digits, and no unseen marks. */
export function plainSpelling(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(DIRECTION_MARK, "")
    .replace(EASTERN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_COMMA, ",")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/**
 * Three digits after a lone comma or point are thousands in one country and decimals in the next.
 * Bytes have no decimals, and "2.555" MB is how a size is copied from a screen.
 */
function isAmbiguous(figure: string, unit: number): boolean {
  const isDecimal = unit >= MB && /\.(?!000)/.test(figure);
  return ONE_GROUP.test(figure) && unit > 1 && !isDecimal;
}

function valueOf(figure: string, unit: number): number | undefined {
  const grouped = unit === 1 || !ONE_GROUP.test(figure) ? GROUPED.exec(figure) : null;
  const [whole, decimals = ""] = grouped
    ? [grouped[1]?.replace(/\D/g, ""), grouped[3]]
    : (UNGROUPED.exec(figure)?.slice(1) ?? []);
  return whole === undefined ? undefined : Number(`0${whole}.${decimals}`);
}
