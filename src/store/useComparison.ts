import { useEffect, useState } from "react";
import type { ComparedCopy, Comparison } from "@/types/comparison";
import { useAppDispatch } from "./store";
import { openComparison } from "./thunks/questions";
import { type Reply, replyTo } from "./useAnswer";

/** Holds a document and its copy open for as long as the component lives. `copy` must be memoized. */
export function useComparison(sourceId: string, copy: ComparedCopy): Reply<Comparison> {
  const dispatch = useAppDispatch();
  const [reply, setReply] = useState<Reply<Comparison>>({ state: "waiting" });

  useEffect(() => {
    const controller = new AbortController();
    const opening = replyTo(dispatch(openComparison(sourceId, copy, controller.signal)));
    void opening.then((opened) => controller.signal.aborted || setReply(opened));
    return () => {
      controller.abort();
      void opening.then((opened) =>
        opened.state === "answered" ? opened.answer.close() : undefined,
      );
    };
  }, [dispatch, sourceId, copy]);

  return reply;
}
