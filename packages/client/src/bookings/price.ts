import type { Booking } from "@dailies/api/types.gen";

import { useIsCrew } from "../accounts/queries";
import { type PriceTable, usePriceTable } from "../payments/price-lines";

/** Returns the user's side of the amounts that were frozen when `booking` was paid. */
export function useBookingPriceTable(booking: Booking): PriceTable {
  const table = usePriceTable({ ...booking.pencil, price: booking });
  // The crew member's total excludes the commission, so it is less than the production's refund.
  const refundLabel = useIsCrew() ? "Pay returned" : "Total refunded";
  return booking.status === "refunded" ? { ...table, totalLabel: refundLabel } : table;
}
