import { IconStar } from "@tabler/icons-react";

import { DetailSection } from "@/components/ui/detail-layout";
import { Notice } from "@/components/ui/notice";
import type { BookingDetail } from "@dailies/api/types.gen";
import {
  findReviewNotice,
  hasReviewSection,
  listBookingReviews,
} from "@dailies/client/reviews/booking-reviews";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { useToday } from "@dailies/client/time/hooks";

import { ReviewList } from "./review-item";
import { WriteReviewLink } from "./write-review-link";

export function BookingReviews({ booking }: { booking: BookingDetail }) {
  const notice = findReviewNotice(booking, useToday());
  if (!hasReviewSection(booking)) return null;
  return (
    <DetailSection title={REVIEW_LABELS.reviews}>
      {notice && <Notice icon={IconStar}>{notice}</Notice>}
      <ReviewList reviews={listBookingReviews(booking)} />
      {booking.reviews.state === "open" && (
        <WriteReviewLink bookingId={booking.id} variant="primary" />
      )}
    </DetailSection>
  );
}
