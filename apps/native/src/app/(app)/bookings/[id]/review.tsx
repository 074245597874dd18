import IconStar from "@tabler/icons-react-native/IconStar";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { ReviewForm } from "@/components/reviews/review-form";
import { ReviewList } from "@/components/reviews/review-item";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkRow } from "@/components/ui/link-row";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import type { BookingDetail } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { getBookingQuery } from "@dailies/client/bookings/queries";
import { useClient } from "@dailies/client/context";
import { useCounterpart } from "@dailies/client/pencils/parties";
import {
  describeReviewedWork,
  findReviewNotice,
  listBookingReviews,
} from "@dailies/client/reviews/booking-reviews";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { useToday } from "@dailies/client/time/hooks";

function BookingReview({ booking }: { booking: BookingDetail }) {
  const { id, pencil, reviews } = booking;
  const today = useToday();
  const header = {
    eyebrow: REVIEW_LABELS.review,
    title: useCounterpart(pencil).name,
    subtitle: describeReviewedWork(booking, today),
  };
  const reviewList = <ReviewList reviews={listBookingReviews(booking)} />;
  if (reviews.state === "open") {
    return (
      <ReviewForm key={id} {...header} bookingId={id}>
        {reviewList}
      </ReviewForm>
    );
  }

  const notice = findReviewNotice(booking, today);
  return (
    <Screen {...header}>
      {notice ? (
        <EmptyState icon={IconStar} title="Not open for review" description={notice} />
      ) : null}
      {reviewList}
      <LinkRow href={`/bookings/${id}`} title={BOOKING_LABELS.view} />
    </Screen>
  );
}

export default function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getBookingQuery(useClient(), id));
  return (
    <QueryScreen
      title={REVIEW_LABELS.review}
      query={query}
      skeleton={<FormSkeleton fieldCount={2} />}
    >
      {(booking) => <BookingReview booking={booking} />}
    </QueryScreen>
  );
}
