import { createFileRoute } from "@tanstack/react-router";

import { BookingList } from "@/components/bookings/booking-list";
import { PageHeader } from "@/components/ui/page-header";
import { Tabs } from "@/components/ui/tabs";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { BOOKING_PERIODS } from "@dailies/client/bookings/list";
import { type BookingPeriod, getBookingsQuery } from "@dailies/client/bookings/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/bookings/")({
  validateSearch: (search): { period?: BookingPeriod } => ({
    period: search.period === "past" ? "past" : undefined,
  }),
  loaderDeps: ({ search: { period = "upcoming" } }) => ({ period }),
  loader: ({ context: { client }, deps }) => {
    void client.queryClient.prefetchInfiniteQuery(getBookingsQuery(client, deps.period));
  },
  component: BookingsPage,
});

function BookingsPage() {
  const { period } = Route.useLoaderDeps();
  const navigate = Route.useNavigate();
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader title={SCREEN_TITLES.bookings} />
      <Tabs
        aria-label={BOOKING_LABELS.period}
        tabs={BOOKING_PERIODS}
        value={period}
        onValueChange={(nextPeriod) => navigate({ search: { period: nextPeriod }, replace: true })}
      >
        <BookingList period={period} />
      </Tabs>
    </div>
  );
}
