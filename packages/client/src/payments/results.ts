import type { Booking, Checkout } from "@dailies/api/types.gen";
import { formatExpiry } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";
import { PAYMENT_FAILURE_MESSAGES } from "@dailies/rules/payments";

import { BOOKING_LABELS } from "../bookings/labels";
import { COMMON_LABELS } from "../common-labels";
import { CAPTURING_LABEL, PENCIL_LABELS } from "../pencils/labels";

export type CheckoutPayment = Checkout["payments"][number];

export interface PaymentResult {
  kind: "paid" | "processing" | "unpaid";
  title: string;
  description: string;
  nextStep: keyof typeof NEXT_STEP_LABELS | null;
}

export const NEXT_STEP_LABELS = {
  booking: BOOKING_LABELS.view,
  retry: COMMON_LABELS.tryAgain,
  pencil: PENCIL_LABELS.view,
};

export const UNPAYABLE_TITLE = "This pencil can’t be paid";

const UNPAID_TITLES = {
  pending: "Payment not finished",
  declined: "Card declined",
  cancelled: "Payment cancelled",
  not_charged: "You were not charged",
};

/** Returns the text for an attempt that charged nothing and left the pencil held. */
export function describeUnpaidAttempt(
  booking: Booking,
  outcome: keyof typeof UNPAID_TITLES,
  now: Date,
) {
  const expiry = formatExpiry(new Date(booking.pencil.expiresAt), now);
  return {
    title: UNPAID_TITLES[outcome],
    description: `Nothing has been taken from your card. The pencil is still held until ${expiry}.`,
  };
}

/** Words the state of one payment. Another checkout may have paid for its booking since. */
export function describePayment(
  { booking, outcome, problem }: CheckoutPayment,
  now: Date,
): PaymentResult {
  const total = formatMoney(booking.totalPence);
  if (booking.status === "refunded") {
    const description = `This booking was cancelled and ${total} was refunded.`;
    return { kind: "unpaid", title: "Refunded", description, nextStep: "booking" };
  }
  if (outcome === "paid") {
    return {
      kind: "paid",
      title: "Booked",
      description: `You paid ${total}.`,
      nextStep: "booking",
    };
  }
  if (booking.status === "paid") {
    const description = "Another payment covered this booking. You were only charged once.";
    return { kind: "paid", title: "Already booked", description, nextStep: "booking" };
  }
  if (outcome === "processing" || booking.pencil.isCapturing) {
    const description =
      "The days are secured. We’ll keep checking, so there’s no need to pay again.";
    return { kind: "processing", title: CAPTURING_LABEL, description, nextStep: null };
  }
  if (booking.pencil.status !== "held") {
    const description = problem?.message ?? PAYMENT_FAILURE_MESSAGES.pencil_not_held;
    return { kind: "unpaid", title: UNPAID_TITLES.not_charged, description, nextStep: "pencil" };
  }
  const { title, description } = describeUnpaidAttempt(booking, outcome, now);
  return { kind: "unpaid", title, description: problem?.message ?? description, nextStep: "retry" };
}

/** Returns the payment that has secured `booking`, or null while it can still be paid. */
export function findSecuredPayment(booking: Booking): CheckoutPayment | null {
  if (booking.pencil.isCapturing) return { booking, outcome: "processing", problem: null };
  return booking.paidAt === null ? null : { booking, outcome: "paid", problem: null };
}

/** Returns the booking's id when `checkout` holds exactly one payment and that payment succeeded. */
export function findSolePaidBookingId({ payments }: Checkout): string | null {
  const [payment] = payments;
  return payments.length === 1 && payment?.outcome === "paid" ? payment.booking.id : null;
}
