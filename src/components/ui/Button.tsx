import type { ReactNode } from "react";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  /** Tells a screen reader which of several buttons with one label this is. */
  spokenLabel?: string;
  onPress(): void;
  kind?: "primary" | "secondary" | "destructive" | "onBrand";
  icon?: IconName;
  disabled?: boolean;
  /** For a button inside a card. */
  isCompact?: boolean;
}

export function Button({
  label,
  spokenLabel,
  kind = "primary",
  icon,
  isCompact,
  ...press
}: Props): ReactNode {
  const { colors, space } = useLook();
  const { ground, ink } = (
    {
      primary: { ground: colors.brand, ink: "onBrand" },
      secondary: { ground: colors.wash.brand, ink: "brand" },
      destructive: { ground: colors.destructive, ink: "onBrand" },
      onBrand: { ground: colors.paper, ink: "onPaper" },
    } as const
  )[kind];
  return (
    <Tappable
      {...press}
      aria-label={spokenLabel}
      style={{
        flexGrow: 1,
        maxWidth: "100%",
        minHeight: isCompact ? SIZE.target : SIZE.button,
        paddingHorizontal: space.l,
        paddingVertical: space.s,
        borderRadius: SIZE.button / 2,
        backgroundColor: ground,
      }}
    >
      <Row style={{ justifyContent: "center" }}>
        {icon && <Icon name={icon} ink={ink} />}
        <Text variant={isCompact ? "strong" : "value"} ink={ink} centred>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  repeats?: boolean;
}

export function IconButton({ icon, label, ...press }: IconButtonProps): ReactNode {
  return (
    <Tappable
      {...press}
      aria-label={label}
      style={{ alignItems: "center", borderRadius: RADIUS.round }}
    >
      <Icon name={icon} />
    </Tappable>
  );
}
