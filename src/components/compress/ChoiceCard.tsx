import type { ReactNode } from "react";
import type { Target } from "@/rules/target";
import type { ChoiceVerdict } from "@/rules/verdicts";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { VERDICT_TONES } from "../symbols";
import { RadioMark } from "../ui/Choices";
import { Column, Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

/** A verdict against a target, or why there is none. */
export type Status =
  | { verdict: ChoiceVerdict; target: Target; isRecommended?: boolean }
  | "measuring"
  | "notMeasured"
  | "noTarget"
  | "impossible";

function StatusLine({ status }: { status: Status }): ReactNode {
  const { words, format } = useWording();
  const text = words.compress;
  if (typeof status === "string") {
    return (
      <Text variant="tag" ink={status === "impossible" ? "bad" : "muted"}>
        {text[status]}
      </Text>
    );
  }
  const tone = VERDICT_TONES[status.verdict];
  const verdict = text.verdicts[status.verdict](format.target(status.target));
  return (
    <Row gap="xs" style={{ maxWidth: "100%" }}>
      <Icon name={TONE_ICONS[tone]} ink={tone} size="smallIcon" />
      <Text variant="tag" ink={tone}>
        {status.isRecommended ? `${verdict} · ${text.recommended}` : verdict}
      </Text>
    </Row>
  );
}

interface Props {
  name: string;
  /** Measured on this file. */
  size?: string;
  estimate?: string;
  status: Status;
  isSelected: boolean;
  onSelect(): void;
  /** What it does to the file. */
  children: ReactNode;
}

/** Fit, or a preset. Every line is there from the start, so nothing moves when a forecast arrives. */
export function ChoiceCard({
  name,
  size,
  estimate,
  status,
  isSelected,
  onSelect,
  children,
}: Props): ReactNode {
  const { colors, space } = useLook();
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={{
        padding: space.s,
        borderRadius: RADIUS.row,
        borderWidth: SIZE.strongLine,
        borderColor: isSelected ? colors.fill.brand : colors.card,
        backgroundColor: colors.card,
      }}
    >
      <Row align="flex-start">
        <RadioMark isOn={isSelected} />
        <Column fills style={{ gap: 0 }}>
          <Row gap="xs" wraps spreads>
            <Text variant="value">{name}</Text>
            {size && <Text variant="rowTitle">{size}</Text>}
          </Row>
          {children}
          <Row gap="xs" wraps spreads>
            <StatusLine status={status} />
            {estimate && (
              <Text variant="caption" ink="muted">
                {estimate}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </Tappable>
  );
}
