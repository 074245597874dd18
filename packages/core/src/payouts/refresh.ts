import { findPencilBooking } from "@dailies/db/queries/bookings";
import {
  findPayoutAccount,
  listOnboardingAccountIds,
  setPayoutsEnabled,
} from "@dailies/db/queries/payouts";
import { listOpenPencils, type PencilRow } from "@dailies/db/queries/pencils";
import { DAY_MS } from "@dailies/rules/dates";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { requireProvider } from "../payments/require-provider";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import { runTransaction } from "../transaction";

/** Notifies the production of `pencil` if it has opened Confirm and pay, which creates the booking. */
async function notifyBlockedPayer(tx: Context, pencil: PencilRow): Promise<void> {
  if (!(await findPencilBooking(tx.db, pencil.id))) return;
  await notifyPencilParties(tx, pencil, ["production"], {
    type: "payout_setup_finished",
    dedupeKey: `payout_setup_finished:${pencil.id}`,
  });
}

/** Copies an account's readiness from the provider. An unknown `payoutAccountId` is ignored. */
export async function refreshPayoutAccount(
  context: Context,
  payoutAccountId: string,
): Promise<void> {
  const account = await findPayoutAccount(context.db, { payoutAccountId });
  if (!account) return;
  const { payoutsEnabled } = await requireProvider(context).getPayoutAccount(payoutAccountId);
  if (payoutsEnabled === account.payoutsEnabled) return;

  const { crewUserId } = account;
  await runTransaction(context, async (tx) => {
    await setPayoutsEnabled(tx.db, crewUserId, payoutsEnabled);
    tx.liveEvents.emit([crewUserId], "data:update", {});
    for (const pencil of await listOpenPencils(tx.db, { crewUserId }, tx.clock.now())) {
      await broadcastPencilUpdate(tx, pencil);
      if (payoutsEnabled) await notifyBlockedPayer(tx, pencil);
    }
  });
}

/** Like `refreshPayoutAccount`, but a provider failure is logged and keeps the stored readiness. */
export function refreshPayoutAccounts(context: Context, payoutAccountIds: string[]): Promise<void> {
  return processIndependently(context, "refreshPayoutAccount", payoutAccountIds, (id) =>
    refreshPayoutAccount(context, id),
  );
}

/** Covers lost callbacks for onboarding that started in the last day. */
export async function reconcilePayoutAccounts(context: Context): Promise<void> {
  const startedAfter = new Date(context.clock.now().getTime() - DAY_MS);
  await refreshPayoutAccounts(context, await listOnboardingAccountIds(context.db, startedAfter));
}
