import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useLook } from "@/components/hooks/useLook";
import { useWording } from "@/components/hooks/useWording";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { WORKFLOW_ICONS } from "@/components/symbols";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { importPdf } from "@/store/thunks/drafts";
import { type Workflow, WORKFLOWS } from "@/types/vocabulary";

export function HomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors, space } = useLook();
  const { words } = useWording();
  const isBusy = useAppSelector((state) => state.activity.isBusy);

  const choosePdf = async (workflow?: Workflow): Promise<void> => {
    if (await dispatch(importPdf(workflow))) {
      router.push("/analysis");
    }
  };

  return (
    <Page title={words.shell.appName}>
      <Scroller>
        <Card gap="l" style={{ backgroundColor: colors.brand, padding: space.xl }}>
          <Column>
            <Text variant="hero" ink="onBrand">
              {words.home.pitch}
            </Text>
            <Text ink="onBrand">{words.home.promise}</Text>
          </Column>
          <Button
            kind="onBrand"
            icon="add"
            label={isBusy ? words.home.opening : words.home.choose}
            disabled={isBusy}
            onPress={choosePdf}
          />
          <Text variant="caption" ink="onBrand" centred>
            {Platform.OS === "web" ? words.home.dropHint : words.home.shareHint}
          </Text>
        </Card>
        <Column>
          <Text variant="strong" ink="muted" headingLevel={2}>
            {words.home.workflows}
          </Text>
          {WORKFLOWS.map((workflow) => (
            <Tappable key={workflow} disabled={isBusy} onPress={() => choosePdf(workflow)}>
              <Card style={{ padding: space.m }}>
                <Row gap="m">
                  <IconTile icon={WORKFLOW_ICONS[workflow]} />
                  <Column gap="xxs" fills>
                    <Text variant="value">{words.workflows[workflow].name}</Text>
                    <Text variant="caption" ink="muted">
                      {words.workflows[workflow].purpose}
                    </Text>
                  </Column>
                  <Icon name="chevron-forward" size="smallIcon" />
                </Row>
              </Card>
            </Tappable>
          ))}
        </Column>
      </Scroller>
    </Page>
  );
}
