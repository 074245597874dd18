import type { CheckoutInput } from "@dailies/api/payments";
import type { Checkout } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { readData } from "../http/read-data";

/** Requests the provider's card page. It is refused unless `expectedTotalPence` is still the total. */
export function openCheckout({ http }: Client, body: Required<CheckoutInput>) {
  return readData(http.POST("/checkouts", { body }));
}

export function settleCheckout({ http }: Client, id: string): Promise<Checkout> {
  return readData(http.POST("/checkouts/{id}/settle", { params: { path: { id } } }));
}
