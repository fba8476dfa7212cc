import { router } from "expo-router";
import { useCallback } from "react";
import { useAppDispatch } from "@/store/store";
import { openArrival } from "@/store/thunks/arrivals";

/** Goes by way of Home, as a picked file does: a refusal shows there, and Back leads there. */
export function useOpenArrival(): (id: string, isOnTabs?: boolean) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (id, isOnTabs) => {
      // `dismissTo` changes no tab, and `navigate` would stack a second set of tabs.
      if (isOnTabs) {
        router.navigate("/");
      } else {
        router.dismissTo("/");
      }
      if (await dispatch(openArrival(id))) {
        router.push("/analysis");
      }
    },
    [dispatch],
  );
}
