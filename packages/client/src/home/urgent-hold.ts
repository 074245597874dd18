import { useQuery } from "@tanstack/react-query";

import { formatExpiry } from "@dailies/rules/date-format";
import { formatCount } from "@dailies/rules/text";

import type { Client } from "../client";
import { useClient } from "../context";
import { useNow } from "../time/hooks";

export function getHoldSummaryQuery({ api }: Client) {
  return api.queryOptions("get", "/pencils/hold-summary");
}

/** Points a production to the hold that expires first. Null if none is payable. */
export function useUrgentHoldPrompt() {
  const summary = useQuery(getHoldSummaryQuery(useClient())).data;
  const now = useNow();
  if (!summary?.firstToExpire) return null;

  const { pencilId, crewName, expiresAt } = summary.firstToExpire;
  return {
    pencilId,
    title: `${formatCount(summary.holdCount, "hold")} waiting for payment`,
    description: `${crewName} is held until ${formatExpiry(new Date(expiresAt), now)}.`,
  };
}
