import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";

/** The ground of a floating button: solid here, and glass in Glass.ios.tsx. */
export function Glass({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  const { colors } = useLook();
  const solid = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: SIZE.line,
  };
  return <View style={[style, solid]}>{children}</View>;
}
