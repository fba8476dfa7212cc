import type { ReactNode } from "react";
import { uploadBlockers } from "@/rules/afterRun";
import { inspectionOf } from "@/rules/analysis";
import { gainedNothing, harmlessLosses } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { useWording } from "../hooks/useWording";
import { Card, Topic } from "../ui/Card";
import { Column } from "../ui/Flex";
import { Point } from "../ui/Notes";
import { Text } from "../ui/Text";

/** Those that touch this file come first, and the rest in grey. */
export function Limitations(record: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const text = words.result;
  const { job, source, output, inherited } = record;
  const harmless = harmlessLosses(inspectionOf(record), inherited?.limitations ?? []);
  const felt = output.limitations.filter((limitation) => !harmless.includes(limitation));
  const unfelt = output.limitations.filter((limitation) => harmless.includes(limitation));
  const isNoGain = gainedNothing(job.workflow, source.sizeBytes, output.sizeBytes);

  return (
    <Topic icon="information-circle-outline" title={text.limitations}>
      <Card>
        {isNoGain && <Point tone="good" text={text.noGain.unchanged} />}
        {!isNoGain && output.limitations.length === 0 && (
          <Point tone="good" text={text.noLimitations} />
        )}
        {output.rasterized && (
          <Text variant="strong">
            {output.picturePageCount > 0
              ? text.picturePages(
                  format.number(output.picturePageCount),
                  format.number(output.pageCount),
                )
              : text.earlierPictures}
          </Text>
        )}
        {felt.map((limitation) => (
          <Point
            key={limitation}
            tone="caution"
            icon="alert-circle"
            text={words.limitations[limitation]}
          />
        ))}
        {unfelt.length > 0 && (
          <Column>
            <Text variant="caption" ink="muted">
              {text.alsoOnPictures}
            </Text>
            {unfelt.map((limitation) => (
              <Point
                key={limitation}
                icon="remove-outline"
                ink="muted"
                text={words.limitations[limitation]}
              />
            ))}
          </Column>
        )}
      </Card>
    </Topic>
  );
}

export function UploadBlockers({ output }: FinishedRecord): ReactNode {
  const text = useWording().words.result;
  const blockers = uploadBlockers(output, useAppSelector(selectSettings));
  if (blockers.length === 0) return null;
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
