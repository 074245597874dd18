import type { Checkout } from "@dailies/api/types.gen";
import { formatMoney } from "@dailies/rules/money";

import { describePayment } from "../payments/results";
import { CAPTURING_LABEL } from "../pencils/labels";

/** Words the result of a checkout for several bookings of a shoot. Null for any other checkout. */
export function summariseShootCheckout({ payments }: Checkout, now: Date) {
  const shootId = payments[0]?.booking.pencil.job.shootId;
  if (!shootId || payments.length < 2) return null;
  const rows = payments.map((payment) => {
    const { booking } = payment;
    const result = describePayment(payment, now);
    const path =
      result.nextStep === "booking" ? `/bookings/${booking.id}` : `/pencils/${booking.pencilId}`;
    return { booking, result, path };
  });
  const bookedCount = rows.filter(({ result }) => result.kind === "paid").length;
  const totalPence = payments
    .filter(({ outcome }) => outcome === "paid")
    .reduce((sum, { booking }) => sum + booking.totalPence, 0);
  const chargeNote =
    totalPence > 0
      ? `You paid ${formatMoney(totalPence)}.`
      : "Nothing has been taken from your card.";
  const isProcessing = rows.some(({ result }) => result.kind === "processing");
  return {
    shootId,
    rows,
    title: `${bookedCount} of ${payments.length} booked`,
    description: isProcessing ? `${CAPTURING_LABEL}. There’s no need to pay again.` : chargeNote,
    canRetry: rows.some(({ result }) => result.nextStep === "retry"),
  };
}

export type ShootCheckoutSummary = NonNullable<ReturnType<typeof summariseShootCheckout>>;

export const PAYMENT_RESULT_TONES = {
  paid: "booked",
  processing: "primary",
  unpaid: "danger",
} as const;
