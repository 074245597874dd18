export const BOOKING_STATUSES = ["awaiting_payment", "paid", "cancelled", "refunded"] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_STATUS_LABELS: Record<BookingStatus, string> = {
  awaiting_payment: "Awaiting payment",
  paid: "Booked",
  cancelled: "Cancelled",
  refunded: "Refunded",
};
