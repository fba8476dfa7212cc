/** Runs one job in a private folder beside its destination, then gives the copy a free name. */
import { mkdir, mkdtemp } from "node:fs/promises";
import { basename, dirname, join, resolve } from "node:path";
import { nodeFiles } from "@/platform/node/files";
import { privateFolderPrefix, sweepAbandoned } from "@/platform/node/privateFolders";
import type { Plan } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { isNoGain, noGainAdvice } from "@/rules/forecastAdvice";
import { checkFreeSpace } from "@/rules/limits";
import { outputName } from "@/rules/names";
import { PrepError } from "@/types/errors";
import type { Job, OutputFile } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import type { Answer, Session } from "./session";
import { progressLine } from "./terminal";
import { noGainLines, outputLines } from "./text";

async function makeWorkFolder(folder: string): Promise<string> {
  try {
    await mkdir(folder, { recursive: true });
    await sweepAbandoned(folder);
    return await mkdtemp(join(folder, privateFolderPrefix()));
  } catch (thrown) {
    throw PrepError.from(thrown, "FileAccessFailed");
  }
}

/** Another process can take a name between the listing and the move: then the next one is tried. */
async function publish(
  from: string,
  folder: string,
  sourceName: string,
  workflow: Workflow,
): Promise<string> {
  const freeName = async (): Promise<string> =>
    outputName(sourceName, DEFAULT_SETTINGS.suffix, workflow, await nodeFiles.list(folder));
  for (;;) {
    const name = await freeName();
    try {
      await nodeFiles.move(from, join(folder, name));
      return name;
    } catch (thrown) {
      if ((await freeName()) === name) throw thrown;
    }
  }
}

async function writeCopy(
  session: Session,
  plan: Plan,
  folder: string,
): Promise<Omit<OutputFile, "jobId">> {
  const { engine, source, sizeBytes, signal } = session;
  const workFolder = await makeWorkFolder(folder);
  const progress = progressLine();
  try {
    checkFreeSpace(await nodeFiles.freeBytes(workFolder), sizeBytes);
    const partialPath = join(workFolder, "partial");
    const outputPath = join(workFolder, "whole");
    const outcome = await engine.run(
      { ...plan, source, partialPath, outputPath },
      progress.show,
      signal,
    );
    if (outcome.state === "cancelled" || signal.aborted) throw new PrepError("Cancelled");
    const name = await publish(outputPath, folder, basename(source.path), plan.workflow);
    return { path: join(folder, name), name, ...outcome.copy };
  } finally {
    progress.wipe();
    await nodeFiles.remove(workFolder);
  }
}

async function adviceLines(
  session: Session,
  { options }: Plan,
  outputBytes: number,
): Promise<string[]> {
  const { engine, source, sizeBytes, signal } = session;
  const { preset, keepSmallerPages } = options;
  if (!preset || !isNoGain(sizeBytes, outputBytes)) return [];
  // The copy is made and must be reported, also when the forecast fails or is cancelled.
  const advice = await engine.forecast(source, signal).then(
    (forecast) =>
      noGainAdvice(
        { sourceBytes: sizeBytes, forecast, limits: DEFAULT_SETTINGS },
        { preset, keepSmallerPages },
      ),
    (thrown: unknown) => PrepError.from(thrown),
  );
  return noGainLines(advice);
}

export async function runWorkflow(session: Session, plan: Plan, outDir?: string): Promise<Answer> {
  const createdAt = new Date().toISOString();
  const copy = await writeCopy(session, plan, resolve(outDir ?? dirname(session.source.path)));
  const job: Job = {
    id: crypto.randomUUID(),
    sourceId: crypto.randomUUID(),
    parentJobId: null,
    ...plan,
    state: "succeeded",
    progress: 1,
    error: null,
    createdAt,
    finishedAt: new Date().toISOString(),
  };
  const output: OutputFile = { jobId: job.id, ...copy };
  return {
    json: { job, output },
    lines: async () => [
      ...outputLines(session.sizeBytes, output),
      ...(await adviceLines(session, plan, output.sizeBytes)),
    ],
  };
}
