import type { ReactNode } from "react";
import type { PrepError } from "@/types/errors";
import { useAnnouncement } from "./hooks/useAnnouncement";
import { useWording } from "./hooks/useWording";
import { Column } from "./ui/Flex";
import { Text } from "./ui/Text";

/** A platform's own message can be a page long. */
const DETAIL_LINES = 4;

/** What went wrong, then its remedy or cause. `instead` replaces the error's usual sentence. */
export function Failure({ error, instead }: { error: PrepError; instead?: string }): ReactNode {
  const { words, format } = useWording();
  const message = instead ?? words.errors[error.name];
  const remedy = words.remedies[error.name];
  const detail = remedy ?? format.detail(error);
  useAnnouncement(message);
  return (
    <Column role="alert" gap="xxs">
      <Text variant="strong">{message}</Text>
      {detail && (
        <Text
          variant="caption"
          ink="neutral"
          numberOfLines={remedy ? undefined : DETAIL_LINES}
          selectable
        >
          {detail}
        </Text>
      )}
    </Column>
  );
}
