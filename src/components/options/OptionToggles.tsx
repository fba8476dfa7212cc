import type { ReactNode } from "react";
import type { Messages } from "@/lang/en/messages";
import { optionsChanged } from "@/store/slices/draft";
import { useAppDispatch } from "@/store/store";
import type { JobOptions } from "@/types/records";
import { useWording } from "../hooks/useWording";
import { ToggleRow } from "../ui/Choices";
import { Group } from "../ui/Group";

interface Props {
  names: (keyof Messages["options"]["toggles"])[];
  options: JobOptions;
}

export function OptionToggles({ names, options }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { toggles } = useWording().words.options;
  return (
    <Group>
      {names.map((name) => {
        const toggle = toggles[name];
        return (
          <ToggleRow
            key={name}
            label={toggle.name}
            effect={
              !options[name] && "effectWhenOff" in toggle ? toggle.effectWhenOff : toggle.effect
            }
            isOn={options[name]}
            onChange={(isOn) => dispatch(optionsChanged({ [name]: isOn }))}
          />
        );
      })}
    </Group>
  );
}
