import { Stack } from "expo-router";

/** Each screen draws its own header, so the navigator's header is hidden. */
export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
