import { PrepError } from "@/types/errors";
import { launched, problemChanged } from "../slices/activity";
import { jobsReplaced, selectJobs } from "../slices/jobs";
import { preferencesChanged } from "../slices/preferences";
import { readJobs, readPreferences } from "../storage";
import type { AppThunk } from "../store";
import { sweepOrphans } from "./cleanUp";
import { reported } from "./guards";
import { recordJob } from "./running";

const failInterruptedJobs: AppThunk = async (dispatch, getState) => {
  const { message: error } = new PrepError("Interrupted");
  const finishedAt = new Date().toISOString();
  for (const record of selectJobs(getState())) {
    if (record.job.state !== "pending" && record.job.state !== "running") continue;
    dispatch(problemChanged({ error }));
    await dispatch(
      recordJob({ ...record, job: { ...record.job, state: "failed", error, finishedAt } }),
    );
  }
};

/** A failure stops it before the sweep, which must never run on a History that is not loaded. */
const restore: AppThunk = async (dispatch, getState, { device }) => {
  await device.prepare();
  dispatch(preferencesChanged(await readPreferences(getState().preferences)));
  dispatch(jobsReplaced(await readJobs()));
  await dispatch(failInterruptedJobs);
  await dispatch(sweepOrphans());
};

export function launch(): AppThunk {
  return async (dispatch) => {
    await dispatch(reported(restore));
    dispatch(launched());
  };
}
