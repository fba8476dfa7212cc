import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { useAnnouncement } from "@/components/hooks/useAnnouncement";
import { useWording } from "@/components/hooks/useWording";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { ClearFiles } from "@/components/settings/ClearFiles";
import { LimitFields } from "@/components/settings/LimitFields";
import { SettingField } from "@/components/settings/SettingField";
import { Radio } from "@/components/ui/Choices";
import { Column } from "@/components/ui/Flex";
import { ActionRow, FormRow, Group } from "@/components/ui/Group";
import { NoteLine } from "@/components/ui/Notes";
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
  const [isCleared, setIsCleared] = useState(false);
  useFocusEffect(useCallback(() => () => setIsCleared(false), []));
  useAnnouncement(isCleared ? text.clear.done : null);
  const cleared = isCleared && (
    <Column role="status">
      <NoteLine tone="good" text={text.clear.done} />
    </Column>
  );

  return (
    <Page title={words.shell.tabs.settings} ground="groupedScreen" footer={cleared}>
      <Scroller>
        <Column gap="l">
          <Group ground="group" hasIcons>
            <FormRow icon="pricetag-outline">
              <SettingField
                label={text.suffix}
                hint={text.example(outputName(text.exampleDocument, suffix, "compress", []))}
                stored={suffix}
                show={String}
                schema={suffixSchema}
                onChange={(typed) => dispatch(changeSettings({ suffix: typed }))}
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
          <ClearFiles onCleared={() => setIsCleared(true)} />
        </Column>
      </Scroller>
    </Page>
  );
}
