import IconBell from "@tabler/icons-react-native/IconBell";

import { openPath } from "@/components/navigation/open-path";
import { NotificationRow } from "@/components/notifications/notification-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { Notification } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { NO_NOTIFICATIONS, NOTIFICATION_LABELS } from "@dailies/client/notifications/labels";
import { useMarkNotificationsRead, useMarkOpened } from "@dailies/client/notifications/mutations";
import { getNotificationsQuery, useUnreadCount } from "@dailies/client/notifications/queries";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function NotificationsScreen() {
  const list = usePagedList(getNotificationsQuery(useClient()));
  const unreadCount = useUnreadCount();
  const markOpened = useMarkOpened();
  const markRead = useMarkNotificationsRead();

  function openNotification(notification: Notification) {
    markOpened(notification);
    openPath(notification.path);
  }

  return (
    <ListScreen
      title={SCREEN_TITLES.notifications}
      list={list}
      getKey={(notification) => notification.id}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={
        <EmptyState
          icon={IconBell}
          action={
            <Button
              label={NOTIFICATION_LABELS.chooseAlerts}
              role="link"
              variant="secondary"
              size="small"
              onPress={() => openPath("/settings")}
            />
          }
          {...NO_NOTIFICATIONS}
        />
      }
      footer={
        unreadCount > 0 && (
          <Button
            label={NOTIFICATION_LABELS.markAllRead}
            variant="secondary"
            isPending={markRead.isPending}
            onPress={() => markRead.mutate({})}
          />
        )
      }
    />
  );
}
