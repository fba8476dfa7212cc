import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "@/components/hooks/useLook";
import { useTabListeners } from "@/components/hooks/useTabListeners";
import { useWording } from "@/components/hooks/useWording";
import { TABS } from "@/components/symbols";
import { Icon } from "@/components/ui/Icon";
import { SIZE } from "@/theme";

/** In a browser, native tabs are a pill that covers the title. */
export default function BrowserTabs(): ReactNode {
  const { colors, type } = useLook();
  const { words } = useWording();
  const listeners = useTabListeners();
  const insets = useSafeAreaInsets();
  // The bar grows by the bottom inset, and so the screens above it have none.
  return (
    <SafeAreaInsetsContext.Provider value={{ ...insets, bottom: 0 }}>
      <Tabs
        safeAreaInsets={insets}
        detachInactiveScreens
        screenListeners={listeners}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.ink.brand,
          tabBarInactiveTintColor: colors.ink.muted,
          tabBarLabelStyle: type.tag,
          tabBarStyle: {
            height: SIZE.tabBar + insets.bottom,
            backgroundColor: colors.tabBar,
            borderColor: colors.border,
          },
        }}
      >
        {TABS.map(({ name, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: words.shell.tabs[name],
              tabBarIcon: ({ focused }) => <Icon name={icon} ink={focused ? "brand" : "muted"} />,
            }}
          />
        ))}
      </Tabs>
    </SafeAreaInsetsContext.Provider>
  );
}
