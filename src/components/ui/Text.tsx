import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { Ink, TypeRole } from "@/theme";
import { useLook } from "../hooks/useLook";

interface Props extends TextProps {
  variant?: TypeRole;
  ink?: Ink;
  centred?: boolean;
  headingLevel?: 1 | 2;
}

export function Text({
  variant = "body",
  ink = "text",
  centred,
  headingLevel,
  style,
  ...rest
}: Props): ReactNode {
  const { type, colors } = useLook();
  const color = colors.ink[ink];
  const textAlign = centred ? "center" : undefined;
  return (
    <NativeText
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      style={[
        type[variant],
        { color, textAlign, flexShrink: 1, minWidth: 0, maxWidth: "100%" },
        style,
      ]}
      {...rest}
    />
  );
}
