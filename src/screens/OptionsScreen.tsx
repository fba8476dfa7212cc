import { router } from "expo-router";
import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { CompressNote } from "@/components/compress/CompressNote";
import { FileLine } from "@/components/FileLine";
import { useWording } from "@/components/hooks/useWording";
import { PictureWarning } from "@/components/options/PictureWarning";
import { RunNotice } from "@/components/options/RunNotice";
import { SignatureWarning } from "@/components/options/SignatureWarning";
import { useDismissal } from "@/components/options/useDismissal";
import { WorkflowOptions } from "@/components/options/WorkflowOptions";
import { Exit } from "@/components/page/Exit";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { NoteLine } from "@/components/ui/Notes";
import { protectionFate, refusal } from "@/rules/beforeRun";
import { selectAnalysedDraft, selectDraft, selectTarget } from "@/store/slices/draft";
import { selectJob } from "@/store/slices/jobs";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { startJob } from "@/store/thunks/running";

export function OptionsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { words } = useWording();
  const text = words.options;
  const draft = useAppSelector(selectDraft);
  const analysed = useAppSelector(selectAnalysedDraft);
  const parent = useAppSelector((state) => selectJob(state, draft?.parentJobId)?.job);
  const isRunning = useAppSelector((state) => state.activity.run !== null);
  const target = useAppSelector(selectTarget);
  useDismissal("RasterizeNotAllowed", draft?.options.allowRasterize === true);
  // The note says it, with the ways on.
  useDismissal("CannotFit", true);
  if (!draft) {
    return null;
  }
  if (!draft.workflow || !analysed) {
    return <Exit to="/analysis" />;
  }

  const { source, analysis } = analysed;
  const plan = { workflow: draft.workflow, options: draft.options };
  const refused = refusal({ ...source, ...analysis.traits }, plan);
  const fate = protectionFate(source, plan);
  const lineage = parent?.sourceId === source.id ? text.fromSource : text.fromOutput;

  const run = async (): Promise<void> => {
    Keyboard.dismiss();
    if (await dispatch(startJob({ ...draft, options: { ...draft.options, target } }))) {
      router.push("/processing");
    }
  };
  const footer = (
    <View>
      <RunNotice refused={refused} lacksTarget={!target}>
        {plan.workflow === "compress" && (
          <CompressNote analysed={analysed} options={plan.options} />
        )}
        <PictureWarning analysed={analysed} plan={plan} />
      </RunNotice>
      <Button label={text.run} disabled={refused !== null || !target || isRunning} onPress={run} />
    </View>
  );

  return (
    <Page title={words.workflows[plan.workflow].name} hasBack footer={footer}>
      <Scroller>
        <Column gap="m">
          <FileLine name={source.originalName} source={source} />
          {parent && (
            <NoteLine
              icon="link-outline"
              tone="brand"
              text={lineage(words.workflows[parent.workflow].name)}
            />
          )}
          {source.hasSignature && (
            <SignatureWarning isAccepted={plan.options.signatureWarningAccepted} />
          )}
          {fate !== "unprotected" && (
            <NoteLine
              icon={fate === "protectionRemoved" ? "lock-open-outline" : "lock-closed-outline"}
              text={text.protection[fate]}
            />
          )}
        </Column>
        <WorkflowOptions analysed={analysed} plan={plan} />
      </Scroller>
    </Page>
  );
}
