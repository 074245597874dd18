interface ProviderPayoutAccount {
  id: string;
  payoutsEnabled: boolean;
}

export interface ProviderCheckoutRequest {
  /** The idempotency key. */
  id: string;
  returnUrl: string;
  payments: {
    id: string;
    bookingId: string;
    description: string;
    payoutAccountId: string;
    payeePence: number;
    /** The operator's commission. */
    feePence: number;
  }[];
}

/** In `pending`, `declined` and `cancelled`, nothing is authorised and the page still takes a card. */
export const PROVIDER_PAYMENT_STATUSES = [
  "pending",
  "declined",
  "cancelled",
  "authorised",
  "captured",
  "voided",
  "refund_pending",
  "refunded",
] as const;
export type ProviderPaymentStatus = (typeof PROVIDER_PAYMENT_STATUSES)[number];

/** The provider definitely refused the call. After any other error the call's effect is unknown. */
export class ProviderRefusalError extends Error {}

/** Every method is idempotent. None is called inside a database transaction. */
export interface PaymentProvider {
  createPayoutAccount(crewUserId: string): Promise<ProviderPayoutAccount>;
  getPayoutAccount(payoutAccountId: string): Promise<ProviderPayoutAccount>;
  createOnboardingLink(payoutAccountId: string, returnUrl: string): Promise<{ url: string }>;
  openCheckout(request: ProviderCheckoutRequest): Promise<{ url: string }>;
  /** Returns null for an unknown `paymentId`. A lapsed authorisation is `voided`. */
  getPaymentStatus(paymentId: string): Promise<ProviderPaymentStatus | null>;
  capturePayment(paymentId: string): Promise<ProviderPaymentStatus>;
  /** Also closes an unpaid page, and bars a `paymentId` whose checkout has not arrived yet. */
  voidPayment(paymentId: string): Promise<ProviderPaymentStatus>;
  refundPayment(paymentId: string): Promise<ProviderPaymentStatus>;
}
