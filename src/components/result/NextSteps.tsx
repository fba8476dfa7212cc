import type { ReactNode } from "react";
import type { FinishedRecord } from "@/store/storage";
import { useAppDispatch } from "@/store/store";
import { continueWithOutput, reopenJob } from "@/store/thunks/followUps";
import { handOver } from "@/store/thunks/handOver";
import { useWording } from "../hooks/useWording";
import { Topic } from "../ui/Card";
import { ActionRow, Group } from "../ui/Group";
import { useFollowUp } from "./useFollowUp";

export function NextSteps(record: FinishedRecord): ReactNode {
  const dispatch = useAppDispatch();
  const followUp = useFollowUp();
  const text = useWording().words.result.next;
  return (
    <Topic icon="arrow-forward-circle-outline" title={text.title}>
      <Group hasIcons>
        <ActionRow
          icon="eye-outline"
          label={text.preview}
          onPress={() => dispatch(handOver(record.output, "preview"))}
        />
        {record.job.workflow === "compress" && (
          <ActionRow
            icon="options-outline"
            label={text.otherPreset}
            onPress={() => followUp(reopenJob(record), "/options")}
          />
        )}
        <ActionRow
          icon="git-branch-outline"
          label={text.another}
          onPress={() => followUp(continueWithOutput(record), "/analysis")}
        />
      </Group>
    </Topic>
  );
}
