import { useKeepAwake } from "expo-keep-awake";
import { Redirect } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useAnnouncement } from "@/components/hooks/useAnnouncement";
import { useWording } from "@/components/hooks/useWording";
import { Exit } from "@/components/page/Exit";
import { Hero } from "@/components/page/Hero";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { ProgressBar } from "@/components/ProgressBar";
import { WORKFLOW_ICONS } from "@/components/symbols";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { timeLeft } from "@/rules/timeLeft";
import type { Run } from "@/store/slices/activity";
import { selectJob } from "@/store/slices/jobs";
import type { JobRecord } from "@/store/storage";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { cancelJob } from "@/store/thunks/running";
import { WaitingFiles } from "./arrivals/WaitingFiles";

/** A screen reader hears the progress in steps of this many percent, not at every page. */
const SPOKEN_STEP = 25;

function RunningJob({ record: { job, source }, run }: { record: JobRecord; run: Run }): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const text = words.processing;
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
        <Hero
          icon={WORKFLOW_ICONS[job.workflow]}
          title={words.workflows[job.workflow].name}
          headingLevel={2}
        >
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
        <WaitingFiles />
      </Scroller>
    </Page>
  );
}

export function ProcessingScreen(): ReactNode {
  const run = useAppSelector((state) => state.activity.run);
  const record = useAppSelector((state) => selectJob(state, state.draft?.jobId));
  if (run && record) return <RunningJob record={record} run={run} />;
  if (record?.job.state === "succeeded") {
    return <Redirect href={`/result?job=${record.job.id}`} />;
  }
  return <Exit to="/options" />;
}
