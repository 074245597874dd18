import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { Notification } from "@dailies/api/types.gen";
import { useNow } from "@dailies/client/time/hooks";
import { formatInstant } from "@dailies/rules/date-format";

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const now = useNow();
  return (
    <ListRow title={notification.title} subtitle={notification.body} onPress={onPress}>
      <View className="flex-row flex-wrap items-center gap-2 pt-1.5">
        {!notification.isRead && <StatusTag label="New" tone="primary" />}
        <Text variant="eyebrow">{formatInstant(new Date(notification.createdAt), now)}</Text>
      </View>
    </ListRow>
  );
}
