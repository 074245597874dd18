import { findProfile, type ProfileRow } from "@dailies/db/queries/profiles";

import { requireCrewUserId } from "../access";
import type { ActorContext } from "../context";
import { ForbiddenError } from "../refusal";

export async function requireOwnProfile({ db, actor }: ActorContext): Promise<ProfileRow> {
  const profile = await findProfile(db, requireCrewUserId(actor));
  if (!profile) throw new ForbiddenError("Set up your profile first.");
  return profile;
}
