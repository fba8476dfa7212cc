import type { ReactNode } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import { canCompress } from "@/rules/beforeRun";
import { isSameChoice, leastBytesOf, presetNote, waysOn } from "@/rules/forecastAdvice";
import { choiceIn, FIT_OPTIONS, presetOptions } from "@/rules/target";
import {
  optionsChanged,
  selectFitForecast,
  selectOutlook,
  selectTarget,
} from "@/store/slices/draft";
import { useAppDispatch, useAppSelector } from "@/store/store";
import type { JobOptions } from "@/types/records";
import { useWording } from "../hooks/useWording";
import { Banner } from "../options/Banner";
import { Button } from "../ui/Button";
import { WayButtons } from "./WayButtons";

interface Props {
  analysed: AnalysedSource;
  options: JobOptions;
}

/** The one note of Options. It shows only when the selection will not fit, or will not help. */
export function CompressNote({ analysed, options }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const text = words.compress.notes;
  const outlook = useAppSelector(selectOutlook);
  const target = useAppSelector(selectTarget);
  const leastBytes = leastBytesOf(useAppSelector(selectFitForecast));
  if (!target) {
    return null;
  }

  const size = format.target(target);
  const selected = choiceIn(options);
  const choose = (change: Partial<JobOptions>): void => void dispatch(optionsChanged(change));
  const button = (label: string, change: Partial<JobOptions>): ReactNode =>
    canCompress(analysed, { ...options, ...change }) && (
      <Button kind="onBrand" isCompact label={label} onPress={() => choose(change)} />
    );
  const note = selected && outlook && presetNote(outlook, selected, target.bytes);

  if (leastBytes !== null && (!selected || note?.kind === "over")) {
    const ways = waysOn(outlook, { ...analysed, targetBytes: target.bytes, leastBytes });
    return ways.beforeSplit && isSameChoice(ways.beforeSplit, selected) ? (
      <Banner tone="brand" title={text.thenSplit(size)} />
    ) : (
      <Banner tone="caution" title={selected ? text.over(size) : text.outOfReach(size)}>
        <WayButtons ways={ways} kind="onBrand" onChoose={choose} />
      </Banner>
    );
  }
  if (!note) {
    return null;
  }
  if (note.kind === "over") {
    return (
      <Banner tone="caution" title={text.over(size)} action={button(text.useFit, FIT_OPTIONS)} />
    );
  }
  const { kind, instead } = note;
  return (
    <Banner
      tone="caution"
      title={kind === "noGain" ? text.noGain : text.needlessLosses(format.choice(instead))}
      action={instead && button(text.use(format.choice(instead)), presetOptions(instead))}
    />
  );
}
