import type { CrewCard } from "@dailies/api/crew";
import type { CrewCardRow } from "@dailies/db/queries/crew";
import { loadDayFacts } from "@dailies/db/queries/day-facts";
import { type DayFacts, toDayAvailability } from "@dailies/rules/availability";
import { BADGE_TYPES } from "@dailies/rules/badges";
import { calculateDistanceMiles, type Coordinates } from "@dailies/rules/distance";

import type { Context } from "../context";
import { getToday } from "../ports/clock";

export function toCrewCard(
  profile: CrewCardRow,
  days: DayFacts[],
  { origin, today }: { origin: Coordinates | null; today: string },
): CrewCard {
  return {
    userId: profile.userId,
    displayName: profile.displayName,
    photoUrl: profile.photoUrl,
    department: profile.department,
    grade: profile.grade,
    town: profile.town,
    distanceMiles: origin && Math.round(calculateDistanceMiles(profile, origin)),
    dayRatePence: profile.dayRatePence,
    isVatRegistered: profile.vatNumber !== null,
    kit: profile.kit,
    ratingAvg: profile.ratingAvg,
    ratingCount: profile.ratingCount,
    verifiedBadges: BADGE_TYPES.filter((type) => (profile[`${type}ValidThrough`] ?? "") >= today),
    availability: days.map(toDayAvailability),
    diaryConfirmedAt: profile.diaryConfirmedAt,
  };
}

/** Builds the public card of each profile, with availability on `dates` and distance from `origin`. */
export async function buildCrewCards(
  { db, clock }: Context,
  profiles: CrewCardRow[],
  { dates, origin }: { dates: string[]; origin: Coordinates | null },
): Promise<CrewCard[]> {
  const today = getToday(clock);
  const crewUserIds = profiles.map((profile) => profile.userId);
  const getFacts = await loadDayFacts(db, { crewUserIds, dates, now: clock.now() });
  return profiles.map((profile) =>
    toCrewCard(profile, getFacts(profile.userId), { origin, today }),
  );
}
