import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useRetry } from "@/components/hooks/useRetry";
import { useWording } from "@/components/hooks/useWording";
import { Exit } from "@/components/page/Exit";
import { ResultPage } from "@/components/page/ResultPage";
import { JobWaysOn } from "@/components/result/JobWaysOn";
import { NoOutput } from "@/components/result/NoOutput";
import { Report } from "@/components/result/Report";
import { SplitResult } from "@/components/split/SplitResult";
import { Button } from "@/components/ui/Button";
import { leastBytesIn } from "@/rules/target";
import { selectRecord } from "@/store/slices/jobs";
import { isSplit, type JobRecord } from "@/store/storage";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { handOver } from "@/store/thunks/handOver";
import { useMissingOutputs } from "@/store/useMissingOutputs";

function WorkflowResult(record: JobRecord): ReactNode {
  const dispatch = useAppDispatch();
  const retry = useRetry();
  const text = useWording().words.result;
  const [output] = record.outputs;
  const isMissing = useMissingOutputs(record.outputs).length > 0;
  if (!output || isMissing) {
    const leastBytes = leastBytesIn(record.job.error);
    return (
      <ResultPage
        action={
          <Button
            label={leastBytes === null ? text.tryAgain : text.changeSize}
            onPress={() => retry(record)}
          />
        }
      >
        <NoOutput record={record} titles={text}>
          {leastBytes !== null && <JobWaysOn record={record} leastBytes={leastBytes} />}
        </NoOutput>
      </ResultPage>
    );
  }
  const share = (): void => void dispatch(handOver(output, "share"));
  return (
    <ResultPage
      action={<Button icon="share-outline" label={text.next.shareOrSave} onPress={share} />}
      onShare={share}
    >
      <Report {...record} output={output} />
    </ResultPage>
  );
}

/** The next job's Result takes this one's place, so each starts anew by its key. */
export function JobResultScreen(): ReactNode {
  const { job: jobId } = useLocalSearchParams<{ job?: string }>();
  const record = useAppSelector((state) => selectRecord(state, jobId));
  if (!record) {
    return <Exit to="/history" />;
  }
  return isSplit(record) ? (
    <SplitResult key={jobId} {...record} />
  ) : (
    <WorkflowResult key={jobId} {...record} />
  );
}
