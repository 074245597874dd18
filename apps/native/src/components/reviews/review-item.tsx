import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { View } from "react-native";

import { ReportLink } from "@/components/reports/report-link";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ExpandableText } from "@/components/ui/expandable-text";
import { Note } from "@/components/ui/note";
import { Text } from "@/components/ui/text";
import type { Review } from "@dailies/api/types.gen";
import { useCanReportReview } from "@dailies/client/reports/safety-actions";
import {
  describeReview,
  getReviewParty,
  HIDDEN_REVIEW_TEXT,
  type ShownParty,
} from "@dailies/client/reviews/labels";

import { Stars } from "./stars";

interface ReviewItemProps {
  review: Review;
  shownParty?: ShownParty;
}

export function ReviewItem({ review, shownParty = "author" }: ReviewItemProps) {
  const canReport = useCanReportReview(review);
  const party = getReviewParty(review, shownParty);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar {...party} />
        <View className="flex-1 items-start gap-1">
          <Text variant="strong" numberOfLines={2}>
            {party.name}
          </Text>
          <Stars stars={review.stars} />
        </View>
        {canReport && <ReportLink subjectType="review" subjectId={review.id} />}
      </View>
      {review.text ? <ExpandableText key={review.id} text={review.text} /> : null}
      <Text variant="caption">{describeReview(review)}</Text>
      {review.isHidden && <Note icon={IconEyeOff}>{HIDDEN_REVIEW_TEXT}</Note>}
    </Card>
  );
}

export function ReviewList({ reviews }: { reviews: Review[] }) {
  return reviews.map((review) => <ReviewItem key={review.id} review={review} />);
}
