import { usePathname } from "expo-router";
import { createContext, type ReactNode, useContext, useMemo } from "react";
import { useAppSelector } from "@/store/store";
import { forecastOf } from "@/store/thunks/questions";
import { type Reply, useAnswer } from "@/store/useAnswer";

const BEFORE_RUN = ["/analysis", "/options"];

const MeasuringContext = createContext<Reply<unknown>>({ state: "waiting" });

/** The forecast starts as soon as Compress is selected, while Analysis is still being read. */
export function Measuring({ children }: { children: ReactNode }): ReactNode {
  const isBeforeRun = BEFORE_RUN.includes(usePathname());
  const sourceId = useAppSelector(({ draft }) =>
    draft?.workflow === "compress" && draft.inspection && !draft.forecast
      ? draft.identity.id
      : null,
  );
  const question = useMemo(
    () => (sourceId && isBeforeRun ? forecastOf(sourceId) : null),
    [sourceId, isBeforeRun],
  );
  return <MeasuringContext value={useAnswer(question)}>{children}</MeasuringContext>;
}

/** Only for its failure: the answer goes to the draft. */
export function useMeasuring(): Reply<unknown> {
  return useContext(MeasuringContext);
}
