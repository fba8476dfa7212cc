/** Grouped rows, as in the system's settings. */
import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface GroupProps extends Pick<ViewProps, "children" | "role" | "aria-label"> {
  ground?: "card" | "group";
  /** The lines between rows then start past the icons. */
  hasIcons?: boolean;
}

export function Group({ ground = "card", hasIcons, children, ...rest }: GroupProps): ReactNode {
  const { colors, space } = useLook();
  const line = {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.l + (hasIcons ? SIZE.icon + space.m : 0),
    backgroundColor: colors.border,
  };
  return (
    <View style={{ borderRadius: RADIUS.card, backgroundColor: colors[ground] }} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={line} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function useRowShape(): ViewStyle {
  const { space } = useLook();
  return {
    minHeight: SIZE.row,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: RADIUS.card,
  };
}

/** A row that holds fields of its own. */
export function FormRow({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Row gap="m" align="flex-start" style={useRowShape()}>
      <Icon name={icon} />
      <Column fills>{children}</Column>
    </Row>
  );
}

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDestructive?: boolean;
}

export function ActionRow({ icon, label, onPress, isDestructive }: ActionRowProps): ReactNode {
  return (
    <Tappable onPress={onPress} style={useRowShape()}>
      <Row gap="m">
        <Icon name={icon} ink={isDestructive ? "bad" : "muted"} />
        <Text variant="label" ink={isDestructive ? "bad" : "text"} style={{ flex: 1 }}>
          {label}
        </Text>
        {!isDestructive && <Icon name="chevron-forward" size="smallIcon" />}
      </Row>
    </Tappable>
  );
}
