import { useMutation } from "@tanstack/react-query";

import { usePaymentSheet } from "./use-payment-sheet";

/** Pays for several bookings with one card entry, then shows the result of each. */
export function usePayBookings(input: { bookingIds: string[]; expectedTotalPence: number }) {
  const { sheet, replaceIfFocused } = usePaymentSheet(input.expectedTotalPence);
  return useMutation({
    mutationFn: () => sheet.confirmMany(input.bookingIds),
    meta: { hasInlineError: true, skipsRefresh: true },
    onSuccess: (checkoutId) => replaceIfFocused(`/checkouts/${checkoutId}`),
  });
}
