import type { Applicant } from "@dailies/api/applications";
import type { Page, PageQuery } from "@dailies/api/paging";
import { listJobApplications } from "@dailies/db/queries/applications";
import { listProfilesByIds } from "@dailies/db/queries/crew";
import { listCurrentDates } from "@dailies/rules/shoots";

import type { ActorContext } from "../context";
import { buildCrewCards } from "../crew/cards";
import { requireOwnJob } from "../jobs/require-job";

export async function listApplicants(
  context: ActorContext,
  query: PageQuery & { id: string },
): Promise<Page<Applicant>> {
  const job = await requireOwnJob(context, query.id);
  const { items, nextCursor } = await listJobApplications(context.db, job, query);
  const profiles = await listProfilesByIds(
    context.db,
    items.map((application) => application.crewUserId),
  );
  const cards = await buildCrewCards(context, profiles, {
    dates: listCurrentDates(job),
    origin: job,
  });
  const applicants = items.flatMap((application) => {
    const crew = cards.find((card) => card.userId === application.crewUserId);
    return crew ? { ...application, crew } : [];
  });
  return { items: applicants, nextCursor };
}
