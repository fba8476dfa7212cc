import type { ReactNode } from "react";
import { waysOn } from "@/rules/forecastAdvice";
import { choiceIn } from "@/rules/target";
import type { JobRecord } from "@/store/storage";
import { reopenJob } from "@/store/thunks/followUps";
import { WayButtons } from "../compress/WayButtons";
import { useFollowUp } from "./useFollowUp";
import { useJobOutlook } from "./useJobOutlook";
import { useJobTarget } from "./useJobTarget";

interface Props {
  record: JobRecord;
  leastBytes: number;
}

/** After a job whose target Fit cannot reach. A preset opens Options, which has its warning. */
export function JobWaysOn({ record, leastBytes }: Props): ReactNode {
  const followUp = useFollowUp();
  const { job, source, analysis, outputs } = record;
  const target = useJobTarget(job);
  const reply = useJobOutlook(record);
  const [output] = outputs;
  const ways = waysOn(reply.state === "answered" ? reply.answer : null, {
    source,
    analysis,
    targetBytes: target.bytes,
    leastBytes,
    made: output && { choice: choiceIn(job.options), bytes: output.sizeBytes },
  });
  return (
    <WayButtons
      ways={ways}
      kind="secondary"
      onChoose={(change) =>
        followUp(
          reopenJob(record, { target, ...change }),
          change.fitsTarget ? "/processing" : "/options",
        )
      }
    />
  );
}
