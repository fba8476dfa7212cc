import { useMemo } from "react";
import type { Outlook } from "@/rules/forecastAdvice";
import type { JobRecord } from "@/store/storage";
import { forecastOf } from "@/store/thunks/questions";
import { type Reply, useAnswer } from "@/store/useAnswer";

/** The forecast of a job's source. It is measured now if Run was tapped before it arrived. */
export function useJobOutlook({ job, source, forecast }: JobRecord): Reply<Outlook> {
  const isMeasured = forecast !== null;
  const reply = useAnswer(
    useMemo(
      () => (isMeasured ? null : forecastOf(source.id, job.id)),
      [isMeasured, source.id, job.id],
    ),
  );
  if (forecast) {
    return { state: "answered", answer: { sourceBytes: source.sizeBytes, forecast } };
  }
  return reply.state === "failed" ? reply : { state: "waiting" };
}
