import type { CrewCard, CrewSearchQuery, SuggestedCrewQuery } from "@dailies/api/crew";
import type { Page } from "@dailies/api/paging";
import { listMatchingProfiles } from "@dailies/db/queries/crew";
import { addDays, listDates } from "@dailies/rules/dates";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { requireOwnJob } from "../jobs/require-job";
import { getToday } from "../ports/clock";
import { buildCrewCards } from "./cards";

export async function listSuggestedCrew(
  context: ActorContext,
  query: SuggestedCrewQuery,
): Promise<Page<CrewCard>> {
  const job = await requireOwnJob(context, query.id);
  const page = await listMatchingProfiles(
    context.db,
    { ...query, department: job.department, position: job },
    query,
  );
  return {
    ...page,
    items: await buildCrewCards(context, page.items, { dates: job.dates, origin: job }),
  };
}

export async function searchCrew(
  context: ActorContext,
  query: CrewSearchQuery,
): Promise<Page<CrewCard>> {
  requireCompanyId(context.actor);
  const today = getToday(context.clock);
  const dates = query.dates ?? listDates(today, addDays(today, 6));
  const page = await listMatchingProfiles(context.db, query, query);
  return { ...page, items: await buildCrewCards(context, page.items, { dates, origin: null }) };
}
