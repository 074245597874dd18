import type { Booking } from "@dailies/api/types.gen";

import { type PriceTable, usePriceTable } from "../payments/price-lines";

/** Returns the user's side of the amounts that were frozen when `booking` was paid. */
export function useBookingPriceTable(booking: Booking): PriceTable {
  const table = usePriceTable({ ...booking.pencil, price: booking });
  return booking.status === "refunded" ? { ...table, totalLabel: "Total refunded" } : table;
}
