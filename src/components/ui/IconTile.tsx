import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SIZE, type Tone } from "@/theme";
import { useLook } from "../hooks/useLook";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

/** An icon on a tinted ground: a tile in a row, or the round icon that heads a screen. */
export function IconTile({ icon, tone = "brand", isLarge }: Props): ReactNode {
  const { colors } = useLook();
  const side = isLarge ? SIZE.hero : SIZE.target;
  return (
    <View
      style={{
        width: side,
        height: side,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: isLarge ? RADIUS.round : RADIUS.row,
        backgroundColor: colors.wash[tone],
      }}
    >
      <Icon name={icon} ink={tone} size={isLarge ? "heroIcon" : "icon"} />
    </View>
  );
}
