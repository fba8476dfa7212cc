import type { ReactNode } from "react";
import { useAppDispatch } from "@/store/store";
import { chooseWorkflow } from "@/store/thunks/preferences";
import { type Workflow, WORKFLOWS } from "@/types/vocabulary";
import { useWording } from "../hooks/useWording";
import { WORKFLOW_ICONS } from "../symbols";
import { Segments } from "../ui/Choices";
import { Column } from "../ui/Flex";
import { Text } from "../ui/Text";

export function WorkflowSelector({ selected }: { selected: Workflow | null }): ReactNode {
  const dispatch = useAppDispatch();
  const { words } = useWording();
  return (
    <Column>
      <Segments
        wraps
        label={words.analysis.goal}
        segments={WORKFLOWS.map((value) => ({
          value,
          label: words.workflows[value].name,
          icon: WORKFLOW_ICONS[value],
        }))}
        selected={selected}
        onSelect={(workflow) => dispatch(chooseWorkflow(workflow))}
      />
      <Text ink="muted" centred>
        {selected ? words.workflows[selected].purpose : words.analysis.chooseGoal}
      </Text>
    </Column>
  );
}
