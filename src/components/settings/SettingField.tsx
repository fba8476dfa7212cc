import { useIsFocused } from "expo-router";
import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { z } from "zod";
import type { SettingProblem } from "@/rules/settings";
import { useWording } from "../hooks/useWording";
import { Field } from "../ui/Field";

interface Props<Value> extends Pick<ComponentProps<typeof Field>, "label" | "hint" | "inputMode"> {
  stored: string;
  schema: z.ZodType<Value, string>;
  onCommit(value: Value): void;
}

/** Stores when the field or its screen is left, not at each key: "600" must not store 60. */
export function SettingField<Value>({
  stored,
  schema,
  onCommit,
  ...field
}: Props<Value>): ReactNode {
  const { words } = useWording();
  const [typed, setTyped] = useState<string | null>(null);
  const parsed = typed === null ? null : schema.safeParse(typed);
  const problem = parsed?.error?.issues[0]?.message as SettingProblem | undefined;

  const commit = (): void => {
    if (!parsed?.success) return;
    onCommit(parsed.data);
    setTyped(null);
  };
  const commitOnLeaving = useEffectEvent(commit);
  const isFocused = useIsFocused();
  useEffect(() => () => commitOnLeaving(), [isFocused]);

  return (
    <Field
      {...field}
      value={typed ?? stored}
      error={problem && words.settings.problems[problem]}
      returnKeyType="done"
      onChangeText={setTyped}
      onBlur={commit}
      onSubmitEditing={commit}
    />
  );
}
