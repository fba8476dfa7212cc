/** Files that other apps hand over. Each waits its turn, then takes the picker's path. */
import { randomUUID } from "expo-crypto";
import type { OfferedFile } from "@/types/device";
import { selectIsOccupied } from "../slices/activity";
import { arrivalTaken, fileArrived, selectArrivals } from "../slices/arrivals";
import type { Draft } from "../slices/draft";
import type { AppThunk } from "../store";
import { receivePdf } from "./drafts";
import { reported, unlessBusy } from "./guards";

function queueArrival(arriving: Promise<OfferedFile>): AppThunk {
  return reported(async (dispatch, getState, { arrivedFiles }) => {
    const file = await arriving;
    const id = randomUUID();
    arrivedFiles.set(id, file);
    const isHeld = selectIsOccupied(getState()) || selectArrivals(getState()).length > 0;
    dispatch(fileArrived({ id, name: file.name, isHeld }));
  });
}

/** Resolves to the function that ends the watch. */
export function watchArrivals(): AppThunk<() => void> {
  return async (dispatch, _, { device }) =>
    device.watchArrivals((arriving) => void dispatch(queueArrival(arriving)));
}

export function openArrival(id: string): AppThunk<Draft | undefined> {
  return unlessBusy(async (dispatch, _, { arrivedFiles }) => {
    const file = arrivedFiles.get(id);
    arrivedFiles.delete(id);
    dispatch(arrivalTaken(id));
    return file && dispatch(receivePdf(file));
  });
}
