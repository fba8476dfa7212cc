/** The parts of a report: a topic is a heading over a card, and a card holds facts. */
import type { ReactNode } from "react";
import { RADIUS, type Tone } from "@/theme";
import { useLook } from "../hooks/useLook";
import { Column, type FlexProps, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function Card({ tone, style, ...rest }: FlexProps & { tone?: Tone }): ReactNode {
  const { colors, space } = useLook();
  const backgroundColor = tone ? colors.wash[tone] : colors.card;
  return (
    <Column
      gap="m"
      style={[{ backgroundColor, borderRadius: RADIUS.card, padding: space.l }, style]}
      {...rest}
    />
  );
}

interface TopicProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function Topic({ icon, title, children }: TopicProps): ReactNode {
  return (
    <Column gap="m">
      <Row>
        <Icon name={icon} ink="text" />
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

interface FactProps {
  label: string;
  value: string;
  /** In a wrapping row it shares the line with one other fact, where there is room. */
  isHalf?: boolean;
}

export function Fact({ label, value, isHalf }: FactProps): ReactNode {
  // It is as wide as its text needs, so that large type moves it down and breaks no word.
  const half = { minWidth: "47%", maxWidth: "100%" } as const;
  return (
    <Column gap="xxs" accessible style={isHalf && half}>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text variant="value">{value}</Text>
    </Column>
  );
}
