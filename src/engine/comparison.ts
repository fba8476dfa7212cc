/** Opens a document and its copy once, and draws their pages on demand. */
import type { ComparedCopy, Comparison } from "@/types/comparison";
import type { PdfSource } from "@/types/engine";
import { PrepError } from "@/types/errors";
import { type CopyPages, previewCopy } from "./compress/preview";
import type { Keeper } from "./keeper";
import type { Page } from "./pdf/document";
import { pruneResources } from "./steps/pruneResources";
import { drawWholePage } from "./steps/rasterize/wholePage";
import { failureOf, openWorkbench, type Workbench } from "./workbench/workbench";

/** `signal` cancels the opening. After that, `close` ends it. */
export async function openComparison(
  keeper: Keeper,
  source: PdfSource,
  subject: ComparedCopy,
  signal: AbortSignal,
): Promise<Comparison> {
  const lifetime = new AbortController();
  const { scratch, open } = await keeper.take(source, lifetime.signal);
  let queue: Promise<unknown> = Promise.resolve();
  /** A draft changes the document for a moment, so one thing is done at a time. */
  function inTurn<Result>(
    turnSignal: AbortSignal,
    work: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const either = AbortSignal.any([turnSignal, lifetime.signal]);
    const result = queue
      .then(() => (either.aborted ? Promise.reject(new PrepError("Cancelled")) : work(either)))
      .catch((error: unknown) => {
        throw failureOf(error, either);
      });
    queue = Promise.allSettled([result]);
    return result;
  }
  async function close(copy?: CopyPages): Promise<void> {
    lifetime.abort();
    await queue;
    await copy?.idle?.();
    await scratch.clear();
  }

  const stop = (): void => lifetime.abort();
  signal.addEventListener("abort", stop);
  try {
    const original = await inTurn(signal, open);
    const copy = await inTurn(signal, () =>
      "outputPath" in subject
        ? openOutput(original, { ...source, path: subject.outputPath }, subject.mostChangedPage)
        : previewCopy(original, subject),
    );
    return {
      pageCount: original.pdf.pages.length,
      mostChangedPage: copy.mostChangedPage,
      draw: (index, side, drawSignal, detail = "full") =>
        inTurn(drawSignal, (stop) => {
          const page = pageAt(original, index);
          return side === "copy"
            ? copy.draw(page, detail, stop)
            : drawWholePage(original, page, detail, stop);
        }),
      close: () => close(copy),
    };
  } catch (error) {
    await close();
    throw error;
  } finally {
    signal.removeEventListener("abort", stop);
  }
}

async function openOutput(
  original: Workbench,
  output: PdfSource,
  mostChangedPage: number | null,
): Promise<CopyPages> {
  // Pages often share their resources, and each would be staged with all of them.
  await pruneResources(original);
  const copy = await openWorkbench(original.ports, original.scratch, output);
  return {
    mostChangedPage,
    draw: ({ index }, detail, signal) => drawWholePage(copy, pageAt(copy, index), detail, signal),
  };
}

function pageAt({ pdf }: Workbench, index: number): Page {
  const page = pdf.pages[index];
  if (!page) {
    throw new PrepError("PageMissing", String(index + 1));
  }
  return page;
}
