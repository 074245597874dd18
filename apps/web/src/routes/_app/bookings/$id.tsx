import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { BookingSummary } from "@/components/bookings/booking-summary";
import { UpcomingCallSheets } from "@/components/call-sheets/upcoming-call-sheets";
import { CancellationCard } from "@/components/cancellations/cancellation-card";
import { CancellationPrompt } from "@/components/cancellations/cancellation-prompt";
import { HistorySection } from "@/components/history/history-section";
import { InvoicesSection } from "@/components/invoices/invoice-rows";
import { CounterpartSection } from "@/components/pencils/counterpart-section";
import { PencilHeader } from "@/components/pencils/pencil-header";
import { TermsSection } from "@/components/pencils/terms-section";
import { BookingReviews } from "@/components/reviews/booking-reviews";
import { DetailLayout } from "@/components/ui/detail-layout";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { loadRole } from "@/lib/session-hint";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { getBookingQuery } from "@dailies/client/bookings/queries";
import { useBookingSections } from "@dailies/client/bookings/sections";
import { getCrewCallSheetsQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";

export const Route = createFileRoute("/_app/bookings/$id")({
  loader: async ({ context: { client }, params }) => {
    if ((await loadRole(client)) === "crew") {
      void client.queryClient.prefetchQuery(getCrewCallSheetsQuery(client));
    }
    await client.queryClient.ensureQueryData(getBookingQuery(client, params.id));
  },
  pendingComponent: DetailSkeleton,
  component: BookingPage,
});

function BookingPage() {
  const { id } = Route.useParams();
  const { data: booking } = useSuspenseQuery(getBookingQuery(useClient(), id));
  const { hasCallSheet, showsCancellationFirst, showsReviewsFirst } = useBookingSections(booking);
  return (
    <>
      <PencilHeader pencil={booking.pencil} eyebrow={BOOKING_LABELS.booking} />
      <DetailLayout
        summary={
          <>
            {showsCancellationFirst && <CancellationCard booking={booking} />}
            <BookingSummary booking={booking} />
            {!showsCancellationFirst && <CancellationCard booking={booking} />}
            {showsReviewsFirst && <BookingReviews booking={booking} />}
          </>
        }
      >
        <CounterpartSection pencil={booking.pencil} contact={booking.contact} />
        <UpcomingCallSheets bookingId={booking.id} />
        <TermsSection pencil={booking.pencil} hasCallSheet={hasCallSheet} />
        <InvoicesSection invoices={booking.invoices} />
        {!showsReviewsFirst && <BookingReviews booking={booking} />}
        <CancellationPrompt booking={booking} />
        <HistorySection events={booking.history} />
      </DetailLayout>
    </>
  );
}
