import { IconStar } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ReviewList } from "@/components/reviews/review-item";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { Rating } from "@/components/ui/rating";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { EMPTY_REVIEW_TEXTS, REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { getCompanyRatingQuery, getCompanyReviewsQuery } from "@dailies/client/reviews/queries";

export const Route = createFileRoute("/_app/companies/$id/reviews")({
  loader: ({ context: { client }, params }) => {
    void client.queryClient.prefetchInfiniteQuery(getCompanyReviewsQuery(client, params.id));
    return client.queryClient.ensureQueryData(getCompanyRatingQuery(client, params.id));
  },
  pendingComponent: NarrowPageSkeleton,
  component: CompanyReviewsPage,
});

function CompanyReviewsPage() {
  const { id } = Route.useParams();
  const client = useClient();
  const { data: company } = useSuspenseQuery(getCompanyRatingQuery(client, id));
  const list = usePagedList(getCompanyReviewsQuery(client, id));
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader eyebrow={REVIEW_LABELS.byCrew} title={company.name}>
        {company.ratingCount > 0 && (
          <Rating average={company.ratingAvg} count={company.ratingCount} />
        )}
      </PageHeader>
      <PagedList
        list={list}
        empty={<EmptyState icon={IconStar} {...EMPTY_REVIEW_TEXTS.received} />}
      >
        {(reviews) => <ReviewList reviews={reviews} />}
      </PagedList>
    </div>
  );
}
