import { IconCalendarCheck } from "@tabler/icons-react";

import { AmountRow } from "@/components/payments/amount-row";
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
    <AmountRow
      link={{ to: "/bookings/$id", params: { id: booking.id } }}
      leading={<Avatar {...counterpart} className="max-sm:hidden" />}
      title={counterpart.name}
      amount={amount}
      subtitle={booking.pencil.job.title}
      facts={[dates]}
    >
      <StatusTag tone={BOOKING_STATUS_TONES[booking.status]}>
        {BOOKING_STATUS_LABELS[booking.status]}
      </StatusTag>
    </AmountRow>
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
