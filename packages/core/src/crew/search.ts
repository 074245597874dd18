import type { CrewCard, CrewSearchQuery, SuggestedCrewQuery } from "@dailies/api/crew";
import type { Page } from "@dailies/api/paging";
import { toPrefixQuery } from "@dailies/db/queries/crew-filters";
import { loadCrewListScope } from "@dailies/db/queries/crew-list";
import { type CrewRanking, listRankedProfiles } from "@dailies/db/queries/crew-ranking";
import { addFreeDays } from "@dailies/db/queries/day-facts";
import { toUnitVector } from "@dailies/db/queries/distance";
import { BADGE_TYPES, type BadgeType } from "@dailies/rules/badges";
import { listGradePenalties } from "@dailies/rules/crew-ranking";
import { addDays, listDates } from "@dailies/rules/dates";
import type { Coordinates } from "@dailies/rules/distance";
import { toLondonDate } from "@dailies/rules/london-time";
import { listGradeIds, searchRoles } from "@dailies/rules/roles";
import { listCurrentDates } from "@dailies/rules/shoots";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { requireOwnJob } from "../jobs/require-job";
import { locatePostcode } from "../postcodes/locate";
import { toCrewCard } from "./cards";
import { formatCursor, parseCursor } from "./cursor";

const DEFAULT_SEARCH_DAYS = 7;

/** Returns the grades that satisfy both `department` and `grade`, or undefined if neither is set. */
function listAllowedGrades({ department, grade }: CrewSearchQuery): string[] | undefined {
  if (department === undefined) return grade === undefined ? undefined : [grade];
  return listGradeIds(department).filter((id) => grade === undefined || id === grade);
}

function toRequiredBadges(badges: BadgeType[] = []) {
  return Object.fromEntries(BADGE_TYPES.map((type) => [type, badges.includes(type)]));
}

function getPagePosition({ clock }: ActorContext, cursor: string | undefined) {
  const after = cursor === undefined ? undefined : parseCursor(cursor);
  const now = clock.now();
  return { after, now, rankedAt: after?.rankedAt ?? now };
}

async function listRankedCrew(
  context: ActorContext,
  origin: Coordinates | null,
  ranking: CrewRanking,
): Promise<Page<CrewCard>> {
  const { limit, dates, rankedAt } = ranking;
  const rows = await listRankedProfiles(context.db, { ...ranking, limit: limit + 1 });
  const today = toLondonDate(ranking.now);
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows
      .slice(0, limit)
      .map((row) => toCrewCard(row.profile, addFreeDays(row.busyDays, dates), { origin, today })),
    nextCursor: cursorRow
      ? formatCursor({ score: cursorRow.score, userId: cursorRow.profile.userId, rankedAt })
      : null,
  };
}

export async function listSuggestedCrew(
  context: ActorContext,
  { id, grade, badges, maxRatePence, isInCrewList, limit, cursor }: SuggestedCrewQuery,
): Promise<Page<CrewCard>> {
  const job = await requireOwnJob(context, id);
  return listRankedCrew(context, job, {
    ...getPagePosition(context, cursor),
    filters: {
      requiredBadges: toRequiredBadges(badges),
      maxRatePence,
      companyId: job.companyId,
      crewList: isInCrewList ? await loadCrewListScope(context.db, job.companyId) : undefined,
      origin: toUnitVector(job),
    },
    gradePenalties: listGradePenalties(listGradeIds(job.department), job.grade).filter(
      (entry) => !grade || entry.grade === grade,
    ),
    dates: listCurrentDates(job),
    limit,
  });
}

export async function searchCrew(
  context: ActorContext,
  search: CrewSearchQuery,
): Promise<Page<CrewCard>> {
  const companyId = requireCompanyId(context.actor);
  const { query, badges, maxRatePence, postcode, dates, limit, cursor } = search;
  const position = getPagePosition(context, cursor);
  const today = toLondonDate(position.rankedAt);
  const origin = postcode ? locatePostcode(postcode, "postcode") : null;
  return listRankedCrew(context, origin, {
    ...position,
    filters: {
      grades: listAllowedGrades(search),
      text: query
        ? {
            prefixQuery: toPrefixQuery(query),
            grades: searchRoles(query).map(({ grade }) => grade.id),
          }
        : undefined,
      requiredBadges: toRequiredBadges(badges),
      maxRatePence,
      companyId,
      crewList: search.isInCrewList ? await loadCrewListScope(context.db, companyId) : undefined,
      origin: origin && toUnitVector(origin),
    },
    dates: dates ?? listDates(today, addDays(today, DEFAULT_SEARCH_DAYS - 1)),
    limit,
  });
}
