import { IconBell } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { NO_NOTIFICATIONS, NOTIFICATION_LABELS } from "@dailies/client/notifications/labels";
import { getNotificationsQuery } from "@dailies/client/notifications/queries";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { NotificationRow } from "./notification-row";

export function NotificationList({
  className,
  onOpen,
}: {
  className?: string;
  onOpen?: () => void;
}) {
  const list = usePagedList(getNotificationsQuery(useClient()));
  return (
    <PagedList
      list={list}
      skeleton={<ListSkeleton hasAvatar={false} />}
      empty={
        <EmptyState
          icon={IconBell}
          className={className}
          action={
            <ButtonLink to="/settings" onClick={onOpen}>
              {NOTIFICATION_LABELS.chooseAlerts}
            </ButtonLink>
          }
          {...NO_NOTIFICATIONS}
        />
      }
    >
      {(notifications) => (
        <CardList aria-label={SCREEN_TITLES.notifications} className={className}>
          {notifications.map((notification) => (
            <NotificationRow key={notification.id} notification={notification} onOpen={onOpen} />
          ))}
        </CardList>
      )}
    </PagedList>
  );
}
