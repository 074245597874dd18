import { useMutation } from "@tanstack/react-query";

import { UnresolvedCheckoutError } from "@/device/payment-sheet";
import type { BookingDetail } from "@dailies/api/types.gen";
import { getPaymentNotice, type PaymentNotice } from "@dailies/client/payments/confirmation";
import { describeUnpaidAttempt } from "@dailies/client/payments/results";
import { useNow } from "@dailies/client/time/hooks";

import { usePaymentSheet } from "./use-payment-sheet";

export function usePayBooking(booking: BookingDetail) {
  const { sheet, replaceIfFocused } = usePaymentSheet(booking.totalPence);
  const now = useNow();

  const {
    mutate,
    isPending,
    data: result,
    error,
  } = useMutation({
    mutationFn: () => sheet.confirm(booking.id),
    meta: { hasInlineError: true },
    onSuccess(sheetResult) {
      if (sheetResult === "paid") replaceIfFocused(`/bookings/${booking.id}`);
    },
    onError(failure) {
      if (failure instanceof UnresolvedCheckoutError) {
        replaceIfFocused(`/checkouts/${failure.checkoutId}`);
      }
    },
  });

  const attemptNotice =
    result && result !== "paid" ? describeUnpaidAttempt(booking, result, now) : null;
  const notice: PaymentNotice | null = getPaymentNotice(booking, error) ?? attemptNotice;
  return { pay: () => mutate(), isPending, notice };
}
