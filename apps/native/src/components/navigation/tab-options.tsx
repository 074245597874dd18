import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twJoin } from "tailwind-merge";

import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useThemeColor } from "@/hooks/use-theme-color";
import { getUnreadLabel } from "@dailies/client/notifications/labels";

const TAB_BAR_HEIGHT = 60;

export function defineTab(
  title: string,
  icon: IconComponent,
  unreadCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `${title} ${getUnreadLabel(unreadCount)}` : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? "primary" : "muted"} size={24} />
    ),
    // `tabBarBadge` would precede the title, and the text must match the accessible name's order.
    tabBarLabel: ({ focused }) => (
      <>
        <Text
          variant="caption"
          className={twJoin("text-xs", focused && "text-primary")}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {title}
        </Text>
        <CountBadge aria-hidden count={unreadCount} className="absolute top-0.5 left-1/2 ml-1.5" />
      </>
    ),
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarInactiveTintColor: useThemeColor("muted"),
    tabBarLabelPosition: "below-icon",
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
  };
}
