import type { ReactNode } from "react";
import type { HistoryRecord } from "@/store/storage";
import { PrepError } from "@/types/errors";
import { Failure } from "../Failure";
import { FileLine } from "../FileLine";
import { useJobLabel } from "../hooks/useJobLabel";
import { useWording } from "../hooks/useWording";
import { Hero } from "../page/Hero";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Notes";

interface Props {
  record: HistoryRecord;
  titles: { failed: string; missing: string };
  /** Takes the place of the error's usual words. */
  cause?: ReactNode;
  /** The ways on. */
  children?: ReactNode;
}

/** A job that failed, was cancelled, or whose files have since gone. */
export function NoOutput({ record: { job, source }, titles, cause, children }: Props): ReactNode {
  const { words } = useWording();
  const { icon } = useJobLabel(job);
  const tone = job.state === "failed" ? "bad" : "neutral";
  const title = job.state === "succeeded" ? titles.missing : titles.failed;
  return (
    <>
      <Hero icon={icon} tone={tone} title={title} headingLevel={1}>
        {job.state !== "succeeded" && (
          <Pill isLarge tone={tone} text={words.history.states[job.state]} />
        )}
      </Hero>
      {cause}
      {job.error && !cause && (
        <Card tone="bad">
          <Failure error={PrepError.from(job.error)} />
        </Card>
      )}
      {children}
      <Card>
        <FileLine name={source.originalName} source={source} />
      </Card>
    </>
  );
}
