import { IconSearch } from "@tabler/icons-react";
import { useQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { StaffBookingList } from "@/components/refunds/staff-booking-list";
import { Button } from "@/components/ui/button";
import { Input } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { Tabs } from "@/components/ui/tabs";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useClient } from "@dailies/client/context";
import { STAFF_BOOKING_TABS } from "@dailies/client/refunds/labels";
import { getStaffBookingsQuery, type StaffBookingSearch } from "@dailies/client/refunds/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { getStaffQueueCountsQuery } from "@dailies/client/staff-queues/queries";
import { parseTextParam } from "@dailies/client/url-params";
import { LIMITS } from "@dailies/rules/limits";
import { STAFF_BOOKING_FILTERS, type StaffBookingFilter } from "@dailies/rules/refunds";

export const Route = createFileRoute("/_app/staff/bookings/")({
  validateSearch: (search): Partial<StaffBookingSearch> => ({
    filter: STAFF_BOOKING_FILTERS.find((filter) => filter === search.filter),
    query: parseTextParam(search.query),
  }),
  loaderDeps: ({ search: { filter = "cancellations", query } }) => ({ filter, query }),
  loader: ({ context: { client }, deps }) => {
    void client.queryClient.prefetchInfiniteQuery(getStaffBookingsQuery(client, deps));
  },
  component: StaffBookingsPage,
});

function StaffBookingsPage() {
  const search = Route.useLoaderDeps();
  const navigate = Route.useNavigate();
  const { data: counts } = useQuery(getStaffQueueCountsQuery(useClient()));
  const countsByFilter: Partial<Record<StaffBookingFilter, number>> = counts ?? {};

  function searchAllBookings(formData: FormData) {
    return navigate({ search: { filter: "all", query: parseTextParam(formData.get("query")) } });
  }

  return (
    <>
      <PageHeader title={SCREEN_TITLES.bookings}>
        Decide cancellations, give refunds and follow up payments.
      </PageHeader>
      <search>
        <form action={searchAllBookings} className="mb-3.5 grid grid-cols-[1fr_auto] gap-2">
          <Input
            key={search.query}
            name="query"
            aria-label="Search bookings"
            placeholder="Name, job or reference"
            defaultValue={search.query}
            maxLength={LIMITS.nameLength}
            adornment={<IconSearch />}
          />
          <Button type="submit">{COMMON_LABELS.search}</Button>
        </form>
      </search>
      <Tabs
        aria-label="Booking lists"
        tabs={STAFF_BOOKING_TABS.map((tab) => ({ ...tab, count: countsByFilter[tab.value] }))}
        value={search.filter}
        onValueChange={(filter) => navigate({ search: { filter }, replace: true })}
      >
        <StaffBookingList search={search} />
      </Tabs>
    </>
  );
}
