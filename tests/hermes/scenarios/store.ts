/** The store's thunks and storage, over the real engine. */
import { createPdfEngine } from "@/engine/pdfEngine";
import { type Draft, optionsChanged } from "@/store/slices/draft";
import { selectJobs } from "@/store/slices/jobs";
import type { FinishedRecord } from "@/store/storage";
import { createAppStore } from "@/store/store";
import { clearAppFiles, deleteJob } from "@/store/thunks/cleanUp";
import { importPdf, unlockDraft } from "@/store/thunks/drafts";
import { continueWithOutput } from "@/store/thunks/followUps";
import { launch } from "@/store/thunks/launch";
import { changeSettings, chooseWorkflow } from "@/store/thunks/preferences";
import { cancelJob, startJob, startSplit } from "@/store/thunks/running";
import { splitOutput } from "@/store/thunks/splitting";
import type { Device } from "@/types/device";
import type { Ports } from "@/types/ports";
import { entries } from "../standIns/asyncStorage";

interface Picked {
  /** Its name, and its path among the scenario's files. */
  name: string;
  password?: string;
}

function deviceOn(ports: Ports, { name }: Picked): Device {
  const { files } = ports;
  async function copy(from: string, to: string): Promise<void> {
    const [source, target] = [await files.openRead(from), await files.openWrite(to)];
    target.write(source.read(0, source.size));
    target.close();
    source.close();
  }
  const nothing = async (): Promise<void> => undefined;
  return {
    engine: createPdfEngine(ports),
    files: { ...files, copy },
    prepare: () => files.remove(ports.scratchFolder),
    pickPdf: async () => ({
      name,
      sizeBytes: await files.size(name),
      copyTo: (path) => copy(name, path),
      discard: nothing,
    }),
    watchArrivals: () => nothing,
    share: nothing,
    preview: nothing,
    tap: nothing,
  };
}

type Store = ReturnType<typeof createAppStore>;

async function launched(ports: Ports, picked: Picked): Promise<Store> {
  const store = createAppStore(deviceOn(ports, picked));
  await store.dispatch(launch());
  return store;
}

const startDraft = ({ dispatch, getState }: Store): Promise<unknown> =>
  dispatch(startJob(getState().draft as Draft));

async function runDraft(store: Store): Promise<void> {
  await startDraft(store);
  await store.dispatch((_, __, { runningJob }) => runningJob?.ended);
}

/** The clock is all that differs between two runs. */
const timeless = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value).replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, "a time"));

/** Compresses a file, flattens the copy, and launches again. */
export async function twoJobs(ports: Ports, picked: Picked): Promise<unknown> {
  const store = await launched(ports, picked);
  const { dispatch, getState } = store;
  await dispatch(changeSettings({ suffix: "-prêt" }));
  await dispatch(importPdf("compress"));
  await dispatch(unlockDraft(picked.password ?? ""));
  await runDraft(store);
  const [first] = selectJobs(getState());
  await dispatch(continueWithOutput({ ...first, output: first?.outputs[0] } as FinishedRecord));
  await dispatch(chooseWorkflow("flatten"));
  await runDraft(store);

  const relaunched = (await launched(ports, picked)).getState();
  return timeless({
    problem: getState().activity.problem,
    jobs: selectJobs(getState()),
    restoredJobs: selectJobs(relaunched),
    restoredPreferences: relaunched.preferences,
    stored: [...entries],
  });
}

/** Splits a job's copy, and launches again. */
export async function splitCopy(ports: Ports, input: Picked & { bytes: number }): Promise<unknown> {
  const store = await launched(ports, input);
  const { dispatch, getState } = store;
  await dispatch(importPdf("metadata"));
  dispatch(optionsChanged({ target: { kind: "custom", bytes: input.bytes } }));
  await runDraft(store);
  const [first] = selectJobs(getState());
  await dispatch(splitOutput({ ...first, output: first?.outputs[0] } as FinishedRecord));
  await dispatch(startSplit(getState().draft as Draft));
  await dispatch((_, __, { runningJob }) => runningJob?.ended);
  return timeless(selectJobs((await launched(ports, input)).getState())[0]);
}

/** Cancels a job and deletes it, then finishes another and clears everything. */
export async function cancelAndClear(ports: Ports, picked: Picked): Promise<unknown> {
  const store = await launched(ports, picked);
  const { dispatch, getState } = store;
  const states = (): string[] => selectJobs(getState()).map(({ job }) => job.state);
  await dispatch(importPdf("compress"));
  await startDraft(store);
  await dispatch(cancelJob());
  const afterCancel = states();
  await Promise.all(selectJobs(getState()).map(({ job }) => dispatch(deleteJob(job))));
  await runDraft(store);
  const afterRun = states();
  await dispatch(clearAppFiles());
  return { afterCancel, afterRun, afterClear: states(), keys: [...entries.keys()] };
}
