import { useMutation } from "@tanstack/react-query";

import type { ClientKind } from "@dailies/rules/links";

import { useClient } from "../context";
import { readData } from "../http/read-data";

/** Requests the provider's onboarding page and passes its address to `openPage`. */
export function useStartOnboarding(client: ClientKind, openPage: (url: string) => unknown) {
  const { http } = useClient();
  return useMutation({
    async mutationFn() {
      const { url } = await readData(http.POST("/payouts/onboarding", { body: { client } }));
      await openPage(url);
    },
  });
}
