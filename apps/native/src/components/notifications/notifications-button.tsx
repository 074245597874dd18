import IconBell from "@tabler/icons-react-native/IconBell";
import { router } from "expo-router";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatUnreadCount, getBellLabel } from "@dailies/client/notifications/labels";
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
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="bg-primary pointer-events-none absolute top-1 right-0.5 min-w-4 rounded-full px-1"
        >
          <Text
            variant="strong"
            className="text-background text-center text-xs"
            maxFontSizeMultiplier={1.2}
          >
            {formatUnreadCount(unreadCount)}
          </Text>
        </View>
      )}
    </View>
  );
}
