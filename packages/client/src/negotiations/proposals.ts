import type { Pencil } from "@dailies/api/types.gen";
import { EXPIRY_HOURS } from "@dailies/rules/pencils";

import { isPencilActive } from "../pencils/actions";
import { useIsCrew } from "../pencils/parties";
import { useNow } from "../time/hooks";
import { formatRenewedExpiry } from "./renewal";

export const PROPOSAL_LABELS = { counter: "Suggest changes", renewal: "Ask for more time" };

/** Returns the change that the signed-in user can propose to `pencil`, if any. */
export function useAvailableProposal(pencil: Pencil): keyof typeof PROPOSAL_LABELS | null {
  const isCrew = useIsCrew();
  const now = useNow();
  if (!isPencilActive(pencil)) return null;
  if (isCrew) return pencil.status === "offered" && !pencil.counterOffer ? "counter" : null;
  const canRenew =
    pencil.renewalHours === null && formatRenewedExpiry(pencil, EXPIRY_HOURS[0], now) !== null;
  return canRenew ? "renewal" : null;
}
