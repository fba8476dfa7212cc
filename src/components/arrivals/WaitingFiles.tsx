import type { ReactNode } from "react";
import type { Arrival } from "@/store/slices/arrivals";
import { useAppSelector } from "@/store/store";
import { PINNED } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { useOpenArrival } from "./useOpenArrival";

/** The next of the files that other apps handed over during a job, or behind another file. */
export function WaitingFiles({ next, count }: { next: Arrival; count: number }): ReactNode {
  const { words, format } = useWording();
  const text = words.shell.waiting;
  const { space } = useLook();
  const open = useOpenArrival();
  const isRunning = useAppSelector((state) => state.activity.run !== null);
  const more = count > 1 ? ` ${text.more(format.number(count - 1))}` : "";
  return (
    <Card tone="brand" style={{ paddingVertical: space.s, paddingRight: space.s }}>
      <Row>
        <Column role="status" gap="xxs" fills>
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={PINNED.typeScale}>
            {next.name}
          </Text>
          <Text variant="caption" ink="neutral" maxFontSizeMultiplier={PINNED.typeScale}>
            {(isRunning ? text.duringJob : text.afterJob) + more}
          </Text>
        </Column>
        {!isRunning && (
          <Column style={{ maxWidth: "50%" }}>
            <Button isCompact label={text.open} onPress={() => open(next.id)} />
          </Column>
        )}
      </Row>
    </Card>
  );
}
