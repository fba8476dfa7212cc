import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MOTION_MS, RADIUS, SIZE } from "@/theme";
import { useLook } from "./hooks/useLook";

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const { colors } = useLook();
  const growing = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: MOTION_MS }),
  }));
  const bar = { height: SIZE.bar, borderRadius: RADIUS.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[bar, { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[bar, { minWidth: SIZE.bar, backgroundColor: colors.fill.brand }, growing]}
      />
    </View>
  );
}
