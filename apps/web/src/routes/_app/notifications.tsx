import { createFileRoute } from "@tanstack/react-router";

import { MarkAllReadButton } from "@/components/notifications/mark-all-read-button";
import { NotificationList } from "@/components/notifications/notification-list";
import { PageHeader } from "@/components/ui/page-header";
import { getNotificationsQuery } from "@dailies/client/notifications/queries";

export const Route = createFileRoute("/_app/notifications")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getNotificationsQuery(client));
  },
  component: NotificationsPage,
});

function NotificationsPage() {
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader title="Notifications" actions={<MarkAllReadButton />} />
      <NotificationList />
    </div>
  );
}
