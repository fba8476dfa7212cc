import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { OPACITY, SIZE } from "@/theme";
import { isRepeatedClick, pressOnSpace } from "./browser";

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
export function Tappable({ role = "button", style, disabled, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (role !== "button" || !isRepeatedClick(event)) {
          onPress();
        }
      }}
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
