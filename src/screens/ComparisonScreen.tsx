import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Centred } from "@/components/comparison/Centred";
import { ComparedPage } from "@/components/comparison/ComparedPage";
import { PageTurner } from "@/components/comparison/PageTurner";
import { Failure } from "@/components/Failure";
import { useLook } from "@/components/hooks/useLook";
import { useWording } from "@/components/hooks/useWording";
import { Exit } from "@/components/page/Exit";
import { Page } from "@/components/page/Page";
import { Segments } from "@/components/ui/Choices";
import { Column } from "@/components/ui/Flex";
import { NoteLine, Waiting } from "@/components/ui/Notes";
import { compressGoal } from "@/rules/target";
import { selectJob } from "@/store/slices/jobs";
import { selectSettings } from "@/store/slices/preferences";
import { useAppSelector } from "@/store/store";
import { useComparison } from "@/store/useComparison";
import type { ComparedCopy, Side } from "@/types/comparison";

const SIDES: Side[] = ["original", "copy"];

interface Subject {
  sourceId: string;
  copy: ComparedCopy;
}

function Pages({ sourceId, copy }: Subject): ReactNode {
  const { colors, space, margins } = useLook();
  const text = useWording().words.comparison;
  const reply = useComparison(sourceId, copy);
  const [side, setSide] = useState<Side>("copy");
  const [turnedTo, setTurnedTo] = useState<number>();

  if (reply.state !== "answered") {
    const isLocked = reply.state === "failed" && reply.error.name === "PasswordRequired";
    return (
      <Page title={text.title} hasBack>
        <Centred>
          {reply.state === "waiting" && <Waiting text={text.opening} />}
          {isLocked && <NoteLine text={text.locked} />}
          {reply.state === "failed" && !isLocked && <Failure error={reply.error} />}
        </Centred>
      </Page>
    );
  }
  const { pageCount, mostChangedPage } = reply.answer;
  const page = turnedTo ?? mostChangedPage ?? 0;
  const segments = SIDES.map((value) => ({ value, label: text.sides[value] }));
  return (
    <Page
      title={text.title}
      hasBack
      footer={
        <Segments
          label={text.title}
          segments={segments}
          selected={side}
          onSelect={(value) => setSide(value)}
        />
      }
    >
      <Column style={[margins, { paddingBottom: space.s }]}>
        {pageCount > 1 && <PageTurner page={page} pageCount={pageCount} onTurn={setTurnedTo} />}
        {mostChangedPage === null && <NoteLine tone="good" text={text.unchanged} />}
      </Column>
      <View style={{ flex: 1, backgroundColor: colors.wash.neutral }}>
        <ComparedPage key={page} comparison={reply.answer} page={page} side={side} />
      </View>
    </Page>
  );
}

/** With a job, its output beside its source. Without, the copy that the open draft would make. */
export function ComparisonScreen(): ReactNode {
  const { job: jobId } = useLocalSearchParams<{ job?: string }>();
  const record = useAppSelector((state) => selectJob(state, jobId));
  const draft = useAppSelector((state) => (jobId ? null : state.draft));
  const limits = useAppSelector(selectSettings);
  const [subject] = useState((): Subject | undefined => {
    const output = record?.outputs[0];
    if (record && output) {
      return {
        sourceId: record.source.id,
        copy: { outputPath: output.path, mostChangedPage: output.samplePage },
      };
    }
    return draft
      ? { sourceId: draft.identity.id, copy: compressGoal(draft.options, limits) }
      : undefined;
  });
  return subject ? <Pages {...subject} /> : <Exit to="/" />;
}
