import {
  type CheckoutApi,
  type PaymentSheet,
  UnresolvedCheckoutError,
} from "@/device/payment-sheet";

/** Shows the provider's page at `url`. Resolves when it redirects to `returnPath` or is dismissed. */
type OpenProviderPage = (url: string, returnPath: string) => Promise<unknown>;

export function createHostedPaymentSheet(
  api: CheckoutApi,
  openPage: OpenProviderPage,
): PaymentSheet {
  async function requestCardEntry(bookingIds: string[]): Promise<string> {
    const checkout = await api.openCheckout(bookingIds);
    // The browser's result is ignored: a payer can dismiss the page after a successful payment.
    await openPage(checkout.url, `/checkouts/${checkout.id}`);
    return checkout.id;
  }

  return {
    confirmMany: requestCardEntry,
    async confirm(bookingId) {
      const checkoutId = await requestCardEntry([bookingId]);
      const { payments } = await api.settleCheckout(checkoutId).catch((error: unknown) => {
        throw new UnresolvedCheckoutError(checkoutId, { cause: error });
      });

      const outcome = payments[0]?.outcome;
      if (outcome === "paid" || outcome === "declined") return outcome;
      if (outcome === "cancelled" || outcome === "pending") return "cancelled";
      throw new UnresolvedCheckoutError(checkoutId);
    },
  };
}
