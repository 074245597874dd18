import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { BookingSummary } from "@/components/bookings/booking-summary";
import { UpcomingCallSheets } from "@/components/call-sheets/upcoming-call-sheets";
import { CancellationCard } from "@/components/cancellations/cancellation-card";
import { CancellationPrompt } from "@/components/cancellations/cancellation-prompt";
import { HistorySection } from "@/components/history/history-section";
import { InvoicesSection } from "@/components/invoices/invoice-row";
import { PriceSection } from "@/components/payments/price-section";
import { CounterpartSection } from "@/components/pencils/counterpart-section";
import { TermsSection } from "@/components/pencils/terms-section";
import { BookingReviews } from "@/components/reviews/booking-reviews";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { DetailSkeleton } from "@/components/ui/skeleton";
import type { BookingDetail } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { useBookingPriceTable } from "@dailies/client/bookings/price";
import { getBookingQuery } from "@dailies/client/bookings/queries";
import { useBookingSections } from "@dailies/client/bookings/sections";
import { useClient } from "@dailies/client/context";
import { useToday } from "@dailies/client/time/hooks";
import { summariseDates } from "@dailies/rules/date-format";

function BookingSections({ booking }: { booking: BookingDetail }) {
  const dates = summariseDates(booking.pencil.dates, useToday());
  const priceTable = useBookingPriceTable(booking);
  const { hasCallSheet, showsCancellationFirst, showsReviewsFirst } = useBookingSections(booking);
  return (
    <Screen eyebrow={BOOKING_LABELS.booking} title={booking.pencil.job.title} subtitle={dates}>
      {showsCancellationFirst && <CancellationCard booking={booking} />}
      <BookingSummary booking={booking} />
      {!showsCancellationFirst && <CancellationCard booking={booking} />}
      {showsReviewsFirst && <BookingReviews booking={booking} />}
      <CounterpartSection pencil={booking.pencil} contact={booking.contact} />
      <UpcomingCallSheets bookingId={booking.id} />
      <TermsSection pencil={booking.pencil} hasCallSheet={hasCallSheet} />
      {booking.paidAt !== null && <PriceSection table={priceTable} />}
      <InvoicesSection invoices={booking.invoices} />
      {!showsReviewsFirst && <BookingReviews booking={booking} />}
      <CancellationPrompt booking={booking} />
      <HistorySection events={booking.history} />
    </Screen>
  );
}

export default function BookingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getBookingQuery(useClient(), id));
  return (
    <QueryScreen title={BOOKING_LABELS.booking} query={query} skeleton={<DetailSkeleton />}>
      {(booking) => <BookingSections booking={booking} />}
    </QueryScreen>
  );
}
