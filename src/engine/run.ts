/** Runs a workflow. The copy is written aside, reopened and checked, and only then given its name. */
import { type ProtectionFate, refusal } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { isNoGain } from "@/rules/forecastAdvice";
import { targetOf } from "@/rules/target";
import type { EngineJob, Progress, RunOutcome, WrittenCopy } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { Ports, WritableFile } from "@/types/ports";
import { type Limitation, LIMITATIONS, PICTURE_LOSSES } from "@/types/vocabulary";
import { checkCopy } from "./checkCopy";
import { NoGain } from "./compress/compress";
import { groundsForRefusal } from "./pdf/fields";
import { rangeChunks } from "./pdf/streams";
import { writeDocument } from "./pdf/writer";
import { stageReporters } from "./progress";
import {
  clearing,
  freshOpener,
  limitationsOf,
  openWorkbench,
  withScratch,
  type Workbench,
} from "./workbench/workbench";
import { fateOf, recipeFor } from "./workflows";

const WEIGHTS = { step: 1, slowStep: 100, writing: 4 };

export async function runJob(
  ports: Ports,
  job: EngineJob,
  onProgress: (progress: Progress) => void,
  signal: AbortSignal,
  opener = freshOpener(ports, job.source, signal),
): Promise<RunOutcome> {
  try {
    const { isSourceItself, ...copy } = await clearing(opener.scratch, async () =>
      writeCopy(await opener.open(), job, onProgress),
    );
    await withScratch(ports, signal, (scratch) =>
      checkCopy(
        ports,
        scratch,
        { ...job.source, path: job.partialPath },
        { ...copy, isSourceItself },
      ),
    );
    if (signal.aborted) {
      throw new PrepError("Cancelled");
    }
    await ports.files.move(job.partialPath, job.outputPath);
    return { state: "succeeded", copy };
  } catch (thrown) {
    await ports.files.remove(job.partialPath);
    const error = PrepError.from(thrown);
    if (error.name === "Cancelled") {
      return { state: "cancelled" };
    }
    throw error;
  }
}

async function writeCopy(
  bench: Workbench,
  job: EngineJob,
  onProgress: (progress: Progress) => void,
): Promise<WrittenCopy & { isSourceItself: boolean }> {
  const { pdf, ports, scratch } = bench;
  const refused = refusal(await groundsForRefusal(pdf), job);
  if (refused) {
    throw new PrepError(refused);
  }
  const fate = fateOf(pdf, job);
  const pageCount = pdf.pages.length;

  try {
    const sizeBytes = await rewrite(bench, job, onProgress);
    const { pageCount: picturePageCount, losses } = bench.pictures;
    const limitations = listed(fate, limitationsOf(bench));
    return {
      sizeBytes,
      pageCount,
      rasterized: picturePageCount > 0,
      limitations,
      picturePageCount,
      pictureLosses: PICTURE_LOSSES.filter((loss) => losses.has(loss)),
      samplePage: bench.mostChangedPage,
      isSourceItself: false,
    };
  } catch (error) {
    if (!(error instanceof NoGain)) {
      throw error;
    }
    await ports.files.remove(job.partialPath);
    // A source that needs repair is better handed back mended, where that is no larger.
    if (pdf.wasRepaired && job.options.preset !== "best") {
      const options = { ...job.options, preset: "best", fitsTarget: false } as const;
      const afresh = await openWorkbench(ports, scratch, job.source);
      const mended = await writeCopy(afresh, { ...job, options }, () => {});
      onProgress({ fraction: 1, page: pageCount, pageCount });
      return mended;
    }
    const source = { file: await scratch.open(job.source.path), offset: 0, length: pdf.sizeBytes };
    const sizeBytes = await scratch.write(job.partialPath, (file) =>
      scratch.pour(rangeChunks(source), file),
    );
    onProgress({ fraction: 1, page: pageCount, pageCount });
    return {
      sizeBytes,
      pageCount,
      rasterized: false,
      limitations: listed(fate),
      picturePageCount: 0,
      pictureLosses: [],
      samplePage: null,
      isSourceItself: true,
    };
  }
}

async function rewrite(
  bench: Workbench,
  job: EngineJob,
  onProgress: (progress: Progress) => void,
): Promise<number> {
  const { pdf, scratch } = bench;
  const { steps, slowStep } = recipeFor(bench, job);
  const weights = [
    ...steps.map((step) => (step === slowStep ? WEIGHTS.slowStep : WEIGHTS.step)),
    WEIGHTS.writing,
  ];
  const reporters = stageReporters(
    weights,
    { pageCount: pdf.pages.length, namesPages: !!slowStep },
    onProgress,
  );
  function nextStage(): Workbench["report"] {
    bench.report = reporters.shift() ?? bench.report;
    bench.report(0);
    return bench.report;
  }
  for (const step of steps) {
    nextStage();
    await step(bench);
    await pdf.pacer.rest();
  }
  const report = nextStage();
  const size = await scratch.write(job.partialPath, (file) =>
    writeDocument(
      pdf,
      job.workflow === "compress" ? smallerThan(pdf.sizeBytes, file) : file,
      report,
    ),
  );
  if (job.options.fitsTarget && size > targetOf(job.options, DEFAULT_SETTINGS).bytes) {
    throw new PrepError("OutputInvalid", "size");
  }
  report(1);
  return size;
}

/** Compress never hands back a larger file, and stops as soon as that is certain. */
function smallerThan(sourceBytes: number, file: WritableFile): WritableFile {
  let written = 0;
  return {
    close: file.close,
    write(bytes) {
      written += bytes.length;
      if (isNoGain(sourceBytes, written)) {
        throw new NoGain();
      }
      file.write(bytes);
    },
  };
}

function listed(fate: ProtectionFate, noted?: Set<Limitation>): Limitation[] {
  return LIMITATIONS.filter((limitation) => limitation === fate || noted?.has(limitation));
}
