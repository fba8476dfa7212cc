import type { ReactNode } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import { canCompress } from "@/rules/beforeRun";
import { bearsOutRecommendation, forecastFor, makesPictures } from "@/rules/forecastAdvice";
import { estimateBytes } from "@/rules/presets";
import { picturesEveryPage, presetChoice } from "@/rules/target";
import { choiceVerdict } from "@/rules/verdicts";
import { optionsChanged, selectOutlook, selectTarget } from "@/store/slices/draft";
import { useAppDispatch, useAppSelector } from "@/store/store";
import type { JobOptions } from "@/types/records";
import type { Preset } from "@/types/vocabulary";
import { useWording } from "../hooks/useWording";
import { Text } from "../ui/Text";
import { ChoiceCard, type Status } from "./ChoiceCard";
import { pictureCostText, sizeText } from "./forecastText";

interface Props {
  analysed: AnalysedSource;
  options: JobOptions;
  preset: Preset;
  isMeasuring: boolean;
}

export function PresetCard({ analysed, options, preset, isMeasuring }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { words, format } = wording;
  const outlook = useAppSelector(selectOutlook);
  const target = useAppSelector(selectTarget);
  const choice = presetChoice(preset, options.keepSmallerPages);
  const canRun = canCompress(analysed, { ...options, preset });
  const measured = canRun && outlook ? forecastFor(outlook.forecast, choice) : null;
  // Its pictures would be larger, so the run hands back the source and loses nothing.
  const keepsSource =
    outlook && measured && measured.picturePageCount > 0 && !makesPictures(outlook, choice);
  const estimate = format.size(estimateBytes(analysed.source.sizeBytes, preset));

  const status = (): Status => {
    if (!canRun) {
      return "impossible";
    }
    if (!outlook) {
      return isMeasuring ? "measuring" : "notMeasured";
    }
    if (!target) {
      return "noTarget";
    }
    const isRecommended =
      preset === analysed.analysis.recommendedPreset &&
      bearsOutRecommendation(outlook, preset, target.bytes);
    const verdict = choiceVerdict(outlook, choice, target.bytes);
    return { verdict, target, isRecommended: isRecommended && verdict === "fits" };
  };

  return (
    <ChoiceCard
      name={words.presets[preset].name}
      size={measured ? sizeText(wording, measured, target) : undefined}
      estimate={canRun ? words.compress.estimate(estimate) : undefined}
      status={status()}
      isSelected={preset === options.preset}
      onSelect={() => dispatch(optionsChanged({ preset, fitsTarget: false }))}
    >
      <Text variant="caption" ink="muted">
        {words.presets[preset].effect}
      </Text>
      {canRun && picturesEveryPage(preset) && (
        <Text variant="caption" ink={measured?.losses.length && !keepsSource ? "caution" : "muted"}>
          {keepsSource ? words.compress.cost.keepsSource : pictureCostText(wording, measured)}
        </Text>
      )}
    </ChoiceCard>
  );
}
