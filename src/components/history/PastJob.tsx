import { router } from "expo-router";
import type { ReactNode } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { type HistoryRecord, isSplit } from "@/store/storage";
import { useAppDispatch } from "@/store/store";
import { deleteJob } from "@/store/thunks/cleanUp";
import { useMissingOutputs } from "@/store/useMissingOutputs";
import { useJobLabel } from "../hooks/useJobLabel";
import { useWording } from "../hooks/useWording";
import { Column, Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";
import { SwipeToDelete } from "./SwipeToDelete";

const STATE_TONES = {
  succeeded: "brand",
  failed: "bad",
  cancelled: "neutral",
  pending: "neutral",
  running: "neutral",
} as const;

interface Props {
  record: HistoryRecord;
  onSlide(row: SwipeableMethods): void;
}

export function PastJob({ record, onSlide }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const { job, source, outputs } = record;
  const { name, icon } = useJobLabel(job);
  const missingCount = useMissingOutputs(outputs).length;
  const isGone = missingCount > 0 && missingCount === outputs.length;

  function outcome(): string {
    if (job.state !== "succeeded") {
      return words.history.states[job.state];
    }
    if (isGone) {
      return words.history.gone;
    }
    const count = words.split.count(format.number(outputs.length), outputs.length);
    if (missingCount > 0) {
      return `${count} · ${words.split.someGone(format.number(missingCount))}`;
    }
    return isSplit(record) ? count : format.size(outputs[0]?.sizeBytes ?? 0);
  }
  return (
    <SwipeToDelete
      deleteLabel={words.history.removeJob(source.originalName)}
      onOpen={() => router.push({ pathname: "/result", params: { job: job.id } })}
      onSlide={onSlide}
      onDelete={() => dispatch(deleteJob(job))}
    >
      <Row gap="m">
        <IconTile icon={icon} tone={isGone ? "neutral" : STATE_TONES[job.state]} />
        <Column gap="xxs" fills>
          <Text variant="rowTitle">{source.originalName}</Text>
          <Text ink={job.state === "failed" ? "bad" : "text"}>{`${name} · ${outcome()}`}</Text>
          <Text variant="caption" ink="muted">
            {format.date(job.createdAt)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="smallIcon" />
      </Row>
    </SwipeToDelete>
  );
}
