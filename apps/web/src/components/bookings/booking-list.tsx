import { IconCalendarCheck } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { StatusTag } from "@/components/ui/status-tag";
import type { Booking } from "@dailies/api/types.gen";
import { BOOKING_STATUS_TONES } from "@dailies/client/bookings/labels";
import { useBookingRow, useEmptyBookingsText } from "@dailies/client/bookings/list";
import { type BookingPeriod, getBookingsQuery } from "@dailies/client/bookings/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";

function BookingRow({ booking }: { booking: Booking }) {
  const { counterpart, dates, amount } = useBookingRow(booking);
  return (
    <li>
      <Link
        to="/bookings/$id"
        params={{ id: booking.id }}
        className="hover:bg-raised flex items-center gap-3 px-4 py-3.5"
      >
        <Avatar {...counterpart} className="max-sm:hidden" />
        <div className="min-w-0 flex-1">
          <p className="text-[0.9375rem] font-semibold">{counterpart.name}</p>
          <p className="text-muted text-[0.8125rem]">
            {booking.pencil.job.title} · {dates}
          </p>
        </div>
        <div className="flex shrink-0 flex-col items-end gap-x-4 gap-y-1 sm:flex-row sm:items-center">
          <span className="font-semibold tabular-nums">{amount}</span>
          <StatusTag tone={BOOKING_STATUS_TONES[booking.status]}>
            {BOOKING_STATUS_LABELS[booking.status]}
          </StatusTag>
        </div>
      </Link>
    </li>
  );
}

export function BookingList({ period }: { period: BookingPeriod }) {
  const list = usePagedList(getBookingsQuery(useClient(), period));
  const { actionLabel, ...emptyText } = useEmptyBookingsText(period);
  const action = actionLabel && (
    <ButtonLink to="/home" variant="primary">
      {actionLabel}
    </ButtonLink>
  );
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={IconCalendarCheck} action={action} {...emptyText} />}
    >
      {(bookings) => (
        <CardList>
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </CardList>
      )}
    </PagedList>
  );
}
