import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Progress } from "@/types/engine";

export interface Problem {
  /** A PrepError's message. */
  error: string;
  /** It came from a write to storage. */
  isUnsaved?: boolean;
  /** The job that it ended, where the screen does not show which. */
  jobId?: string;
}

export interface Run extends Progress {
  elapsedMs: number;
  isCancelling: boolean;
}

interface Activity {
  launch: "starting" | "ready" | "failed";
  /** A step that the user asked for is under way, and a second tap must wait. */
  isBusy: boolean;
  run: Run | null;
  problem: Problem | null;
}

const initialState: Activity = { launch: "starting", isBusy: false, run: null, problem: null };

/** What the app is doing now. Never stored. */
export const activitySlice = createSlice({
  name: "activity",
  initialState,
  reducers: {
    launchEnded(state, { payload: isReady }: PayloadAction<boolean>) {
      state.launch = isReady ? "ready" : "failed";
    },
    stepStarted(state) {
      state.isBusy = true;
      state.problem = null;
    },
    stepEnded(state) {
      state.isBusy = false;
    },
    runStarted(state, { payload: pageCount }: PayloadAction<number>) {
      state.run = { fraction: 0, page: 1, pageCount, elapsedMs: 0, isCancelling: false };
    },
    runChanged(state, { payload }: PayloadAction<Partial<Run>>) {
      if (state.run) {
        Object.assign(state.run, payload);
      }
    },
    runEnded(state) {
      state.run = null;
    },
    problemChanged(state, { payload }: PayloadAction<Problem | null>) {
      state.problem = payload;
    },
    /** A failure stays with the tab that met it. A setting is saved on the way out, so that one follows. */
    tabPressed(state) {
      if (!state.problem?.isUnsaved) {
        state.problem = null;
      }
    },
  },
  selectors: { selectIsOccupied: (state) => state.isBusy || state.run !== null },
});

export const {
  launchEnded,
  stepStarted,
  stepEnded,
  runStarted,
  runChanged,
  runEnded,
  problemChanged,
  tabPressed,
} = activitySlice.actions;
export const { selectIsOccupied } = activitySlice.selectors;
