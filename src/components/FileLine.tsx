import type { ReactNode } from "react";
import type { SourceDocument } from "@/types/records";
import { useWording } from "./hooks/useWording";
import { Column, Row } from "./ui/Flex";
import { IconTile } from "./ui/IconTile";
import { Text } from "./ui/Text";

interface Props {
  name: string;
  /** Missing while the file is locked. */
  source?: SourceDocument;
}

export function FileLine({ name, source }: Props): ReactNode {
  const { words, format } = useWording();
  return (
    <Row gap="m">
      <IconTile icon={source ? "document-text-outline" : "lock-closed-outline"} />
      <Column gap="xxs" fills>
        <Text variant="value">{name}</Text>
        <Text ink="muted">
          {source
            ? `${format.size(source.sizeBytes)} · ${words.shell.pages(format.number(source.pageCount), source.pageCount)}`
            : words.errors.PasswordRequired}
        </Text>
      </Column>
    </Row>
  );
}
