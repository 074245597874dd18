import { createFileRoute } from "@tanstack/react-router";

import { MarkAllReadButton } from "@/components/notifications/mark-all-read-button";
import { NotificationList } from "@/components/notifications/notification-list";
import { PageHeader } from "@/components/ui/page-header";
import { getNotificationsQuery } from "@dailies/client/notifications/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/notifications")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getNotificationsQuery(client));
  },
  component: NotificationsPage,
});

function NotificationsPage() {
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader title={SCREEN_TITLES.notifications} actions={<MarkAllReadButton />} />
      <NotificationList />
    </div>
  );
}
