import type { ReactNode } from "react";
import type { SplitRecord } from "@/store/storage";
import { fitInstead } from "@/store/thunks/splitting";
import { useMissingOutputs } from "@/store/useMissingOutputs";
import { useRetry } from "../hooks/useRetry";
import { useWording } from "../hooks/useWording";
import { ResultPage } from "../page/ResultPage";
import { useFollowUp } from "../result/useFollowUp";
import { WORKFLOW_ICONS } from "../symbols";
import { Button } from "../ui/Button";
import { NoParts, oversizedPage } from "./NoParts";
import { PartsReport } from "./PartsReport";

export function SplitResult(record: SplitRecord): ReactNode {
  const { words } = useWording();
  const followUp = useFollowUp();
  const retry = useRetry();
  const missingPaths = useMissingOutputs(record.outputs);
  const hasParts = missingPaths.length < record.outputs.length;
  const isWhole = hasParts && missingPaths.length === 0;

  const wayOn = oversizedPage(record) ? (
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
        <NoParts {...record} />
      )}
    </ResultPage>
  );
}
