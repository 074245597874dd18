import { BookingSummary } from "@/components/bookings/booking-summary";
import { ContactDetails } from "@/components/bookings/contact-details";
import { CancellationCard } from "@/components/cancellations/cancellation-card";
import { HistorySection } from "@/components/history/history-section";
import { InvoicesSection } from "@/components/invoices/invoice-row";
import { OfferButton } from "@/components/pencils/offer-button";
import { PencilActions } from "@/components/pencils/pencil-actions";
import { PencilSummary } from "@/components/pencils/pencil-summary";
import { SafetyActions } from "@/components/reports/safety-actions";
import { BookingReviews } from "@/components/reviews/booking-reviews";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { PriceLines } from "@/components/ui/price-lines";
import { Section } from "@/components/ui/section";
import type { BookingDetail, Pencil, ThreadDetail } from "@dailies/api/types.gen";
import { usePriceTable } from "@dailies/client/payments/price-lines";
import { useCounterpart, useIsCrew } from "@dailies/client/pencils/parties";
import {
  canOfferFirstPencil,
  formatJobLine,
  formatPencilTitle,
  listCurrentPencils,
} from "@dailies/client/threads/sections";
import { useToday } from "@dailies/client/time/hooks";
import { isPencilOpen } from "@dailies/rules/pencils";

function PencilSection({ pencil }: { pencil: Pencil }) {
  const priceTable = usePriceTable(pencil);
  return (
    <Section title={formatPencilTitle(pencil, useToday())}>
      <PencilSummary pencil={pencil} />
      {isPencilOpen(pencil.status) && (
        <Card>
          <PriceLines {...priceTable} />
        </Card>
      )}
      <PencilActions pencil={pencil} />
    </Section>
  );
}

function BookingSections({ booking }: { booking: BookingDetail }) {
  return (
    <>
      <Section title="Booking">
        <BookingSummary booking={booking} />
        <CancellationCard booking={booking} />
        {booking.contact && <ContactDetails contact={booking.contact} />}
        <LinkRow href={`/bookings/${booking.id}`} title="View booking" />
      </Section>
      <InvoicesSection invoices={booking.invoices} />
      <BookingReviews booking={booking} />
    </>
  );
}

function JobSection({ thread }: { thread: ThreadDetail }) {
  const { job, crew } = thread;
  const showsCrewActions = !useIsCrew() && !crew.isDeleted;
  const today = useToday();
  return (
    <Section title="Job">
      <LinkRow href={`/jobs/${job.id}`} title={job.title} subtitle={formatJobLine(job, today)} />
      {showsCrewActions && (
        <LinkRow href={`/crew/${crew.userId}?jobId=${job.id}`} title="View profile" />
      )}
      {showsCrewActions && canOfferFirstPencil(thread) && (
        <OfferButton crew={crew} jobId={job.id} />
      )}
    </Section>
  );
}

export function ThreadSections({ thread }: { thread: ThreadDetail }) {
  const counterpart = useCounterpart(thread);
  return (
    <>
      {listCurrentPencils(thread).map((pencil) => (
        <PencilSection key={pencil.id} pencil={pencil} />
      ))}
      {thread.bookings.map((booking) => (
        <BookingSections key={booking.id} booking={booking} />
      ))}
      <JobSection thread={thread} />
      {thread.history.length > 0 && <HistorySection events={thread.history} />}
      <SafetyActions counterpart={counterpart} />
    </>
  );
}
