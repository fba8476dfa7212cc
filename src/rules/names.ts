/** The name of a copy: `<base><suffix>-<workflow>.pdf`, then "-2", "-3" and so on. */
import type { Workflow } from "@/types/vocabulary";

const MAX_NAME_BYTES = 255;
/** What some file system refuses, controls, lone surrogates, and marks that reverse the text. */
const REFUSED = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

const clean = (text: string): string => text.normalize("NFC").replace(REFUSED, "_");
const byteLength = (text: string): number => new TextEncoder().encode(text).length;
const comparable = (name: string): string => name.normalize("NFC").toLowerCase();

export function outputName(
  sourceName: string,
  suffix: string,
  workflow: Workflow,
  takenNames: Iterable<string>,
): string {
  // A leading dot would hide the copy.
  const base = clean(sourceName.trim().replace(/\.pdf$/i, "")).replace(/^[.\s]+/, "") || "document";
  const taken = new Set([...takenNames].map(comparable));
  for (let number = 1; ; number++) {
    const ending = `${clean(suffix)}-${workflow}${number > 1 ? `-${number}` : ""}.pdf`;
    const letters = [...base].slice(0, MAX_NAME_BYTES);
    while (byteLength(letters.join("") + ending) > MAX_NAME_BYTES) letters.pop();
    const name = letters.join("") + ending;
    if (!taken.has(comparable(name))) return name;
  }
}
