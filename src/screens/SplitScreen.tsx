import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { PasswordForm } from "@/components/analysis/PasswordForm";
import { FileLine } from "@/components/FileLine";
import { useWording } from "@/components/hooks/useWording";
import { Exit } from "@/components/page/Exit";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { RunningJob } from "@/components/RunningJob";
import { Button } from "@/components/ui/Button";
import { selectAnalysedDraft, selectDraft } from "@/store/slices/draft";
import { selectRecord } from "@/store/slices/jobs";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { startSplit } from "@/store/thunks/running";

/** A split has no Options to return to: it asks for a password if it must, and runs. */
export function SplitScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const text = useWording().words.split;
  const draft = useAppSelector(selectDraft);
  const source = useAppSelector(selectAnalysedDraft)?.source;
  const run = useAppSelector((state) => state.activity.run);
  const record = useAppSelector((state) => selectRecord(state, draft?.jobId));
  const isCancelled = !run && record?.job.state === "cancelled";
  useFocusEffect(useCallback(() => void (isCancelled && router.back()), [isCancelled]));

  if (!draft || isCancelled) {
    return null;
  }
  if (record) {
    return run ? (
      <RunningJob record={record} run={run} />
    ) : (
      <Exit to={`/result?job=${record.job.id}`} />
    );
  }
  const footer = source && (
    <Button label={text.offer} onPress={() => dispatch(startSplit(draft))} />
  );
  return (
    <Page title={text.name} hasBack footer={footer}>
      <Scroller>
        <FileLine name={draft.identity.originalName} source={source} />
        {!source && <PasswordForm />}
      </Scroller>
    </Page>
  );
}
