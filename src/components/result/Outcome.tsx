import type { ReactNode } from "react";
import { mailEncodingMayExceed } from "@/rules/sizeAdvisor";
import { MB, percentChange } from "@/rules/sizes";
import { shortfall, sizeVerdict } from "@/rules/verdicts";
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
import { useJobTarget } from "./useJobTarget";

const HERO_ICONS = {
  over: { icon: "warning-outline", tone: "caution" },
  fellShort: { icon: "reorder-two", tone: "neutral" },
  done: { icon: "checkmark", tone: "brand" },
} as const;

export function Headline({ job, source, output }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const target = useJobTarget(job);
  const verdict = sizeVerdict(output.sizeBytes, target.bytes);
  const tone = VERDICT_TONES[verdict];
  const short = shortfall(job, source.sizeBytes, output.sizeBytes);
  const isOver = verdict === "over";
  const titles = {
    noGain: words.result.noGain.title,
    slightGain: words.result.slightGain,
    done:
      isOver && job.workflow === "compress"
        ? words.result.stillTooLarge
        : words.workflows[job.workflow].done,
  };
  const title = titles[short ?? "done"];
  const status = words.size.fit[verdict](format.namedTarget(target));
  useAnnouncement(`${title}. ${status}`);
  return (
    <Hero
      {...HERO_ICONS[isOver ? "over" : short ? "fellShort" : "done"]}
      title={title}
      headingLevel={1}
    >
      <Pill isLarge tone={tone} icon={TONE_ICONS[tone]} text={status} />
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

export function SizeChange({ job, source, output }: FinishedRecord): ReactNode {
  const { words, format } = useWording();
  const target = useJobTarget(job);
  const limits = useAppSelector(selectSettings);
  const mayBounce =
    target.kind === "emailLimit" &&
    mailEncodingMayExceed(output.sizeBytes, { ...limits, emailLimitMB: target.bytes / MB });
  const change = percentChange(source.sizeBytes, output.sizeBytes);
  return (
    <Card>
      <Row wraps spreads>
        <Figure label={words.result.originalSize} value={format.size(source.sizeBytes, target)} />
        <Icon name="arrow-forward" size="smallIcon" />
        <Figure
          label={words.result.outputSize}
          value={format.size(output.sizeBytes, target)}
          isMain
        />
        <Pill
          tone={change < 0 ? "good" : "neutral"}
          text={`${change > 0 ? "+" : ""}${format.percent(change)}`}
        />
      </Row>
      {mayBounce && (
        <Text variant="caption" ink="muted">
          {words.size.mailEncoding}
        </Text>
      )}
    </Card>
  );
}
