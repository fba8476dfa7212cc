import { useLayoutEffect } from "react";
import { problemChanged } from "@/store/slices/activity";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { type ErrorName, PrepError } from "@/types/errors";

/** Takes the last failure away, if it is the one named, once the screen has answered it. */
export function useDismissal(name: ErrorName, isAnswered: boolean): void {
  const dispatch = useAppDispatch();
  const error = useAppSelector((state) => state.activity.problem?.error);
  useLayoutEffect(() => {
    if (isAnswered && error && PrepError.from(error).name === name) {
      dispatch(problemChanged(null));
    }
  }, [dispatch, error, isAnswered, name]);
}
