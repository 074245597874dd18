import { BADGE_TYPES, type BadgeType } from "@dailies/rules/badges";
import type { IsoDate } from "@dailies/rules/dates";

import { isDateParam, parseListParam, parseTextParam } from "../url-params";

// An unset filter is undefined, so that it is left out of URLs and query keys.

export interface CrewFilters {
  grade?: string;
  badges?: BadgeType[];
  maxRatePence?: number;
  isInCrewList?: boolean;
}

export interface CrewSearchFilters extends CrewFilters {
  query?: string;
  department?: string;
  postcode?: string;
  dates?: IsoDate[];
}

function isBadgeType(value: unknown): value is BadgeType {
  return BADGE_TYPES.some((type) => type === value);
}

function isPositiveInteger(value: unknown): value is number {
  return typeof value === "number" && Number.isInteger(value) && value > 0;
}

/** Keeps the well-formed, non-empty filters of `params`, which may come from a typed URL. */
export function parseCrewFilters(params: Partial<Record<keyof CrewFilters, unknown>>): CrewFilters {
  return {
    isInCrewList: params.isInCrewList === true ? true : undefined,
    grade: parseTextParam(params.grade),
    badges: parseListParam(params.badges, isBadgeType),
    maxRatePence: isPositiveInteger(params.maxRatePence) ? params.maxRatePence : undefined,
  };
}

export function parseCrewSearchFilters(
  params: Partial<Record<keyof CrewSearchFilters, unknown>>,
): CrewSearchFilters {
  return {
    ...parseCrewFilters(params),
    query: parseTextParam(params.query),
    department: parseTextParam(params.department),
    postcode: parseTextParam(params.postcode),
    dates: parseListParam(params.dates, isDateParam),
  };
}

export function countActiveFilters({ badges = [], ...filters }: CrewSearchFilters): number {
  return badges.length + Object.values(filters).filter((value) => value !== undefined).length;
}

/** Applies `changes`, in which an empty string, an empty list, zero or false clears a filter. */
export function updateFilters(
  filters: CrewSearchFilters,
  changes: CrewSearchFilters,
): CrewSearchFilters {
  return parseCrewSearchFilters({ ...filters, ...changes });
}

export function toggleBadgeFilter(filters: CrewSearchFilters, type: BadgeType): CrewSearchFilters {
  const { badges = [] } = filters;
  return updateFilters(filters, {
    badges: badges.includes(type) ? badges.filter((other) => other !== type) : [...badges, type],
  });
}

export interface CrewFilterProps {
  filters: CrewSearchFilters;
  onChange: (filters: CrewSearchFilters) => unknown;
}
