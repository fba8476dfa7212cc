import type { ReactNode } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import { useWording } from "../hooks/useWording";
import { FoldedLimitFields } from "../settings/LimitFields";
import { LimitGauges } from "../size/LimitGauges";
import { Card, Fact, Topic } from "../ui/Card";
import { NoteLine } from "../ui/Notes";

export function SizeAdvisor({ source, analysis }: AnalysedSource): ReactNode {
  const { words, format } = useWording();
  const { sizeHints, recommendedPreset } = analysis;
  return (
    <Topic icon="speedometer-outline" title={words.size.title}>
      <Card>
        <LimitGauges bytes={source.sizeBytes} />
        {sizeHints.includes("heavyPages") && (
          <NoteLine
            text={words.size.heavyPages(format.size(source.sizeBytes / source.pageCount))}
          />
        )}
        {recommendedPreset && (
          <Fact label={words.size.recommended} value={words.presets[recommendedPreset].name} />
        )}
        <FoldedLimitFields />
      </Card>
    </Topic>
  );
}
