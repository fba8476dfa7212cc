import type { ReactNode } from "react";
import { type AnalysedSource, inspectionOf } from "@/rules/analysis";
import { lossesThatMatter } from "@/rules/contentAdvisor";
import { bestIsSmaller, type Choice, type Outlook } from "@/rules/forecastAdvice";
import { estimateBytes, presetSettings } from "@/rules/presets";
import { tighterLimit } from "@/rules/sizes";
import { choiceVerdict } from "@/rules/verdicts";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { VERDICT_TONES } from "../symbols";
import { RadioMark } from "../ui/Choices";
import { Column, Row } from "../ui/Flex";
import { TONE_ICONS } from "../ui/Icon";
import { Pill } from "../ui/Notes";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { forecastText } from "./forecastText";

interface Subject {
  analysed: AnalysedSource;
  choice: Choice;
  /** Null until the forecast has arrived. */
  outlook: Outlook | null;
}

/** The estimate at once; the measured size takes the lead when it arrives. */
function Sizes({ analysed, choice, outlook }: Subject): ReactNode {
  const wording = useWording();
  const { words, format } = wording;
  const estimate = format.size(estimateBytes(analysed.source.sizeBytes, choice.preset));
  if (!outlook)
    return (
      <Text variant="heading" ink="muted">
        {words.compress.estimate(estimate)}
      </Text>
    );

  const verdict = choiceVerdict(outlook, choice);
  const tone = VERDICT_TONES[verdict];
  const limit = format.limit(tighterLimit(outlook.limits));
  return (
    <Column gap="xxs">
      <Row wraps spreads>
        <Text variant="heading">{forecastText(wording, outlook.forecast, choice)}</Text>
        <Pill tone={tone} icon={TONE_ICONS[tone]} text={words.compress.verdicts[verdict](limit)} />
      </Row>
      <Text variant="caption" ink="muted">
        {words.compress.measured(estimate)}
      </Text>
    </Column>
  );
}

/** What the preset gives up for this very file. */
function Cost({ analysed, choice, outlook }: Subject): ReactNode {
  const text = useWording().words.compress;
  const { pictures } = presetSettings(choice);
  if (pictures === "none") return null;
  if (outlook?.forecast[choice.preset].picturePageCount === 0) {
    return (
      <Text variant="caption" ink="muted">
        {text.noPictures}
      </Text>
    );
  }
  const givesUp = pictures === "all" ? text.givesUp : text.picturePagesGiveUp;
  const losses = lossesThatMatter(inspectionOf(analysed)).map((loss) => text.losses[loss]);
  return (
    <>
      {losses.length > 0 && (
        <Text variant="caption" ink="caution">
          {givesUp(losses.join(", "))}
        </Text>
      )}
      {outlook && bestIsSmaller(outlook, choice) && (
        <Text variant="tag" ink="brand">
          {text.bestIsSmaller}
        </Text>
      )}
    </>
  );
}

interface Props extends Subject {
  /** False where the run would be refused: the card then promises no size. */
  isPossible: boolean;
  isSelected: boolean;
  onSelect(): void;
}

export function PresetCard({ isPossible, isSelected, onSelect, ...subject }: Props): ReactNode {
  const { colors, space } = useLook();
  const { words } = useWording();
  const { preset } = subject.choice;
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={{
        gap: space.s,
        padding: space.m,
        borderRadius: RADIUS.card,
        borderWidth: SIZE.strongLine,
        borderColor: isSelected ? colors.fill.brand : colors.card,
        backgroundColor: colors.card,
      }}
    >
      <Row align="flex-start">
        <RadioMark isOn={isSelected} />
        <Column gap="xs" fills>
          <Row wraps spreads>
            <Text variant="value">{words.presets[preset].name}</Text>
            {isPossible && preset === subject.analysed.analysis.recommendedPreset && (
              <Pill tone="brand" text={words.compress.recommended} />
            )}
          </Row>
          <Text variant="caption" ink="muted">
            {words.presets[preset].effect}
          </Text>
          {isPossible ? (
            <>
              <Cost {...subject} />
              <Sizes {...subject} />
            </>
          ) : (
            <Text variant="tag" ink="bad">
              {words.compress.impossible}
            </Text>
          )}
        </Column>
      </Row>
    </Tappable>
  );
}
