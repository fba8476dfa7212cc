/** What Result can do with a job. Each resolves to the draft that it opened. */
import { compressesFromSource } from "@/rules/afterRun";
import { presetAfter } from "@/rules/verdicts";
import type { JobOptions } from "@/types/records";
import type { Draft } from "../slices/draft";
import { selectSettings } from "../slices/preferences";
import type { FinishedRecord, JobRecord } from "../storage";
import type { AppThunk } from "../store";
import { type DraftSeed, newIdentity, openDraft } from "./drafts";
import { unlessBusy } from "./guards";

type Plan = Pick<DraftSeed, "workflow" | "options">;

function fromSource(record: JobRecord, parentJobId: string | null, plan: Plan): AppThunk<Draft> {
  const { id, originalName, sandboxPath, importedAt } = record.source;
  const origin = { parentJobId, inherited: record.inherited, forecast: record.forecast };
  return openDraft({ identity: { id, originalName, sandboxPath, importedAt }, origin, ...plan });
}

/** The child gets a copy of its own, so that it stays whole when its parent is deleted. */
function fromOutput({ job, output }: FinishedRecord, plan: Plan): AppThunk<Draft> {
  return (dispatch, _, { device, passwords }) => {
    const identity = newIdentity(output.name);
    const password = passwords.get(job.sourceId);
    if (password !== undefined) passwords.set(identity.id, password);
    const inherited = { rasterized: output.rasterized, limitations: output.limitations };
    const origin = { parentJobId: job.id, inherited, forecast: null };
    const bring = (): Promise<void> => device.files.copy(output.path, identity.sandboxPath);
    return dispatch(openDraft({ identity, origin, bring, ...plan }));
  };
}

/** The same workflow on the job's own source, with some options changed. */
export function reopenJob(
  record: JobRecord,
  change: Partial<JobOptions> = {},
): AppThunk<Draft | undefined> {
  const { parentJobId, workflow, options } = record.job;
  return unlessBusy(
    fromSource(record, parentJobId, { workflow, options: { ...options, ...change } }),
  );
}

export function compressOutput(record: FinishedRecord): AppThunk<Draft | undefined> {
  const { job, source, output } = record;
  return unlessBusy((dispatch, getState) => {
    const preset = presetAfter(job, selectSettings(getState()).defaultPreset);
    const plan: Plan = { workflow: "compress", options: { preset } };
    const usesSource = compressesFromSource(job.workflow, source.sizeBytes, output);
    return dispatch(usesSource ? fromSource(record, job.id, plan) : fromOutput(record, plan));
  });
}

export function continueWithOutput(record: FinishedRecord): AppThunk<Draft | undefined> {
  return unlessBusy(fromOutput(record, { workflow: null }));
}
