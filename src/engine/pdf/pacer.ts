/** Lets long work share one thread with the screen, and stops it on Cancel. */
import { PrepError } from "@/types/errors";

const SLICE_MS = 20;

export class Pacer {
  private sliceEnd = Date.now() + SLICE_MS;

  constructor(readonly signal: AbortSignal = new AbortController().signal) {}

  /** Hot loops ask first, `if (pacer.isDue) await pacer.rest()`, as an await costs time. */
  get isDue(): boolean {
    return Date.now() >= this.sliceEnd;
  }

  /** Yields to the event loop if this slice is used up. Throws Cancelled once the signal aborts. */
  async rest(): Promise<void> {
    if (this.isDue) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.sliceEnd = Date.now() + SLICE_MS;
    }
    if (this.signal.aborted) throw new PrepError("Cancelled");
  }
}
