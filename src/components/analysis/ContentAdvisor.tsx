import type { ReactNode } from "react";
import { View } from "react-native";
import { type AnalysedSource, inspectionOf } from "@/rules/analysis";
import { contentKind } from "@/rules/contentAdvisor";
import { RADIUS, SIZE } from "@/theme";
import type { Traits } from "@/types/records";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Card, Topic } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";

const PARTS = ["pictures", "fonts", "content", "other"] as const;

function ByteBar({ bytes }: Pick<Traits, "bytes">): ReactNode {
  const { colors } = useLook();
  const { words, format } = useWording();
  const parts = PARTS.filter((part) => bytes[part] > 0);
  const dot = { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.round };
  return (
    <Column>
      <Row aria-hidden gap="xxs" style={{ borderRadius: RADIUS.round, overflow: "hidden" }}>
        {parts.map((part) => (
          <View
            key={part}
            style={{ flex: bytes[part], height: SIZE.bar, backgroundColor: colors.chart[part] }}
          />
        ))}
      </Row>
      {parts.map((part) => (
        <Row key={part} accessible>
          <View style={[dot, { backgroundColor: colors.chart[part] }]} />
          <Text variant="caption" ink="muted" style={{ flex: 1 }}>
            {words.analysis.content.parts[part]}
          </Text>
          <Text variant="tag">{format.size(bytes[part])}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function ContentAdvisor(analysed: AnalysedSource): ReactNode {
  const text = useWording().words.analysis.content;
  const { contentType, traits } = analysed.analysis;
  return (
    <Topic icon="reader-outline" title={text.title}>
      <Card>
        <Column gap="xs">
          <Text variant="value">{text.types[contentType]}</Text>
          {!traits.shell && (
            <Text ink="muted">{text.explanations[contentKind(inspectionOf(analysed))]}</Text>
          )}
        </Column>
        <ByteBar bytes={traits.bytes} />
      </Card>
    </Topic>
  );
}
