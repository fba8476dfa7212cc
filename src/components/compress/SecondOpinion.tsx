import type { ReactNode } from "react";
import { type Choice, type Outlook, secondOpinion } from "@/rules/forecastAdvice";
import { optionsChanged } from "@/store/slices/draft";
import { useAppDispatch } from "@/store/store";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { forecastText } from "./forecastText";

/** Speaks only where the measured sizes disagree with the recommended preset. */
export function SecondOpinion({
  outlook,
  selected,
}: {
  outlook: Outlook;
  selected: Choice;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { space } = useLook();
  const wording = useWording();
  const { words, format } = wording;
  const opinion = secondOpinion(outlook);
  if (!opinion) return null;

  const { kind, choice, limit } = opinion;
  const name = format.choice(choice);
  const size = forecastText(wording, outlook.forecast, choice);
  const isChosen = name === format.choice(selected);
  const tone = kind === "noneFits" ? "caution" : "brand";
  // The last line is always there, so that the cards below do not move under the thumb.
  return (
    <Tappable onPress={() => dispatch(optionsChanged(choice))}>
      <Card tone={tone} style={{ padding: space.m }}>
        <Row align="flex-start">
          <Icon name={TONE_ICONS[tone]} ink={tone} />
          <Column gap="xs" fills>
            <Text>{words.compress.opinions[kind](name, size, format.namedLimit(limit))}</Text>
            <Row gap="xs">
              <Text variant="strong" ink={isChosen ? "neutral" : "brand"}>
                {isChosen ? words.compress.chosen : words.compress.choose}
              </Text>
              <Icon
                name={isChosen ? "checkmark" : "arrow-forward"}
                ink={isChosen ? "neutral" : "brand"}
                size="smallIcon"
              />
            </Row>
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
}
