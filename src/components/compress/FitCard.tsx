import { type ReactNode, useMemo } from "react";
import { FIT_OPTIONS } from "@/rules/target";
import { optionsChanged, selectFitForecast, selectTarget } from "@/store/slices/draft";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { fitForecastOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { useWording } from "../hooks/useWording";
import { Text } from "../ui/Text";
import { ChoiceCard, type Status } from "./ChoiceCard";
import { fitCostText, sizeText } from "./forecastText";
import { useIsTyping } from "./useIsTyping";

interface Props {
  sourceId: string;
  isSelected: boolean;
  /** The presets are still being measured. */
  isEngineBusy: boolean;
}

export function FitCard({ sourceId, isSelected, isEngineBusy }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const target = useAppSelector(selectTarget);
  const fit = useAppSelector(selectFitForecast);
  const isTyping = useIsTyping();
  const waits = isTyping || (isEngineBusy && !isSelected);
  const askedBytes = fit || waits ? undefined : target?.bytes;
  const measuring = useAnswer(
    useMemo(
      () => (askedBytes ? fitForecastOf(sourceId, askedBytes) : null),
      [sourceId, askedBytes],
    ),
  );

  const pending = measuring.state === "waiting" ? "measuring" : "notMeasured";
  const status: Status = target ? (fit ? { verdict: fit.verdict, target } : pending) : "noTarget";
  // A copy from Fit is never over its target, whatever the sample gave.
  const size =
    fit && target && fit.verdict !== "over"
      ? sizeText(wording, { ...fit, bytes: Math.min(fit.bytes, target.bytes) }, target)
      : undefined;
  return (
    <ChoiceCard
      name={wording.words.compress.fit.name}
      size={size}
      status={status}
      isSelected={isSelected}
      onSelect={() => dispatch(optionsChanged(FIT_OPTIONS))}
    >
      <Text variant="caption" ink="muted">
        {fitCostText(wording, fit)}
      </Text>
    </ChoiceCard>
  );
}
