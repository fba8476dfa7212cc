import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { Tone, TypeRole } from "@/theme";
import { useLook } from "../hooks/useLook";

export type Ink = Tone | "text" | "muted" | "onBrand";

interface Props extends TextProps {
  variant?: TypeRole;
  ink?: Ink;
  centred?: boolean;
  headingLevel?: 1 | 2;
}

export function useInk(ink: Ink, strength: "ink" | "fill" = "ink"): string {
  const { colors } = useLook();
  return ink === "text" || ink === "muted" || ink === "onBrand"
    ? colors[ink]
    : colors.tones[ink][strength];
}

export function Text({
  variant = "body",
  ink = "text",
  centred,
  headingLevel,
  style,
  ...rest
}: Props): ReactNode {
  const { type } = useLook();
  const color = useInk(ink);
  const textAlign = centred ? "center" : undefined;
  return (
    <NativeText
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      style={[type[variant], { color, textAlign, flexShrink: 1, maxWidth: "100%" }, style]}
      {...rest}
    />
  );
}
