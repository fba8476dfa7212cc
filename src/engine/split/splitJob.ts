/** Cuts a PDF between pages into the fewest parts that fit. All of them appear, or none. */
import { checkCopy } from "@/engine/checkCopy";
import { LOSSLESS_STEPS } from "@/engine/compress/compress";
import { groundsForRefusal } from "@/engine/pdf/fields";
import { stageReporters } from "@/engine/progress";
import type { Scratch } from "@/engine/workbench/scratch";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import { splitRefusal } from "@/rules/splitRefusal";
import type { Progress } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { Ports } from "@/types/ports";
import type { SplitJob, SplitOutcome, WrittenPart } from "@/types/split";
import { writeParts } from "./writeParts";

const WEIGHTS = { step: 1, writing: 20, checking: 2 };

export async function splitJob(
  ports: Ports,
  job: SplitJob,
  onProgress: (progress: Progress) => void,
  signal: AbortSignal,
): Promise<SplitOutcome> {
  const made: string[] = [];
  function newPath(): string {
    const path = `${job.partialFolder}/${made.length + 1}.partial`;
    made.push(path);
    return path;
  }
  try {
    const parts = await withScratch(ports, signal, (scratch) =>
      writeChecked(ports, scratch, job, { newPath, onProgress }),
    );
    for (const [index, part] of parts.entries()) {
      const path = `${job.outputFolder}/${index + 1}.pdf`;
      await ports.files.move(part.path, path);
      made.push((part.path = path));
    }
    if (signal.aborted) {
      throw new PrepError("Cancelled");
    }
    return { state: "succeeded", parts };
  } catch (thrown) {
    for (const path of made) {
      await ports.files.remove(path);
    }
    const error = PrepError.from(thrown);
    if (error.name === "Cancelled") {
      return { state: "cancelled" };
    }
    throw error;
  }
}

async function writeChecked(
  ports: Ports,
  scratch: Scratch,
  job: SplitJob,
  { newPath, onProgress }: { newPath(): string; onProgress(progress: Progress): void },
): Promise<WrittenPart[]> {
  const bench = await openWorkbench(ports, scratch, job.source);
  const { pdf } = bench;
  const refused = splitRefusal(await groundsForRefusal(pdf), job.signatureWarningAccepted);
  if (refused) {
    throw new PrepError(refused);
  }
  const reporters = stageReporters(
    [...LOSSLESS_STEPS.map(() => WEIGHTS.step), WEIGHTS.writing, WEIGHTS.checking],
    { pageCount: pdf.pages.length, namesPages: false },
    onProgress,
  );
  function nextStage(): void {
    bench.report = reporters.shift() ?? bench.report;
    bench.report(0);
  }
  for (const step of LOSSLESS_STEPS) {
    nextStage();
    await step(bench);
    await pdf.pacer.rest();
  }
  nextStage();
  const parts = await writeParts(bench, job, newPath);
  nextStage();
  for (const [index, { path, copy }] of parts.entries()) {
    // Each check has files of its own, so that no more than one part is open at a time.
    await withScratch(ports, scratch.pacer.signal, (own) =>
      checkCopy(
        ports,
        own,
        { ...job.source, path },
        { ...copy, isSourceItself: parts.length === 1 && copy.sizeBytes === pdf.sizeBytes },
      ),
    );
    bench.report((index + 1) / parts.length);
    await pdf.pacer.rest();
  }
  return parts;
}
