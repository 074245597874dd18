import type { Booking } from "@dailies/api/types.gen";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";
import { haveDatesPassed, type IsoDate } from "@dailies/rules/dates";

import { BOOKING_STATUS_TONES } from "./labels";

export function getBookingTag({ status, pencil }: Booking, today: IsoDate) {
  if (status === "paid" && haveDatesPassed(pencil.dates, today)) {
    return { tone: "neutral", label: "Wrapped" } as const;
  }
  return { tone: BOOKING_STATUS_TONES[status], label: BOOKING_STATUS_LABELS[status] };
}
