import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { problemChanged, type Problem } from "@/store/slices/activity";
import { selectRecord } from "@/store/slices/jobs";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { PINNED } from "@/theme";
import { PrepError } from "@/types/errors";
import { Failure } from "../Failure";
import { useLook } from "../hooks/useLook";
import { useRetry } from "../hooks/useRetry";
import { useWording } from "../hooks/useWording";
import { Button, IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Flex";
import { Icon, TONE_ICONS } from "../ui/Icon";
import { Text } from "../ui/Text";

/** The last failure. It stays until it is dismissed, a tab is tapped or the next step starts. */
export function ProblemBar({ problem }: { problem: Problem }): ReactNode {
  const dispatch = useAppDispatch();
  const { space } = useLook();
  const { height } = useWindowDimensions();
  const { words } = useWording();
  const retry = useRetry();
  const record = useAppSelector((state) => selectRecord(state, problem.jobId));
  return (
    <Card tone="bad" style={{ paddingVertical: space.s, paddingRight: space.xs }}>
      <Row gap="m">
        <Icon name={TONE_ICONS.bad} ink="bad" />
        <ScrollView tabIndex={0} style={{ flex: 1, maxHeight: height * PINNED.messageHeightShare }}>
          {record && <Text variant="rowTitle">{record.source.originalName}</Text>}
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
      {record && (
        <Row style={{ paddingRight: space.m, paddingBottom: space.s }}>
          <Button isCompact label={words.result.tryAgain} onPress={() => retry(record)} />
        </Row>
      )}
    </Card>
  );
}
