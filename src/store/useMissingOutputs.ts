import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { OutputFile } from "@/types/records";
import { useAppDispatch } from "./store";
import { isFileMissing } from "./thunks/questions";
import { replyTo } from "./useAnswer";

/** The paths of the outputs that are gone, looked for each time that the screen comes to the front. */
export function useMissingOutputs(outputs: OutputFile[]): string[] {
  const dispatch = useAppDispatch();
  const [missing, setMissing] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const paths = outputs.map(({ path }) => path);
      const asked = paths.map((path) => dispatch(isFileMissing(path)(controller.signal)));
      void replyTo(Promise.all(asked)).then((reply) => {
        if (reply.state === "answered" && !controller.signal.aborted) {
          const gone = paths.filter((_, index) => reply.answer[index]);
          // The usual answer, none again, draws no row of History anew.
          setMissing((known) => (known.length + gone.length === 0 ? known : gone));
        }
      });
      return () => controller.abort();
    }, [dispatch, outputs]),
  );
  return missing;
}
