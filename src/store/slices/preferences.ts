import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import type { Preferences } from "../storage";

const initialState: Preferences = { settings: DEFAULT_SETTINGS, workflow: null };

/** Settings, and the workflow that was chosen last. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectSettings: (state) => state.settings },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectSettings } = preferencesSlice.selectors;
