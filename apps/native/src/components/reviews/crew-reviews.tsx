import { Button } from "@/components/ui/button";
import { LoadingState } from "@/components/ui/query-boundary";
import { RetryRow } from "@/components/ui/retry-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Review } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import type { PagedList } from "@dailies/client/paging";
import { NO_REVIEWS_TEXT, REVIEW_LABELS } from "@dailies/client/reviews/labels";

import { ReviewList } from "./review-item";

function ListStatus({ list }: { list: PagedList<Review> }) {
  if (list.isPending) return <LoadingState />;
  if (list.error) return <RetryRow error={list.error} onRetry={list.retry} />;
  if (list.items.length === 0) return <Text variant="muted">{NO_REVIEWS_TEXT}</Text>;
  if (!list.hasMore) return null;
  return (
    <Button
      label={COMMON_LABELS.showMore}
      variant="secondary"
      size="small"
      isPending={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}

export function CrewReviews({ list }: { list: PagedList<Review> }) {
  return (
    <Section title={REVIEW_LABELS.reviews}>
      <ReviewList reviews={list.items} />
      <ListStatus list={list} />
    </Section>
  );
}
