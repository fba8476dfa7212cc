import type { ReactNode } from "react";
import { offersCompression } from "@/rules/afterRun";
import { choiceIn } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { compressOutput } from "@/store/thunks/followUps";
import { CompareButton } from "../comparison/CompareButton";
import { useWording } from "../hooks/useWording";
import { LimitGauges } from "../size/LimitGauges";
import { WORKFLOW_ICONS } from "../symbols";
import { Button } from "../ui/Button";
import { Card, Fact, Topic } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { CompressAdvice } from "./CompressAdvice";
import { Limitations, UploadBlockers } from "./Limitations";
import { NextSteps } from "./NextSteps";
import { SizeChange, Verdict } from "./Outcome";
import { useFollowUp } from "./useFollowUp";

function OutputFacts({ job, output }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const choice = choiceIn(job.options);
  return (
    <Topic icon="document-text-outline" title={words.result.output}>
      <Card>
        <Fact label={words.result.outputName} value={output.name} />
        <Row gap="m" align="flex-start" wraps>
          <Fact isHalf label={words.analysis.facts.pages} value={format.number(output.pageCount)} />
          <Fact
            isHalf
            label={words.result.madeWith}
            value={choice ? format.choice(choice) : words.workflows[job.workflow].name}
          />
        </Row>
        <LimitGauges bytes={output.sizeBytes} />
      </Card>
    </Topic>
  );
}

/** All that Result says of a job that made a copy. */
export function Report(record: FinishedRecord): ReactNode {
  const text = useWording().words.result;
  const followUp = useFollowUp();
  const limits = useAppSelector(selectSettings);
  const { job, output } = record;
  const tried = choiceIn(job.options);

  return (
    <>
      <Verdict {...record} />
      <Column gap="m">
        <SizeChange {...record} />
        {tried && <CompressAdvice record={record} tried={tried} />}
        {job.workflow === "signingReady" && <UploadBlockers {...record} />}
        {offersCompression(output, limits) && (
          <Button
            kind="secondary"
            icon={WORKFLOW_ICONS.compress}
            label={text.next.compress}
            onPress={() => followUp(compressOutput(record), "/options")}
          />
        )}
        {output.samplePage !== null && <CompareButton jobId={job.id} />}
      </Column>
      <OutputFacts {...record} />
      <Limitations {...record} />
      <NextSteps {...record} />
    </>
  );
}
