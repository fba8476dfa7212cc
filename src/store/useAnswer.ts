import { useIsFocused, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { PrepError } from "@/types/errors";
import { selectIsOccupied } from "./slices/activity";
import { useAppDispatch, useAppSelector } from "./store";
import type { Question } from "./thunks/questions";

export type Reply<Answer> =
  | { state: "waiting" }
  | { state: "answered"; answer: Answer }
  | { state: "failed"; error: PrepError };

const WAITING = { state: "waiting" } as const;

export function replyTo<Answer>(asked: Promise<Answer>): Promise<Reply<Answer>> {
  return asked.then(
    (answer) => ({ state: "answered", answer }),
    (thrown: unknown) => ({ state: "failed", error: PrepError.from(thrown) }),
  );
}

/**
 * Asks a memoized question while the screen is in front and nothing else is under way, so that it
 * never delays Run. A question that was cut short is asked again. So is one that failed, once the
 * screen changes. Null asks nothing.
 */
export function useAnswer<Answer>(question: Question<Answer> | null): Reply<Answer> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOccupied = useAppSelector(selectIsOccupied);
  const [last, setLast] = useState<{ question: Question<Answer>; reply: Reply<Answer> }>();
  const reply = last?.question === question ? last.reply : undefined;
  const shouldAsk = isFocused && !isOccupied && !reply;

  useEffect(() => {
    if (!question || !shouldAsk) {
      return;
    }
    const controller = new AbortController();
    void replyTo(dispatch(question(controller.signal))).then((settled) => {
      if (!controller.signal.aborted) {
        setLast({ question, reply: settled });
      }
    });
    return () => controller.abort();
  }, [dispatch, question, shouldAsk]);

  const pathname = usePathname();
  useEffect(
    () => () => setLast((known) => (known?.reply.state === "failed" ? undefined : known)),
    [pathname],
  );

  return reply ?? WAITING;
}
