import { AmountRow } from "@/components/payments/amount-row";
import { StatusTag } from "@/components/ui/status-tag";
import type { ListedBooking } from "@dailies/api/types.gen";
import { useBookingRow } from "@dailies/client/bookings/list";

export function BookingRow({ booking }: { booking: ListedBooking }) {
  const { counterpart, dates, amount, tag } = useBookingRow(booking);
  return (
    <AmountRow
      href={`/bookings/${booking.id}`}
      title={counterpart.name}
      amount={amount}
      subtitle={booking.pencil.job.title}
      date={dates}
    >
      <StatusTag tone={tag.tone} label={tag.label} />
    </AmountRow>
  );
}
