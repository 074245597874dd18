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
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { usePriceTable } from "@dailies/client/payments/price-lines";
import { useCounterpart } from "@dailies/client/pencils/parties";
import {
  formatPencilTitle,
  listCurrentPencils,
  useThreadJob,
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
      <Section title={BOOKING_LABELS.booking}>
        <BookingSummary booking={booking} />
        <CancellationCard booking={booking} />
        {booking.contact && <ContactDetails contact={booking.contact} />}
        <LinkRow href={`/bookings/${booking.id}`} title={BOOKING_LABELS.view} />
      </Section>
      <InvoicesSection invoices={booking.invoices} />
      <BookingReviews booking={booking} />
    </>
  );
}

function JobSection({ thread }: { thread: ThreadDetail }) {
  const { job, crew } = thread;
  const { caption, canViewProfile, canOfferPencil } = useThreadJob(thread);
  return (
    <Section title={JOB_LABELS.job}>
      <LinkRow href={`/jobs/${job.id}`} title={job.title} subtitle={caption} />
      {canViewProfile && (
        <LinkRow
          href={`/crew/${crew.userId}?jobId=${job.id}`}
          title={CREW_LABELS.viewCrewProfile}
        />
      )}
      {canOfferPencil && <OfferButton crew={crew} jobId={job.id} />}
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
