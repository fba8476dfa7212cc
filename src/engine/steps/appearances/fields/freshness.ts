/** Judges whether a stored appearance shows its field's value (ISO 32000-2, 12.7.4.3). */

export type Freshness = "current" | "stale" | "unknown";

const squeezed = (text: string): string => text.normalize("NFKC").replace(/\s/g, "");
const digitsOf = (text: string): string => text.replace(/\D/g, "").replace(/^0+/, "");

/**
 * `shown` is undefined when its font does not tell what its codes mean. A field with a format
 * script shows "1,234.50" for 1234.5, which we cannot draw again, so it is stale only when its
 * figures disagree.
 */
export function freshnessOf(
  shown: string | undefined,
  value: string,
  isFormatted: boolean,
): Freshness {
  if (shown === undefined) return isFormatted ? "current" : "unknown";
  if (squeezed(shown) === squeezed(value)) return "current";
  return isFormatted && couldBeFormatted(shown, value) ? "current" : "stale";
}

/** One is a part of the other, as when a long value is scrolled, or an empty field shows a prompt. */
export function overlaps(shown: string | undefined, value: string): boolean {
  const [seen, held] = [squeezed(shown ?? ""), squeezed(value)];
  return seen.includes(held) || held.includes(seen);
}

function couldBeFormatted(shown: string, value: string): boolean {
  // Scripts show a prompt or "0.00" in an empty field.
  if (!value.trim()) return digitsOf(shown) === "";
  if (!/\d/.test(value))
    return squeezed(shown).toLowerCase().includes(squeezed(value).toLowerCase());
  const number = Number(value.replace(",", "."));
  if (!Number.isFinite(number))
    return digitsOf(shown) === digitsOf(value) || isSameDate(shown, value);

  const decimals = /[.,](\d{1,20})\D*$/.exec(shown)?.[1]?.length ?? 0;
  const amount = Math.abs(number) * (shown.includes("%") ? 100 : 1);
  // The last separator may as well part thousands. Scripts differ in how they round a half.
  return [decimals, 0].some(
    (places) => Math.abs(Number(digitsOf(shown)) - amount * 10 ** places) <= 0.5001,
  );
}

/** A date format reorders the parts, and may shorten the year or spell out the month. */
function isSameDate(shown: string, value: string): boolean {
  const partsOf = (date: string): number[] =>
    (date.match(/\d+/g) ?? []).map((part) => Number(part) % 100);
  const isWithin = (few: number[], many: number[]): boolean =>
    few.length > 0 && few.every((part) => many.includes(part));
  const [ofShown, ofValue] = [partsOf(shown), partsOf(value)];
  return ofShown.length <= ofValue.length ? isWithin(ofShown, ofValue) : isWithin(ofValue, ofShown);
}
