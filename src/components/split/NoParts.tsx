import type { ReactNode } from "react";
import { targetOf } from "@/rules/target";
import { selectSettings } from "@/store/slices/preferences";
import type { SplitRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { PrepError } from "@/types/errors";
import { Failure } from "../Failure";
import { FileLine } from "../FileLine";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useWording } from "../hooks/useWording";
import { Hero } from "../page/Hero";
import { Card } from "../ui/Card";
import { Callout, Pill } from "../ui/Notes";
import { SPLIT_ICON } from "./icon";

/** The number of the page that stopped a split by not fitting alone. */
export function oversizedPage({ job }: SplitRecord): number | undefined {
  const error = job.error ? PrepError.from(job.error) : undefined;
  return error?.name === "PageTooLarge" ? Number(error.detail) : undefined;
}

/** A split that failed, was cancelled, or whose parts have since gone. */
export function NoParts(record: SplitRecord): ReactNode {
  const { words, format } = useWording();
  const text = words.split;
  const { job, source } = record;
  const target = targetOf(job.options, useAppSelector(selectSettings));
  const page = oversizedPage(record);
  const tooLarge = page ? text.pageTooLarge(format.number(page), format.target(target)) : null;
  useAnnouncement(tooLarge);
  const tone = job.state === "failed" ? "bad" : "neutral";
  const title = job.state === "succeeded" ? text.missing : text.failed;
  return (
    <>
      <Hero icon={SPLIT_ICON} tone={tone} title={title} headingLevel={1}>
        {job.state === "cancelled" && <Pill isLarge text={words.history.states.cancelled} />}
      </Hero>
      {tooLarge && <Callout tone="caution" title={tooLarge} text={text.fitInstead} />}
      {job.error && !tooLarge && (
        <Card tone="bad">
          <Failure error={PrepError.from(job.error)} />
        </Card>
      )}
      <Card>
        <FileLine name={source.originalName} source={source} />
      </Card>
    </>
  );
}
