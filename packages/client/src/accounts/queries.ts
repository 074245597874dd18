import { useSuspenseQuery } from "@tanstack/react-query";

import type { Account } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { useClient } from "../context";

export function getAccountQuery({ api }: Client) {
  return api.queryOptions("get", "/me");
}

/** Returns the signed-in account. It suspends only if the layout has not loaded the account. */
export function useAccount(): Account {
  // Many components read the account, so mounting one must not refetch it.
  return useSuspenseQuery({ ...getAccountQuery(useClient()), refetchOnMount: false }).data;
}

export function useIsCrew(): boolean {
  return useAccount().role === "crew";
}
