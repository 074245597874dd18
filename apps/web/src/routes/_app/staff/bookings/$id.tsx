import { IconBuilding, IconUser } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { CancellationCard } from "@/components/cancellations/cancellation-card";
import { HistorySection } from "@/components/history/history-section";
import { InvoicesSection } from "@/components/invoices/invoice-rows";
import { TermsSection } from "@/components/pencils/terms-section";
import { BookingWarnings } from "@/components/refunds/booking-warnings";
import { PaymentsSection } from "@/components/refunds/payments-section";
import { RefundPanel } from "@/components/refunds/refund-panel";
import { BackLink } from "@/components/ui/back-link";
import { DetailLayout } from "@/components/ui/detail-layout";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { Fact, PageHeader } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { getStaffBookingQuery } from "@dailies/client/refunds/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/staff/bookings/$id")({
  loader: ({ context: { client }, params }) => {
    void client.queryClient.prefetchQuery(getStaffBookingQuery(client, params.id));
  },
  pendingComponent: DetailSkeleton,
  component: StaffBookingPage,
});

function StaffBookingPage() {
  const { id } = Route.useParams();
  const { data: booking } = useSuspenseQuery(getStaffBookingQuery(useClient(), id));
  const { job, company, crew } = booking.pencil;
  const summary = (
    <>
      <CancellationCard booking={booking} />
      <RefundPanel booking={booking} />
    </>
  );
  return (
    <>
      <PageHeader
        eyebrow={<BackLink to="/staff/bookings">{SCREEN_TITLES.bookings}</BackLink>}
        title={job.title}
      >
        <Fact icon={IconBuilding}>{company.name}</Fact>
        <Fact icon={IconUser}>{crew.displayName}</Fact>
      </PageHeader>
      <BookingWarnings booking={booking} />
      <DetailLayout summary={summary}>
        <TermsSection pencil={booking.pencil} />
        <PaymentsSection payments={booking.payments} />
        <InvoicesSection invoices={booking.invoices} />
        <HistorySection events={booking.history} />
      </DetailLayout>
    </>
  );
}
