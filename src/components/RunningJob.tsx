import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect } from "react";
import { timeLeft } from "@/rules/timeLeft";
import type { Run } from "@/store/slices/activity";
import type { HistoryRecord } from "@/store/storage";
import { useAppDispatch } from "@/store/store";
import { cancelJob } from "@/store/thunks/running";
import { useAnnouncement } from "./hooks/useAnnouncement";
import { useJobLabel } from "./hooks/useJobLabel";
import { useWording } from "./hooks/useWording";
import { Hero } from "./page/Hero";
import { Page } from "./page/Page";
import { Scroller } from "./page/Scroller";
import { ProgressBar } from "./ProgressBar";
import { Button } from "./ui/Button";
import { Card } from "./ui/Card";
import { Row } from "./ui/Flex";
import { Text } from "./ui/Text";

/** A screen reader hears the progress in steps of this many percent, not at every page. */
const SPOKEN_STEP = 25;

export function RunningJob({
  record: { job, source },
  run,
}: {
  record: HistoryRecord;
  run: Run;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const text = words.processing;
  const { name, icon } = useJobLabel(job);
  const percent = Math.floor(run.fraction * 100);
  const left = timeLeft(run.fraction, run.elapsedMs);
  const pace = left ? text.timeLeft[left.unit](left.count) : text.timing;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(`${text.title} ${format.percent(percent - (percent % SPOKEN_STEP))}`);
  // Going back is Cancel: no job runs out of sight.
  useEffect(() => () => void dispatch(cancelJob()), [dispatch]);

  const cancel = (
    <Button
      kind="secondary"
      label={words.shell.stop}
      disabled={run.isCancelling}
      onPress={() => dispatch(cancelJob())}
    />
  );
  return (
    <Page title={text.title} footer={cancel}>
      <Scroller isCentred>
        <Hero icon={icon} title={name} headingLevel={2}>
          <Text ink="muted" centred>
            {source.originalName}
          </Text>
        </Hero>
        <Card>
          <Row wraps spreads align="baseline">
            <Text variant="value">
              {text.page(format.number(run.page), format.number(run.pageCount))}
            </Text>
            <Text variant="figure">{format.percent(percent)}</Text>
          </Row>
          <ProgressBar fraction={run.fraction} label={text.title} />
          <Text role="status" ink="muted">
            {run.isCancelling ? text.cancelling : pace}
          </Text>
        </Card>
        <Text variant="caption" ink="muted" centred>
          {text.stay}
        </Text>
      </Scroller>
    </Page>
  );
}
