import type { ReactNode } from "react";
import { feltLosses } from "@/rules/afterRun";
import { choiceIn } from "@/rules/target";
import { shortfall, sizeVerdict } from "@/rules/verdicts";
import type { FinishedRecord } from "@/store/storage";
import { CompareButton } from "../comparison/CompareButton";
import { useWording } from "../hooks/useWording";
import { Card, Fact, Topic } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { AfterNoGain, AfterPictures } from "./CompressAdvice";
import { Limitations } from "./Limitations";
import { NextSteps } from "./NextSteps";
import { Headline, SizeChange } from "./Outcome";
import { OverTarget } from "./OverTarget";
import { UploadBlockers } from "./UploadBlockers";
import { useJobTarget } from "./useJobTarget";

function OutputFacts({ job, output }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const choice = choiceIn(job.options);
  const tool = job.options.fitsTarget ? words.compress.fit : words.workflows[job.workflow];
  return (
    <Topic icon="document-text-outline" title={words.result.output}>
      <Card>
        <Fact label={words.result.outputName} value={output.name} />
        <Row gap="m" align="flex-start" wraps>
          <Fact isHalf label={words.analysis.facts.pages} value={format.number(output.pageCount)} />
          <Fact
            isHalf
            label={words.result.madeWith}
            value={choice ? format.choice(choice) : tool.name}
          />
        </Row>
      </Card>
    </Topic>
  );
}

/** All that Result says of a job that made a copy. */
export function Report(record: FinishedRecord): ReactNode {
  const { job, source, output } = record;
  const target = useJobTarget(job);
  const isOver = sizeVerdict(output.sizeBytes, target.bytes) === "over";
  const short = shortfall(job, source.sizeBytes, output.sizeBytes);
  // Over the target, Fit is the advice. Only no gain at all must name a stronger preset too.
  const suggestsPreset = short === "noGain" || (short && !isOver);
  const lostToPictures =
    job.workflow === "compress" && output.picturePageCount > 0 && feltLosses(output).length > 0;

  return (
    <>
      <Headline {...record} />
      <Column gap="m">
        <SizeChange {...record} />
        {isOver && <OverTarget record={record} target={target} />}
        {suggestsPreset && <AfterNoGain {...record} />}
        {lostToPictures && !short && !isOver && <AfterPictures {...record} />}
        {job.workflow === "signingReady" && <UploadBlockers {...record} />}
        {output.samplePage !== null && <CompareButton jobId={job.id} />}
      </Column>
      <OutputFacts {...record} />
      <Limitations {...record} />
      <NextSteps {...record} />
    </>
  );
}
