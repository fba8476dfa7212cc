import type { ReactNode } from "react";
import { Exit } from "@/components/page/Exit";
import { RunningJob } from "@/components/RunningJob";
import { selectJob } from "@/store/slices/jobs";
import { useAppSelector } from "@/store/store";

export function ProcessingScreen(): ReactNode {
  const run = useAppSelector((state) => state.activity.run);
  const record = useAppSelector((state) => selectJob(state, state.draft?.jobId));
  if (run && record) {
    return <RunningJob record={record} run={run} />;
  }
  // The new Result takes the place of any that led here, so that closing it shows no older one.
  return (
    <Exit to={record?.job.state === "succeeded" ? `/result?job=${record.job.id}` : "/options"} />
  );
}
