import type { ReactNode } from "react";
import { FIT_OPTIONS, LIMIT_KINDS, limitTarget, type Target } from "@/rules/target";
import { parseTarget } from "@/rules/typedSize";
import { optionsChanged, selectTarget, targetTyped } from "@/store/slices/draft";
import { selectSettings } from "@/store/slices/preferences";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { useWording } from "../hooks/useWording";
import { Segments } from "../ui/Choices";
import { Column } from "../ui/Flex";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { useIsTyping } from "./useIsTyping";

/** The one question of compress. Answering it selects Fit. */
export function TargetPicker(): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const text = words.compress.target;
  const limits = useAppSelector(selectSettings);
  const target = useAppSelector(selectTarget);
  const typed = useAppSelector((state) => state.draft?.typedTarget);
  const isTyping = useIsTyping();

  const kind = target?.kind ?? "custom";
  const customSize = target?.kind === "custom" ? format.target(target) : undefined;
  const size = typed && !isTyping ? parseTarget(typed) : null;
  const segments = [
    ...LIMIT_KINDS.map((value) => ({
      value,
      label: text.kinds[value],
      detail: format.target(target?.kind === value ? target : limitTarget(value, limits)),
    })),
    { value: "custom" as const, label: text.kinds.custom, detail: customSize ?? text.anySize },
  ];
  const select = (chosen: Target["kind"]): void => {
    if (chosen !== "custom") {
      dispatch(optionsChanged({ ...FIT_OPTIONS, target: limitTarget(chosen, limits) }));
    } else {
      dispatch(customSize ? optionsChanged(FIT_OPTIONS) : targetTyped(typed ?? ""));
    }
  };

  return (
    <Column>
      <Text variant="value" headingLevel={2}>
        {text.question}
      </Text>
      <Segments label={text.question} segments={segments} selected={kind} onSelect={select} />
      {kind === "custom" && (
        <TextField
          label={text.field}
          hint={text.hint}
          placeholder={text.example}
          isCompact
          error={size && "problem" in size ? text.problems[size.problem] : undefined}
          value={typed ?? customSize}
          autoFocus={typed === ""}
          // Units are letters, which a number pad lacks.
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          onChangeText={(changed) => dispatch(targetTyped(changed))}
        />
      )}
    </Column>
  );
}
