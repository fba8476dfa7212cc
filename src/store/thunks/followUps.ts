/** What Result can do with a job. Each resolves to the draft that it opened. */
import { FIT_OPTIONS, type Target, targetOf, withPresentLimit } from "@/rules/target";
import type { JobOptions } from "@/types/records";
import type { Draft } from "../slices/draft";
import { selectSettings } from "../slices/preferences";
import type { FinishedRecord, JobRecord } from "../storage";
import type { AppThunk } from "../store";
import { type DraftSeed, newIdentity, openDraft } from "./drafts";
import { unlessBusy } from "./guards";

type Preselection = Pick<DraftSeed, "workflow" | "options">;

function fromSource(
  record: JobRecord,
  parentJobId: string | null,
  preselection: Preselection,
): AppThunk<Draft> {
  const { id, originalName, sandboxPath, importedAt } = record.source;
  const origin = { parentJobId, inherited: record.inherited, forecast: record.forecast };
  return openDraft({
    identity: { id, originalName, sandboxPath, importedAt },
    origin,
    ...preselection,
  });
}

/** The child gets a copy of its own, so that it stays whole when its parent is deleted. */
function fromOutput({ job, output }: FinishedRecord, preselection: Preselection): AppThunk<Draft> {
  return (dispatch, _, { device, passwords }) => {
    const identity = newIdentity(output.name);
    const password = passwords.get(job.sourceId);
    if (password !== undefined) {
      passwords.set(identity.id, password);
    }
    const { rasterized, limitations, pictureLosses } = output;
    const inherited = { rasterized, limitations, pictureLosses };
    const origin = { parentJobId: job.id, inherited, forecast: null };
    const bring = (): Promise<void> => device.files.copy(output.path, identity.sandboxPath);
    return dispatch(openDraft({ identity, origin, bring, ...preselection }));
  };
}

/** The same workflow on the job's own source, with some options changed. */
export function reopenJob(
  record: JobRecord,
  change: Partial<JobOptions> = {},
): AppThunk<Draft | undefined> {
  const { parentJobId, workflow, options } = record.job;
  return unlessBusy((dispatch, getState) => {
    const limits = selectSettings(getState());
    const target = targetOf({ target: withPresentLimit(options.target, limits) }, limits);
    return dispatch(
      fromSource(record, parentJobId, { workflow, options: { ...options, target, ...change } }),
    );
  });
}

/**
 * Opens Compress with Fit selected. After a compress job it starts from that job's own source, so
 * that no detail is lost twice. Any other workflow's copy is the point of its job, and is kept.
 */
export function compressOutput(
  record: FinishedRecord,
  target: Target,
): AppThunk<Draft | undefined> {
  const { job } = record;
  const preselection: Preselection = { workflow: "compress", options: { ...FIT_OPTIONS, target } };
  return unlessBusy(
    job.workflow === "compress"
      ? fromSource(record, job.id, preselection)
      : fromOutput(record, preselection),
  );
}

export function continueWithOutput(record: FinishedRecord): AppThunk<Draft | undefined> {
  return unlessBusy(fromOutput(record, { workflow: null }));
}
