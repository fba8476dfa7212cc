import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWording } from "@/components/hooks/useWording";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { ClearFiles } from "@/components/settings/ClearFiles";
import { LimitFields } from "@/components/settings/LimitFields";
import { SettingField } from "@/components/settings/SettingField";
import { Radio } from "@/components/ui/Choices";
import { Column } from "@/components/ui/Flex";
import { ActionRow, FormRow, Group } from "@/components/ui/Group";
import { Text } from "@/components/ui/Text";
import { outputName } from "@/rules/names";
import { suffixSchema } from "@/rules/settings";
import { selectSettings } from "@/store/slices/preferences";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { changeSettings } from "@/store/thunks/preferences";
import { PRESETS } from "@/types/vocabulary";

export function AppSettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();

  const { words } = useWording();
  const text = words.settings;
  const { suffix, defaultPreset } = useAppSelector(selectSettings);

  return (
    <Page title={words.shell.tabs.settings} ground="groupedScreen">
      <Scroller>
        <Column gap="l">
          <Group ground="group" hasIcons>
            <FormRow icon="pricetag-outline">
              <SettingField
                label={text.suffix}
                hint={text.example(outputName(text.exampleDocument, suffix, "compress", []))}
                stored={suffix}
                schema={suffixSchema}
                onCommit={(typed) => dispatch(changeSettings({ suffix: typed }))}
              />
            </FormRow>
            <FormRow icon="contract-outline">
              <Text variant="strong">{text.defaultPreset}</Text>
              <Column gap="xxs" role="radiogroup" aria-label={text.defaultPreset}>
                {PRESETS.map((preset) => (
                  <Radio
                    key={preset}
                    label={words.presets[preset].name}
                    isOn={preset === defaultPreset}
                    onChange={() => dispatch(changeSettings({ defaultPreset: preset }))}
                  />
                ))}
              </Column>
            </FormRow>
            <FormRow icon="speedometer-outline">
              <LimitFields />
            </FormRow>
          </Group>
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
