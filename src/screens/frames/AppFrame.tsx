import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { NavigationBar } from "expo-navigation-bar";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useLook } from "@/components/hooks/useLook";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { launch } from "@/store/thunks/launch";
import { FONTS } from "@/theme";
import { LaunchFailureScreen } from "../LaunchFailureScreen";
import { ArrivalWatcher } from "./ArrivalWatcher";
import { BareStack } from "./BareStack";

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [FONTS.medium]: Montserrat_500Medium,
  [FONTS.semibold]: Montserrat_600SemiBold,
  [FONTS.bold]: Montserrat_700Bold,
  ...Ionicons.font,
};

/** Holds the splash screen until the fonts and the stored records are in. */
export function AppFrame(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useLook();
  const stage = useAppSelector((state) => state.activity.launch);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // Without its fonts the app still works, in the system's.
  const isReady = stage !== "starting" && (hasFonts || fontError !== null);

  useEffect(() => void dispatch(launch()), [dispatch]);
  useEffect(() => void setBackgroundColorAsync(colors.screen), [colors.screen]);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView role="main" style={{ flex: 1 }}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.screen } }}>
        <StatusBar style="auto" />
        <NavigationBar style="auto" />
        {stage === "ready" ? <BareStack /> : <LaunchFailureScreen />}
        {stage === "ready" && <ArrivalWatcher />}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
