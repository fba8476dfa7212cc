import Ionicons from "@expo/vector-icons/Ionicons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "@/components/hooks/useLook";
import { useTabListeners } from "@/components/hooks/useTabListeners";
import { useWording } from "@/components/hooks/useWording";
import { TABS } from "@/components/symbols";
import { FONTS } from "@/theme";

export default function PhoneTabs(): ReactNode {
  const { colors } = useLook();
  const { words } = useWording();
  const listeners = useTabListeners();
  // Android ends a tab above the bar, yet still reports the window's inset. iOS measures each tab anew.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <SafeAreaInsetsContext.Provider value={insets}>
      <NativeTabs
        screenListeners={listeners}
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
    </SafeAreaInsetsContext.Provider>
  );
}
