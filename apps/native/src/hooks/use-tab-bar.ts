import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function useHasTabBar(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom safe-area inset, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useHasTabBar() ? 0 : insets.bottom;
}
