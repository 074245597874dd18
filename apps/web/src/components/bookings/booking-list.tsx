import { IconCalendarCheck } from "@tabler/icons-react";

import { AmountRow } from "@/components/payments/amount-row";
import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import type { ListedBooking } from "@dailies/api/types.gen";
import { useBookingRow, useEmptyBookingsText } from "@dailies/client/bookings/list";
import { type BookingPeriod, getBookingsQuery } from "@dailies/client/bookings/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";

function BookingRow({ booking }: { booking: ListedBooking }) {
  const { counterpart, dates, amount, tag } = useBookingRow(booking);
  return (
    <AmountRow
      link={{ to: "/bookings/$id", params: { id: booking.id } }}
      leading={<Avatar {...counterpart} className="max-sm:hidden" />}
      title={counterpart.name}
      amount={amount}
      subtitle={booking.pencil.job.title}
      facts={[dates]}
    >
      <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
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
      skeleton={<ListSkeleton avatarClassName="max-sm:hidden" />}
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
