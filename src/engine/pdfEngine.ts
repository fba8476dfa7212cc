/** The production PdfEngine. It runs on a phone, in a browser and in Node: only the ports differ. */
import type { PdfEngine, PdfSource } from "@/types/engine";
import type { Ports } from "@/types/ports";
import { analyze } from "./analyze";
import { openComparison } from "./comparison";
import { forecast, forecastFit } from "./compress/forecast";
import { Keeper } from "./keeper";
import { runJob } from "./run";
import { splitJob } from "./split/splitJob";
import { findFieldChanges } from "./steps/findFieldChanges";
import { reportMetadata } from "./steps/metadata/report";
import { openWorkbench, withScratch, type Workbench } from "./workbench/workbench";

export function createPdfEngine(ports: Ports): PdfEngine {
  const keeper = new Keeper(ports);
  function inspect<Result>(
    source: PdfSource,
    signal: AbortSignal | undefined,
    work: (bench: Workbench) => Promise<Result>,
  ): Promise<Result> {
    return withScratch(ports, signal, async (scratch) =>
      work(await openWorkbench(ports, scratch, source)),
    );
  }
  return {
    analyze: (path, password) => inspect({ path, password }, undefined, ({ pdf }) => analyze(pdf)),
    async run(job, onProgress, signal) {
      const opener =
        job.workflow === "compress" ? await keeper.take(job.source, signal) : undefined;
      // One open document may need all the memory that there is.
      await keeper.release();
      return runJob(ports, job, onProgress, signal, opener);
    },
    async split(job, onProgress, signal) {
      await keeper.release();
      return splitJob(ports, job, onProgress, signal);
    },
    forecast: (source, signal) => keeper.lend(source, signal, forecast),
    forecastFit: (source, targetBytes, signal) =>
      keeper.lend(source, signal, (bench) => forecastFit(bench, targetBytes)),
    release: () => keeper.release(),
    openComparison: (...call) => openComparison(keeper, ...call),
    async findMetadata(source, signal) {
      await keeper.release();
      return inspect(source, signal, ({ pdf }) => reportMetadata(pdf));
    },
    async findFieldChanges(source, target, signal) {
      await keeper.release();
      return inspect(source, signal, (bench) => findFieldChanges(bench, target));
    },
  };
}
