import { IconReceiptRefund } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { StatusTag } from "@/components/ui/status-tag";
import type { StaffBooking } from "@dailies/api/types.gen";
import { BOOKING_STATUS_TONES } from "@dailies/client/bookings/labels";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { BOOKING_FLAG_LABELS, getEmptyBookingsText } from "@dailies/client/refunds/labels";
import { getStaffBookingsQuery, type StaffBookingSearch } from "@dailies/client/refunds/queries";
import { useToday } from "@dailies/client/time/hooks";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";
import { summariseDates } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

function StaffBookingRow({ booking }: { booking: StaffBooking }) {
  const { id, pencil, status, flags, totalPence } = booking;
  const dates = summariseDates(pencil.dates, useToday());
  return (
    <li>
      <Link
        to="/staff/bookings/$id"
        params={{ id }}
        className="hover:bg-raised flex flex-wrap items-center gap-x-4 gap-y-2 px-4 py-3.5"
      >
        <div className="min-w-0 grow basis-64">
          <p className="text-[0.9375rem] font-semibold">{pencil.job.title}</p>
          <p className="text-muted text-[0.8125rem]">
            {pencil.company.name} · {pencil.crew.displayName} · {dates}
          </p>
        </div>
        <div className="flex flex-wrap items-center gap-2">
          {flags.map((flag) => (
            <StatusTag key={flag} tone={flag === "cancellation_requested" ? "primary" : "danger"}>
              {BOOKING_FLAG_LABELS[flag]}
            </StatusTag>
          ))}
          <StatusTag tone={BOOKING_STATUS_TONES[status]}>{BOOKING_STATUS_LABELS[status]}</StatusTag>
          <span className="font-semibold tabular-nums sm:min-w-22 sm:text-right">
            {formatMoney(totalPence)}
          </span>
        </div>
      </Link>
    </li>
  );
}

export function StaffBookingList({ search }: { search: StaffBookingSearch }) {
  const list = usePagedList(getStaffBookingsQuery(useClient(), search));
  return (
    <PagedList
      list={list}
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
