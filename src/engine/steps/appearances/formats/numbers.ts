/** What Acrobat's AFNumber_Format, AFPercent_Format and AFSpecial_Format make of a value. */

/** By sepStyle: what parts the thousands, and what comes before the decimals. */
const SEPARATORS = [
  [",", "."],
  ["", "."],
  [".", ","],
  ["", ","],
  ["'", "."],
];
const PLAIN_NUMBER = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;
const MOST_DECIMALS = 20;
/** A double holds no more. */
const EXACT_DIGITS = 15;
/** By psf: a ZIP code, a ZIP+4, a phone number and a social security number. */
const MASKS = [["99999"], ["99999-9999"], ["(999) 999-9999", "999-9999"], ["999-99-9999"]];

export interface Formatted {
  text: string;
  /** Set where colour tells the sign. */
  isRed?: boolean;
}

interface NumberStyle {
  decimals: number;
  sepStyle: number;
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, "");
}

/** Undefined for anything but a bare number. Its decimals may follow a comma. */
export function numberIn(value: string): number | undefined {
  return PLAIN_NUMBER.test(value.trim()) ? Number(value.replace(",", ".")) : undefined;
}

/** negStyle 0 is a minus sign, 1 red, 2 parentheses, and 3 both of those. */
export function formatAmount(
  value: string,
  style: NumberStyle & { negStyle: number; currency: string; isCurrencyFirst: boolean },
): Formatted | undefined {
  const number = writeNumber(value, 1, style);
  if (!number) {
    return undefined;
  }
  const { negStyle, currency, isCurrencyFirst } = style;
  const amount = isCurrencyFirst ? currency + number.figures : number.figures + currency;
  const negative = [`-${amount}`, amount][negStyle] ?? `(${amount})`;
  return {
    text: number.isNegative ? negative : amount,
    isRed: negStyle % 2 === 1 ? number.isNegative : undefined,
  };
}

export function formatPercent(
  value: string,
  style: NumberStyle & { isSignFirst: boolean },
): Formatted | undefined {
  const number = writeNumber(value, 100, style);
  if (!number) {
    return undefined;
  }
  const signed = `${number.isNegative ? "-" : ""}${number.figures}`;
  return { text: style.isSignFirst ? `%${signed}` : `${signed}%` };
}

/** Undefined unless the mask takes every digit, and the value holds nothing else that counts. */
export function formatSpecial(value: string, psf: number): Formatted | undefined {
  const digits = [...digitsOf(value)];
  const mask = MASKS[psf]?.find((pattern) => digitsOf(pattern).length === digits.length);
  if (!mask || /[^-\d ().]/.test(value)) {
    return undefined;
  }
  return { text: mask.replace(/9/g, () => digits.shift() ?? "") };
}

function writeNumber(
  value: string,
  factor: number,
  { decimals, sepStyle }: NumberStyle,
): { figures: string; isNegative: boolean } | undefined {
  const number = numberIn(value);
  const [thousands, point] = SEPARATORS[sepStyle] ?? [];
  const mayBeGrouped = point === "." && /^[-+]?[1-9]\d{0,2},\d{3}$/.test(value.trim());
  const hasDecimals = Number.isInteger(decimals) && decimals >= 0 && decimals <= MOST_DECIMALS;
  if (number === undefined || !point || mayBeGrouped || !hasDecimals) {
    return undefined;
  }
  const scaled = Math.abs(number) * factor * 10 ** decimals;
  if (scaled >= 10 ** EXACT_DIGITS) {
    return undefined;
  }
  // Without the first rounding, 1.005 would be a hair under its half and go down.
  const units = Math.round(Number(scaled.toPrecision(EXACT_DIGITS)));
  const digits = String(units).padStart(decimals + 1, "0");
  const split = digits.length - decimals;
  const whole = digits.slice(0, split).replace(/\B(?=(\d{3})+$)/g, thousands ?? "");
  return {
    figures: decimals > 0 ? whole + point + digits.slice(split) : whole,
    isNegative: number < 0 && units > 0,
  };
}
