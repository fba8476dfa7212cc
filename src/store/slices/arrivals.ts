import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Arrival {
  id: string;
  name: string;
  /** It came during a job or behind another file, and does not open over what those lead to. */
  isHeld: boolean;
}

/** Files from other apps that have not been opened yet, oldest first. Never stored. */
export const arrivalsSlice = createSlice({
  name: "arrivals",
  initialState: [] as Arrival[],
  reducers: {
    fileArrived(arrivals, { payload }: PayloadAction<Arrival>) {
      arrivals.push(payload);
    },
    arrivalTaken: (arrivals, { payload: id }: PayloadAction<string>) =>
      arrivals.filter((arrival) => arrival.id !== id),
  },
});

export const { fileArrived, arrivalTaken } = arrivalsSlice.actions;
export const selectArrivals = arrivalsSlice.selectSlice;
export const selectHeldArrivals = createSelector(selectArrivals, (arrivals) =>
  arrivals.filter(({ isHeld }) => isHeld),
);
