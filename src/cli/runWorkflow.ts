/** The verbs that make one copy. */
import { basename, join } from "node:path";
import type { Plan } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { isNoGain, noGainAdvice } from "@/rules/forecastAdvice";
import { outputName } from "@/rules/names";
import { choiceIn } from "@/rules/target";
import { PrepError } from "@/types/errors";
import type { Job, OutputFile } from "@/types/records";
import { deliver } from "./destination";
import { finishedJob } from "./finishedJob";
import type { Answer, Session } from "./session";
import { noGainLines, outputLines } from "./text";
import { overLimitLines } from "./tooLarge";

async function writeCopy(
  session: Session,
  plan: Plan,
  outDir: string | undefined,
): Promise<Omit<OutputFile, "jobId">> {
  const { engine, source, signal } = session;
  const [copy] = await deliver(session, {
    outDir,
    async write(workFolder, onProgress) {
      const partialPath = join(workFolder, "partial");
      const outputPath = join(workFolder, "whole");
      const job = { ...plan, source, partialPath, outputPath };
      const outcome = await engine.run(job, onProgress, signal);
      return outcome.state === "cancelled" ? null : [{ path: outputPath, ...outcome.copy }];
    },
    names: (_, taken) => [
      outputName(basename(source.path), DEFAULT_SETTINGS.suffix, plan.workflow, taken),
    ],
  });
  if (!copy) {
    throw new PrepError("OutputInvalid");
  }
  return copy;
}

async function adviceLines(
  session: Session,
  { options }: Plan,
  outputBytes: number,
): Promise<string[]> {
  const { engine, source, file, signal } = session;
  const tried = choiceIn(options);
  if (!tried || !isNoGain(file.sizeBytes, outputBytes)) {
    return [];
  }
  // The copy is made and must be reported, also when the forecast fails or is cancelled.
  const advice = await engine.forecast(source, signal).then(
    (forecast) => noGainAdvice({ sourceBytes: file.sizeBytes, forecast }, tried),
    (thrown: unknown) => PrepError.from(thrown),
  );
  return noGainLines(advice);
}

export async function runWorkflow(session: Session, plan: Plan, outDir?: string): Promise<Answer> {
  const createdAt = new Date().toISOString();
  const copy = await writeCopy(session, plan, outDir);
  const job: Job = finishedJob(plan, createdAt);
  const output: OutputFile = { jobId: job.id, ...copy };
  return {
    json: { job, output },
    lines: async () => [
      ...outputLines(session.file.sizeBytes, output),
      ...(await adviceLines(session, plan, output.sizeBytes)),
      ...overLimitLines(plan, session.source.path, output),
    ],
  };
}
