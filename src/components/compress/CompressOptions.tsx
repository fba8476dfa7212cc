import { type ReactNode, useState } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import { canCompress } from "@/rules/beforeRun";
import { keepingSmallerPagesHelps } from "@/rules/forecastAdvice";
import { picturesEveryPage } from "@/rules/target";
import { selectOutlook, selectTarget } from "@/store/slices/draft";
import { useAppSelector } from "@/store/store";
import type { JobOptions } from "@/types/records";
import { PRESETS } from "@/types/vocabulary";
import { CompareButton } from "../comparison/CompareButton";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { FieldChanges } from "../options/FieldChanges";
import { OptionToggles } from "../options/OptionToggles";
import { AboveFooter } from "../page/Scroller";
import { Card } from "../ui/Card";
import { Column } from "../ui/Flex";
import { Text } from "../ui/Text";
import { FitCard } from "./FitCard";
import { useMeasuring } from "./Measuring";
import { PresetCard } from "./PresetCard";
import { TargetPicker } from "./TargetPicker";

interface Props {
  analysed: AnalysedSource;
  options: JobOptions;
}

export function CompressOptions({ analysed, options }: Props): ReactNode {
  const { words, format } = useWording();
  const text = words.compress;
  const { id: sourceId, sizeBytes, formFieldCount, hasSignature } = analysed.source;
  const outlook = useAppSelector(selectOutlook);
  const target = useAppSelector(selectTarget);
  const isMeasured = outlook !== null;
  const measuring = useMeasuring();
  const isMeasuring = !isMeasured && measuring.state === "waiting";

  const { preset, keepSmallerPages } = options;
  const canRun = target && canCompress(analysed, options);
  // The question and the signature warning are at the top, and are read first.
  const [openedWith] = useState(options);
  const keepsTop = options === openedWith || (hasSignature && !options.signatureWarningAccepted);
  const picturesAll = canRun && preset && picturesEveryPage(preset);
  const offersKeeping =
    picturesAll && (keepSmallerPages || (outlook && keepingSmallerPagesHelps(outlook, preset)));

  return (
    <>
      <Column gap="m">
        <TargetPicker />
        <Column gap="xs" role="radiogroup" aria-label={text.choices}>
          <FitCard sourceId={sourceId} isSelected={options.fitsTarget} isEngineBusy={isMeasuring} />
          {PRESETS.map((each) => (
            <AboveFooter key={each} isOn={each === preset} keepsTop={keepsTop}>
              <PresetCard
                analysed={analysed}
                options={options}
                preset={each}
                isMeasuring={isMeasuring}
              />
            </AboveFooter>
          ))}
        </Column>
        {measuring.state === "failed" ? (
          <Card tone="caution">
            <Failure error={measuring.error} instead={text.measuringFailed} />
          </Card>
        ) : (
          <Text role="status" variant="caption" ink="muted">
            {text[isMeasured ? "measured" : "unmeasured"](format.size(sizeBytes))}
          </Text>
        )}
        {canRun && <CompareButton />}
        {offersKeeping && <OptionToggles names={["keepSmallerPages"]} options={options} />}
      </Column>
      {picturesAll && formFieldCount > 0 && <FieldChanges sourceId={sourceId} target="picture" />}
    </>
  );
}
