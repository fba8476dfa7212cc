import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { describeSource } from "@/rules/analysis";
import type { Inspection } from "@/types/engine";
import type { JobOptions, SourceDocument } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import type { JobRecord } from "../storage";
import { selectSettings } from "./preferences";

/** The document that is on its way through Analysis, Options and Processing. Never stored. */
export interface Draft extends Pick<JobRecord, "inherited" | "forecast"> {
  identity: Pick<SourceDocument, "id" | "originalName" | "sandboxPath" | "importedAt">;
  parentJobId: string | null;
  /** Null until the file's password is given. */
  inspection: Inspection | null;
  workflow: Workflow | null;
  options: JobOptions;
  /** The job that was last started from this draft. */
  jobId: string | null;
}

export const draftSlice = createSlice({
  name: "draft",
  initialState: null as Draft | null,
  reducers: {
    draftOpened: (_, { payload }: PayloadAction<Draft>) => payload,
    draftClosed: () => null,
    draftChanged(draft, { payload }: PayloadAction<Partial<Draft>>) {
      if (draft) Object.assign(draft, payload);
    },
    optionsChanged(draft, { payload }: PayloadAction<Partial<JobOptions>>) {
      if (draft) Object.assign(draft.options, payload);
    },
  },
});

export const { draftOpened, draftClosed, draftChanged, optionsChanged } = draftSlice.actions;
export const selectDraft = draftSlice.selectSlice;

/** Derived anew, so that the size hints and the recommendation follow Settings. */
export const selectAnalysedDraft = createSelector([selectDraft, selectSettings], (draft, limits) =>
  draft?.inspection ? describeSource(draft.identity, draft.inspection, limits) : null,
);
