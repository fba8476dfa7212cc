/** Finds how many pages fit in a part, with few measurements: each costs as much as writing it. */

/** After this many, every other try halves or doubles, which bounds the search on uneven pages. */
const ESTIMATED_TRIES = 3;
/** Keeps a try in proportion to the part that will come of it. */
const MAX_GROWTH = 4;

interface Search {
  /** How many pages are left. */
  most: number;
  guess: number;
  maxBytes: number;
  /** The size of a part of so many pages, which grows with their number. */
  measure(count: number): Promise<number>;
}

/** 0 when not even one page fits. */
export async function longestRun({ most, guess, maxBytes, measure }: Search): Promise<number> {
  let [fits, tooMany] = [0, most + 1];
  let previous = { count: 0, bytes: 0 };
  let estimate = guess;
  for (let tries = 1; tooMany - fits > 1; tries++) {
    const count = Math.max(fits + 1, Math.min(Math.floor(estimate), tooMany - 1));
    const bytes = await measure(count);
    [fits, tooMany] = bytes <= maxBytes ? [count, tooMany] : [fits, count];

    const bytesPerPage = Math.max(1, (bytes - previous.bytes) / (count - previous.count));
    const isBounded = tooMany <= most;
    if (tries < ESTIMATED_TRIES || tries % 2 === 1) {
      estimate = Math.min(count + (maxBytes - bytes) / bytesPerPage, MAX_GROWTH * count);
    } else {
      estimate = isBounded ? (fits + tooMany) / 2 : 2 * fits;
    }
    previous = { count, bytes };
  }
  return fits;
}
