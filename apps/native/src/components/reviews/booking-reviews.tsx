import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import type { BookingDetail } from "@dailies/api/types.gen";
import {
  findReviewNotice,
  hasReviewSection,
  listBookingReviews,
} from "@dailies/client/reviews/booking-reviews";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { useToday } from "@dailies/client/time/hooks";

import { ReviewList } from "./review-item";

export function BookingReviews({ booking }: { booking: BookingDetail }) {
  const notice = findReviewNotice(booking, useToday());
  if (!hasReviewSection(booking)) return null;
  return (
    <Section title={REVIEW_LABELS.reviews}>
      {notice ? <Note icon={IconStar}>{notice}</Note> : null}
      <ReviewList reviews={listBookingReviews(booking)} />
      {booking.reviews.state === "open" && (
        <Button
          label={REVIEW_LABELS.write}
          role="link"
          icon={IconStar}
          onPress={() => router.navigate(`/bookings/${booking.id}/review`)}
        />
      )}
    </Section>
  );
}
