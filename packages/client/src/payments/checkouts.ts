import { queryOptions } from "@tanstack/react-query";

import type { CheckoutInput } from "@dailies/api/payments";
import type { Checkout } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { ApiError, hasStatus } from "../http/api-error";
import { readData } from "../http/read-data";

const SETTLE_INTERVAL_MS = 3000;
const RESULT_UNKNOWN = {
  code: "RESULT_UNKNOWN",
  message:
    "We can’t check your payment right now. If you entered your card, there’s no need to pay again: we’ll tell you once it has gone through.",
};

/** Requests the provider's card page. It is refused unless `expectedTotalPence` is still the total. */
export function openCheckout({ http }: Client, body: Required<CheckoutInput>) {
  return readData(http.POST("/checkouts", { body }));
}

/** The card may have been charged, so a failure must not say that nothing changed. */
export async function settleCheckout({ http }: Client, id: string): Promise<Checkout> {
  try {
    return await readData(http.POST("/checkouts/{id}/settle", { params: { path: { id } } }));
  } catch (error) {
    if (hasStatus(error, 400, 401, 403, 404)) throw error;
    throw new ApiError(error instanceof ApiError ? error.status : null, RESULT_UNKNOWN);
  }
}

function hasUnfinishedPayment({ payments }: Checkout): boolean {
  return payments.some(({ outcome }) => outcome === "pending" || outcome === "processing");
}

/** Settles the checkout, and repeats while any of its payments is unfinished. */
export function getCheckoutQuery(client: Client, checkoutId: string) {
  return queryOptions({
    queryKey: ["checkout", checkoutId],
    queryFn: () => settleCheckout(client, checkoutId),
    refetchInterval: ({ state }) =>
      state.data && hasUnfinishedPayment(state.data) ? SETTLE_INTERVAL_MS : false,
  });
}
