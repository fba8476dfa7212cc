import { useFocusEffect } from "expo-router";
import { type ComponentProps, type ReactNode, useCallback, useState } from "react";
import type { z } from "zod";
import type { SettingProblem } from "@/rules/settings";
import { useWording } from "../hooks/useWording";
import { TextField } from "../ui/TextField";

interface Props<Value> extends Pick<
  ComponentProps<typeof TextField>,
  "label" | "hint" | "inputMode"
> {
  stored: Value;
  show(value: Value): string;
  schema: z.ZodType<Value, string>;
  onChange(value: Value): void;
}

/**
 * Stores at each key, since the app may be closed with the cursor still here. Text that is refused
 * brings back the value from before the edit: "600" must not leave 60.
 */
export function SettingField<Value>({
  stored,
  show,
  schema,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const { words } = useWording();
  const [edit, setEdit] = useState<{ text: string; before: Value }>();
  const issue = edit && schema.safeParse(edit.text).error?.issues[0];
  const problem = issue?.message as SettingProblem | undefined;
  // Another screen may change the same setting.
  useFocusEffect(useCallback(() => () => setEdit(undefined), []));

  const type = (text: string): void => {
    const before = edit?.before ?? stored;
    setEdit({ text, before });
    onChange(schema.safeParse(text).data ?? before);
  };
  const finish = (): void => setEdit(problem ? edit : undefined);

  return (
    <TextField
      {...field}
      value={edit?.text ?? show(stored)}
      error={problem && words.settings.problems[problem]}
      returnKeyType="done"
      onChangeText={type}
      onBlur={finish}
      onSubmitEditing={finish}
    />
  );
}
