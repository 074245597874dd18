import type { StaffBookingDetail } from "@dailies/api/types.gen";
import type { PaymentStatus } from "@dailies/rules/payments";
import type { BookingFlag, StaffBookingFilter } from "@dailies/rules/refunds";

import type { StaffBookingSearch } from "./queries";

export const STAFF_BOOKING_TABS: readonly { value: StaffBookingFilter; label: string }[] = [
  { value: "cancellations", label: "Cancellation requests" },
  { value: "attention", label: "Needs attention" },
  { value: "suspended", label: "Suspended accounts" },
  { value: "all", label: "All bookings" },
];

export const BOOKING_FLAG_LABELS: Record<BookingFlag, string> = {
  cancellation_requested: "Asked to cancel",
  payment_unresolved: "Payment unresolved",
  refund_refused: "Refund refused",
  party_suspended: "Account suspended",
};

export const PAYMENT_STATUS_LABELS: Record<PaymentStatus, string> = {
  open: "Waiting for a card",
  capturing: "Being taken",
  captured: "Taken",
  voiding: "Being cancelled",
  voided: "Cancelled with no charge",
  refunding: "Being refunded",
  refunded: "Refunded",
};

const EMPTY_TEXT: Record<StaffBookingFilter, { title: string; description: string }> = {
  cancellations: {
    title: "No requests to cancel",
    description: "When either side asks to cancel a paid booking, it waits here for your decision.",
  },
  attention: {
    title: "Nothing needs attention",
    description:
      "Payments unresolved after ten minutes, refused refunds and upcoming bookings of suspended accounts appear here.",
  },
  suspended: {
    title: "No bookings of suspended accounts",
    description: "A suspended account’s paid bookings stand, and are listed here.",
  },
  all: {
    title: "No bookings yet",
    description: "A booking appears once a production opens Confirm and pay.",
  },
};

export function getEmptyBookingsText({ filter, query }: StaffBookingSearch) {
  if (!query) return EMPTY_TEXT[filter];
  return {
    title: "No bookings match",
    description:
      "Try part of a name, job or PO number, or a whole e-mail address, invoice number or payment reference.",
  };
}

/** Returns what staff should know about each flag. A request to cancel has its own summary. */
export function listBookingWarnings({ flags, payments }: StaffBookingDetail) {
  const refusal = payments.find((payment) => payment.refundRefusal !== null)?.refundRefusal;
  const warnings: { flag: BookingFlag; text: string }[] = [
    {
      flag: "refund_refused",
      text: `The payment provider refused the refund, so the booking is still paid. It said: “${refusal}”`,
    },
    {
      flag: "payment_unresolved",
      text: "The payment provider has not settled this payment after ten minutes. Dailies asks again every minute. If it stays, give the provider the payment reference.",
    },
    {
      flag: "party_suspended",
      text: "One side’s account is suspended. The booking stands unless you refund it.",
    },
  ];
  return warnings.filter(({ flag }) => flags.includes(flag));
}
