import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { OPACITY, SIZE } from "@/theme";
import { pressOnSpace } from "./browser";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const TARGET: ViewStyle = {
  minWidth: SIZE.target,
  minHeight: SIZE.target,
  justifyContent: "center",
};

/** Large enough for a thumb, and dimmed while pressed. A button unless `role` says otherwise. */
export function Tappable({ style, disabled, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        TARGET,
        style,
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...pressOnSpace(onPress)}
      {...rest}
    />
  );
}
