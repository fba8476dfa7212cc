/** The ways into a split, and out of one that failed. Each resolves to the draft that it opened. */
import { FIT_OPTIONS, targetOf } from "@/rules/target";
import { type Draft, optionsChanged } from "../slices/draft";
import { selectJob } from "../slices/jobs";
import { selectSettings } from "../slices/preferences";
import type { FinishedRecord, JobRecord, SplitRecord } from "../storage";
import type { AppThunk } from "../store";
import { continueWithOutput, reopenJob } from "./followUps";

/** The copy keeps its job's target. If it is still signed, that job has had the warning accepted. */
export function splitOutput(record: FinishedRecord): AppThunk<Draft | undefined> {
  const { options } = record.job;
  return async (dispatch, getState) => {
    if (!(await dispatch(continueWithOutput(record)))) {
      return undefined;
    }
    const target = targetOf(options, selectSettings(getState()));
    const { signatureWarningAccepted } = options;
    dispatch(optionsChanged({ target, signatureWarningAccepted }));
    return getState().draft ?? undefined;
  };
}

/** A draft holds one of the five workflows, and `startSplit` reads only its file and options. */
function asCompression(record: SplitRecord): JobRecord {
  return { ...record, job: { ...record.job, workflow: "compress" } };
}

export function reopenSplit(record: SplitRecord): AppThunk<Draft | undefined> {
  return reopenJob(asCompression(record));
}

/** What was compressed already is fitted from its own source, not from the lossy copy. */
export function fitInstead(record: SplitRecord): AppThunk<Draft | undefined> {
  const { parentJobId, options } = record.job;
  return (dispatch, getState) => {
    const parent = selectJob(getState(), parentJobId);
    const start = parent?.job.workflow === "compress" ? parent : asCompression(record);
    return dispatch(reopenJob(start, { ...FIT_OPTIONS, target: options.target }));
  };
}
