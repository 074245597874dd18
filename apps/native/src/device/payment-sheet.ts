import type { PaymentOutcome } from "@dailies/rules/payments";

export type PaymentSheetResult = "paid" | "declined" | "cancelled";

export interface PaymentSheet {
  /** Rejects with `UnresolvedCheckoutError` if the card was submitted but no result applies. */
  confirm(bookingId: string): Promise<PaymentSheetResult>;
  /** Takes one card entry. Resolves to the id of the checkout, which has a result per booking. */
  confirmMany(bookingIds: string[]): Promise<string>;
}

/** The server calls that a sheet makes on behalf of the signed-in payer. */
export interface CheckoutApi {
  openCheckout(bookingIds: string[]): Promise<{ id: string; url: string }>;
  settleCheckout(checkoutId: string): Promise<{ payments: { outcome: PaymentOutcome }[] }>;
}

export type CreatePaymentSheet = (api: CheckoutApi) => PaymentSheet;

/** The payment is still processing, was voided, or could not be looked up. */
export class UnresolvedCheckoutError extends Error {
  readonly checkoutId: string;

  constructor(checkoutId: string, options?: ErrorOptions) {
    super(`Checkout ${checkoutId} is not known to be paid, declined or cancelled.`, options);
    this.name = "UnresolvedCheckoutError";
    this.checkoutId = checkoutId;
  }
}
