import IconCalendarCheck from "@tabler/icons-react-native/IconCalendarCheck";
import { router } from "expo-router";
import { useState } from "react";

import { BookingRow } from "@/components/bookings/booking-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { BOOKING_PERIODS, useEmptyBookingsText } from "@dailies/client/bookings/list";
import { type BookingPeriod, getBookingsQuery } from "@dailies/client/bookings/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function BookingsScreen() {
  const [period, setPeriod] = useState<BookingPeriod>("upcoming");
  const list = usePagedList(getBookingsQuery(useClient(), period));
  const { actionLabel, ...emptyText } = useEmptyBookingsText(period);
  const action = actionLabel ? (
    <Button label={actionLabel} role="link" size="small" onPress={() => router.navigate("/home")} />
  ) : null;
  return (
    <ListScreen
      title={SCREEN_TITLES.bookings}
      list={list}
      getKey={(booking) => booking.id}
      renderItem={(booking) => <BookingRow booking={booking} />}
      empty={<EmptyState icon={IconCalendarCheck} action={action} {...emptyText} />}
    >
      <Segmented
        label={BOOKING_LABELS.period}
        options={BOOKING_PERIODS}
        value={period}
        onChange={setPeriod}
      />
    </ListScreen>
  );
}
