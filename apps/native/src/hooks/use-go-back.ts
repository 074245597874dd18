import { useRouter } from "expo-router";
import { useCallback } from "react";

import type { Account } from "@dailies/api/types.gen";
import { getStartPath } from "@dailies/client/accounts/paths";
import { getAccountQuery } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";

/** Returns a function that pops the screen, or opens the start screen when there is no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const client = useClient();

  return useCallback(() => {
    if (router.canGoBack()) return router.back();
    const account = client.queryClient.getQueryData<Account>(getAccountQuery(client).queryKey);
    router.replace(account ? getStartPath(account) : "/");
  }, [router, client]);
}
