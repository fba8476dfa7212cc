import { type ReactNode, useMemo, useState } from "react";
import { fieldChangesOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import type { BakeTarget, FieldChange } from "@/types/fieldChanges";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { Card, Topic } from "../ui/Card";
import { Column } from "../ui/Flex";
import { ActionRow, Group } from "../ui/Group";
import { NoteLine, Waiting } from "../ui/Notes";
import { Text } from "../ui/Text";

/** From the gravest to the mildest. */
const KINDS = ["staysLive", "corrected", "unformatted", "shrunk"] as const;
/** Of each kind, until all are asked for. */
const FIRST_ROWS = 5;
/** A field's label can be a paragraph of instructions. */
const LABEL_LINES = 3;

function ChangeList({ changes }: { changes: FieldChange[] }): ReactNode {
  const { words, format } = useWording();
  const text = words.options.fieldChanges;
  const [showsAll, setShowsAll] = useState(false);
  const groups = KINDS.map((kind) => ({
    kind,
    fields: changes.filter((change) => change.kind === kind),
  })).filter(({ fields }) => fields.length > 0);

  return (
    <Topic icon="create-outline" title={text.title}>
      <Card>
        {groups.map(({ kind, fields }) => (
          <Column key={kind} gap="xs">
            <NoteLine tone={kind === "shrunk" ? "neutral" : "caution"} text={text.kinds[kind]} />
            {fields.slice(0, showsAll ? undefined : FIRST_ROWS).map(({ name, page }, index) => (
              <Text key={index} variant="strong" numberOfLines={LABEL_LINES}>
                {text.field(format.number(page), name || text.unnamed)}
              </Text>
            ))}
          </Column>
        ))}
      </Card>
      {!showsAll && groups.some(({ fields }) => fields.length > FIRST_ROWS) && (
        <Group hasIcons>
          <ActionRow
            icon="list-outline"
            label={text.showAll(format.number(changes.length))}
            onPress={() => setShowsAll(true)}
          />
        </Group>
      )}
    </Topic>
  );
}

/** Names each field that will stay live or look different. Shows nothing when there is none. */
export function FieldChanges({
  sourceId,
  target,
}: {
  sourceId: string;
  target: BakeTarget;
}): ReactNode {
  const text = useWording().words.options.fieldChanges;
  const reply = useAnswer(useMemo(() => fieldChangesOf(sourceId, target), [sourceId, target]));
  if (reply.state === "waiting") {
    return <Waiting text={text.checking} />;
  }
  if (reply.state === "failed") {
    return <Failure error={reply.error} />;
  }
  return reply.answer.length > 0 && <ChangeList changes={reply.answer} />;
}
