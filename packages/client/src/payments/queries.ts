import { queryOptions } from "@tanstack/react-query";

import type { BookingDetail, Checkout } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { getErrorMessage, hasStatus } from "../http/api-error";
import { readData } from "../http/read-data";
import { settleCheckout } from "./checkouts";

const SETTLE_INTERVAL_MS = 3000;

type Quote = { booking: BookingDetail } | { booking: null; refusalMessage: string };

/**
 * Creates or re-prices the pencil's booking; the call is repeatable. A 409 is returned as data,
 * so that a refetch replaces the price on screen when the pencil ends.
 */
export function getQuoteQuery({ http }: Client, pencilId: string) {
  return queryOptions({
    queryKey: ["quote", pencilId],
    async queryFn({ signal }): Promise<Quote> {
      try {
        return { booking: await readData(http.POST("/bookings", { body: { pencilId }, signal })) };
      } catch (error) {
        if (!hasStatus(error, 409)) throw error;
        return { booking: null, refusalMessage: getErrorMessage(error) };
      }
    },
  });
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
