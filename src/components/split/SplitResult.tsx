import type { ReactNode } from "react";
import type { SplitRecord } from "@/store/storage";
import { fitInstead } from "@/store/thunks/splitting";
import { useMissingOutputs } from "@/store/useMissingOutputs";
import { PrepError } from "@/types/errors";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useRetry } from "../hooks/useRetry";
import { useWording } from "../hooks/useWording";
import { ResultPage } from "../page/ResultPage";
import { NoOutput } from "../result/NoOutput";
import { useFollowUp } from "../result/useFollowUp";
import { useJobTarget } from "../result/useJobTarget";
import { WORKFLOW_ICONS } from "../symbols";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Notes";
import { PartsReport } from "./PartsReport";

/** The number of the page that stopped a split by not fitting alone. */
function oversizedPage({ job }: SplitRecord): number | undefined {
  const error = job.error ? PrepError.from(job.error) : undefined;
  return error?.name === "PageTooLarge" ? Number(error.detail) : undefined;
}

export function SplitResult(record: SplitRecord): ReactNode {
  const { words, format } = useWording();
  const followUp = useFollowUp();
  const retry = useRetry();
  const missingPaths = useMissingOutputs(record.outputs);
  const hasParts = missingPaths.length < record.outputs.length;
  const isWhole = hasParts && missingPaths.length === 0;

  const target = format.target(useJobTarget(record.job));
  const page = oversizedPage(record);
  const tooLarge = page ? words.split.pageTooLarge(format.number(page), target) : null;
  useAnnouncement(tooLarge);

  const cause = tooLarge && (
    <Callout tone="caution" title={tooLarge} text={words.split.fitInstead} />
  );
  const wayOn = tooLarge ? (
    <Button
      icon={WORKFLOW_ICONS.compress}
      label={words.compress.fit.name}
      onPress={() => followUp(fitInstead(record), "/options")}
    />
  ) : (
    <Button label={words.result.tryAgain} onPress={() => retry(record)} />
  );
  return (
    <ResultPage action={!isWhole && wayOn}>
      {hasParts ? (
        <PartsReport record={record} missingPaths={missingPaths} />
      ) : (
        <NoOutput record={record} titles={words.split} cause={cause} />
      )}
    </ResultPage>
  );
}
