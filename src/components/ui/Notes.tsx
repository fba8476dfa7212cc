/** Short messages, from the smallest to the loudest. */
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { type Ink, RADIUS, type Tone } from "@/theme";
import { useLook } from "../hooks/useLook";
import { Card } from "./Card";
import { Column, Row } from "./Flex";
import { Icon, type IconName, TONE_ICONS } from "./Icon";
import { Text } from "./Text";

interface NoteProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({
  text,
  tone = "neutral",
  icon,
  isLarge,
}: NoteProps & { isLarge?: boolean }): ReactNode {
  const { colors, space } = useLook();
  return (
    <Row
      gap={isLarge ? "s" : "xs"}
      style={{
        maxWidth: "100%",
        paddingHorizontal: isLarge ? space.l : space.s,
        paddingVertical: isLarge ? space.s : space.xs,
        borderRadius: RADIUS.card,
        backgroundColor: colors.wash[tone],
      }}
    >
      {icon && <Icon name={icon} ink={tone} size="smallIcon" />}
      <Text variant={isLarge ? "strong" : "tag"} ink={tone}>
        {text}
      </Text>
    </Row>
  );
}

/** A line of text after a small icon. */
export function NoteLine({
  text,
  tone = "neutral",
  icon = TONE_ICONS[tone],
  ink,
}: NoteProps & { ink?: Ink }): ReactNode {
  const { type } = useLook();
  return (
    <Row align="flex-start">
      <View style={{ height: type.body.lineHeight, justifyContent: "center" }}>
        <Icon name={icon} ink={tone} size="smallIcon" />
      </View>
      <Text ink={ink}>{text}</Text>
    </Row>
  );
}

export function Waiting({ text }: { text: string }): ReactNode {
  const { colors } = useLook();
  return (
    <Row role="status">
      <ActivityIndicator color={colors.ink.muted} aria-hidden />
      <Text ink="muted">{text}</Text>
    </Row>
  );
}

interface CalloutProps extends NoteProps {
  title?: string;
  children?: ReactNode;
}

export function Callout({
  title,
  text,
  tone = "neutral",
  icon = TONE_ICONS[tone],
  children,
}: CalloutProps): ReactNode {
  return (
    <Card tone={tone}>
      <Row gap="m" align="flex-start">
        <Icon name={icon} ink={tone} />
        <Column gap="xs" fills>
          {title && (
            <Text variant="value" ink={tone}>
              {title}
            </Text>
          )}
          <Text>{text}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
