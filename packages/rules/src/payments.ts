export const PAYMENT_STATUSES = [
  "open",
  "capturing",
  "captured",
  "voiding",
  "voided",
  "refunding",
  "refunded",
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** An `-ing` status records an intent, and is committed before the provider is called. */
export const PAYMENT_TRANSITIONS = {
  startCapture: { from: ["open"], to: "capturing" },
  finishCapture: { from: ["capturing"], to: "captured" },
  abortCapture: { from: ["capturing"], to: "voiding" },
  startVoid: { from: ["open"], to: "voiding" },
  finishVoid: { from: ["voiding"], to: "voided" },
  startRefund: { from: ["captured"], to: "refunding" },
  finishRefund: { from: ["refunding"], to: "refunded" },
  abortRefund: { from: ["refunding"], to: "captured" },
} as const satisfies Record<string, { from: PaymentStatus[]; to: PaymentStatus }>;
export type PaymentTransition = keyof typeof PAYMENT_TRANSITIONS;

export function canTransitionPayment(
  status: PaymentStatus,
  transition: PaymentTransition,
): boolean {
  return PAYMENT_TRANSITIONS[transition].from.some((source) => source === status);
}

/** User-facing text for each reason that a booking cannot be paid. */
export const PAYMENT_FAILURE_MESSAGES = {
  pencil_not_held: "This pencil is no longer held.",
  payouts_incomplete: "Crew payout setup incomplete",
  days_taken: "These days have been booked by someone else.",
  days_repeated: "Two of these bookings are for the same person on the same day. Choose one.",
  job_full: "Every place on this job is taken on these days. Add a place to book another person.",
  capture_refused: "The card issuer refused the payment.",
} as const;
export type PaymentFailure = keyof typeof PAYMENT_FAILURE_MESSAGES;

/** The result of one payment as the payer sees it. */
export const PAYMENT_OUTCOMES = [
  "pending",
  "processing",
  "paid",
  "declined",
  "cancelled",
  "not_charged",
] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

/** The result of a card entry that authorised nothing. */
export type FailedAttempt = "declined" | "cancelled";

export function getPaymentOutcome(payment: {
  status: PaymentStatus;
  failedAttempt: FailedAttempt | null;
}): PaymentOutcome {
  switch (payment.status) {
    case "open":
      return payment.failedAttempt ?? "pending";
    case "capturing":
      return "processing";
    case "voiding":
    case "voided":
      return "not_charged";
    case "captured":
    case "refunding":
    case "refunded":
      return "paid";
  }
}

export interface BillingParty {
  name: string;
  address: string | null;
  vatNumber: string | null;
}

export interface BillingParties {
  crew: BillingParty;
  /** Differs from `crew.name` when the crew member has a trading name. */
  crewDisplayName: string;
  company: BillingParty;
}
