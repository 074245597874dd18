import { and, gte, inArray, lte, or, type SQL, sql } from "drizzle-orm";

import { BADGE_TYPES, type BadgeType } from "@dailies/rules/badges";

import type { Bindable, Bindings } from "../prepared";
import { toNameQuery } from "../schema/name-search";
import { crewProfiles } from "../schema/profiles";
import { hasNoBlockWith } from "./blocks";
import { type CrewListScope, isInCrewList } from "./crew-list";
import { isWithinRadius, type Position } from "./distance";

export interface CrewFilters {
  /** The searching company. Crew who have a block with it are excluded. */
  companyId: string;
  grades?: string[];
  /** Matches crew whose name satisfies `prefixQuery`, and also all crew in `grades`. */
  text?: { prefixQuery: string; grades: string[] };
  requiredBadges?: Partial<Record<BadgeType, boolean>>;
  maxRatePence?: number;
  /** Matches the members of this crew list. */
  crewList?: CrewListScope;
  /** Matches crew whose travel radius includes this position. */
  origin: Position | null;
}

/** Returns the text search that needs a word starting with each word of `text`. Operators are dropped. */
export function toPrefixQuery(text: string): string {
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  return words.map((word) => `${word}:*`).join(" & ");
}

/** True if the text has several words and names no grade. */
export function isFullNameSearch({ text }: CrewFilters): boolean {
  return text?.grades.length === 0 && text.prefixQuery.includes("&");
}

function hasGradeIn(grades: Bindable<string[]>): SQL {
  // A list, unlike an array parameter, lets PostgreSQL read a single grade in index order.
  return Array.isArray(grades)
    ? inArray(crewProfiles.grade, grades)
    : sql`${crewProfiles.grade} = any(${grades})`;
}

/** The only definition of who appears in a crew list. Both ranking passes apply it. */
export function matchesCrewFilters(
  filters: Bindings<CrewFilters>,
  today: Bindable<string>,
): SQL | undefined {
  const { grades, text, requiredBadges, maxRatePence, origin } = filters;
  return and(
    sql`${crewProfiles.isListed}`,
    hasNoBlockWith({ companyId: filters.companyId }, crewProfiles.userId),
    grades && hasGradeIn(grades),
    text &&
      or(
        sql`${crewProfiles.nameVector} @@ ${toNameQuery(text.prefixQuery)}`,
        hasGradeIn(text.grades),
      ),
    ...BADGE_TYPES.filter((type) => requiredBadges?.[type]).map((type) =>
      gte(crewProfiles[`${type}ValidThrough`], today),
    ),
    maxRatePence === undefined ? undefined : lte(crewProfiles.dayRatePence, maxRatePence),
    filters.crewList && isInCrewList(filters.crewList),
    origin ? isWithinRadius(origin) : undefined,
  );
}
