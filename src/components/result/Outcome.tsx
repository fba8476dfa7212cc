import type { ReactNode } from "react";
import { percentChange, tighterLimit } from "@/rules/sizes";
import { gainedNothing, sizeFit } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useWording } from "../hooks/useWording";
import { Hero } from "../page/Hero";
import { VERDICT_TONES } from "../symbols";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";
import { Pill } from "../ui/Notes";
import { Text } from "../ui/Text";

export function Verdict({ job, source, output }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const limits = useAppSelector(selectSettings);
  const limit = tighterLimit(limits);
  const fit = sizeFit(output.sizeBytes, limits[limit]);
  const tone = VERDICT_TONES[fit];
  const isNoGain = gainedNothing(job.workflow, source.sizeBytes, output.sizeBytes);
  const title = isNoGain ? words.result.noGain.title : words.workflows[job.workflow].done;
  useAnnouncement(title);
  return (
    <Hero
      icon={isNoGain ? "reorder-two" : "checkmark"}
      tone={isNoGain ? "neutral" : "brand"}
      title={title}
      headingLevel={1}
    >
      <Pill
        isLarge
        tone={tone}
        icon={TONE_ICONS[tone]}
        text={
          fit === "fits" ? words.result.fitsBoth : words.size.fit.over(format.namedLimit(limit))
        }
      />
    </Hero>
  );
}

function Figure({
  label,
  value,
  isMain,
}: {
  label: string;
  value: string;
  isMain?: boolean;
}): ReactNode {
  return (
    <Column gap="xxs" accessible style={{ maxWidth: "100%" }}>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text variant={isMain ? "title" : "hero"} ink={isMain ? "text" : "muted"}>
        {value}
      </Text>
    </Column>
  );
}

export function SizeChange({ source, output }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const change = percentChange(source.sizeBytes, output.sizeBytes);
  return (
    <Card>
      <Row wraps spreads>
        <Figure label={words.result.originalSize} value={format.size(source.sizeBytes)} />
        <Icon name="arrow-forward" size="smallIcon" />
        <Figure label={words.result.outputSize} value={format.size(output.sizeBytes)} isMain />
        <Pill
          tone={change < 0 ? "good" : "neutral"}
          text={`${change > 0 ? "+" : ""}${format.percent(change)}`}
        />
      </Row>
    </Card>
  );
}
