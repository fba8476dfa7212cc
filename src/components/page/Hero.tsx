import type { ReactNode } from "react";
import type { Tone } from "@/theme";
import { Column } from "../ui/Flex";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  headingLevel: 1 | 2;
  children?: ReactNode;
}

export function Hero({ icon, tone, title, headingLevel, children }: Props): ReactNode {
  return (
    <Column gap="m" align="center">
      <IconTile icon={icon} tone={tone} isLarge />
      <Text variant="hero" headingLevel={headingLevel} centred>
        {title}
      </Text>
      {children}
    </Column>
  );
}
