import type { ReactNode } from "react";
import { type Choice, type Outlook, secondOpinion } from "@/rules/forecastAdvice";
import { optionsChanged } from "@/store/slices/draft";
import { useAppDispatch } from "@/store/store";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Notes";
import { forecastText } from "./forecastText";

/** Speaks only where the measured sizes disagree with the recommended preset. */
export function SecondOpinion({
  outlook,
  selected,
}: {
  outlook: Outlook;
  selected: Choice;
}): ReactNode {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { words, format } = wording;
  const opinion = secondOpinion(outlook);
  if (!opinion) return null;

  const { kind, choice, limit } = opinion;
  const name = format.choice(choice);
  const size = forecastText(wording, outlook.forecast, choice);
  return (
    <Callout
      tone={kind === "noneFits" ? "caution" : "brand"}
      text={words.compress.opinions[kind](name, size, format.namedLimit(limit))}
    >
      {name !== format.choice(selected) && (
        <Button
          isCompact
          label={words.compress.choose(name)}
          onPress={() => dispatch(optionsChanged(choice))}
        />
      )}
    </Callout>
  );
}
