/** Lets long work share one thread with the screen, and stops it on Cancel. */
import { PrepError } from "@/types/errors";

const SLICE_MS = 20;
/** A timer that is always due would keep React's less urgent renders, and Node's I/O, waiting. */
const IDLE_INTERVAL_MS = 50;

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export class Pacer {
  private sliceEnd = Date.now() + SLICE_MS;
  private idleAt = 0;
  /** A phone's timer waits for the next frame. One set as the slice starts is due by its end. */
  private earlyTurn: Promise<void> | undefined;

  /** A document that is handed on to another call takes that call's `signal`. */
  constructor(public signal: AbortSignal = new AbortController().signal) {}

  /** For a thread of its own, which need not rest, and which Cancel ends. */
  static alone(): Pacer {
    const pacer = new Pacer();
    pacer.sliceEnd = Infinity;
    return pacer;
  }

  /** Hot loops ask first, `if (pacer.isDue) await pacer.rest()`, as an await costs time. */
  get isDue(): boolean {
    return Date.now() >= this.sliceEnd;
  }

  /** Yields to the event loop if this slice is used up. Throws Cancelled once the signal aborts. */
  async rest(): Promise<void> {
    if (this.isDue) {
      await this.endSlice();
    }
    if (this.signal.aborted) {
      throw new PrepError("Cancelled");
    }
  }

  private async endSlice(): Promise<void> {
    const { earlyTurn } = this;
    this.earlyTurn = undefined;
    if (earlyTurn && Date.now() < this.idleAt) {
      await earlyTurn;
    } else {
      await nextTurn();
      this.idleAt = Date.now() + IDLE_INTERVAL_MS;
    }
    this.sliceEnd = Date.now() + SLICE_MS;
    this.earlyTurn = this.sliceEnd < this.idleAt ? nextTurn() : undefined;
  }
}
