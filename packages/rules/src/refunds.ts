import { MINUTE_MS } from "./dates";

/** Staff are shown a capture, void or refund that the provider has not settled within this time. */
export const UNRESOLVED_PAYMENT_TIMEOUT_MS = 10 * MINUTE_MS;

/** The reasons for which a booking is listed for staff. */
export const BOOKING_FLAGS = [
  "cancellation_requested",
  "payment_unresolved",
  "refund_refused",
  "party_suspended",
] as const;
export type BookingFlag = (typeof BOOKING_FLAGS)[number];

export const STAFF_BOOKING_FILTERS = ["cancellations", "attention", "suspended", "all"] as const;
export type StaffBookingFilter = (typeof STAFF_BOOKING_FILTERS)[number];
