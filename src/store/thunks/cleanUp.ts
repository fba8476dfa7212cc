/** Every way in which records and their files go. A record goes first: launch sweeps what is left. */
import { SCRATCH_FOLDER } from "@/types/device";
import { outputFolder, OUTPUTS_FOLDER, sourcePath, SOURCES_FOLDER } from "../paths";
import { jobRemoved, jobsReplaced, selectClaims, selectJobs, selectRecord } from "../slices/jobs";
import { eraseAllJobs, eraseJob, type JobKey } from "../storage";
import type { AppThunk } from "../store";
import { reported, saving, unlessBusy } from "./guards";
import { cancelJob } from "./running";

/** Removes a source's copy and forgets its password, unless a job or the draft still needs it. */
export function releaseSource(sourceId: string): AppThunk {
  return async (_, getState, { device, passwords }) => {
    if (getState().draft?.identity.id === sourceId) {
      return;
    }
    if (selectClaims(getState()).some((job) => job.sourceId === sourceId)) {
      return;
    }
    passwords.delete(sourceId);
    await device.files.remove(sourcePath(sourceId));
  };
}

export function deleteJob(job: JobKey): AppThunk {
  return reported(async (dispatch, getState, { device }) => {
    if (selectRecord(getState(), job.id)?.job.state === "running") {
      await dispatch(cancelJob());
    }
    if (!(await dispatch(saving(() => eraseJob(job))))) {
      return;
    }
    dispatch(jobRemoved(job.id));
    await device.files.remove(outputFolder(job.id));
    await dispatch(releaseSource(job.sourceId));
  });
}

/** Clears files and History, and keeps Settings. */
export function clearAppFiles(): AppThunk<boolean | undefined> {
  return unlessBusy(async (dispatch, _, { device, passwords }) => {
    await dispatch(cancelJob());
    if (!(await dispatch(saving(eraseAllJobs)))) {
      return false;
    }
    dispatch(jobsReplaced({ records: [], unreadable: [] }));
    passwords.clear();
    await device.engine.release();
    for (const folder of [SOURCES_FOLDER, OUTPUTS_FOLDER, SCRATCH_FOLDER]) {
      await device.files.remove(folder);
    }
    return true;
  });
}

/** Removes abandoned imports, and outputs that no finished job owns. */
export function sweepOrphans(): AppThunk {
  return async (_, getState, { device: { files } }) => {
    const finished = selectJobs(getState()).flatMap(({ job, outputs }) =>
      outputs.length > 0 ? [job] : [],
    );
    const owned = new Set([
      ...selectClaims(getState()).map((job) => sourcePath(job.sourceId)),
      ...[...finished, ...getState().jobs.unreadable].map((job) => outputFolder(job.id)),
    ]);
    for (const folder of [SOURCES_FOLDER, OUTPUTS_FOLDER]) {
      const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
      for (const path of paths) {
        if (!owned.has(path)) {
          await files.remove(path);
        }
      }
    }
  };
}
