import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useWording } from "@/components/hooks/useWording";
import { Exit } from "@/components/page/Exit";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { NoCopy } from "@/components/result/NoCopy";
import { Report } from "@/components/result/Report";
import { useFollowUp } from "@/components/result/useFollowUp";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { selectJob } from "@/store/slices/jobs";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { reopenJob } from "@/store/thunks/followUps";
import { handOver } from "@/store/thunks/handOver";
import { isFileMissing } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { WaitingFiles } from "./arrivals/WaitingFiles";

export function JobResultScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const followUp = useFollowUp();
  const text = useWording().words.result;
  const { job: jobId } = useLocalSearchParams<{ job?: string }>();
  const record = useAppSelector((state) => selectJob(state, jobId));
  const path = record?.outputs[0]?.path;
  const missing = useAnswer(useMemo(() => (path ? isFileMissing(path) : null), [path]));
  if (!record) return <Exit to="/history" />;

  const output = missing.state === "answered" && missing.answer ? undefined : record.outputs[0];
  const share = output && (() => dispatch(handOver(output, "share")));
  const floating = (
    <>
      <FloatingButton icon="close" label={text.leave} onPress={router.back} />
      {share && <FloatingButton icon="share-outline" label={text.send} onPress={share} />}
    </>
  );
  const footer = (
    <Row wraps>
      <Button
        kind="secondary"
        label={text.next.done}
        onPress={() => router.dismissTo("/history")}
      />
      {share ? (
        <Button icon="share-outline" label={text.next.shareOrSave} onPress={share} />
      ) : (
        <Button label={text.tryAgain} onPress={() => followUp(reopenJob(record), "/options")} />
      )}
    </Row>
  );

  return (
    <Page title={text.title} floating={floating} footer={footer}>
      <Scroller>
        {output ? <Report {...record} output={output} /> : <NoCopy {...record} />}
        <WaitingFiles />
      </Scroller>
    </Page>
  );
}
