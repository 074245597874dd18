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
  return {
    async confirm(bookingId) {
      const checkout = await api.openCheckout(bookingId);
      // The browser's result is ignored: a payer can dismiss the page after a successful payment.
      await openPage(checkout.url, `/checkouts/${checkout.id}`);
      const { payments } = await api.settleCheckout(checkout.id).catch((error: unknown) => {
        throw new UnresolvedCheckoutError(checkout.id, { cause: error });
      });

      const outcome = payments[0]?.outcome;
      if (outcome === "paid" || outcome === "declined") return outcome;
      if (outcome === "cancelled" || outcome === "pending") return "cancelled";
      throw new UnresolvedCheckoutError(checkout.id);
    },
  };
}
