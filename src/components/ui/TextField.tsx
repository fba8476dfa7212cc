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
}

export function TextField({ label, hint, error, accessory, ...input }: Props): ReactNode {
  const { colors, space, type } = useLook();
  const { fontFamily, fontSize } = type.label;
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      <Row gap="xs">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          style={{
            flex: 1,
            minWidth: 0,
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
      {!error && hint && (
        <Text variant="caption" ink="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
