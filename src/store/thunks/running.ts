/** The job runner: one job at a time, stored when it starts and when it ends. */
import { randomUUID } from "expo-crypto";
import { withInheritedLosses } from "@/rules/afterRun";
import { describeSource } from "@/rules/analysis";
import { refusal } from "@/rules/beforeRun";
import { checkFreeSpace } from "@/rules/limits";
import { outputName } from "@/rules/names";
import type { Progress } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { Job, OutputFile } from "@/types/records";
import { outputFolder, partialPath, SOURCES_FOLDER } from "../paths";
import { problemChanged, runChanged, runEnded, runStarted } from "../slices/activity";
import { type Draft, draftChanged } from "../slices/draft";
import { jobRecorded, selectJobs } from "../slices/jobs";
import { selectSettings } from "../slices/preferences";
import { type JobRecord, writeJob } from "../storage";
import type { AppThunk } from "../store";
import { reported, saving, unlessBusy } from "./guards";

/** Drawing shares a thread with the engine, so a fast job is not drawn at every page. */
const PROGRESS_INTERVAL_MS = 100;

/** The app shows the record even when its save fails, so that a finished copy can be shared. */
export function recordJob(record: JobRecord): AppThunk {
  return async (dispatch) => {
    await dispatch(saving(() => writeJob(record)));
    dispatch(jobRecorded(record));
  };
}

/** Resolves to none when the job is cancelled. */
function writeOutputs(record: JobRecord, signal: AbortSignal): AppThunk<OutputFile[]> {
  const { job, source, inherited } = record;
  return async (dispatch, getState, { device, passwords }) => {
    const taken = selectJobs(getState()).flatMap(({ outputs }) => outputs.map(({ name }) => name));
    const { suffix } = selectSettings(getState());
    const name = outputName(source.originalName, suffix, job.workflow, taken);
    const path = `${outputFolder(job.id)}/${name}`;

    const startedAt = Date.now();
    let shownAtMs = -Infinity;
    const showProgress = (progress: Progress): void => {
      const elapsedMs = Date.now() - startedAt;
      if (elapsedMs - shownAtMs < PROGRESS_INTERVAL_MS) return;
      shownAtMs = elapsedMs;
      dispatch(runChanged({ ...progress, elapsedMs }));
    };

    const work = {
      source: { path: source.sandboxPath, password: passwords.get(source.id) },
      workflow: job.workflow,
      options: job.options,
      partialPath: partialPath(job.id),
      outputPath: path,
    };
    const outcome = await device.engine.run(work, showProgress, signal);
    if (outcome.state === "cancelled") {
      return [];
    }
    const copy = inherited ? withInheritedLosses(outcome.copy, inherited) : outcome.copy;
    return [{ ...copy, jobId: job.id, path, name }];
  };
}

function carryOut(record: JobRecord, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, services) => {
    let outputs: OutputFile[] = [];
    let error: string | null = null;
    try {
      outputs = await dispatch(writeOutputs(record, signal));
    } catch (thrown) {
      error = PrepError.from(thrown).message;
      dispatch(problemChanged({ error }));
    }
    const hasSucceeded = outputs.length > 0;
    if (!hasSucceeded) {
      await dispatch(reported(() => services.device.files.remove(outputFolder(record.job.id))));
    }

    const job: Job = {
      ...record.job,
      state: hasSucceeded ? "succeeded" : error ? "failed" : "cancelled",
      progress: hasSucceeded ? 1 : (getState().activity.run?.fraction ?? 0),
      error,
      finishedAt: new Date().toISOString(),
    };
    await dispatch(recordJob({ ...record, job, outputs }));
    services.runningJob = null;
    dispatch(runEnded());
    if (hasSucceeded) {
      await dispatch(reported(() => services.device.tap()));
    }
  };
}

/** Resolves to true as soon as the job is under way. A refusal makes no job. */
export function startJob(request: Omit<Draft, "jobId">): AppThunk<boolean | undefined> {
  const { identity, inspection, workflow, options, parentJobId, inherited, forecast } = request;
  return unlessBusy(async (dispatch, getState, services) => {
    if (services.runningJob || !workflow || !inspection) {
      return false;
    }
    const { source, analysis } = describeSource(identity, inspection, selectSettings(getState()));

    const refused = refusal({ ...source, ...analysis.traits }, { workflow, options });
    if (refused) throw new PrepError(refused);
    checkFreeSpace(await services.device.files.freeBytes(SOURCES_FOLDER), source.sizeBytes);

    const job: Job = {
      id: randomUUID(),
      sourceId: source.id,
      parentJobId,
      workflow,
      options,
      state: "running",
      progress: 0,
      error: null,
      createdAt: new Date().toISOString(),
      finishedAt: null,
    };
    const record = { job, source, analysis, inherited, forecast, outputs: [] };
    await dispatch(recordJob(record));
    if (getState().draft?.identity.id === source.id) {
      dispatch(draftChanged({ jobId: job.id }));
    }
    dispatch(runStarted(source.pageCount));
    const controller = new AbortController();
    services.runningJob = { controller, ended: dispatch(carryOut(record, controller.signal)) };
    return true;
  });
}

/** Resolves once no job is running. */
export function cancelJob(): AppThunk {
  return async (dispatch, _, { runningJob }) => {
    if (!runningJob) return;
    dispatch(runChanged({ isCancelling: true }));
    runningJob.controller.abort();
    await runningJob.ended;
  };
}
