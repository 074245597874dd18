import IconBell from "@tabler/icons-react-native/IconBell";

import { openPath } from "@/components/navigation/open-path";
import { NotificationRow } from "@/components/notifications/notification-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { Notification } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { NO_NOTIFICATIONS } from "@dailies/client/notifications/labels";
import { useMarkNotificationsRead } from "@dailies/client/notifications/mutations";
import { getNotificationsQuery, useUnreadCount } from "@dailies/client/notifications/queries";
import { usePagedList } from "@dailies/client/paging";

export default function NotificationsScreen() {
  const list = usePagedList(getNotificationsQuery(useClient()));
  const unreadCount = useUnreadCount();
  const isOnline = useIsOnline();
  const markRead = useMarkNotificationsRead();

  function openNotification({ id, isRead, path }: Notification) {
    if (!isRead && isOnline) markRead.mutate({ ids: [id] });
    openPath(path);
  }

  return (
    <ListScreen
      title="Notifications"
      list={list}
      getKey={(notification) => notification.id}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={<EmptyState icon={IconBell} {...NO_NOTIFICATIONS} />}
      footer={
        unreadCount > 0 && (
          <Button
            label="Mark all as read"
            variant="secondary"
            isPending={markRead.isPending}
            onPress={() => markRead.mutate({})}
          />
        )
      }
    />
  );
}
