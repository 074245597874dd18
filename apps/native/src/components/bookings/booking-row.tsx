import { View } from "react-native";

import { LinkRow } from "@/components/ui/link-row";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { Booking } from "@dailies/api/types.gen";
import { BOOKING_STATUS_TONES } from "@dailies/client/bookings/labels";
import { useBookingRow } from "@dailies/client/bookings/list";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";

export function BookingRow({ booking }: { booking: Booking }) {
  const { counterpart, dates, amount } = useBookingRow(booking);
  return (
    <LinkRow
      href={`/bookings/${booking.id}`}
      title={counterpart.name}
      subtitle={booking.pencil.job.title}
      trailing={
        <View className="items-end gap-1.5">
          <Text variant="strong" className="tabular-nums">
            {amount}
          </Text>
          <View>
            <StatusTag
              tone={BOOKING_STATUS_TONES[booking.status]}
              label={BOOKING_STATUS_LABELS[booking.status]}
            />
          </View>
        </View>
      }
    >
      <Text variant="caption">{dates}</Text>
    </LinkRow>
  );
}
