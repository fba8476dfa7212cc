/**
 * Keeps a document as a forecast leaves it: prepared, and with its samples encoded. Fit's forecast,
 * the comparison and the run then go on from there. One call at a time has it. A call that fails
 * does not give it back, as it may have stopped in the middle of a step or a draft.
 */
import type { PdfSource } from "@/types/engine";
import type { Ports } from "@/types/ports";
import type { PdfDocument } from "./pdf/document";
import { groundsForRefusal } from "./pdf/fields";
import { Loan } from "./workbench/loan";
import type { Scratch } from "./workbench/scratch";
import {
  failureOf,
  freshOpener,
  Interrupted,
  type Opener,
  type Workbench,
} from "./workbench/workbench";

export class Keeper {
  private kept: { path: string; bench: Workbench } | undefined;
  /** Each with the end of its call. */
  private readonly loans = new Map<Loan, Promise<unknown>>();

  constructor(private readonly ports: Ports) {}

  /** The kept document if it is this one, which is then no longer kept. */
  async take(source: PdfSource, signal: AbortSignal): Promise<Opener> {
    await Promise.allSettled(
      [...this.loans].map(([loan, ended]) => loan.isComingBack(source.path) && ended),
    );
    const bench = this.kept?.path === source.path ? this.kept.bench : undefined;
    if (!bench) {
      return freshOpener(this.ports, source, signal);
    }
    this.kept = undefined;
    bench.scratch.pacer.signal = signal;
    return { scratch: bench.scratch, open: async () => bench };
  }

  /** `work` must leave the document prepared for compress, and otherwise as it was. */
  lend<Result>(
    source: PdfSource,
    signal: AbortSignal,
    work: (bench: Workbench) => Promise<Result>,
  ): Promise<Result> {
    const loan = new Loan(source, signal);
    const result = this.workOn(source, loan, work)
      .catch((error: unknown) => {
        throw failureOf(error, signal);
      })
      .finally(() => {
        loan.end();
        this.loans.delete(loan);
      });
    this.loans.set(loan, result);
    return result;
  }

  /** Also of a document that is lent at this moment. */
  async release(): Promise<void> {
    const { kept } = this;
    this.kept = undefined;
    this.loans.forEach((_, loan) => loan.writeOff());
    await kept?.bench.scratch.clear();
  }

  private async workOn<Result>(
    source: PdfSource,
    loan: Loan,
    work: (bench: Workbench) => Promise<Result>,
  ): Promise<Result> {
    const { scratch, open } = await this.take(source, loan.signal);
    let spare: Scratch | undefined = scratch;
    try {
      const bench = await open();
      if (loan.mayBeKept && !(await isKeepable(bench.pdf))) {
        loan.writeOff();
      }
      const keep = (): void => {
        if (loan.mayBeKept) {
          bench.checkpoint = () => {};
          spare = this.kept?.bench.scratch;
          this.kept = { path: source.path, bench };
        }
      };
      bench.checkpoint = () => loan.checkpoint();
      const result = await work(bench).catch((error: unknown) => {
        if (error instanceof Interrupted) {
          keep();
        }
        throw error;
      });
      keep();
      return result;
    } finally {
      await spare?.clear();
    }
  }
}

/**
 * Samples of a protected file lie decrypted in scratch files, which must not outlast a call. And a
 * run must see a signature or a shell before any step has, to refuse it.
 */
async function isKeepable(pdf: PdfDocument): Promise<boolean> {
  if (pdf.security) {
    return false;
  }
  const { hasSignature, shell } = await groundsForRefusal(pdf);
  return !hasSignature && !shell;
}
