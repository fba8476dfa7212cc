import type { ReactNode } from "react";
import { PINNED, RADIUS, type Tone } from "@/theme";
import type { ErrorName } from "@/types/errors";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";
import { Text } from "../ui/Text";

function Banner({ tone, title, text }: { tone: Tone; title: string; text: string }): ReactNode {
  const { space } = useLook();
  useAnnouncement(title);
  return (
    <Card
      role="status"
      tone={tone}
      style={{ borderRadius: RADIUS.row, paddingHorizontal: space.m, paddingVertical: space.s }}
    >
      <Row align="flex-start">
        <Icon name={TONE_ICONS[tone]} ink={tone} size="smallIcon" />
        <Column gap="xxs" fills>
          <Text variant="tag" ink={tone} maxFontSizeMultiplier={PINNED.typeScale}>
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={PINNED.typeScale}>
            {text}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

interface Props {
  refused: ErrorName | null;
  makesPictures: boolean;
}

/** What a run will cost, and why it cannot start. It is pinned above Run, so nobody misses it. */
export function RunNotice({ refused, makesPictures }: Props): ReactNode {
  const { options, errors } = useWording().words;
  const awaitsConsent = refused === "SignatureWarningRequired";
  if (refused && !awaitsConsent) {
    return <Banner tone="bad" title={options.refused} text={errors[refused]} />;
  }
  const { title, warning } = options.rasterize;
  return (
    <>
      {makesPictures && <Banner tone="caution" title={title} text={warning} />}
      {awaitsConsent && (
        <Text variant="tag" ink="caution" centred maxFontSizeMultiplier={PINNED.typeScale}>
          {options.acceptFirst}
        </Text>
      )}
    </>
  );
}
