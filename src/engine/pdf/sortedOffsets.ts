/**
 * Tells where the next object starts. The offsets are sorted one stretch of the file at a time, as a
 * single sort of a million cannot rest.
 */
import type { Table } from "./table";
import type { Task } from "./task";

const STRETCH_BITS = 12;

export class SortedOffsets {
  private sorted = new Uint32Array(0);
  /** Where each stretch's offsets start in `sorted`. */
  private readonly starts: Uint32Array;

  constructor(private readonly fileSize: number) {
    this.starts = new Uint32Array((fileSize >> STRETCH_BITS) + 2);
  }

  /** Each offset lies within the file. */
  *fill(offsets: Table<number>): Task {
    const { starts } = this;
    const sorted = (this.sorted = new Uint32Array(offsets.size));
    for (const batch of offsets.batches()) {
      for (const [, offset] of batch) {
        starts[offset >> STRETCH_BITS] = (starts[offset >> STRETCH_BITS] ?? 0) + 1;
      }
      yield;
    }
    // The counts become each stretch's end, which moves back to its start as it is filled.
    for (let stretch = 1; stretch < starts.length; stretch++) {
      starts[stretch] = (starts[stretch] ?? 0) + (starts[stretch - 1] ?? 0);
    }
    for (const batch of offsets.batches()) {
      for (const [, offset] of batch) {
        const at = (starts[offset >> STRETCH_BITS] ?? 0) - 1;
        starts[offset >> STRETCH_BITS] = at;
        sorted[at] = offset;
      }
      yield;
    }
    for (let stretch = 0; stretch < starts.length - 1; stretch++) {
      const start = starts[stretch] ?? 0;
      const end = starts[stretch + 1] ?? 0;
      if (end - start > 1) {
        sorted.subarray(start, end).sort();
        yield;
      }
    }
  }

  /** The file's size after the last. */
  after(offset: number): number {
    const { sorted, starts } = this;
    let low = starts[offset >> STRETCH_BITS] ?? 0;
    let high = starts[(offset >> STRETCH_BITS) + 1] ?? 0;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((sorted[middle] ?? 0) <= offset) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return sorted[low] ?? this.fileSize;
  }
}
