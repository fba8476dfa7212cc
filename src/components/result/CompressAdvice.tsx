import { type ReactNode, useMemo } from "react";
import { bestIsSmaller, type Choice, noGainAdvice } from "@/rules/forecastAdvice";
import { tighterLimit } from "@/rules/sizes";
import { choiceThatFits, gainedNothing, sizeFit } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { reopenJob } from "@/store/thunks/followUps";
import { forecastOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { forecastText } from "../compress/forecastText";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Callout, Waiting } from "../ui/Notes";
import { Text } from "../ui/Text";
import { useFollowUp } from "./useFollowUp";

const LOSSLESS: Choice = { preset: "best", keepSmallerPages: false };

/** A better choice, one tap away: after no gain, a copy that is still too large, or needless pictures. */
export function CompressAdvice({
  record,
  tried,
}: {
  record: FinishedRecord;
  tried: Choice;
}): ReactNode {
  const wording = useWording();
  const { words, format } = wording;
  const text = words.result.noGain;
  const { rasterize } = words.options;
  const followUp = useFollowUp();
  const limits = useAppSelector(selectSettings);
  const { job, source, output, forecast } = record;
  const isNoGain = gainedNothing(job.workflow, source.sizeBytes, output.sizeBytes);
  // Run may have been tapped before the forecast arrived.
  const isOver = sizeFit(output.sizeBytes, limits[tighterLimit(limits)]) === "over";
  const needsForecast = !forecast && (isNoGain || isOver || output.picturePageCount > 0);
  const measuring = useAnswer(
    useMemo(
      () => (needsForecast ? forecastOf(source.id, job.id) : null),
      [needsForecast, source.id, job.id],
    ),
  );

  if (!forecast) {
    if (!isNoGain) return null;
    return (
      <Card tone="neutral">
        {measuring.state === "failed" ? (
          <Failure error={measuring.error} instead={text.notMeasured} />
        ) : (
          <Waiting text={text.measuring} />
        )}
      </Card>
    );
  }

  const outlook = { sourceBytes: source.sizeBytes, forecast, limits };
  const suggest = (reason: string, choice: Choice): ReactNode => (
    <Callout
      tone="brand"
      text={`${reason} ${text.suggestion(format.choice(choice), forecastText(wording, forecast, choice))}`}
    >
      {/* This run skips Options, so its warning comes here. */}
      {forecast[choice.preset].picturePageCount > 0 && (
        <Text variant="caption">{`${rasterize.title}. ${rasterize.warning}`}</Text>
      )}
      <Button
        isCompact
        label={text.runChoice(format.choice(choice))}
        onPress={() => followUp(reopenJob(record, choice), "/processing")}
      />
    </Callout>
  );
  if (!isNoGain) {
    const fitting = choiceThatFits(outlook, tried, output.sizeBytes);
    if (fitting) return suggest(words.result.stillOver, fitting);
    return bestIsSmaller(outlook, tried) && suggest(words.compress.bestIsSmaller, LOSSLESS);
  }

  const { stronger, choice } = noGainAdvice(outlook, tried);
  return choice ? (
    suggest(text.stronger[stronger], choice)
  ) : (
    <Callout text={`${text.stronger[stronger]} ${text.nothingHelps}`} />
  );
}
