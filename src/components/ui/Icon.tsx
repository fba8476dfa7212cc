import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { type Ink, SIZE, type Tone } from "@/theme";
import { useLook } from "../hooks/useLook";

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  brand: "bulb",
  good: "checkmark-circle",
  caution: "warning",
  bad: "alert-circle",
};

interface Props {
  name: IconName;
  ink?: Ink;
  size?: "smallIcon" | "icon" | "heroIcon";
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, ink = "muted", size = "icon" }: Props): ReactNode {
  const { colors } = useLook();
  // A status keeps its bright hue, which would be too pale for text.
  const color = ink === "good" || ink === "caution" ? colors.fill[ink] : colors.ink[ink];
  return <Ionicons name={name} size={SIZE[size]} color={color} aria-hidden />;
}
