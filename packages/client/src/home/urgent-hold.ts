import type { Pencil } from "@dailies/api/types.gen";
import { formatExpiry } from "@dailies/rules/date-format";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { usePagedList } from "../paging";
import { getOpenPencilsQuery, listPayableHolds } from "../pencils/open-pencils";
import { useNow } from "../time/hooks";

/** Points a production to the hold among `pencils` that expires first. Null if none is payable. */
export function findUrgentHoldPrompt(pencils: Pencil[], now: Date) {
  const holds = listPayableHolds(pencils);
  const [hold] = holds;
  if (!hold) return null;
  const expiry = formatExpiry(new Date(hold.expiresAt), now);
  return {
    pencilId: hold.id,
    title: `${formatCount(holds.length, "hold")} waiting for payment`,
    description: `${hold.crew.displayName} is held until ${expiry}.`,
  };
}

export function useUrgentHoldPrompt() {
  const { items } = usePagedList(getOpenPencilsQuery(useClient()));
  return findUrgentHoldPrompt(items, useNow());
}
