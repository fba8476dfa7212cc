import type { ReactNode } from "react";
import { leastBytesIn } from "@/rules/target";
import type { JobRecord } from "@/store/storage";
import { PrepError } from "@/types/errors";
import { Failure } from "../Failure";
import { FileLine } from "../FileLine";
import { useWording } from "../hooks/useWording";
import { Hero } from "../page/Hero";
import { WORKFLOW_ICONS } from "../symbols";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Notes";
import { JobWaysOn } from "./JobWaysOn";

/** A job that failed, was cancelled, or whose copy has since gone. */
export function NoCopy(record: JobRecord): ReactNode {
  const { words } = useWording();
  const { job, source } = record;
  const leastBytes = leastBytesIn(job.error);
  const tone = job.state === "failed" ? "bad" : "neutral";
  const title = job.state === "succeeded" ? words.result.missing : words.result.failed;
  return (
    <>
      <Hero icon={WORKFLOW_ICONS[job.workflow]} tone={tone} title={title} headingLevel={1}>
        {job.state !== "succeeded" && (
          <Pill isLarge tone={tone} text={words.history.states[job.state]} />
        )}
      </Hero>
      {job.error && (
        <Card tone="bad">
          <Failure error={PrepError.from(job.error)} />
        </Card>
      )}
      {leastBytes !== null && <JobWaysOn record={record} leastBytes={leastBytes} />}
      <Card>
        <FileLine name={source.originalName} source={source} />
      </Card>
    </>
  );
}
