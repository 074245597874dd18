import { useQuery } from "@tanstack/react-query";

import { useIsCrew } from "../accounts/queries";
import type { Client } from "../client";
import { useClient } from "../context";

export function getPayoutStatusQuery({ api }: Client) {
  return api.queryOptions("get", "/payouts");
}

/** True once the server has confirmed that the signed-in crew member cannot be paid. */
export function useNeedsPayoutSetup(): boolean {
  const { data } = useQuery({ ...getPayoutStatusQuery(useClient()), enabled: useIsCrew() });
  return data?.payoutsEnabled === false;
}
