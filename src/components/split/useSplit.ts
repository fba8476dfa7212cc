import { router } from "expo-router";
import type { Draft } from "@/store/slices/draft";
import { type AppThunk, useAppDispatch } from "@/store/store";
import { closeDraft } from "@/store/thunks/drafts";
import { startSplit } from "@/store/thunks/running";

/** Opens a draft and splits it, or asks for its password. A refusal shows where the user is. */
export function useSplit(): (opening: AppThunk<Draft | undefined>) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (opening) => {
    const draft = await dispatch(opening);
    if (!draft) {
      return;
    }
    if (!draft.inspection || (await dispatch(startSplit(draft)))) {
      router.push("/split");
    } else {
      await dispatch(closeDraft(draft.identity));
    }
  };
}
