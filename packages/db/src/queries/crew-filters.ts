import { and, gte, inArray, lte, or, type SQL, sql } from "drizzle-orm";

import type { BadgeType } from "@dailies/rules/badges";
import type { Coordinates } from "@dailies/rules/distance";

import { toNameQuery } from "../schema/name-search";
import { crewProfiles } from "../schema/profiles";
import { hasNoBlockWith } from "./blocks";
import { isInCrewList } from "./crew-list";
import { isWithinRadius, toUnitVector } from "./distance";

export interface CrewFilters {
  /** The searching company. Crew who have a block with it are excluded. */
  companyId: string;
  grades?: string[];
  /** Matches crew with `name`, and also all crew in `grades`. */
  text?: { name: string; grades: string[] };
  badges?: BadgeType[];
  maxRatePence?: number;
  /** Matches the crew list of this company. */
  crewListCompanyId?: string;
  /** Matches crew whose travel radius includes this position. */
  origin: Coordinates | null;
}

/** The only definition of who appears in a crew list. Both ranking passes apply it. */
export function matchesCrewFilters(filters: CrewFilters, today: string): SQL | undefined {
  const { grades, text, badges = [], maxRatePence, origin } = filters;
  return and(
    sql`${crewProfiles.isListed}`,
    hasNoBlockWith({ companyId: filters.companyId }, crewProfiles.userId),
    grades && inArray(crewProfiles.grade, grades),
    text &&
      or(
        sql`${crewProfiles.nameVector} @@ ${toNameQuery(text.name)}`,
        inArray(crewProfiles.grade, text.grades),
      ),
    ...badges.map((type) => gte(crewProfiles[`${type}ValidThrough`], today)),
    maxRatePence === undefined ? undefined : lte(crewProfiles.dayRatePence, maxRatePence),
    filters.crewListCompanyId ? isInCrewList(filters.crewListCompanyId) : undefined,
    origin ? isWithinRadius(toUnitVector(origin)) : undefined,
  );
}
