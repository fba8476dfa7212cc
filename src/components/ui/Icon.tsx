import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { SIZE, type Tone } from "@/theme";
import { type Ink, useInk } from "./Text";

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
  const color = useInk(ink, "fill");
  return <Ionicons name={name} size={SIZE[size]} color={color} aria-hidden />;
}
