import { fromByteArray } from "base64-js";
import { type ReactNode, useMemo } from "react";
import { Image, View } from "react-native";
import type { Reply } from "@/store/useAnswer";
import { RADIUS, SAMPLE_ASPECT, SIZE } from "@/theme";
import type { Sample } from "@/types/engine";
import { Failure } from "./Failure";
import { useLook } from "./hooks/useLook";
import { useWording } from "./hooks/useWording";
import { Column, Row } from "./ui/Flex";
import { Point, Waiting } from "./ui/Notes";
import { Text } from "./ui/Text";

function Piece({ sample, side }: { sample: Sample; side: "before" | "after" }): ReactNode {
  const { colors } = useLook();
  const text = useWording().words.compress.sample;
  const uri = useMemo(
    () => `data:image/jpeg;base64,${fromByteArray(sample[side])}`,
    [sample, side],
  );
  return (
    <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: SIZE.sample }}>
      <Text variant="tag">{text[side]}</Text>
      <View accessible role="img" aria-label={`${text[side]}: ${text.caption(sample.pageNumber)}`}>
        <Image
          aria-hidden
          source={{ uri }}
          style={{
            width: "100%",
            aspectRatio: Math.max(sample.width / sample.height, SAMPLE_ASPECT),
            borderRadius: RADIUS.row,
            borderWidth: SIZE.line,
            borderColor: colors.fill.neutral,
            backgroundColor: colors.paper,
          }}
        />
      </View>
    </Column>
  );
}

/** The same enlarged piece of a page in the original and in the copy. */
export function Comparison({ reply }: { reply: Reply<Sample | null> }): ReactNode {
  const text = useWording().words.compress.sample;
  if (reply.state === "waiting") return <Waiting text={text.drawing} />;
  if (reply.state === "failed") {
    if (reply.error.name === "PasswordRequired") return <Point text={text.locked} />;
    return <Failure error={reply.error} />;
  }
  const sample = reply.answer;
  if (!sample) return <Point tone="good" text={text.unchanged} />;
  return (
    <>
      <Row gap="m" wraps>
        <Piece sample={sample} side="before" />
        <Piece sample={sample} side="after" />
      </Row>
      <Text variant="caption" ink="muted">
        {text.caption(sample.pageNumber)}
      </Text>
    </>
  );
}
