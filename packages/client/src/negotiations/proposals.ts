import type { Pencil } from "@dailies/api/types.gen";
import { formatExpiry } from "@dailies/rules/date-format";
import { calculateRenewedExpiry } from "@dailies/rules/negotiations";
import { EXPIRY_HOURS } from "@dailies/rules/pencils";

import { useIsCrew } from "../accounts/queries";
import { isPencilActive } from "../pencils/actions";
import { useNow } from "../time/hooks";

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

/** Formats the expiry after a renewal of `hours`. Returns null if `pencil` cannot be extended. */
export function formatRenewedExpiry(
  { dates, job, expiresAt }: Pencil,
  hours: number,
  now: Date,
): string | null {
  const expiry = calculateRenewedExpiry(
    { dates, callTime: job.callTime, expiresAt: new Date(expiresAt) },
    hours,
    now,
  );
  return expiry && formatExpiry(expiry, now);
}
