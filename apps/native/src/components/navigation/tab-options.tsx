import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useResolveClassNames } from "uniwind";

import { Icon, type IconComponent } from "@/components/ui/icon";
import { useThemeColor } from "@/hooks/use-theme-color";
import { formatUnreadCount } from "@dailies/client/notifications/labels";

const TAB_BAR_HEIGHT = 60;

export function defineTab(
  title: string,
  icon: IconComponent,
  unreadCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined,
    tabBarAccessibilityLabel: unreadCount > 0 ? `${title} ${unreadCount} unread` : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? "primary" : "muted"} size={24} />
    ),
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarInactiveTintColor: useThemeColor("muted"),
    tabBarBadgeStyle: useResolveClassNames("font-strong text-background"),
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: useResolveClassNames("font-sans text-xs"),
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
  };
}
