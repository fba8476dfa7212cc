import type { ComponentProps, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { SIZE } from "@/theme";
import type { IconButton } from "./Button";
import { Glass } from "./Glass";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

const DISC: ViewStyle = {
  width: SIZE.floatingButton,
  height: SIZE.floatingButton,
  borderRadius: SIZE.floatingButton / 2,
  alignItems: "center",
  justifyContent: "center",
};

export function FloatingButton({
  icon,
  label,
  onPress,
}: Omit<ComponentProps<typeof IconButton>, "repeats">): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={{ alignItems: "center" }}>
      <Glass style={DISC}>
        <Icon name={icon} ink="text" />
      </Glass>
    </Tappable>
  );
}
