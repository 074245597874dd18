import { updateUser } from "@dailies/db/queries/accounts";
import { deleteInvitations } from "@dailies/db/queries/colleagues";
import {
  deleteCredentials,
  listAbandonedCompanyIds,
  listUnfinishedDeletionIds,
} from "@dailies/db/queries/deletions";
import { eraseCompanyRows, eraseCrewRows, eraseUserRows } from "@dailies/db/queries/erasure";

import { endOpenWork, lockAccount } from "../accounts/open-work";
import { processIndependently } from "../batches";
import { removeFromCompany } from "../colleagues/membership";
import type { ActorContext, Context } from "../context";
import { ConflictError } from "../refusal";
import { hashEmail } from "../suspensions/barred-addresses";
import { runTransaction } from "../transaction";
import { previewDeletion } from "./preview";

/** Longer than any request can stay in flight. */
const FINISH_DELAY_MS = 10 * 60_000;

async function erasePersonalData({ db }: Context, userId: string): Promise<void> {
  await eraseCrewRows(db, userId);
  await eraseUserRows(db, userId);
  for (const companyId of await listAbandonedCompanyIds(db, userId)) {
    await eraseCompanyRows(db, companyId);
  }
}

export function deleteAccount(context: ActorContext): Promise<void> {
  const { userId } = context.actor;
  return runTransaction(context, async (tx) => {
    const user = await lockAccount(tx, userId);
    if (user.deletedAt) return;
    const { blocker } = await previewDeletion(tx, { userId, companyId: user.companyId });
    if (blocker) throw new ConflictError(blocker.code, blocker.message);

    await removeFromCompany(tx, userId);
    await updateUser(tx.db, userId, {
      deletedAt: tx.clock.now(),
      barredEmailHash: user.suspendedAt ? hashEmail(tx.settings, user.email) : null,
    });
    await endOpenWork(tx, user);
    await deleteCredentials(tx.db, user);
    await deleteInvitations(tx.db, { email: user.email });
    await erasePersonalData(tx, userId);
    tx.liveEvents.disconnect({ userId });
  });
}

/**
 * Erases each deleted account a second time. A request that was authenticated just before the
 * deletion, such as an upload or a message, can store its data just after it.
 */
export async function finishDeletions(context: Context): Promise<void> {
  const now = context.clock.now();
  const userIds = await listUnfinishedDeletionIds(
    context.db,
    new Date(now.getTime() - FINISH_DELAY_MS),
  );
  await processIndependently(context, "Finishing a deletion", userIds, (userId) =>
    runTransaction(context, async (tx) => {
      await lockAccount(tx, userId);
      await erasePersonalData(tx, userId);
      await updateUser(tx.db, userId, { deletionFinishedAt: now });
    }),
  );
}
