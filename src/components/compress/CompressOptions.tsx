import { type ReactNode, useMemo } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import { type Plan, refusal } from "@/rules/beforeRun";
import {
  type Choice,
  forecastBytes,
  forecastFit,
  keepingSmallerPagesHelps,
  type Outlook,
} from "@/rules/forecastAdvice";
import { optionsChanged } from "@/store/slices/draft";
import { selectSettings } from "@/store/slices/preferences";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { forecastOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { type Preset, PRESETS } from "@/types/vocabulary";
import { CompareButton } from "../comparison/CompareButton";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { OptionToggles } from "../options/OptionToggles";
import { FoldedLimitFields } from "../settings/LimitFields";
import { LimitGauges } from "../size/LimitGauges";
import { Card, Fact, Topic } from "../ui/Card";
import { Column } from "../ui/Flex";
import { Waiting } from "../ui/Notes";
import { forecastText } from "./forecastText";
import { PresetCard } from "./PresetCard";
import { SecondOpinion } from "./SecondOpinion";

function WillItFit({ outlook, choice }: { outlook: Outlook; choice: Choice }): ReactNode {
  const wording = useWording();
  // A run that gains nothing hands back the source, so no copy is larger than that.
  const bytes = Math.min(forecastBytes(outlook.forecast, choice), outlook.sourceBytes);
  const value =
    bytes < outlook.sourceBytes
      ? forecastText(wording, outlook.forecast, choice)
      : wording.words.compress.staysAt(wording.format.size(bytes));
  return (
    <Topic icon="speedometer-outline" title={wording.words.compress.fitTitle}>
      <Card>
        <Fact label={wording.format.choice(choice)} value={value} />
        <LimitGauges bytes={bytes} fitFor={(limitMB) => forecastFit(outlook, choice, limitMB)} />
        <FoldedLimitFields />
      </Card>
    </Topic>
  );
}

export function CompressOptions({
  analysed,
  plan,
}: {
  analysed: AnalysedSource;
  plan: Plan;
}): ReactNode {
  const dispatch = useAppDispatch();
  const text = useWording().words.compress;
  const { id: sourceId, sizeBytes: sourceBytes } = analysed.source;
  const limits = useAppSelector(selectSettings);
  const forecast = useAppSelector((state) => state.draft?.forecast);
  const measuring = useAnswer(
    useMemo(() => (forecast ? null : forecastOf(sourceId)), [forecast, sourceId]),
  );

  const outlook = forecast ? { sourceBytes, forecast, limits } : null;
  const { keepSmallerPages } = plan.options;
  const choice = { preset: plan.options.preset ?? limits.defaultPreset, keepSmallerPages };
  const offersKeeping =
    keepSmallerPages || (outlook && keepingSmallerPagesHelps(outlook, choice.preset));
  // Whether it would run once its signature warning, if any, is accepted.
  const isPossible = (preset: Preset): boolean =>
    !refusal(
      { ...analysed.source, ...analysed.analysis.traits },
      { ...plan, options: { ...plan.options, preset, signatureWarningAccepted: true } },
    );
  const canRun = isPossible(choice.preset);

  return (
    <>
      <Column>
        {!outlook && measuring.state === "waiting" && <Waiting text={text.measuring} />}
        {measuring.state === "failed" && (
          <Card tone="caution">
            <Failure error={measuring.error} instead={text.notMeasured} />
          </Card>
        )}
        {outlook && PRESETS.every(isPossible) && (
          <SecondOpinion outlook={outlook} selected={choice} />
        )}
        <Column role="radiogroup" aria-label={text.presets}>
          {PRESETS.map((preset) => (
            <PresetCard
              key={preset}
              analysed={analysed}
              choice={{ preset, keepSmallerPages }}
              outlook={outlook}
              isPossible={isPossible(preset)}
              isSelected={preset === choice.preset}
              onSelect={() => dispatch(optionsChanged({ preset }))}
            />
          ))}
        </Column>
        {canRun && offersKeeping && (
          <OptionToggles names={["keepSmallerPages"]} options={plan.options} />
        )}
      </Column>
      {canRun && outlook && <CompareButton />}
      {canRun && outlook && <WillItFit outlook={outlook} choice={choice} />}
    </>
  );
}
