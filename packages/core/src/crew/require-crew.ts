import { isPairBlocked } from "@dailies/db/queries/blocks";
import { findProfile, type ProfileRow } from "@dailies/db/queries/profiles";

import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";

/** A block, a suspension and a deletion all answer 404, so that the actor cannot tell them apart. */
export async function requireVisibleCrew(
  { db, actor }: ActorContext,
  crewUserId: string,
): Promise<ProfileRow> {
  const { companyId } = actor;
  const profile = await findProfile(db, crewUserId);
  const isBlocked = companyId !== null && (await isPairBlocked(db, { crewUserId, companyId }));
  if (!profile?.isListed || isBlocked) throw new NotFoundError("crew member");
  return profile;
}
