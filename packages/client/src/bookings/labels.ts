export const BOOKING_LABELS = {
  booking: "Booking",
  period: "Period",
  view: "View booking",
  viewAll: "View bookings",
};
