import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { PagedList } from "@/components/ui/paged-list";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { NO_REVIEWS_TEXT, REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { getCrewReviewsQuery } from "@dailies/client/reviews/queries";

import { ReviewList } from "./review-item";

export function CrewReviews({ userId }: { userId: string }) {
  const list = usePagedList(getCrewReviewsQuery(useClient(), userId));
  return (
    <div className="mt-2.5">
      <DetailSection title={REVIEW_LABELS.reviews}>
        <PagedList list={list} empty={<Card className="text-muted">{NO_REVIEWS_TEXT}</Card>}>
          {(reviews) => <ReviewList reviews={reviews} />}
        </PagedList>
      </DetailSection>
    </div>
  );
}
