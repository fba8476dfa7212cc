/** The name of a copy: `<base><suffix>-<workflow>.pdf`, then "-2", "-3" and so on. */
import type { Workflow } from "@/types/vocabulary";

const MAX_NAME_BYTES = 255;
/** What some file system refuses, controls, lone surrogates, and marks that reverse the text. */
const REFUSED = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

const clean = (text: string): string => text.normalize("NFC").replace(REFUSED, "_");
const byteLength = (text: string): number => new TextEncoder().encode(text).length;
export const comparable = (name: string): string => name.normalize("NFC").toLowerCase();

/** `<base><suffix>-<tag>.pdf`, as every file system takes it. */
export function nameWithTag(sourceName: string, suffix: string, tag: string): string {
  // A leading dot would hide the copy.
  const base = clean(sourceName.trim().replace(/\.pdf$/i, "")).replace(/^[.\s]+/, "") || "document";
  const ending = `${clean(suffix)}-${tag}.pdf`;
  const letters = [...base].slice(0, MAX_NAME_BYTES);
  while (byteLength(letters.join("") + ending) > MAX_NAME_BYTES) {
    letters.pop();
  }
  return letters.join("") + ending;
}

export function outputName(
  sourceName: string,
  suffix: string,
  workflow: Workflow,
  takenNames: Iterable<string>,
): string {
  const taken = new Set([...takenNames].map(comparable));
  for (let number = 1; ; number++) {
    const name = nameWithTag(sourceName, suffix, number > 1 ? `${workflow}-${number}` : workflow);
    if (!taken.has(comparable(name))) {
      return name;
    }
  }
}
