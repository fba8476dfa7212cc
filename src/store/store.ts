import { combineSlices, configureStore } from "@reduxjs/toolkit";
import type { EnhancedStore, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import type { Device, OfferedFile } from "@/types/device";
import { activitySlice } from "./slices/activity";
import { arrivalsSlice } from "./slices/arrivals";
import { draftSlice } from "./slices/draft";
import { jobsSlice } from "./slices/jobs";
import { preferencesSlice } from "./slices/preferences";

/** What thunks work with beside the state. Nothing in it is logged, inspected or stored. */
interface Services {
  device: Device;
  /** By source id. Thunks are plain functions, so no action ever carries a password either. */
  passwords: Map<string, string>;
  /** By the id of their entry in `arrivals`. */
  arrivedFiles: Map<string, OfferedFile>;
  runningJob: { controller: AbortController; ended: Promise<unknown> } | null;
}

const reducer = combineSlices(
  activitySlice,
  arrivalsSlice,
  draftSlice,
  jobsSlice,
  preferencesSlice,
);

type AppState = ReturnType<typeof reducer>;
type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Promise<Value>, AppState, Services, UnknownAction>;

export function createAppStore(
  device: Device,
): EnhancedStore<AppState> & { dispatch: AppDispatch } {
  const extraArgument: Services = {
    device,
    passwords: new Map(),
    arrivedFiles: new Map(),
    runningJob: null,
  };
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ thunk: { extraArgument } }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
