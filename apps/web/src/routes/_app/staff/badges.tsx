import { IconRosetteDiscountCheck } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";

import { BadgeQueue } from "@/components/badges/badge-queue";
import { BadgeReviewSkeleton } from "@/components/badges/badge-review";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { getBadgeQueueQuery } from "@dailies/client/badges/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";

export const Route = createFileRoute("/_app/staff/badges")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getBadgeQueueQuery(client));
  },
  component: BadgeQueuePage,
});

function BadgeQueuePage() {
  const list = usePagedList(getBadgeQueueQuery(useClient()));
  return (
    <>
      <PageHeader title="Badge queue">
        Check that the name and the expiry date match the document.
      </PageHeader>
      <PagedList
        list={list}
        skeleton={<BadgeReviewSkeleton />}
        empty={
          <EmptyState
            icon={IconRosetteDiscountCheck}
            title="Nothing to check"
            description="Documents appear here as crew upload them, oldest first."
          />
        }
      >
        {(badges) => <BadgeQueue badges={badges} />}
      </PagedList>
    </>
  );
}
