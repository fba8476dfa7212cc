/** Judges whether the text of a stored appearance is a given text (ISO 32000-2, 12.7.4.3). */
import { UNKNOWN_LETTER } from "@/engine/steps/appearances/reading/fontReader";
import { isReordered, orderedRuns } from "@/engine/steps/appearances/text/scripts";

/** The last two are for a font that does not tell all its letters: their number fits, or does not. */
export type Freshness = "current" | "stale" | "likely" | "doubtful";

/** Writers drop vowel points, stretch letters and mirror brackets in right-to-left text. */
const NOT_A_LETTER = /[\u0591-\u05c7]|[\u064b-\u065f]|[\u0640()[\]{}<>«»]/g;

const squeezed = (text: string): string =>
  text.normalize("NFKC").replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\ufeff]/g, "");

export function freshnessOf(shown: string, wanted: string): Freshness {
  const [seen, held] = [squeezed(shown), squeezed(wanted)];
  if (seen === held) {
    return "current";
  }
  const isLegible = !seen.includes(UNKNOWN_LETTER);
  if (isReordered(held)) {
    return !isLegible ? "likely" : isSameReordered(seen, wanted) ? "current" : "stale";
  }
  if (isLegible || !held) {
    return "stale";
  }
  // An unknown letter may be a space.
  const spellings = [held, wanted.replace(/\n/g, "")];
  if (spellings.some((spelling) => fits([...seen], [...spelling]))) {
    return "likely";
  }
  const known = [...seen].filter((letter) => letter !== UNKNOWN_LETTER);
  return known.every((letter) => held.includes(letter)) ? "doubtful" : "stale";
}

function fits(seen: string[], held: string[]): boolean {
  return (
    seen.length === held.length &&
    seen.every((letter, at) => letter === UNKNOWN_LETTER || letter === held[at])
  );
}

/** Writers differ in the order of a mixed line's parts, and a shaper moves vowel signs about. */
function isSameReordered(seen: string, wanted: string): boolean {
  const lettersOf = (text: string): string =>
    squeezed(text).normalize("NFKD").replace(NOT_A_LETTER, "");
  const sorted = (text: string): string => [...lettersOf(text)].sort().join("");
  const letters = lettersOf(seen);
  return (
    sorted(seen) === sorted(wanted) &&
    orderedRuns(wanted.normalize("NFKC")).every((run) => letters.includes(lettersOf(run)))
  );
}
