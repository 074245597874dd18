import IconStar from "@tabler/icons-react-native/IconStar";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { ReviewItem } from "@/components/reviews/review-item";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Rating } from "@/components/ui/rating";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { EMPTY_REVIEW_TEXTS, REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { getCompanyRatingQuery, getCompanyReviewsQuery } from "@dailies/client/reviews/queries";

export default function CompanyReviewsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useClient();
  const query = useQuery(getCompanyRatingQuery(client, id));
  const list = usePagedList(getCompanyReviewsQuery(client, id));
  return (
    <QueryScreen title={REVIEW_LABELS.reviews} query={query} skeleton={<SkeletonRows hasAvatar />}>
      {(company) => (
        <ListScreen
          eyebrow={REVIEW_LABELS.byCrew}
          title={company.name}
          list={list}
          getKey={(review) => review.id}
          renderItem={(review) => <ReviewItem review={review} />}
          skeleton={<SkeletonRows hasAvatar />}
          empty={<EmptyState icon={IconStar} {...EMPTY_REVIEW_TEXTS.received} />}
        >
          {company.ratingCount > 0 && (
            <Rating average={company.ratingAvg} count={company.ratingCount} />
          )}
        </ListScreen>
      )}
    </QueryScreen>
  );
}
