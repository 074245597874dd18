import { IconReceiptRefund } from "@tabler/icons-react";

import { AmountRow } from "@/components/payments/amount-row";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import type { StaffBooking } from "@dailies/api/types.gen";
import { getBookingTag } from "@dailies/client/bookings/tag";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { BOOKING_FLAG_LABELS, getEmptyBookingsText } from "@dailies/client/refunds/labels";
import { getStaffBookingsQuery, type StaffBookingSearch } from "@dailies/client/refunds/queries";
import { useToday } from "@dailies/client/time/hooks";
import { summariseDates } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

function StaffBookingRow({ booking }: { booking: StaffBooking }) {
  const { id, pencil, flags, totalPence } = booking;
  const today = useToday();
  const dates = summariseDates(pencil.dates, today);
  const tag = getBookingTag(booking, today);
  return (
    <AmountRow
      link={{ to: "/staff/bookings/$id", params: { id } }}
      title={pencil.job.title}
      amount={formatMoney(totalPence)}
      subtitle={`${pencil.company.name} · ${pencil.crew.displayName}`}
      facts={[dates]}
    >
      {flags.map((flag) => (
        <StatusTag key={flag} tone={flag === "cancellation_requested" ? "primary" : "danger"}>
          {BOOKING_FLAG_LABELS[flag]}
        </StatusTag>
      ))}
      <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
    </AmountRow>
  );
}

export function StaffBookingList({ search }: { search: StaffBookingSearch }) {
  const list = usePagedList(getStaffBookingsQuery(useClient(), search));
  return (
    <PagedList
      list={list}
      skeleton={<ListSkeleton hasAvatar={false} />}
      empty={<EmptyState icon={IconReceiptRefund} {...getEmptyBookingsText(search)} />}
    >
      {(bookings) => (
        <CardList>
          {bookings.map((booking) => (
            <StaffBookingRow key={booking.id} booking={booking} />
          ))}
        </CardList>
      )}
    </PagedList>
  );
}
