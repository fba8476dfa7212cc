/**
 * One call's use of a document that may be kept. Run cancels the forecast, whose work it needs. So
 * Cancel gives the call a moment to reach a checkpoint, and only then stops it wherever it is.
 */
import type { PdfSource } from "@/types/engine";
import { Interrupted } from "./workbench";

export const GRACE_MS = 500;

export class Loan {
  mayBeKept: boolean;
  private readonly stop = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly source: PdfSource,
    private readonly cancel: AbortSignal,
  ) {
    this.mayBeKept = !!source.staysPrepared && !cancel.aborted;
    cancel.addEventListener("abort", this.heedCancel);
    this.heedCancel();
  }

  /** Stops the work wherever it is. */
  get signal(): AbortSignal {
    return this.stop.signal;
  }

  isComingBack(path: string): boolean {
    return this.cancel.aborted && this.mayBeKept && this.source.path === path;
  }

  checkpoint(): void {
    if (this.cancel.aborted) {
      throw new Interrupted();
    }
  }

  /** Nobody will want the document. */
  writeOff(): void {
    this.mayBeKept = false;
    this.heedCancel();
  }

  end(): void {
    this.cancel.removeEventListener("abort", this.heedCancel);
    clearTimeout(this.timer);
  }

  private readonly heedCancel = (): void => {
    if (this.cancel.aborted && this.mayBeKept) {
      this.timer = setTimeout(() => this.stop.abort(), GRACE_MS);
    } else if (this.cancel.aborted) {
      this.stop.abort();
    }
  };
}
