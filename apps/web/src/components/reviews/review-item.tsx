import { ReportDialog } from "@/components/reports/report-dialog";
import { Avatar } from "@/components/ui/avatar";
import { CardList } from "@/components/ui/card";
import { ExpandableText } from "@/components/ui/expandable-text";
import { Notice } from "@/components/ui/notice";
import type { Review } from "@dailies/api/types.gen";
import { useCanReportReview } from "@dailies/client/reports/safety-actions";
import {
  describeReview,
  getReviewParty,
  HIDDEN_REVIEW_TEXT,
  REVIEW_LABELS,
  type ShownParty,
} from "@dailies/client/reviews/labels";

import { Stars } from "./stars";

function ReviewItem({ review, shownParty }: { review: Review; shownParty: ShownParty }) {
  const canReport = useCanReportReview(review);
  const party = getReviewParty(review, shownParty);
  return (
    <li className="flex flex-col gap-2.5 p-4.5">
      <div className="flex gap-3">
        <Avatar {...party} />
        <div className="min-w-0 flex-1">
          <div className="flex flex-wrap items-center gap-x-2.5">
            <p className="min-w-0 text-[0.9375rem] font-semibold">{party.name}</p>
            <Stars stars={review.stars} />
          </div>
          <p className="text-muted text-[0.8125rem]">{describeReview(review)}</p>
        </div>
        {canReport && (
          <ReportDialog
            isIconOnly
            subjectType="review"
            subjectId={review.id}
            className="[&_svg]:size-4"
          />
        )}
      </div>
      {review.text && <ExpandableText text={review.text} className="leading-relaxed" />}
      {review.isHidden && <Notice>{HIDDEN_REVIEW_TEXT}</Notice>}
    </li>
  );
}

interface ReviewListProps {
  reviews: Review[];
  shownParty?: ShownParty;
}

export function ReviewList({ reviews, shownParty = "author" }: ReviewListProps) {
  if (reviews.length === 0) return null;
  return (
    <CardList aria-label={REVIEW_LABELS.reviews}>
      {reviews.map((review) => (
        <ReviewItem key={review.id} review={review} shownParty={shownParty} />
      ))}
    </CardList>
  );
}
