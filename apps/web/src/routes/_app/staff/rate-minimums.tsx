import { IconCurrencyPound } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { AddMinimumDialog } from "@/components/rate-minimums/add-minimum-dialog";
import { ImportDialog } from "@/components/rate-minimums/import-dialog";
import { MinimumList } from "@/components/rate-minimums/minimum-list";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { ListSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { getRateScheduleQuery } from "@dailies/client/rate-minimums/queries";

export const Route = createFileRoute("/_app/staff/rate-minimums")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getRateScheduleQuery(client));
  },
  pendingComponent: () => (
    <>
      <PageHeaderSkeleton />
      <ListSkeleton hasAvatar={false} />
    </>
  ),
  component: RateMinimumsPage,
});

function RateMinimumsPage() {
  const schedule = useSuspenseQuery(getRateScheduleQuery(useClient())).data.items;
  return (
    <>
      <PageHeader
        title="Rate minimums"
        actions={
          <>
            <AddMinimumDialog />
            <ImportDialog schedule={schedule} />
          </>
        }
      >
        New rates are checked against these. Existing pencils and bookings stand.
      </PageHeader>
      {schedule.length === 0 ? (
        <EmptyState
          icon={IconCurrencyPound}
          title="No minimums yet"
          description="Import a rate card, or add a minimum for one role."
        />
      ) : (
        <MinimumList schedule={schedule} />
      )}
    </>
  );
}
