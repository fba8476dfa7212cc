import { type ReactNode, useState } from "react";
import { useAppDispatch } from "@/store/store";
import { clearAppFiles } from "@/store/thunks/cleanUp";
import { useWording } from "../hooks/useWording";
import { Confirmation } from "../ui/Confirmation";
import { ActionRow, Group } from "../ui/Group";

export function ClearFiles({ onCleared }: { onCleared(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const { action, dialog } = useWording().words.settings.clear;
  const [isAsking, setIsAsking] = useState(false);

  const answer = async (isConfirmed: boolean): Promise<void> => {
    setIsAsking(false);
    if (isConfirmed && (await dispatch(clearAppFiles()))) {
      onCleared();
    }
  };

  return (
    <>
      <Group ground="group">
        <ActionRow
          isDestructive
          icon="trash-outline"
          label={action}
          onPress={() => setIsAsking(true)}
        />
      </Group>
      {isAsking && <Confirmation {...dialog} onAnswer={answer} />}
    </>
  );
}
