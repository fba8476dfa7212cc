import { useColorScheme, useWindowDimensions, type ViewStyle } from "react-native";
import {
  METRICS,
  type Metrics,
  type Palette,
  PALETTES,
  SIDE_MARGIN_SHARE,
  SIZE,
  TABLET_WIDTH,
} from "@/theme";

interface Look extends Metrics {
  isDark: boolean;
  colors: Palette;
  /** Side margins that keep a screen's content in one readable column. */
  margins: ViewStyle;
}

/** The theme's values for the system's colour scheme and the window's width. */
export function useLook(): Look {
  const isDark = useColorScheme() === "dark";
  const { width } = useWindowDimensions();
  return {
    ...METRICS[width >= TABLET_WIDTH ? "tablet" : "phone"],
    isDark,
    colors: PALETTES[isDark ? "dark" : "light"],
    margins: { paddingHorizontal: Math.max(width * SIDE_MARGIN_SHARE, (width - SIZE.content) / 2) },
  };
}
