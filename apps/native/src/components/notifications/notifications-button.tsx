import IconBell from "@tabler/icons-react-native/IconBell";
import { router } from "expo-router";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/count-badge";
import { IconButton } from "@/components/ui/icon-button";
import { getBellLabel } from "@dailies/client/notifications/labels";
import { useUnreadCount } from "@dailies/client/notifications/queries";

export function NotificationsButton() {
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        label={getBellLabel(unreadCount)}
        icon={IconBell}
        onPress={() => router.push("/notifications")}
      />
      <CountBadge
        aria-hidden
        count={unreadCount}
        className="pointer-events-none absolute top-0 left-1/2"
      />
    </View>
  );
}
