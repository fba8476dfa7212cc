import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { problemChanged, type Problem } from "@/store/slices/activity";
import { useAppDispatch } from "@/store/store";
import { PINNED } from "@/theme";
import { PrepError } from "@/types/errors";
import { Failure } from "../Failure";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";

/** The last failure. It stays until it is dismissed, a tab is tapped or the next step starts. */
export function ProblemBar({ problem }: { problem: Problem }): ReactNode {
  const dispatch = useAppDispatch();
  const { space } = useLook();
  const { height } = useWindowDimensions();
  const { words } = useWording();
  return (
    <Card tone="bad" style={{ paddingVertical: space.s, paddingRight: space.xs }}>
      <Row gap="m">
        <Icon name={TONE_ICONS.bad} ink="bad" />
        <ScrollView tabIndex={0} style={{ flex: 1, maxHeight: height * PINNED.messageHeightShare }}>
          <Failure
            error={PrepError.from(problem.error)}
            instead={problem.isUnsaved ? words.shell.unsaved : undefined}
          />
        </ScrollView>
        <IconButton
          icon="close"
          label={words.shell.dismiss}
          onPress={() => dispatch(problemChanged(null))}
        />
      </Row>
    </Card>
  );
}
