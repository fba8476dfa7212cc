import type { ReactNode } from "react";
import type { Target } from "@/rules/target";
import { useAppDispatch } from "@/store/store";
import { handOver } from "@/store/thunks/handOver";
import type { OutputFile } from "@/types/records";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Flex";
import { useRowShape } from "../ui/Group";
import { Text } from "../ui/Text";

interface Props {
  output: OutputFile;
  target: Target;
  /** From 1, as is `firstPage`. */
  number: number;
  firstPage: number;
  isMissing: boolean;
}

export function Part({ output, target, number, firstPage, isMissing }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const text = words.split;
  const first = format.number(firstPage);
  const pages =
    output.pageCount === 1
      ? words.shell.onPage(first)
      : text.pages(first, format.number(firstPage + output.pageCount - 1));
  return (
    <Column style={useRowShape()}>
      <Row wraps spreads>
        <Column gap="xxs" accessible style={{ maxWidth: "100%" }}>
          <Text variant="value">{text.part(format.number(number))}</Text>
          <Text ink={isMissing ? "bad" : "text"}>
            {`${pages} · ${isMissing ? words.history.gone : format.size(output.sizeBytes, target)}`}
          </Text>
        </Column>
        {!isMissing && (
          <Column>
            <Button
              isCompact
              icon="share-outline"
              label={text.share}
              spokenLabel={text.sharePart(format.number(number))}
              onPress={() => dispatch(handOver(output, "share"))}
            />
          </Column>
        )}
      </Row>
      <Text variant="caption" ink="muted">
        {output.name}
      </Text>
    </Column>
  );
}
