import { DarkTheme, ThemeProvider } from "expo-router/react-navigation";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemeColor } from "@/hooks/use-theme-color";

/** Provides gestures, keyboard events and the theme, and keeps content below the status bar. */
export function AppFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const colors = {
    background: useThemeColor("background"),
    border: useThemeColor("line"),
    card: useThemeColor("card"),
    notification: useThemeColor("primary"),
    primary: useThemeColor("primary"),
    text: useThemeColor("foreground"),
  };

  useEffect(() => SplashScreen.hide(), []);

  return (
    <KeyboardProvider>
      <GestureHandlerRootView
        style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}
      >
        <StatusBar style="light" />
        <View className="max-w-column w-full flex-1 self-center">
          <ThemeProvider value={{ ...DarkTheme, colors }}>{children}</ThemeProvider>
        </View>
      </GestureHandlerRootView>
    </KeyboardProvider>
  );
}
