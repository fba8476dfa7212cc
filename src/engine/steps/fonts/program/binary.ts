/** The big-endian numbers that font programs are made of. */

/** The font breaks its format, or uses a part of it whose effect cannot be told for certain. */
class UnreadableFont extends Error {}

export function ensure(condition: unknown, expectation: string): asserts condition {
  if (!condition) {
    throw new UnreadableFont(`Expected ${expectation}`);
  }
}

/** An unsigned number of one to four bytes. */
export function numberIn(bytes: Uint8Array, at: number, size: number): number {
  ensure(at >= 0 && at + size <= bytes.length, "a number within the font");
  let value = 0;
  for (let next = at; next < at + size; next++) {
    value = value * 256 + (bytes[next] ?? 0);
  }
  return value;
}

export function setNumber(bytes: Uint8Array, at: number, size: number, value: number): void {
  for (let place = 0; place < size; place++) {
    bytes[at + size - 1 - place] = value >>> (8 * place);
  }
}

export function partOf(bytes: Uint8Array, start: number, length: number): Uint8Array {
  ensure(start >= 0 && length >= 0 && start + length <= bytes.length, "a part within the font");
  return bytes.subarray(start, start + length);
}

/** Numbers of one size, one after the other. */
export function packed(size: number, values: number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * size);
  values.forEach((value, index) => setNumber(bytes, index * size, size, value));
  return bytes;
}

export function totalLength(parts: Uint8Array[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

/** The three numbers by which a reader searches a sorted list of entries of `size` bytes. */
export function searchHints(count: number, size: number): number[] {
  const steps = 31 - Math.clz32(count);
  return [size << steps, steps, count * size - (size << steps)];
}

export async function unlessUnreadable<Result>(
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof UnreadableFont) {
      return undefined;
    }
    throw error;
  }
}
