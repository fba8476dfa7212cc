/** Another preset, one tap away, where one is measured to do better. */
import type { ReactNode } from "react";
import {
  forecastFor,
  LOSSLESS_CHOICE,
  makesPictures,
  noGainAdvice,
  type Outlook,
  smallerWithoutLosses,
} from "@/rules/forecastAdvice";
import { choiceIn, presetOptions } from "@/rules/target";
import type { FinishedRecord } from "@/store/storage";
import { reopenJob } from "@/store/thunks/followUps";
import type { PresetChoice } from "@/types/compressGoal";
import { pictureWarningText, sizeText } from "../compress/forecastText";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Callout, Waiting } from "../ui/Notes";
import { Text } from "../ui/Text";
import { useFollowUp } from "./useFollowUp";
import { useJobOutlook } from "./useJobOutlook";
import { useJobTarget } from "./useJobTarget";

interface SuggestionProps {
  record: FinishedRecord;
  outlook: Outlook;
  choice: PresetChoice;
  reason: string;
}

function Suggestion({ record, outlook, choice, reason }: SuggestionProps): ReactNode {
  const wording = useWording();
  const text = wording.words.result.noGain;
  const followUp = useFollowUp();
  const target = useJobTarget(record.job);
  const measured = forecastFor(outlook.forecast, choice);
  const name = wording.format.choice(choice);
  const { title, warning } = pictureWarningText(wording, measured, record.source.pageCount);
  return (
    <Callout
      tone="brand"
      text={`${reason} ${text.suggestion(name, sizeText(wording, measured, target))}`}
    >
      {/* This run skips Options, so its warning comes here. */}
      {makesPictures(outlook, choice) && <Text variant="caption">{`${title}. ${warning}`}</Text>}
      <Button
        kind="onBrand"
        isCompact
        label={text.runChoice(name)}
        onPress={() =>
          followUp(reopenJob(record, { ...presetOptions(choice), target }), "/processing")
        }
      />
    </Callout>
  );
}

export function AfterNoGain(record: FinishedRecord): ReactNode {
  const text = useWording().words.result.noGain;
  const reply = useJobOutlook(record);
  if (reply.state !== "answered") {
    return (
      <Card tone="neutral">
        {reply.state === "failed" ? (
          <Failure error={reply.error} instead={text.notMeasured} />
        ) : (
          <Waiting text={text.measuring} />
        )}
      </Card>
    );
  }
  // Fit gains nothing only where it had no need to lose anything.
  const tried = choiceIn(record.job.options) ?? LOSSLESS_CHOICE;
  const { stronger, choice } = noGainAdvice(reply.answer, tried);
  const reason = text.stronger[stronger];
  return choice ? (
    <Suggestion record={record} outlook={reply.answer} choice={choice} reason={reason} />
  ) : (
    <Callout text={reason} />
  );
}

export function AfterPictures(record: FinishedRecord): ReactNode {
  const { words } = useWording();
  const reply = useJobOutlook(record);
  const tried = choiceIn(record.job.options);
  if (!tried || reply.state !== "answered") {
    return null;
  }
  const choice = smallerWithoutLosses(reply.answer, tried);
  return (
    choice && (
      <Suggestion
        record={record}
        outlook={reply.answer}
        choice={choice}
        reason={words.result.needlessPictures}
      />
    )
  );
}
