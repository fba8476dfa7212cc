import type { ReactNode } from "react";
import { feltLosses } from "@/rules/afterRun";
import type { SplitRecord } from "@/store/storage";
import { type Limitation, LIMITATIONS, PICTURE_LOSSES } from "@/types/vocabulary";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useWording } from "../hooks/useWording";
import { Hero } from "../page/Hero";
import { useJobTarget } from "../result/useJobTarget";
import { Card, Topic } from "../ui/Card";
import { Group } from "../ui/Group";
import { TONE_ICONS } from "../ui/Icon";
import { NoteLine, Pill } from "../ui/Notes";
import { Text } from "../ui/Text";
import { Part } from "./Part";

/** What the cuts cost comes first, and what was so already follows in grey. */
function PartLimitations({ outputs, inherited }: SplitRecord): ReactNode {
  const { words } = useWording();
  const felt = new Set(outputs.flatMap(feltLosses));
  const unfelt = new Set<Limitation>(PICTURE_LOSSES.filter((loss) => !felt.has(loss)));
  const all = LIMITATIONS.filter(
    (kind) => !unfelt.has(kind) && outputs.some((part) => part.limitations.includes(kind)),
  );
  const own = all.filter((kind) => !inherited?.limitations.includes(kind));
  const earlier = [
    ...(inherited?.rasterized ? [words.result.earlierPictures] : []),
    ...all.filter((kind) => !own.includes(kind)).map((kind) => words.limitations[kind]),
  ];
  return (
    <Topic icon="information-circle-outline" title={words.result.limitations}>
      <Card>
        {own.length === 0 && <NoteLine tone="good" text={words.split.nothingLost} />}
        {own.map((kind) => (
          <NoteLine key={kind} tone="caution" icon="alert-circle" text={words.limitations[kind]} />
        ))}
        {earlier.length > 0 && (
          <Text variant="caption" ink="muted">
            {words.split.asBefore}
          </Text>
        )}
        {earlier.map((text) => (
          <NoteLine key={text} ink="muted" icon="remove-outline" text={text} />
        ))}
      </Card>
    </Topic>
  );
}

interface Props {
  record: SplitRecord;
  missingPaths: string[];
}

/** All that Result says of a split that made its parts. */
export function PartsReport({ record, missingPaths }: Props): ReactNode {
  const { words, format } = useWording();
  const text = words.split;
  const { job, outputs } = record;
  const target = useJobTarget(job);
  const title = text.done(format.number(outputs.length), outputs.length);
  useAnnouncement(title);

  const firstPages = [1];
  for (const { pageCount } of outputs) {
    firstPages.push((firstPages.at(-1) ?? 1) + pageCount);
  }
  return (
    <>
      <Hero icon="checkmark" title={title} headingLevel={1}>
        <Pill
          isLarge
          tone="good"
          icon={TONE_ICONS.good}
          text={text.eachFits(format.target(target))}
        />
      </Hero>
      <Topic icon="documents-outline" title={text.parts}>
        <Group>
          {outputs.map((output, index) => (
            <Part
              key={output.path}
              output={output}
              target={target}
              number={index + 1}
              firstPage={firstPages[index] ?? 1}
              isMissing={missingPaths.includes(output.path)}
            />
          ))}
        </Group>
      </Topic>
      <PartLimitations {...record} />
    </>
  );
}
