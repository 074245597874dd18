import { expect, test } from "@jest/globals";

import type { CheckoutApi, PaymentSheetResult } from "@/device/payment-sheet";
import { createHostedPaymentSheet } from "@/payments/hosted-payment-sheet";
import type { PaymentOutcome } from "@dailies/rules/payments";

const CHECKOUT = { id: "checkout-id", url: "https://provider.example/checkout" };
const UNRESOLVED_ERROR = { name: "UnresolvedCheckoutError", checkoutId: CHECKOUT.id };

function createCheckoutApi(getOutcome: () => PaymentOutcome): CheckoutApi {
  return {
    openCheckout: async () => CHECKOUT,
    settleCheckout: async () => ({ payments: [{ outcome: getOutcome() }] }),
  };
}

function confirmAndDismiss(getOutcome: () => PaymentOutcome): Promise<PaymentSheetResult> {
  return createHostedPaymentSheet(createCheckoutApi(getOutcome), async () => null).confirm(
    "booking-id",
  );
}

test.each<[PaymentOutcome, PaymentSheetResult]>([
  ["paid", "paid"],
  ["declined", "declined"],
  ["cancelled", "cancelled"],
  ["pending", "cancelled"],
])("a dismissed page with server outcome %s resolves as %s", async (outcome, expected) => {
  expect(await confirmAndDismiss(() => outcome)).toBe(expected);
});

test.each<PaymentOutcome>(["processing", "not_charged"])(
  "server outcome %s rejects with the checkout id",
  async (outcome) => {
    await expect(confirmAndDismiss(() => outcome)).rejects.toMatchObject(UNRESOLVED_ERROR);
  },
);

test("a failed settlement call rejects with the checkout id", async () => {
  const result = confirmAndDismiss(() => {
    throw new Error("Network request failed.");
  });

  await expect(result).rejects.toMatchObject(UNRESOLVED_ERROR);
});

test("the checkout is settled only after the provider's page has closed", async () => {
  let outcome: PaymentOutcome = "pending";
  const sheet = createHostedPaymentSheet(
    createCheckoutApi(() => outcome),
    async () => {
      await Promise.resolve();
      outcome = "paid";
    },
  );

  expect(await sheet.confirm("booking-id")).toBe("paid");
});
