import { useMutation } from "@tanstack/react-query";

import { useClient } from "@dailies/client/context";
import { openCheckout } from "@dailies/client/payments/checkouts";

/** Resolves only if the browser restores this page from its back/forward cache. */
function visitProviderPage(url: string): Promise<unknown> {
  window.location.assign(url);
  return new Promise((resolve) => window.addEventListener("pageshow", resolve, { once: true }));
}

/** Opens a checkout and sends the browser to the provider's card page. */
export function usePayBookings(input: { bookingIds: string[]; expectedTotalPence: number }) {
  const client = useClient();
  return useMutation({
    mutationFn: () => openCheckout(client, { ...input, client: "web" }),
    meta: { hasInlineError: true, skipsRefresh: true },
    // The mutation stays pending while the page loads, since a second checkout would void the first.
    onSuccess: ({ url }) => visitProviderPage(url),
  });
}
