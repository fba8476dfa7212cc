import { nativeApplicationVersion } from "expo-application";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useWording } from "@/components/hooks/useWording";
import { Hero } from "@/components/page/Hero";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { Column } from "@/components/ui/Flex";
import { Group, useRowShape } from "@/components/ui/Group";
import { Text } from "@/components/ui/Text";

/** A browser has no installed application to ask. */
const VERSION = nativeApplicationVersion ?? Constants.expoConfig?.version;

export function AboutAppScreen(): ReactNode {
  const { words } = useWording();
  const rowShape = useRowShape();
  const { title, release, statements } = words.aboutApp;
  return (
    <Page title={title} hasBack ground="groupedScreen">
      <Scroller>
        <Hero icon="document-text" title={words.shell.appName} headingLevel={2}>
          {VERSION && <Text ink="muted">{release(VERSION)}</Text>}
        </Hero>
        <Group ground="group">
          {Object.values(statements).map(({ label, text }) => (
            <Column key={label} gap="xs" accessible style={rowShape}>
              <Text variant="value">{label}</Text>
              <Text ink="muted">{text}</Text>
            </Column>
          ))}
        </Group>
      </Scroller>
    </Page>
  );
}
