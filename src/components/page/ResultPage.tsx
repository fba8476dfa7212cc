import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";
import { Row } from "../ui/Flex";
import { FloatingButton } from "../ui/FloatingButton";
import { Page } from "./Page";
import { Scroller } from "./Scroller";

interface Props {
  /** The main action, beside Done. */
  action: ReactNode;
  onShare?(): void;
  children: ReactNode;
}

/** The frame of every Result. */
export function ResultPage({ action, onShare, children }: Props): ReactNode {
  const text = useWording().words.result;
  const buttons = (
    <>
      <FloatingButton icon="close" label={text.leave} onPress={router.back} />
      {onShare && <FloatingButton icon="share-outline" label={text.send} onPress={onShare} />}
    </>
  );
  const footer = (
    <Row wraps>
      <Button
        kind="secondary"
        label={text.next.done}
        onPress={() => router.dismissTo("/history")}
      />
      {action}
    </Row>
  );
  return (
    <Page title={text.title} buttons={buttons} footer={footer}>
      <Scroller>{children}</Scroller>
    </Page>
  );
}
