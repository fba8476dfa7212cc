import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  type HistoryRecord,
  isSplit,
  type JobKey,
  type JobRecord,
  type StoredJobs,
} from "../storage";

type JobId = string | null | undefined;

const adapter = createEntityAdapter({
  selectId: (record: HistoryRecord) => record.job.id,
  sortComparer: (a, b) => b.job.createdAt.localeCompare(a.job.createdAt),
});
const { selectAll, selectEntities } = adapter.getSelectors();

/** History, newest first. */
export const jobsSlice = createSlice({
  name: "jobs",
  initialState: adapter.getInitialState<{ unreadable: JobKey[] }>({ unreadable: [] }),
  reducers: {
    jobsReplaced(state, { payload }: PayloadAction<StoredJobs>) {
      adapter.setAll(state, payload.records);
      state.unreadable = payload.unreadable;
    },
    jobRecorded: adapter.setOne,
    jobRemoved: adapter.removeOne,
  },
  selectors: {
    selectJobs: selectAll,
    selectRecord: (state, id: JobId): HistoryRecord | undefined =>
      id ? selectEntities(state)[id] : undefined,
    /** A job of one of the five workflows, and never a split. */
    selectJob(state, id: JobId): JobRecord | undefined {
      const record = id ? selectEntities(state)[id] : undefined;
      return record && isSplit(record) ? undefined : record;
    },
    selectOutputNames: (state): string[] =>
      selectAll(state).flatMap(({ outputs }) => outputs.map(({ name }) => name)),
    /** Every job that has a claim on files, readable or not. */
    selectClaims: (state): JobKey[] => [
      ...selectAll(state).map((record) => record.job),
      ...state.unreadable,
    ],
  },
});

export const { jobsReplaced, jobRecorded, jobRemoved } = jobsSlice.actions;
export const { selectJobs, selectRecord, selectJob, selectOutputNames, selectClaims } =
  jobsSlice.selectors;
