import { defaultOptions } from "@/rules/defaults";
import type { Settings } from "@/rules/settings";
import type { Workflow } from "@/types/vocabulary";
import { draftChanged } from "../slices/draft";
import { preferencesChanged, selectSettings } from "../slices/preferences";
import { writePreference } from "../storage";
import type { AppThunk } from "../store";
import { saving } from "./guards";

export function changeSettings(change: Partial<Settings>): AppThunk {
  return async (dispatch, getState) => {
    const settings = { ...selectSettings(getState()), ...change };
    dispatch(preferencesChanged({ settings }));
    await dispatch(saving(() => writePreference("settings", settings)));
  };
}

/** Remembers the workflow, and gives an open draft that workflow's default options. */
export function chooseWorkflow(workflow: Workflow): AppThunk {
  return async (dispatch, getState) => {
    const options = defaultOptions(workflow, selectSettings(getState()));
    if (getState().draft?.workflow !== workflow) {
      dispatch(draftChanged({ workflow, options }));
    }
    dispatch(preferencesChanged({ workflow }));
    await dispatch(saving(() => writePreference("workflow", workflow)));
  };
}
