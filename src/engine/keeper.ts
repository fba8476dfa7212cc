/**
 * Keeps a document as a forecast leaves it: prepared, and with its samples encoded. Fit's forecast,
 * the comparison and the run then go on from there. One call at a time has it. A call that fails
 * does not give it back, as it may have stopped in the middle of a step or a draft.
 */
import type { PdfSource } from "@/types/engine";
import type { Ports } from "@/types/ports";
import { SamplingCancelled } from "./compress/compressor";
import type { PdfDocument } from "./pdf/document";
import { groundsForRefusal } from "./pdf/fields";
import type { Scratch } from "./workbench/scratch";
import { failureOf, freshOpener, type Opener, type Workbench } from "./workbench/workbench";

export class Keeper {
  private kept: { path: string; bench: Workbench } | undefined;
  private releaseCount = 0;

  constructor(private readonly ports: Ports) {}

  /** The kept document if it is this one, which is then no longer kept. */
  take(source: PdfSource, signal: AbortSignal): Opener {
    const bench = this.kept?.path === source.path ? this.kept.bench : undefined;
    if (!bench) {
      return freshOpener(this.ports, source, signal);
    }
    this.kept = undefined;
    bench.scratch.pacer.signal = signal;
    return { scratch: bench.scratch, open: async () => bench };
  }

  /** `work` must leave the document prepared for compress, and otherwise as it was. */
  async lend<Result>(
    source: PdfSource,
    signal: AbortSignal,
    work: (bench: Workbench) => Promise<Result>,
  ): Promise<Result> {
    const { releaseCount } = this;
    const { scratch, open } = this.take(source, signal);
    let spare: Scratch | undefined = scratch;
    try {
      const bench = await open();
      const mayKeep = source.staysPrepared && (await isKeepable(bench.pdf));
      const keep = (): void => {
        if (mayKeep && releaseCount === this.releaseCount) {
          spare = this.kept?.bench.scratch;
          this.kept = { path: source.path, bench };
        }
      };
      const result = await work(bench).catch((error: unknown) => {
        if (error instanceof SamplingCancelled) {
          keep();
        }
        throw error;
      });
      keep();
      return result;
    } catch (error) {
      throw failureOf(error, signal);
    } finally {
      await spare?.clear();
    }
  }

  /** Also of a document that is lent at this moment. */
  async release(): Promise<void> {
    const { kept } = this;
    this.kept = undefined;
    this.releaseCount++;
    await kept?.bench.scratch.clear();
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
