import type { BookingStatus } from "@dailies/rules/bookings";

export const BOOKING_LABELS = {
  booking: "Booking",
  period: "Period",
  view: "View booking",
  viewAll: "View bookings",
};

export const BOOKING_STATUS_TONES = {
  awaiting_payment: "primary",
  paid: "booked",
  cancelled: "neutral",
  refunded: "neutral",
} as const satisfies Record<BookingStatus, string>;
