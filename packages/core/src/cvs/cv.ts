import type { Cv } from "@dailies/api/cvs";
import { findCv, listCredits, upsertCv } from "@dailies/db/queries/cvs";
import type { ProfileRow } from "@dailies/db/queries/profiles";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import type { ActorContext, Context } from "../context";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { NotFoundError } from "../refusal";

export async function loadCv({ db }: Context, { userId, photoUrl }: ProfileRow): Promise<Cv> {
  const cv = await findCv(db, userId);
  return { photoUrl, bio: cv?.bio ?? "", credits: await listCredits(db, userId) };
}

export async function getOwnCv(context: ActorContext): Promise<Cv> {
  return loadCv(context, await requireOwnProfile(context));
}

export function runCvChange<Result>(
  context: ActorContext,
  work: (tx: ActorContext, crewUserId: string) => Promise<Result>,
): Promise<Result> {
  return runCrewChange(context, context.actor.userId, async (tx) => {
    const { userId, isListed } = await requireOwnProfile(tx);
    // The account may have been deleted since the request was authenticated.
    if (!isListed) throw new NotFoundError("profile");
    return work(tx, userId);
  });
}

export function saveBio(context: ActorContext, bio: string): Promise<Cv> {
  return runCvChange(context, async (tx, crewUserId) => {
    await upsertCv(tx.db, { crewUserId, bio: maskContactDetails(bio) });
    return getOwnCv(tx);
  });
}
