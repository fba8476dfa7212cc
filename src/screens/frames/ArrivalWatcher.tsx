import { useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useOpenArrival } from "@/components/arrivals/useOpenArrival";
import { selectIsOccupied } from "@/store/slices/activity";
import { selectArrivals } from "@/store/slices/arrivals";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { watchArrivals } from "@/store/thunks/arrivals";

/** Opens a file from another app at once or, if it has had to wait, back on the tabs. */
export function ArrivalWatcher(): null {
  const dispatch = useAppDispatch();
  const open = useOpenArrival();
  const isOnTabs = useSegments()[0] === "(tabs)";
  const dueId = useAppSelector((state) => {
    if (selectIsOccupied(state)) {
      return undefined;
    }
    // A draft that is open while the tabs show is on its way to Analysis.
    const isIdle = isOnTabs && !state.draft;
    return selectArrivals(state).find(({ isHeld }) => !isHeld || isIdle)?.id;
  });

  useEffect(() => {
    const watching = dispatch(watchArrivals());
    return () => void watching.then((stop) => stop());
  }, [dispatch]);

  const openFromHere = useEffectEvent((id: string) => open(id, isOnTabs));
  useEffect(() => {
    if (dueId) {
      void openFromHere(dueId);
    }
  }, [dueId]);

  return null;
}
