/** The job runner: one job at a time, stored when it starts and when it ends. */
import { randomUUID } from "expo-crypto";
import { describeSource } from "@/rules/analysis";
import { refusal } from "@/rules/beforeRun";
import { checkFreeSpace } from "@/rules/limits";
import { splitRefusal } from "@/rules/splitRefusal";
import type { Progress } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { OutputFile } from "@/types/records";
import { outputFolder, SOURCES_FOLDER } from "../paths";
import { problemChanged, runChanged, runEnded, runStarted } from "../slices/activity";
import { type Draft, draftChanged } from "../slices/draft";
import { jobRecorded } from "../slices/jobs";
import { selectSettings } from "../slices/preferences";
import { type HistoryRecord, isSplit, withJobChanged, writeJob } from "../storage";
import type { AppThunk } from "../store";
import { reported, saving, unlessBusy } from "./guards";
import { writeOutputs } from "./outputs";

/** Drawing shares a thread with the engine, so a fast job is not drawn at every page. */
const PROGRESS_INTERVAL_MS = 100;

/** The app shows the record even when its save fails, so that a finished copy can be shared. */
export function recordJob(record: HistoryRecord): AppThunk {
  return async (dispatch) => {
    await dispatch(saving(() => writeJob(record)));
    dispatch(jobRecorded(record));
  };
}

function throttled(
  show: (progress: Progress & { elapsedMs: number }) => void,
): (progress: Progress) => void {
  const startedAt = Date.now();
  let shownAtMs = -Infinity;
  return (progress) => {
    const elapsedMs = Date.now() - startedAt;
    if (elapsedMs - shownAtMs >= PROGRESS_INTERVAL_MS) {
      shownAtMs = elapsedMs;
      show({ ...progress, elapsedMs });
    }
  };
}

function carryOut(record: HistoryRecord, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, services) => {
    let outputs: OutputFile[] = [];
    let error: string | null = null;
    try {
      const onProgress = throttled((run) => dispatch(runChanged(run)));
      outputs = await dispatch(writeOutputs(record, onProgress, signal));
    } catch (thrown) {
      error = PrepError.from(thrown).message;
      // A failed split goes on to its Result, which says why.
      if (!isSplit(record)) {
        dispatch(problemChanged({ error }));
      }
    }
    const hasSucceeded = outputs.length > 0;
    if (!hasSucceeded) {
      await dispatch(reported(() => services.device.files.remove(outputFolder(record.job.id))));
    }

    const ended = withJobChanged(record, {
      state: hasSucceeded ? "succeeded" : error ? "failed" : "cancelled",
      progress: hasSucceeded ? 1 : (getState().activity.run?.fraction ?? 0),
      error,
      finishedAt: new Date().toISOString(),
    });
    await dispatch(recordJob({ ...ended, outputs }));
    services.runningJob = null;
    dispatch(runEnded());
    if (hasSucceeded) {
      await dispatch(reported(() => services.device.tap()));
    }
  };
}

type Request = Omit<Draft, "jobId">;

/** Resolves to true as soon as the job is under way. A refusal makes no job. */
function start(
  request: Request,
  workflow: Draft["workflow"] | "split",
): AppThunk<boolean | undefined> {
  const { identity, inspection, options, parentJobId, inherited, forecast } = request;
  return unlessBusy(async (dispatch, getState, services) => {
    if (services.runningJob || !workflow || !inspection) {
      return false;
    }
    const { source, analysis } = describeSource(identity, inspection, selectSettings(getState()));

    const file = { ...source, ...analysis.traits };
    const refused =
      workflow === "split"
        ? splitRefusal(file, options.signatureWarningAccepted)
        : refusal(file, { workflow, options });
    if (refused) {
      throw new PrepError(refused);
    }
    checkFreeSpace(await services.device.files.freeBytes(SOURCES_FOLDER), source.sizeBytes);

    const job: HistoryRecord["job"] = {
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
    const record = { job, source, analysis, inherited, forecast, outputs: [] } as HistoryRecord;
    await dispatch(recordJob(record));
    dispatch(runStarted(source.pageCount));
    if (getState().draft?.identity.id === source.id) {
      dispatch(draftChanged({ jobId: job.id }));
    }
    const controller = new AbortController();
    services.runningJob = { controller, ended: dispatch(carryOut(record, controller.signal)) };
    return true;
  });
}

export function startJob(request: Request): AppThunk<boolean | undefined> {
  return start(request, request.workflow);
}

export function startSplit(request: Request): AppThunk<boolean | undefined> {
  return start(request, "split");
}

/** Resolves once no job is running. */
export function cancelJob(): AppThunk {
  return async (dispatch, _, { runningJob }) => {
    if (!runningJob) {
      return;
    }
    dispatch(runChanged({ isCancelling: true }));
    runningJob.controller.abort();
    await runningJob.ended;
  };
}
