import type { ReactNode } from "react";
import { PINNED, RADIUS, SIZE, type Tone } from "@/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useLook } from "../hooks/useLook";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";
import { Text } from "../ui/Text";

interface Props {
  tone: Tone;
  title: string;
  text?: string;
  /** One button, beside the words where there is room. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A message that is pinned above Run. */
export function Banner({ tone, title, text, action, children }: Props): ReactNode {
  const { space } = useLook();
  useAnnouncement(title);
  return (
    <Card
      role="status"
      tone={tone}
      gap="s"
      style={{
        borderRadius: RADIUS.row,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        marginBottom: space.s,
      }}
    >
      <Row wraps>
        <Row align="flex-start" style={{ flexGrow: 1, flexBasis: SIZE.column }}>
          <Icon name={TONE_ICONS[tone]} ink={tone} size="smallIcon" />
          <Column gap="xxs" fills>
            <Text variant="tag" ink={tone} maxFontSizeMultiplier={PINNED.typeScale}>
              {title}
            </Text>
            {text && (
              <Text variant="caption" maxFontSizeMultiplier={PINNED.typeScale}>
                {text}
              </Text>
            )}
          </Column>
        </Row>
        {action && <Row style={{ maxWidth: "100%" }}>{action}</Row>}
      </Row>
      {children}
    </Card>
  );
}
