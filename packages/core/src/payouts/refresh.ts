import {
  findPayoutAccount,
  listOnboardingAccountIds,
  setPayoutsEnabled,
} from "@dailies/db/queries/payouts";
import { listOpenPencils } from "@dailies/db/queries/pencils";
import { DAY_MS } from "@dailies/rules/dates";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { requireProvider } from "../payments/require-provider";
import { broadcastPencilUpdate } from "../pencils/broadcast";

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
  await setPayoutsEnabled(context.db, crewUserId, payoutsEnabled);
  context.liveEvents.emit([crewUserId], "data:update", {});
  for (const pencil of await listOpenPencils(context.db, { crewUserId }, context.clock.now())) {
    await broadcastPencilUpdate(context, pencil);
  }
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
