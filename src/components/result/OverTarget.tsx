import { type ReactNode, useMemo } from "react";
import { leastBytesOf } from "@/rules/forecastAdvice";
import { FIT_OPTIONS, type Target } from "@/rules/target";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { compressOutput, reopenJob } from "@/store/thunks/followUps";
import { fitForecastOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { fitCostText } from "../compress/forecastText";
import { useWording } from "../hooks/useWording";
import { SplitButton } from "../split/SplitButton";
import { WORKFLOW_ICONS } from "../symbols";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { JobWaysOn } from "./JobWaysOn";
import { useFollowUp } from "./useFollowUp";

interface Props {
  record: FinishedRecord;
  target: Target;
}

/** Fit, in one tap, on the source of a compress job. */
function FitOffer({ record, target }: Props): ReactNode {
  const wording = useWording();
  const text = wording.words.compress;
  const followUp = useFollowUp();
  const sourceId = record.source.id;
  const reply = useAnswer(
    useMemo(() => fitForecastOf(sourceId, target.bytes), [sourceId, target.bytes]),
  );
  const fit = reply.state === "answered" ? reply.answer : null;
  const leastBytes = leastBytesOf(fit);
  const size = wording.format.target(target);

  if (leastBytes !== null) {
    return (
      <>
        <Text>{text.notes.outOfReach(size)}</Text>
        <JobWaysOn record={record} leastBytes={leastBytes} />
      </>
    );
  }
  return (
    <>
      <Text>{fitCostText(wording, fit)}</Text>
      <Button
        icon={WORKFLOW_ICONS.compress}
        label={text.fit.to(size)}
        onPress={() => followUp(reopenJob(record, { ...FIT_OPTIONS, target }), "/processing")}
      />
    </>
  );
}

/** The ways on from a copy that is over its target: Fit, or Split. */
export function OverTarget({ record, target }: Props): ReactNode {
  const { words, format } = useWording();
  const followUp = useFollowUp();
  const isBusy = useAppSelector((state) => state.activity.isBusy);
  return (
    <Card>
      <Text variant="value" headingLevel={2}>
        {words.result.getUnder(format.target(target))}
      </Text>
      {record.job.workflow === "compress" ? (
        <FitOffer record={record} target={target} />
      ) : (
        <Button
          icon={WORKFLOW_ICONS.compress}
          label={words.result.next.compress}
          disabled={isBusy}
          onPress={() => followUp(compressOutput(record, target), "/options")}
        />
      )}
      <SplitButton record={record} />
    </Card>
  );
}
