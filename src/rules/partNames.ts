/** The names of a split's parts: `lease-ready-split-1of3.pdf`, then `lease-ready-split-2-1of3.pdf`. */
import { comparable, nameWithTag } from "./names";

/** The set takes the first number under which all of its names are free, so it stays together. */
export function partNames(
  sourceName: string,
  suffix: string,
  count: number,
  takenNames: Iterable<string>,
): string[] {
  const taken = new Set([...takenNames].map(comparable));
  for (let number = 1; ; number++) {
    const tag = (part: number): string =>
      `split${number > 1 ? `-${number}` : ""}-${part}of${count}`;
    // A long name is cut where the last part's is, so that all parts start alike.
    const stem = nameWithTag(sourceName, suffix, tag(count)).slice(0, -`${tag(count)}.pdf`.length);
    const names = Array.from({ length: count }, (_, index) => `${stem}${tag(index + 1)}.pdf`);
    if (!names.some((name) => taken.has(comparable(name)))) {
      return names;
    }
  }
}
