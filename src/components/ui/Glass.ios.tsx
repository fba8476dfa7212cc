import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { BLUR_INTENSITY } from "@/theme";

/** Glass from iOS 26, and a blur before it. */
export function Glass({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  if (isLiquidGlassAvailable()) {
    return <GlassView style={style}>{children}</GlassView>;
  }
  return (
    <BlurView
      intensity={BLUR_INTENSITY}
      tint="systemMaterial"
      style={[style, { overflow: "hidden" }]}
    >
      {children}
    </BlurView>
  );
}
