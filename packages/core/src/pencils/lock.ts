import { lockDiaries } from "@dailies/db/queries/locks";
import { findPencil, getPencilRow, type PencilRow } from "@dailies/db/queries/pencils";
import { getPencilStatus } from "@dailies/rules/pencils";

import { isParty } from "../access";
import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";

/** Locks the diary of the actor's pencil. Returns the pencil under the lock, with expiry applied. */
export async function lockOwnPencil(
  tx: ActorContext,
  pencilId: string,
  { includeJob = false } = {},
): Promise<PencilRow> {
  const unlocked = await findPencil(tx.db, pencilId);
  if (!unlocked || !isParty(tx.actor, unlocked)) throw new NotFoundError("pencil");
  await lockDiaries(tx.db, {
    jobIds: includeJob ? [unlocked.jobId] : [],
    crewUserIds: [unlocked.crewUserId],
  });
  const pencil = await getPencilRow(tx.db, pencilId);
  return { ...pencil, status: getPencilStatus(pencil, tx.clock.now()) };
}
