import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { JobKey, JobRecord, StoredJobs } from "../storage";

const adapter = createEntityAdapter({
  selectId: (record: JobRecord) => record.job.id,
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
    selectJob: (state, id: string | null | undefined): JobRecord | undefined =>
      id ? selectEntities(state)[id] : undefined,
    /** Every job that has a claim on files, readable or not. */
    selectClaims: (state): JobKey[] => [
      ...selectAll(state).map((record) => record.job),
      ...state.unreadable,
    ],
  },
});

export const { jobsReplaced, jobRecorded, jobRemoved } = jobsSlice.actions;
export const { selectJobs, selectJob, selectClaims } = jobsSlice.selectors;
