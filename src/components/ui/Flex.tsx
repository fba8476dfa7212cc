import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import type { Space } from "@/theme";
import { useLook } from "../hooks/useLook";

export interface FlexProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap = "s", align, fills, style, ...rest }: FlexProps): ReactNode {
  const { space } = useLook();
  return (
    <View style={[{ gap: space[gap], alignItems: align }, fills && { flex: 1 }, style]} {...rest} />
  );
}

interface RowProps extends FlexProps {
  /** Long words and large type then move to the next line. */
  wraps?: boolean;
  spreads?: boolean;
}

export function Row({ align = "center", wraps, spreads, style, ...rest }: RowProps): ReactNode {
  const layout: ViewStyle = {
    flexDirection: "row",
    flexWrap: wraps ? "wrap" : "nowrap",
    justifyContent: spreads ? "space-between" : undefined,
  };
  return <Column align={align} style={[layout, style]} {...rest} />;
}
