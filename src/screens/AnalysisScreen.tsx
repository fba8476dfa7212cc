import { router } from "expo-router";
import type { ReactNode } from "react";
import { ContentAdvisor } from "@/components/analysis/ContentAdvisor";
import { DocumentFacts } from "@/components/analysis/DocumentFacts";
import { PasswordForm } from "@/components/analysis/PasswordForm";
import { SizeAdvisor } from "@/components/analysis/SizeAdvisor";
import { WorkflowSelector } from "@/components/analysis/WorkflowSelector";
import { FileLine } from "@/components/FileLine";
import { useWording } from "@/components/hooks/useWording";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Notes";
import { selectAnalysedDraft, selectDraft } from "@/store/slices/draft";
import { useAppSelector } from "@/store/store";

export function AnalysisScreen(): ReactNode {
  const text = useWording().words.analysis;
  const draft = useAppSelector(selectDraft);
  const analysed = useAppSelector(selectAnalysedDraft);
  if (!draft) {
    return null;
  }

  const shell = analysed?.analysis.traits.shell;
  const footer = analysed && (
    <Button
      label={text.proceed}
      disabled={!draft.workflow}
      onPress={() => router.navigate("/options")}
    />
  );
  return (
    <Page title={text.title} hasBack footer={footer}>
      <Scroller>
        <FileLine name={draft.identity.originalName} source={analysed?.source} />
        {shell && <Callout tone="caution" text={text.content.shells[shell]} />}
        {analysed ? (
          <>
            <WorkflowSelector selected={draft.workflow} />
            <SizeAdvisor {...analysed} />
            <ContentAdvisor {...analysed} />
            <DocumentFacts source={analysed.source} />
          </>
        ) : (
          <PasswordForm />
        )}
      </Scroller>
    </Page>
  );
}
