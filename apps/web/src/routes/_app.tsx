import { createFileRoute } from "@tanstack/react-router";

import { AppLayout } from "@/components/shell/app-layout";
import { FramedRouteFailure } from "@/components/shell/framed-route-failure";
import { PendingAppLayout } from "@/components/shell/pending-app-layout";
import { getAccountQuery } from "@dailies/client/accounts/queries";
import { getUnreadCountQuery } from "@dailies/client/notifications/queries";
import { getUnreadMessageCountQuery } from "@dailies/client/threads/queries";

export const Route = createFileRoute("/_app")({
  loader: async ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getUnreadCountQuery(client));
    void client.queryClient.prefetchQuery(getUnreadMessageCountQuery(client));
    await client.queryClient.ensureQueryData(getAccountQuery(client));
  },
  pendingComponent: PendingAppLayout,
  errorComponent: FramedRouteFailure,
  component: AppLayout,
});
