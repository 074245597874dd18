import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { useFonts } from "expo-font";
import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { View } from "react-native";

import { AppFrame } from "@/components/navigation/app-frame";
import { RootNavigator } from "@/components/navigation/root-navigator";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { RetryRow } from "@/components/ui/retry-row";
import { SessionProvider } from "@/sessions/session-provider";

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: "(app)" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <View className="flex-1 justify-center p-5">
        <RetryRow error={error} onRetry={retry} />
      </View>
    </AppFrame>
  );
}

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({
    DMSans_400Regular,
    DMSans_600SemiBold,
    DMSerifDisplay_400Regular,
    GeistMono_400Regular,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppFrame>
      <SessionProvider>
        <OfflineBanner />
        <RootNavigator />
      </SessionProvider>
    </AppFrame>
  );
}
