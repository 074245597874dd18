import { useMutation } from "@tanstack/react-query";

import { useClient } from "@dailies/client/context";
import { openCheckout } from "@dailies/client/payments/checkouts";

/** Opens a checkout and sends the browser to the provider's card page. */
export function useOpenCheckout(input: { bookingIds: string[]; expectedTotalPence: number }) {
  const client = useClient();
  return useMutation({
    mutationFn: () => openCheckout(client, { ...input, client: "web" }),
    meta: { hasInlineError: true, skipsRefresh: true },
    onSuccess: ({ url }) => window.location.assign(url),
  });
}
