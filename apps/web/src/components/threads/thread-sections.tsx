import { Link } from "@tanstack/react-router";

import { BookingSummary } from "@/components/bookings/booking-summary";
import { ContactDetails } from "@/components/bookings/contact-details";
import { CancellationCard } from "@/components/cancellations/cancellation-card";
import { HistorySection } from "@/components/history/history-section";
import { InvoicesSection } from "@/components/invoices/invoice-rows";
import { OfferDialog } from "@/components/pencils/offer-dialog";
import { PencilSummary } from "@/components/pencils/pencil-summary";
import { SafetyActions } from "@/components/reports/safety-actions";
import { BookingReviews } from "@/components/reviews/booking-reviews";
import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import type { BookingDetail, ThreadDetail } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useCounterpart } from "@dailies/client/pencils/parties";
import {
  formatPencilTitle,
  listCurrentPencils,
  useThreadJob,
} from "@dailies/client/threads/sections";
import { useToday } from "@dailies/client/time/hooks";

export const SECTIONS_ID = "details";

function BookingSections({ booking }: { booking: BookingDetail }) {
  return (
    <>
      <DetailSection title={BOOKING_LABELS.booking}>
        <BookingSummary booking={booking} />
        <CancellationCard booking={booking} />
        {booking.contact && <ContactDetails contact={booking.contact} />}
        <ButtonLink to="/bookings/$id" params={{ id: booking.id }}>
          {BOOKING_LABELS.view}
        </ButtonLink>
      </DetailSection>
      <InvoicesSection invoices={booking.invoices} />
      <BookingReviews booking={booking} />
    </>
  );
}

function JobSection({ thread }: { thread: ThreadDetail }) {
  const { job, crew } = thread;
  const { caption, canViewProfile, canOfferPencil } = useThreadJob(thread);
  return (
    <DetailSection title={JOB_LABELS.job}>
      <Card>
        <Link to="/jobs/$id" params={{ id: job.id }} className="link text-[0.9375rem]">
          {job.title}
        </Link>
        <p className="text-muted mt-1 text-[0.8125rem]">{caption}</p>
        {canViewProfile && (
          <div className="mt-3.5 flex gap-2 *:grow">
            <ButtonLink
              to="/crew/$userId"
              params={{ userId: crew.userId }}
              search={{ jobId: job.id }}
            >
              {CREW_LABELS.viewCrewProfile}
            </ButtonLink>
            {canOfferPencil && <OfferDialog crew={crew} jobId={job.id} variant="primary" />}
          </div>
        )}
      </Card>
    </DetailSection>
  );
}

export function ThreadSections({ thread }: { thread: ThreadDetail }) {
  const counterpart = useCounterpart(thread);
  const today = useToday();
  return (
    <div id={SECTIONS_ID} className="flex flex-col gap-7">
      {listCurrentPencils(thread).map((pencil) => (
        <DetailSection key={pencil.id} title={formatPencilTitle(pencil, today)}>
          <PencilSummary pencil={pencil} />
        </DetailSection>
      ))}
      {thread.bookings.map((booking) => (
        <BookingSections key={booking.id} booking={booking} />
      ))}
      <JobSection thread={thread} />
      {thread.history.length > 0 && <HistorySection events={thread.history} />}
      <SafetyActions counterpart={counterpart} />
    </div>
  );
}
