import type { Cv } from "@dailies/api/cvs";
import { findCvRow, listCredits, upsertCv } from "@dailies/db/queries/cvs";
import { lockDiaries } from "@dailies/db/queries/locks";
import type { ProfileRow } from "@dailies/db/queries/profiles";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import type { ActorContext, Context } from "../context";
import { requireOwnProfile } from "../profiles/require-profile";
import { NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

export async function loadCv({ db }: Context, { userId, photoUrl }: ProfileRow): Promise<Cv> {
  const cv = await findCvRow(db, userId);
  return { photoUrl, bio: cv?.bio ?? "", credits: await listCredits(db, userId) };
}

export async function getOwnCv(context: ActorContext): Promise<Cv> {
  return loadCv(context, await requireOwnProfile(context));
}

/** Runs `work` in a transaction under the actor's crew lock, then refreshes their open screens. */
export function runCvChange<Result>(
  context: ActorContext,
  work: (tx: ActorContext, crewUserId: string) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { crewUserIds: [tx.actor.userId] });
    const { userId, isListed } = await requireOwnProfile(tx);
    // The account may have been deleted since the request was authenticated.
    if (!isListed) throw new NotFoundError("profile");
    tx.liveEvents.emit([userId], "data:update", {});
    return work(tx, userId);
  });
}

export function saveBio(context: ActorContext, bio: string): Promise<Cv> {
  return runCvChange(context, async (tx, crewUserId) => {
    await upsertCv(tx.db, { crewUserId, bio: maskContactDetails(bio) });
    return getOwnCv(tx);
  });
}
