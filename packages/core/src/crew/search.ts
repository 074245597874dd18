import type { CrewCard, CrewSearchQuery, SuggestedCrewQuery } from "@dailies/api/crew";
import type { Page } from "@dailies/api/paging";
import { type CrewRanking, listRankedProfiles } from "@dailies/db/queries/crew-ranking";
import { listGradePenalties } from "@dailies/rules/crew-ranking";
import { addDays, listDates } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";
import { listGrades, searchRoles } from "@dailies/rules/roles";
import { listCurrentDates } from "@dailies/rules/shoots";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { requireOwnJob } from "../jobs/require-job";
import { locatePostcode } from "../postcodes/locate";
import { buildCrewCards } from "./cards";
import { formatCursor, parseCursor } from "./cursor";

const DEFAULT_SEARCH_DAYS = 7;

function listGradeIds(department: string): string[] {
  return listGrades(department).map((grade) => grade.id);
}

/** Returns the grades that satisfy both `department` and `grade`, or undefined if neither is set. */
function listAllowedGrades({ department, grade }: CrewSearchQuery): string[] | undefined {
  if (department === undefined) return grade === undefined ? undefined : [grade];
  return listGradeIds(department).filter((id) => grade === undefined || id === grade);
}

function getPagePosition({ clock }: ActorContext, cursor: string | undefined) {
  const after = cursor === undefined ? undefined : parseCursor(cursor);
  return { after, rankedAt: after?.rankedAt ?? clock.now() };
}

async function listRankedCrew(
  context: ActorContext,
  ranking: CrewRanking,
): Promise<Page<CrewCard>> {
  const { limit, dates, filters, rankedAt } = ranking;
  const rows = await listRankedProfiles(context.db, { ...ranking, limit: limit + 1 });
  const profiles = rows.slice(0, limit).map((row) => row.profile);
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await buildCrewCards(context, profiles, { dates, origin: filters.origin }),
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
  return listRankedCrew(context, {
    ...getPagePosition(context, cursor),
    filters: {
      grades: grade ? [grade] : undefined,
      badges,
      maxRatePence,
      companyId: job.companyId,
      crewListCompanyId: isInCrewList ? job.companyId : undefined,
      origin: job,
    },
    gradePenalties: listGradePenalties(listGradeIds(job.department), job.grade),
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
  return listRankedCrew(context, {
    ...position,
    filters: {
      grades: listAllowedGrades(search),
      text: query
        ? { name: query, grades: searchRoles(query).map(({ grade }) => grade.id) }
        : undefined,
      badges,
      maxRatePence,
      companyId,
      crewListCompanyId: search.isInCrewList ? companyId : undefined,
      origin: postcode ? locatePostcode(postcode, "postcode") : null,
    },
    dates: dates ?? listDates(today, addDays(today, DEFAULT_SEARCH_DAYS - 1)),
    limit,
  });
}
