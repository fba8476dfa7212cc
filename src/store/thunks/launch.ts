import { PrepError } from "@/types/errors";
import { launchEnded, problemChanged } from "../slices/activity";
import { jobsReplaced, selectJobs } from "../slices/jobs";
import { preferencesChanged } from "../slices/preferences";
import { readJobs, readPreferences, withJobChanged } from "../storage";
import type { AppThunk } from "../store";
import { sweepOrphans } from "./cleanUp";
import { reported, unlessBusy } from "./guards";
import { recordJob } from "./running";

const failInterruptedJobs: AppThunk = async (dispatch, getState) => {
  const { message: error } = new PrepError("Interrupted");
  const finishedAt = new Date().toISOString();
  for (const record of selectJobs(getState())) {
    const { id, state } = record.job;
    if (state === "pending" || state === "running") {
      dispatch(problemChanged({ error, jobId: id }));
      await dispatch(recordJob(withJobChanged(record, { state: "failed", error, finishedAt })));
    }
  }
};

const restore: AppThunk<true> = async (dispatch, getState, { device }) => {
  await device.prepare();
  dispatch(preferencesChanged(await readPreferences(getState().preferences)));
  dispatch(jobsReplaced(await readJobs()));
  await dispatch(failInterruptedJobs);
  await dispatch(reported(sweepOrphans()));
  return true;
};

/** Without its records the app does not open: it would take their files for orphans. */
export function launch(): AppThunk {
  return async (dispatch) => {
    dispatch(launchEnded((await dispatch(unlessBusy(restore))) ?? false));
  };
}
