import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";

import { useDevice } from "@/device/device";
import { UnresolvedCheckoutError } from "@/device/payment-sheet";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { openCheckout, settleCheckout } from "@dailies/client/payments/checkout-calls";
import { getPaymentNotice, type PaymentNotice } from "@dailies/client/payments/confirmation";
import { describeUnpaidAttempt } from "@dailies/client/payments/results";
import { useNow } from "@dailies/client/time/hooks";

export function usePayBooking(booking: BookingDetail) {
  const { createPaymentSheet } = useDevice();
  const client = useClient();
  const navigation = useNavigation();
  const now = useNow();

  const sheet = createPaymentSheet({
    openCheckout: (bookingId) =>
      openCheckout(client, {
        bookingIds: [bookingId],
        expectedTotalPence: booking.totalPence,
        client: "app",
      }),
    settleCheckout: (checkoutId) => settleCheckout(client, checkoutId),
  });

  // On Android the provider's return link also reaches the router, which shows the result itself.
  function replaceIfFocused(path: string): void {
    if (navigation.isFocused()) router.replace(path);
  }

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
      if (failure instanceof UnresolvedCheckoutError)
        replaceIfFocused(`/checkouts/${failure.checkoutId}`);
    },
  });

  const attemptNotice =
    result && result !== "paid" ? describeUnpaidAttempt(booking, result, now) : null;
  const notice: PaymentNotice | null = getPaymentNotice(booking, error) ?? attemptNotice;
  return { pay: () => mutate(), isPending, notice };
}
