/** Passes over lists that can be as long as a document has pages. */
import type { Pacer } from "./pacer";

export async function pacedEach<Item>(
  pacer: Pacer,
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  for (const item of items) {
    visit(item);
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
}

export async function pacedFilter<Item>(
  pacer: Pacer,
  items: Iterable<Item>,
  isKept: (item: Item) => boolean,
): Promise<Item[]> {
  const kept: Item[] = [];
  await pacedEach(pacer, items, (item) => isKept(item) && kept.push(item));
  return kept;
}
