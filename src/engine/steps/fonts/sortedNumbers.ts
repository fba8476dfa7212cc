/** Codes or CIDs, for asking which of them a range holds. */
export class SortedNumbers {
  private readonly numbers: Uint32Array;

  constructor(numbers: Set<number>) {
    this.numbers = new Uint32Array([...numbers]).sort();
  }

  /** Both ends count. */
  between(first: number, last: number): Uint32Array {
    return this.numbers.subarray(this.countBelow(first), this.countBelow(last + 1));
  }

  private countBelow(value: number): number {
    let [low, high] = [0, this.numbers.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.numbers[middle] ?? 0) < value) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
