/** Controls that hold a choice. */
import type { ReactNode } from "react";
import { Pressable, Switch, type ViewStyle } from "react-native";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { thumbWhenOn } from "./browser";
import { Column, Row } from "./Flex";
import { useRowShape } from "./Group";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface BooleanProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row takes a tap; for a keyboard or a screen reader the switch is the control. */
export function ToggleRow({
  label,
  effect,
  isOn,
  onChange,
}: BooleanProps & { effect: string }): ReactNode {
  const { colors } = useLook();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      style={useRowShape()}
    >
      <Row gap="m">
        <Column gap="xxs" fills>
          <Text variant="value">{label}</Text>
          <Text ink="muted">{effect}</Text>
        </Column>
        <Switch
          aria-label={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.fill.brand, false: colors.outline }}
          thumbColor={colors.ink.onBrand}
          {...thumbWhenOn(colors.ink.onBrand)}
        />
      </Row>
    </Pressable>
  );
}

export function Checkbox({ label, isOn, onChange }: BooleanProps): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row gap="m">
        <Icon name={isOn ? "checkbox" : "square-outline"} ink={isOn ? "brand" : "text"} />
        <Text variant="strong">{label}</Text>
      </Row>
    </Tappable>
  );
}

export function RadioMark({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <Icon name={isOn ? "checkmark-circle" : "ellipse-outline"} ink={isOn ? "brand" : "muted"} />
  );
}

export function Radio({ label, isOn, onChange }: BooleanProps): ReactNode {
  return (
    <Tappable role="radio" aria-checked={isOn} onPress={() => onChange(true)}>
      <Row spreads>
        <Text variant="label">{label}</Text>
        <RadioMark isOn={isOn} />
      </Row>
    </Tappable>
  );
}

interface SegmentsProps<Value> {
  label: string;
  segments: { value: Value; label: string; detail?: string; icon?: IconName }[];
  selected: Value | null;
  onSelect(value: Value): void;
  /** Separate pills that wrap, for more choices than one line holds. */
  wraps?: boolean;
}

export function Segments<Value extends string>({
  label,
  segments,
  selected,
  onSelect,
  wraps,
}: SegmentsProps<Value>): ReactNode {
  const { colors, space } = useLook();
  const ground = colors.wash.neutral;
  const pill: ViewStyle = {
    maxWidth: "100%",
    paddingHorizontal: wraps ? space.m : space.xs,
    paddingVertical: space.xs,
    borderRadius: SIZE.target / 2,
  };
  const track = {
    padding: space.xxs,
    borderRadius: RADIUS.card + space.xs,
    backgroundColor: ground,
  };
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wraps={wraps} style={!wraps && track}>
      {segments.map(({ value, label: name, detail, icon }) => {
        const isOn = value === selected;
        const ink = isOn ? "onBrand" : "neutral";
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isOn}
            onPress={() => onSelect(value)}
            style={[
              pill,
              wraps ? { flexGrow: 1, minWidth: "48%" } : { flex: 1 },
              { backgroundColor: isOn ? colors.brand : ground },
            ]}
          >
            <Row style={{ justifyContent: "center" }}>
              {icon && <Icon name={icon} ink={ink} size="smallIcon" />}
              <Text variant="strong" ink={ink} centred>
                {name}
              </Text>
            </Row>
            {detail && (
              <Text variant="caption" ink={ink} centred>
                {detail}
              </Text>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}
