import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { describeSource } from "@/rules/analysis";
import { fitRuledOut, type Outlook } from "@/rules/forecastAdvice";
import { FIT_OPTIONS, type Target, targetOf, withPresentLimit } from "@/rules/target";
import { parseTarget } from "@/rules/typedSize";
import type { Inspection } from "@/types/engine";
import type { FitForecast } from "@/types/forecast";
import type { JobOptions, SourceDocument } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import type { JobRecord } from "../storage";
import { selectJobs } from "./jobs";
import { preferencesChanged, selectSettings } from "./preferences";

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
  /** What was typed as another size. It is kept while a limit is tried. */
  typedTarget?: string;
  /** Another size is chosen, and what was typed is not yet one. */
  lacksTarget?: boolean;
  /** By the bytes of their target. */
  fitForecasts?: Record<number, FitForecast>;
}

export const draftSlice = createSlice({
  name: "draft",
  initialState: null as Draft | null,
  reducers: {
    draftOpened: (_, { payload }: PayloadAction<Draft>) => payload,
    draftClosed: () => null,
    draftChanged(draft, { payload }: PayloadAction<Partial<Draft>>) {
      if (draft) {
        Object.assign(draft, payload.options && { lacksTarget: false }, payload);
      }
    },
    optionsChanged(draft, { payload }: PayloadAction<Partial<JobOptions>>) {
      if (!draft) {
        return;
      }
      Object.assign(draft.options, payload);
      if (payload.target) {
        draft.lacksTarget = false;
      }
      if (payload.target?.kind === "custom") {
        delete draft.typedTarget;
      }
    },
    targetTyped(draft, { payload: text }: PayloadAction<string>) {
      if (draft) {
        const size = parseTarget(text);
        const target = "bytes" in size ? ({ kind: "custom", bytes: size.bytes } as const) : null;
        Object.assign(draft, { typedTarget: text, lacksTarget: !target });
        Object.assign(draft.options, FIT_OPTIONS, { target });
      }
    },
    fitMeasured(draft, { payload }: PayloadAction<{ targetBytes: number; fit: FitForecast }>) {
      if (draft) {
        draft.fitForecasts = { ...draft.fitForecasts, [payload.targetBytes]: payload.fit };
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(preferencesChanged, (draft, { payload: { settings } }) => {
      if (draft && settings) {
        draft.options.target = withPresentLimit(draft.options.target, settings);
      }
    }),
});

export const { draftOpened, draftClosed, draftChanged, optionsChanged, targetTyped, fitMeasured } =
  draftSlice.actions;
export const selectDraft = draftSlice.selectSlice;

/** Derived anew, so that the size hints and the recommendation follow Settings. */
export const selectAnalysedDraft = createSelector([selectDraft, selectSettings], (draft, limits) =>
  draft?.inspection ? describeSource(draft.identity, draft.inspection, limits) : null,
);

/** Null while the size that is being typed is not valid. */
export const selectTarget = createSelector(
  [selectDraft, selectSettings],
  (draft, limits): Target | null =>
    draft && !draft.lacksTarget ? targetOf(draft.options, limits) : null,
);

/** Null until the presets have been measured. */
export const selectOutlook = createSelector([selectDraft], (draft): Outlook | null =>
  draft?.inspection && draft.forecast
    ? { sourceBytes: draft.inspection.sizeBytes, forecast: draft.forecast }
    : null,
);

/** Null until Fit has been measured for the present target. */
export const selectFitForecast = createSelector(
  [selectDraft, selectTarget, selectJobs],
  (draft, target, records): FitForecast | null =>
    draft &&
    target &&
    (fitRuledOut(records, draft.identity.id, target.bytes) ??
      draft.fitForecasts?.[target.bytes] ??
      null),
);
