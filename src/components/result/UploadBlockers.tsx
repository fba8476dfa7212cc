import { type ReactNode, useMemo } from "react";
import { uploadBlockers } from "@/rules/afterRun";
import type { FinishedRecord } from "@/store/storage";
import { fieldChangesOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import { useWording } from "../hooks/useWording";
import { Card } from "../ui/Card";
import { NoteLine } from "../ui/Notes";
import { Text } from "../ui/Text";

export function UploadBlockers({ job, source, analysis, output }: FinishedRecord): ReactNode {
  const text = useWording().words.result;
  // A job that did not flatten has not found out whether Flatten would help.
  const isUntried = !job.options.flatten && output.limitations.includes("fieldsKept");
  const reply = useAnswer(
    useMemo(
      () => (isUntried ? fieldChangesOf(source.id, "pageContent") : null),
      [isUntried, source.id],
    ),
  );
  const blockers = uploadBlockers(output, {
    hasUndrawableFields:
      reply.state === "answered" && reply.answer.some(({ kind }) => kind === "staysLive"),
    isPortfolio: analysis.traits.shell === "portfolio",
  });
  if (blockers.length === 0) {
    return null;
  }
  return (
    <Card tone="caution">
      <Text variant="value" ink="caution">
        {text.blockersTitle}
      </Text>
      {blockers.map((blocker) => (
        <NoteLine key={blocker} tone="caution" text={text.blockers[blocker]} />
      ))}
    </Card>
  );
}
