/** Wrappers that bring a thunk's failure to the user. Each resolves to undefined after one. */
import { PrepError } from "@/types/errors";
import { problemChanged, stepEnded, stepStarted } from "../slices/activity";
import type { AppThunk } from "../store";

export function reported<Value>(
  work: AppThunk<Value>,
  isUnsaved = false,
): AppThunk<Value | undefined> {
  return async (dispatch) => {
    try {
      return await dispatch(work);
    } catch (thrown) {
      dispatch(problemChanged({ error: PrepError.from(thrown).message, isUnsaved }));
      return undefined;
    }
  };
}

/** Resolves to true once the write to storage is done. */
export function saving(write: () => Promise<void>): AppThunk<true | undefined> {
  return reported(() => write().then(() => true as const), true);
}

/** A step that the user asks for. One that comes during another, as by a double tap, is dropped. */
export function unlessBusy<Value>(work: AppThunk<Value>): AppThunk<Value | undefined> {
  return async (dispatch, getState) => {
    if (getState().activity.isBusy) {
      return undefined;
    }
    dispatch(stepStarted());
    const value = await dispatch(reported(work));
    dispatch(stepEnded());
    return value;
  };
}
