import { type ReactNode, useMemo } from "react";
import { uploadBlockers } from "@/rules/afterRun";
import { inspectionOf } from "@/rules/analysis";
import { gainedNothing, harmlessLosses } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { fieldChangesOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { type Limitation, PICTURE_LOSSES } from "@/types/vocabulary";
import { useWording } from "../hooks/useWording";
import { Card, Topic } from "../ui/Card";
import { Column } from "../ui/Flex";
import { Point } from "../ui/Notes";
import { Text } from "../ui/Text";

const isPictureLoss = (limitation: Limitation): boolean =>
  PICTURE_LOSSES.some((loss) => loss === limitation);

function Losses({ list, isFelt }: { list: Limitation[]; isFelt?: boolean }): ReactNode {
  const { limitations } = useWording().words;
  const look = isFelt
    ? ({ tone: "caution", icon: "alert-circle" } as const)
    : ({ ink: "muted", icon: "remove-outline" } as const);
  return list.map((limitation) => (
    <Point key={limitation} text={limitations[limitation]} {...look} />
  ));
}

/** The losses that touch this file come first, and the rest in grey. */
function PictureLosses(record: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const text = words.result;
  const { output, inherited } = record;
  const harmless = harmlessLosses(inspectionOf(record), inherited?.limitations ?? []);
  const losses = output.limitations.filter(isPictureLoss);
  const felt = losses.filter((loss) => !harmless.includes(loss));
  const unfelt = losses.filter((loss) => harmless.includes(loss));
  const sparesPages = output.picturePageCount < output.pageCount && !inherited?.rasterized;

  return (
    <Column>
      <Text variant="strong">
        {output.picturePageCount > 0
          ? text.picturePages(
              format.number(output.picturePageCount),
              format.number(output.pageCount),
            )
          : text.earlierPictures}
      </Text>
      {sparesPages && felt.length > 0 && (
        <Text variant="caption" ink="muted">
          {text.onThosePages}
        </Text>
      )}
      <Losses list={felt} isFelt />
      {unfelt.length > 0 && (
        <Text variant="caption" ink="muted">
          {text.alsoOnPictures}
        </Text>
      )}
      <Losses list={unfelt} />
    </Column>
  );
}

export function Limitations(record: FinishedRecord): ReactNode {
  const text = useWording().words.result;
  const { job, source, output } = record;
  const isNoGain = gainedNothing(job.workflow, source.sizeBytes, output.sizeBytes);
  return (
    <Topic icon="information-circle-outline" title={text.limitations}>
      <Card>
        {isNoGain && <Point tone="good" text={text.noGain.unchanged} />}
        {!isNoGain && output.limitations.length === 0 && (
          <Point tone="good" text={text.noLimitations} />
        )}
        <Losses list={output.limitations.filter((kind) => !isPictureLoss(kind))} isFelt />
        {output.rasterized && <PictureLosses {...record} />}
      </Card>
    </Topic>
  );
}

export function UploadBlockers({ job, source, analysis, output }: FinishedRecord): ReactNode {
  const text = useWording().words.result;
  // A job that did not flatten has not found out whether Flatten would help.
  const isUntried = !job.options.flatten && output.limitations.includes("fieldsKept");
  const reply = useAnswer(
    useMemo(
      () => (isUntried ? fieldChangesOf(source.id, "pageContent") : null),
      [isUntried, source.id],
    ),
  );
  const blockers = uploadBlockers(output, useAppSelector(selectSettings), {
    hasUndrawableFields:
      reply.state === "answered" && reply.answer.some(({ kind }) => kind === "staysLive"),
    isPortfolio: analysis.traits.shell === "portfolio",
  });
  if (blockers.length === 0) {
    return null;
  }
  return (
    <Card tone="caution">
      <Text variant="value" ink="caution">
        {text.blockersTitle}
      </Text>
      {blockers.map((blocker) => (
        <Point key={blocker} tone="caution" text={text.blockers[blocker]} />
      ))}
    </Card>
  );
}
