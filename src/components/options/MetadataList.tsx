import { type ReactNode, useMemo } from "react";
import { metadataOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import type { HiddenKind, MetadataReport } from "@/types/metadataReport";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { Card, Fact, Topic } from "../ui/Card";
import { NoteLine, Waiting } from "../ui/Notes";
import { Text } from "../ui/Text";

/** A property can hold a whole document. */
const MAX_VALUE_LENGTH = 300;
const shortened = (value: string): string =>
  value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;

function Findings({ properties, attachments, markupAuthors, found }: MetadataReport): ReactNode {
  const { words, format } = useWording();
  const text = words.metadata;
  // The title and the author first, as people know them. A program's own keys come last.
  const order = [...Object.keys(text.propertyNames), ...properties.map(({ key }) => key)];
  const sorted = [...properties].sort((a, b) => order.indexOf(a.key) - order.indexOf(b.key));
  const facts = [
    ...sorted.map(({ key, value }) => ({
      label: text.propertyNames[key] ?? key,
      value: shortened(format.property(value)),
    })),
    { label: text.attachments, value: attachments.join("\n") },
    { label: text.markupAuthors, value: markupAuthors.join("\n") },
  ].filter(({ value }) => value !== "");
  const kinds = (Object.keys(found) as HiddenKind[]).filter((kind) => found[kind]);

  if (facts.length + kinds.length === 0) {
    return <NoteLine tone="good" text={text.nothingFound} />;
  }
  return (
    <>
      {facts.map((fact, index) => (
        <Fact key={index} {...fact} />
      ))}
      {kinds.map((kind) => (
        <NoteLine key={kind} icon="remove-circle-outline" text={text.hiddenKinds[kind]} />
      ))}
    </>
  );
}

export function MetadataList({ sourceId }: { sourceId: string }): ReactNode {
  const text = useWording().words.metadata;
  const reply = useAnswer(useMemo(() => metadataOf(sourceId), [sourceId]));
  return (
    <Topic icon="eye-off-outline" title={text.title}>
      {reply.state === "answered" && reply.answer.isInvoice && (
        <NoteLine tone="caution" text={text.invoiceLost} />
      )}
      <Card>
        {reply.state === "waiting" && <Waiting text={text.searching} />}
        {reply.state === "failed" && <Failure error={reply.error} />}
        {reply.state === "answered" && <Findings {...reply.answer} />}
      </Card>
      <Text variant="caption" ink="muted">
        {text.always}
      </Text>
    </Topic>
  );
}
