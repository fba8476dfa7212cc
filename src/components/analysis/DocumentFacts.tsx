import type { ReactNode } from "react";
import type { SourceDocument } from "@/types/records";
import { useWording } from "../hooks/useWording";
import { Card, Fact, Topic } from "../ui/Card";
import { Row } from "../ui/Flex";

export function DocumentFacts({ source }: { source: SourceDocument }): ReactNode {
  const { words, format } = useWording();
  const text = words.analysis.facts;
  const encrypted = source.needsOpenPassword ? text.needsPassword : text.encrypted;
  const facts = [
    [text.pages, format.number(source.pageCount)],
    [text.signature, source.hasSignature ? text.signed : text.unsigned],
    [text.encryption, source.isEncrypted ? encrypted : text.none],
    [text.permissions, source.hasRestrictions ? text.restricted : text.unrestricted],
    [text.fields, format.number(source.formFieldCount)],
    [text.annotations, format.number(source.annotationCount)],
  ] as const;
  return (
    <Topic icon="list-outline" title={text.title}>
      <Card>
        <Row gap="m" align="flex-start" wraps>
          {facts.map(([label, value]) => (
            <Fact key={label} label={label} value={value} isHalf />
          ))}
        </Row>
      </Card>
    </Topic>
  );
}
