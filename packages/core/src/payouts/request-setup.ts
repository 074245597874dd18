import type { PencilRow } from "@dailies/db/queries/pencils";

import type { Context } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { getToday } from "../ports/clock";

/** Tells the crew member that a payment was blocked, at most once per pencil and day. */
export function requestPayoutSetup(tx: Context, pencil: PencilRow): Promise<void> {
  const dedupeKey = `payout_setup_needed:${pencil.id}:${getToday(tx.clock)}`;
  return notifyPencilParties(tx, pencil, ["crew"], { type: "payout_setup_needed", dedupeKey });
}
