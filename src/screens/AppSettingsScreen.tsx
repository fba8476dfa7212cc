import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLook } from "@/components/hooks/useLook";
import { useWording } from "@/components/hooks/useWording";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { ClearFiles } from "@/components/settings/ClearFiles";
import { LimitFields } from "@/components/settings/LimitFields";
import { SettingField } from "@/components/settings/SettingField";
import { Card } from "@/components/ui/Card";
import { Segments } from "@/components/ui/Choices";
import { Column } from "@/components/ui/Flex";
import { ActionRow, Group } from "@/components/ui/Group";
import { Text } from "@/components/ui/Text";
import { outputName } from "@/rules/names";
import { suffixSchema } from "@/rules/settings";
import { selectSettings } from "@/store/slices/preferences";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { changeSettings } from "@/store/thunks/preferences";
import { PRESETS } from "@/types/vocabulary";

export function AppSettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const grouped = { backgroundColor: useLook().colors.group };
  const { words } = useWording();
  const text = words.settings;
  const { suffix, defaultPreset } = useAppSelector(selectSettings);

  return (
    <Page title={words.shell.tabs.settings} ground="groupedScreen">
      <Scroller>
        <Column gap="l">
          <Card style={grouped}>
            <SettingField
              label={text.suffix}
              hint={text.example(outputName(text.exampleDocument, suffix, "compress", []))}
              stored={suffix}
              schema={suffixSchema}
              onCommit={(typed) => dispatch(changeSettings({ suffix: typed }))}
            />
          </Card>
          <Card gap="s" style={grouped}>
            <Text variant="strong">{text.defaultPreset}</Text>
            <Segments
              wraps
              label={text.defaultPreset}
              segments={PRESETS.map((value) => ({ value, label: words.presets[value].name }))}
              selected={defaultPreset}
              onSelect={(preset) => dispatch(changeSettings({ defaultPreset: preset }))}
            />
          </Card>
          <Card style={grouped}>
            <LimitFields />
          </Card>
          <Group ground="group">
            <ActionRow
              icon="information-circle-outline"
              label={words.aboutApp.title}
              onPress={() => router.navigate("/settings/about")}
            />
          </Group>
          <ClearFiles />
        </Column>
      </Scroller>
    </Page>
  );
}
