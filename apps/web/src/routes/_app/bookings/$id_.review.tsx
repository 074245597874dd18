import { IconStar } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ReviewForm } from "@/components/reviews/review-form";
import { ReviewList } from "@/components/reviews/review-item";
import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { FormSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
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

export const Route = createFileRoute("/_app/bookings/$id_/review")({
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getBookingQuery(client, params.id)),
  pendingComponent: () => (
    <div className="mx-auto max-w-xl">
      <PageHeaderSkeleton />
      <FormSkeleton fieldCount={2} />
    </div>
  ),
  component: ReviewPage,
});

function ReviewPage() {
  const { id } = Route.useParams();
  const { data: booking } = useSuspenseQuery(getBookingQuery(useClient(), id));
  const counterpart = useCounterpart(booking.pencil);
  const today = useToday();
  const notice = findReviewNotice(booking, today);
  return (
    <div className="mx-auto max-w-xl">
      <PageHeader
        eyebrow={REVIEW_LABELS.review}
        title={counterpart.name}
        actions={
          <ButtonLink to="/bookings/$id" params={{ id }}>
            {BOOKING_LABELS.view}
          </ButtonLink>
        }
      >
        {describeReviewedWork(booking, today)}
      </PageHeader>
      <div className="flex flex-col gap-3.5">
        {notice && <Notice icon={IconStar}>{notice}</Notice>}
        {booking.reviews.state === "open" && <ReviewForm bookingId={id} />}
        <ReviewList reviews={listBookingReviews(booking)} />
      </div>
    </div>
  );
}
