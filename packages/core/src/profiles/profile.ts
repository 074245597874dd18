import type { Profile, ProfileInput } from "@dailies/api/profiles";
import { findPayoutAccount } from "@dailies/db/queries/payouts";
import { findProfile, upsertProfile } from "@dailies/db/queries/profiles";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { requireCrewUserId } from "../access";
import { lockActiveActor } from "../accounts/lock-actor";
import type { ActorContext } from "../context";
import { locatePostcode } from "../postcodes/locate";
import { assertRateMeetsMinimum, findMinDayRatePence } from "../rate-minimums/read";
import { NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

export async function getProfile(context: ActorContext): Promise<Profile> {
  const crewUserId = requireCrewUserId(context.actor);
  const profile = await findProfile(context.db, crewUserId);
  if (!profile) throw new NotFoundError("profile");
  const [minDayRatePence, payoutAccount] = await Promise.all([
    findMinDayRatePence(context, profile),
    findPayoutAccount(context.db, { crewUserId }),
  ]);
  return { ...profile, minDayRatePence, payoutsEnabled: payoutAccount?.payoutsEnabled ?? false };
}

export async function saveProfile(context: ActorContext, input: ProfileInput): Promise<Profile> {
  const userId = requireCrewUserId(context.actor);
  const location = locatePostcode(input.homePostcode, "homePostcode");
  await assertRateMeetsMinimum(context, input);
  await runTransaction(context, async (tx) => {
    await lockActiveActor(tx);
    await upsertProfile(tx.db, {
      ...input,
      ...location,
      userId,
      diaryConfirmedAt: context.clock.now(),
      displayName: maskContactDetails(input.displayName),
      kit: input.kit?.map((item) => ({ ...item, name: maskContactDetails(item.name) })),
    });
  });
  context.liveEvents.emit([userId], "data:update", {});
  return getProfile(context);
}
