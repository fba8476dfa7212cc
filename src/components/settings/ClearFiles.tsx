import { type ReactNode, useState } from "react";
import { selectJobs } from "@/store/slices/jobs";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { clearAppFiles } from "@/store/thunks/cleanUp";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useWording } from "../hooks/useWording";
import { Confirmation } from "../ui/Confirmation";
import { Column } from "../ui/Flex";
import { ActionRow, Group } from "../ui/Group";
import { Text } from "../ui/Text";

export function ClearFiles(): ReactNode {
  const dispatch = useAppDispatch();
  const { action, done, ...dialog } = useWording().words.settings.clear;
  const [stage, setStage] = useState<"idle" | "asking" | "cleared">("idle");
  const isEmpty = useAppSelector((state) => selectJobs(state).length === 0);
  const report = stage === "cleared" && isEmpty ? done : null;
  useAnnouncement(report);

  const answer = async (isConfirmed: boolean): Promise<void> => {
    setStage("idle");
    if (isConfirmed && (await dispatch(clearAppFiles()))) setStage("cleared");
  };

  return (
    <Column>
      <Group ground="group">
        <ActionRow
          isDestructive
          icon="trash-outline"
          label={action}
          onPress={() => setStage("asking")}
        />
      </Group>
      {report && (
        <Text role="status" ink="good" centred>
          {report}
        </Text>
      )}
      {stage === "asking" && <Confirmation {...dialog} onAnswer={answer} />}
    </Column>
  );
}
