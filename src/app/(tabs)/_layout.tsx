import Ionicons from "@expo/vector-icons/Ionicons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { useLook } from "@/components/hooks/useLook";
import { useWording } from "@/components/hooks/useWording";
import { TABS } from "@/components/symbols";
import { FONTS } from "@/theme";

export default function PhoneTabs(): ReactNode {
  const { colors } = useLook();
  const { words } = useWording();
  return (
    <NativeTabs
      backgroundColor={colors.tabBar}
      tintColor={colors.ink.brand}
      indicatorColor={colors.wash.brand}
      labelStyle={{ fontFamily: FONTS.semibold }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, symbol, icon }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon
            sf={symbol}
            src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />}
          />
          <NativeTabs.Trigger.Label>{words.shell.tabs[name]}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
