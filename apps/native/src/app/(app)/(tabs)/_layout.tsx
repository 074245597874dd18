import IconBuilding from "@tabler/icons-react-native/IconBuilding";
import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import IconClipboardCheck from "@tabler/icons-react-native/IconClipboardCheck";
import IconHome from "@tabler/icons-react-native/IconHome";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconUser from "@tabler/icons-react-native/IconUser";
import { Tabs } from "expo-router/js-tabs";

import { defineTab, useTabBarOptions } from "@/components/navigation/tab-options";
import { useDevice } from "@/device/device";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { useUnreadMessageCount } from "@dailies/client/threads/queries";

export default function TabsLayout() {
  const { haptics } = useDevice();
  const tabBarOptions = useTabBarOptions();
  const { role, isSuspended } = useAccount();
  const isCrew = role === "crew";
  const unreadCount = useUnreadMessageCount();

  return (
    <Tabs
      screenOptions={tabBarOptions}
      screenListeners={{ tabPress: () => haptics.play("selection") }}
    >
      <Tabs.Screen
        name="home"
        options={
          isCrew || isSuspended
            ? defineTab(SCREEN_TITLES.home, IconHome)
            : defineTab(SCREEN_TITLES.jobs, IconMovie)
        }
      />
      <Tabs.Protected guard={isCrew && !isSuspended}>
        <Tabs.Screen name="calendar" options={defineTab(SCREEN_TITLES.calendar, IconCalendar)} />
      </Tabs.Protected>
      <Tabs.Protected guard={!isCrew && !isSuspended}>
        <Tabs.Screen name="crew" options={defineTab(SCREEN_TITLES.findCrew, IconSearch)} />
      </Tabs.Protected>
      <Tabs.Screen
        name="bookings"
        options={defineTab(SCREEN_TITLES.bookings, IconClipboardCheck)}
      />
      <Tabs.Protected guard={!isSuspended}>
        <Tabs.Screen
          name="inbox"
          options={defineTab(SCREEN_TITLES.inbox, IconMessages, unreadCount)}
        />
        <Tabs.Screen
          name="account"
          options={
            isCrew
              ? defineTab(SCREEN_TITLES.profile, IconUser)
              : defineTab(SCREEN_TITLES.company, IconBuilding)
          }
        />
      </Tabs.Protected>
    </Tabs>
  );
}
