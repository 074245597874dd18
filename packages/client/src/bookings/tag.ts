import type { Booking } from "@dailies/api/types.gen";
import { BOOKING_STATUS_LABELS, type BookingStatus } from "@dailies/rules/bookings";
import { haveDatesPassed, type IsoDate } from "@dailies/rules/dates";

const BOOKING_STATUS_TONES = {
  awaiting_payment: "primary",
  paid: "booked",
  cancelled: "neutral",
  refunded: "neutral",
} as const satisfies Record<BookingStatus, string>;

export function getBookingTag(
  { status, pencil }: Pick<Booking, "status" | "pencil">,
  today: IsoDate,
) {
  if (status === "paid" && haveDatesPassed(pencil.dates, today)) {
    return { tone: "neutral", label: "Wrapped" } as const;
  }
  return { tone: BOOKING_STATUS_TONES[status], label: BOOKING_STATUS_LABELS[status] };
}
