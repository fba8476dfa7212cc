import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { RADIUS, SIZE } from "@/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useLook } from "../hooks/useLook";
import { Column, Row } from "./Flex";
import { Text } from "./Text";

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A button beside the input. */
  accessory?: ReactNode;
  /** The label and the hint stand beside the input, where there is room. */
  isCompact?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  isCompact,
  ...input
}: Props): ReactNode {
  const { colors, space, type } = useLook();
  const { fontFamily, fontSize } = type.label;
  useAnnouncement(error);
  const name = <Text variant="strong">{label}</Text>;
  const help = hint && (
    <Text variant="caption" ink="muted">
      {hint}
    </Text>
  );
  return (
    <Column gap="xs">
      {!isCompact && name}
      <Row gap={isCompact ? "l" : "xs"} wraps={isCompact}>
        {isCompact && (
          <Column gap="xxs" style={{ maxWidth: "100%" }}>
            {name}
            {help}
          </Column>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          placeholderTextColor={colors.ink.muted}
          style={{
            flex: 1,
            minWidth: isCompact ? SIZE.column : 0,
            minHeight: SIZE.target,
            paddingHorizontal: space.m,
            borderRadius: RADIUS.row,
            borderWidth: SIZE.line,
            borderColor: error ? colors.fill.bad : colors.outline,
            color: colors.ink.text,
            fontFamily,
            fontSize,
          }}
          {...input}
        />
        {accessory}
      </Row>
      {error && (
        <Text role="alert" variant="strong" ink="bad">
          {error}
        </Text>
      )}
      {!error && !isCompact && help}
    </Column>
  );
}
