import { router } from "expo-router";
import type { Draft } from "@/store/slices/draft";
import { type AppThunk, useAppDispatch } from "@/store/store";
import { startJob } from "@/store/thunks/running";

type Stage = "/analysis" | "/options" | "/processing";

/** Opens a draft and takes it as far as `stage`, or to the screen that still needs something. */
export function useFollowUp(): (
  opening: AppThunk<Draft | undefined>,
  stage: Stage,
) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (opening, stage) => {
    const draft = await dispatch(opening);
    if (!draft) {
      return;
    }
    if (!draft.inspection) {
      return router.push("/analysis");
    }
    const isRefused = stage === "/processing" && !(await dispatch(startJob(draft)));
    router.push(isRefused ? "/options" : stage);
  };
}
