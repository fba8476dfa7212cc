import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { OPACITY, SIZE } from "@/theme";
import { isRepeatedClick, pressOnSpace } from "./browser";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  /** For a button that is pressed several times in a row. Any other takes a double click as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TARGET: ViewStyle = {
  minWidth: SIZE.target,
  minHeight: SIZE.target,
  justifyContent: "center",
};

/** Large enough for a thumb, and dimmed while pressed. A button unless `role` says otherwise. */
export function Tappable({
  role = "button",
  style,
  disabled,
  repeats,
  onPress,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (repeats || role !== "button" || !isRepeatedClick(event)) {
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
