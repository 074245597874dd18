import { AmountRow } from "@/components/payments/amount-row";
import { StatusTag } from "@/components/ui/status-tag";
import type { Booking } from "@dailies/api/types.gen";
import { BOOKING_STATUS_TONES } from "@dailies/client/bookings/labels";
import { useBookingRow } from "@dailies/client/bookings/list";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";

export function BookingRow({ booking }: { booking: Booking }) {
  const { counterpart, dates, amount } = useBookingRow(booking);
  return (
    <AmountRow
      href={`/bookings/${booking.id}`}
      title={counterpart.name}
      amount={amount}
      subtitle={booking.pencil.job.title}
      facts={[dates]}
    >
      <StatusTag
        tone={BOOKING_STATUS_TONES[booking.status]}
        label={BOOKING_STATUS_LABELS[booking.status]}
      />
    </AmountRow>
  );
}
