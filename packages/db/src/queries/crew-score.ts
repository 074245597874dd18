import { type SQL, sql } from "drizzle-orm";

import { RANKING } from "@dailies/rules/crew-ranking";
import { EARTH_RADIUS_MILES } from "@dailies/rules/distance";

import { type Bindable, bindArray } from "../prepared";
import { crewProfiles } from "../schema/profiles";
import { selectDayFacts } from "./day-facts";
import { calculateDotProduct, type UnitVector } from "./distance";

/** Uses whole miles, so that neither the order nor a cursor reveals more than a crew card does. */
function calculateDistancePenalty(origin: UnitVector): SQL {
  const dotProduct = calculateDotProduct(crewProfiles, origin);
  const miles = sql`round(${EARTH_RADIUS_MILES} * acos(least(${dotProduct}, 1)))::integer`;
  return sql`${RANKING.penaltyPerMile} * least(${miles}, ${RANKING.maxPenalisedMiles})`;
}

function calculateStaleDiaryPenalty(today: Bindable<string>): SQL {
  const staleDays = sql`greatest(${today}::date - ${crewProfiles.diaryConfirmedOn}, 0)`;
  return sql`${RANKING.penaltyPerStaleDay} * least(${staleDays}, ${RANKING.maxPenalisedStaleDays})`;
}

/** Cancels the insurance points in the stored `quality` once the insurance has expired. */
function calculateExpiredInsurancePenalty(today: Bindable<string>): SQL {
  return sql`case when ${crewProfiles.insuranceValidThrough} < ${today} then ${RANKING.insurancePoints} else 0 end`;
}

/** The score of a `crew_profiles` row before its grade and availability penalties. */
export function calculateProfileScore(origin: UnitVector | null, today: Bindable<string>): SQL {
  return sql`(
    ${crewProfiles.quality}
    - ${calculateExpiredInsurancePenalty(today)}
    - ${calculateStaleDiaryPenalty(today)}
    - ${origin ? calculateDistancePenalty(origin) : 0}
  )`;
}

/** Ignores pencils offered after `rankedAt`, so that pencilling someone does not repeat them on a later page. */
export function selectAvailabilityPenalty(
  crewUserId: SQL,
  dates: Bindable<string[]>,
  rankedAt: Bindable<Date>,
): SQL {
  const dateArray = bindArray(dates, "date");
  return sql`(
    select (blocked_count * ${RANKING.blockedPenalty} + pencilled_count * ${RANKING.pencilledPenalty}) / cardinality(${dateArray})
      + case when blocked_count = cardinality(${dateArray}) then ${RANKING.allDatesBlockedPenalty} else 0 end as penalty,
      is_free
    from (
      select count(*) = 0 as is_free, count(*) filter (where is_blocked)::integer as blocked_count,
        count(*) filter (where not is_blocked and first_offered_at <= ${rankedAt})::integer as pencilled_count
      from ${selectDayFacts(crewUserId, dateArray, rankedAt)} as facts
    ) as day_counts
  )`;
}
