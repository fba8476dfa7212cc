import type { ReactNode } from "react";
import { feltLosses, otherLimitations, standingOf } from "@/rules/afterRun";
import { shortfall } from "@/rules/verdicts";
import type { FinishedRecord } from "@/store/storage";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import { useWording } from "../hooks/useWording";
import { Card, Topic } from "../ui/Card";
import { Column } from "../ui/Flex";
import { NoteLine } from "../ui/Notes";
import { Text } from "../ui/Text";

const LOOKS = {
  requested: { tone: "good" },
  expected: { tone: "neutral" },
  warning: { tone: "caution", icon: "alert-circle" },
} as const;

/** Each loss that touches this file has a line, and the rest of the six share a sentence. */
function PictureLosses({ output, inherited }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const text = words.result;
  const felt = feltLosses(output);
  const unfelt = PICTURE_LOSSES.filter((loss) => !felt.includes(loss));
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
      {felt.map((loss) => (
        <NoteLine key={loss} text={words.limitations[loss]} {...LOOKS.warning} />
      ))}
      {unfelt.length > 0 && (
        <Text ink="muted">
          {text.nothingToLose(unfelt.map((loss) => words.compress.losses[loss]))}
        </Text>
      )}
    </Column>
  );
}

export function Limitations(record: FinishedRecord): ReactNode {
  const { words } = useWording();
  const text = words.result;
  const { job, source, output } = record;
  const isNoGain = shortfall(job, source.sizeBytes, output.sizeBytes) === "noGain";
  const others = otherLimitations(output, job);
  const lostNothing = others.length === 0 && !output.rasterized;
  return (
    <Topic icon="information-circle-outline" title={text.limitations}>
      <Card>
        {(isNoGain || lostNothing) && (
          <NoteLine tone="good" text={isNoGain ? text.noGain.unchanged : text.noLimitations} />
        )}
        {others.map((limitation) => (
          <NoteLine
            key={limitation}
            text={words.limitations[limitation]}
            {...LOOKS[standingOf(limitation, job)]}
          />
        ))}
        {output.rasterized && <PictureLosses {...record} />}
      </Card>
    </Topic>
  );
}
