import type { ReactNode } from "react";
import type { WaysOn } from "@/rules/forecastAdvice";
import { FIT_OPTIONS, presetOptions } from "@/rules/target";
import type { JobOptions } from "@/types/records";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Row } from "../ui/Flex";

interface Props {
  ways: WaysOn;
  kind: "secondary" | "onBrand";
  onChoose(change: Partial<JobOptions>): void;
}

/** What can be done when Fit cannot reach its target. */
export function WayButtons({
  ways: { least, beforeSplit, pictures },
  kind,
  onChoose,
}: Props): ReactNode {
  const { words, format } = useWording();
  const text = words.compress;
  const button = (label: string, change: Partial<JobOptions>): ReactNode => (
    <Button
      kind={kind}
      isCompact={kind === "onBrand"}
      label={label}
      onPress={() => onChoose(change)}
    />
  );
  return (
    <Row wraps>
      {least && button(text.fit.to(format.target(least)), { ...FIT_OPTIONS, target: least })}
      {beforeSplit && button(text.notes.split, presetOptions(beforeSplit))}
      {pictures && button(text.notes.use(format.choice(pictures)), presetOptions(pictures))}
    </Row>
  );
}
