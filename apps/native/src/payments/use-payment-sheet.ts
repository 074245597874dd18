import { router, useNavigation } from "expo-router";

import { useDevice } from "@/device/device";
import { useClient } from "@dailies/client/context";
import { openCheckout, settleCheckout } from "@dailies/client/payments/checkouts";

export function usePaymentSheet(expectedTotalPence: number) {
  const { createPaymentSheet } = useDevice();
  const client = useClient();
  const navigation = useNavigation();

  const sheet = createPaymentSheet({
    openCheckout: (bookingIds) =>
      openCheckout(client, { bookingIds, expectedTotalPence, client: "app" }),
    settleCheckout: (checkoutId) => settleCheckout(client, checkoutId),
  });

  // On Android the provider's return link also reaches the router, which shows the result itself.
  function replaceIfFocused(path: string): void {
    if (navigation.isFocused()) router.replace(path);
  }

  return { sheet, replaceIfFocused };
}
