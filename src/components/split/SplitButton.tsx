import type { ReactNode } from "react";
import { offersSplit } from "@/rules/splitOffer";
import type { FinishedRecord } from "@/store/storage";
import { useAppSelector } from "@/store/store";
import { splitOutput } from "@/store/thunks/splitting";
import { useWording } from "../hooks/useWording";
import { useJobTarget } from "../result/useJobTarget";
import { SPLIT_ICON } from "../symbols";
import { Button } from "../ui/Button";
import { useSplit } from "./useSplit";

/** Shows nothing unless the copy is over its target and can be split. */
export function SplitButton({ record }: { record: FinishedRecord }): ReactNode {
  const split = useSplit();
  const { words } = useWording();
  const isBusy = useAppSelector((state) => state.activity.isBusy);
  const target = useJobTarget(record.job);
  if (!offersSplit({ ...record.output, shell: record.analysis.traits.shell }, target.bytes)) {
    return null;
  }
  return (
    <Button
      kind="secondary"
      icon={SPLIT_ICON}
      label={words.split.offer}
      disabled={isBusy}
      onPress={() => split(splitOutput(record))}
    />
  );
}
