import type { ReactNode } from "react";
import { compressionTarget } from "@/rules/afterRun";
import { selectSettings } from "@/store/slices/preferences";
import type { FinishedRecord } from "@/store/storage";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { compressOutput, continueWithOutput, reopenJob } from "@/store/thunks/followUps";
import { handOver } from "@/store/thunks/handOver";
import { useWording } from "../hooks/useWording";
import { WORKFLOW_ICONS } from "../symbols";
import { Topic } from "../ui/Card";
import { ActionRow, Group } from "../ui/Group";
import { useFollowUp } from "./useFollowUp";
import { useJobTarget } from "./useJobTarget";

export function NextSteps(record: FinishedRecord): ReactNode {
  const dispatch = useAppDispatch();
  const followUp = useFollowUp();
  const text = useWording().words.result.next;
  const { job, output } = record;
  const target = useJobTarget(job);
  const aim = compressionTarget(output, target, useAppSelector(selectSettings));
  const isCompress = job.workflow === "compress";
  // Another workflow's copy that is over its target is offered this further up.
  const offersCompression = aim && (isCompress || aim !== target);
  return (
    <Topic icon="arrow-forward-circle-outline" title={text.title}>
      <Group hasIcons>
        <ActionRow
          icon="eye-outline"
          label={text.preview}
          onPress={() => dispatch(handOver(output, "preview"))}
        />
        {offersCompression && (
          <ActionRow
            icon={WORKFLOW_ICONS.compress}
            label={text.compress}
            onPress={() => followUp(compressOutput(record, aim), "/options")}
          />
        )}
        {isCompress && !offersCompression && (
          <ActionRow
            icon="options-outline"
            label={text.otherChoice}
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
