import { router } from "expo-router";
import type { ReactNode } from "react";
import type { JobRecord } from "@/store/storage";
import { useAppDispatch } from "@/store/store";
import { deleteJob } from "@/store/thunks/cleanUp";
import { useWording } from "../hooks/useWording";
import { WORKFLOW_ICONS } from "../symbols";
import { Emblem } from "../ui/Emblem";
import { Column, Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { SwipeToDelete } from "./SwipeToDelete";

const STATE_TONES = {
  succeeded: "brand",
  failed: "bad",
  cancelled: "neutral",
  pending: "neutral",
  running: "neutral",
} as const;

export function PastJob({ job, source, outputs }: JobRecord): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const outcome =
    job.state === "succeeded"
      ? format.size(outputs.reduce((bytes, output) => bytes + output.sizeBytes, 0))
      : words.history.states[job.state];
  return (
    <SwipeToDelete
      deleteLabel={words.history.removeJob(source.originalName)}
      onOpen={() => router.push({ pathname: "/result", params: { job: job.id } })}
      onDelete={() => dispatch(deleteJob(job))}
    >
      <Row gap="m">
        <Emblem icon={WORKFLOW_ICONS[job.workflow]} tone={STATE_TONES[job.state]} />
        <Column gap="xxs" fills>
          <Text variant="rowTitle" numberOfLines={2}>
            {source.originalName}
          </Text>
          <Text
            ink={job.state === "failed" ? "bad" : "text"}
          >{`${words.workflows[job.workflow].name} · ${outcome}`}</Text>
          <Text variant="caption" ink="muted">
            {format.date(job.createdAt)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="smallIcon" />
      </Row>
    </SwipeToDelete>
  );
}
