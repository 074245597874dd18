import type { CrewCard } from "@dailies/api/crew";
import type { Page, PageQuery } from "@dailies/api/paging";
import type { Shoot, ShootSummary } from "@dailies/api/shoots";
import { listPendingApplications } from "@dailies/db/queries/applications";
import type { JobRow } from "@dailies/db/queries/jobs";
import {
  listCompanyShoots,
  listJobCrew,
  listShootJobs,
  listShootPencilViews,
  type ShootRow,
} from "@dailies/db/queries/shoots";
import { sortUniqueDates } from "@dailies/rules/dates";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { buildCrewCards } from "../crew/cards";
import { toPencil } from "../pencils/read";
import { getToday } from "../ports/clock";
import { locatePostcode } from "../postcodes/locate";
import { requireOwnShoot } from "./require-shoot";

/** After a move, a role's previous crew are those who are booked for its old dates. */
function getPreviousJobId(job: JobRow): string | null {
  return job.supersededDates.length > 0 ? job.id : job.templateJobId;
}

/** Loads the previous crew of each of `jobs`. The result maps a job to their cards. */
async function loadPreviousCrew(
  context: ActorContext,
  shoot: ShootRow,
  jobs: JobRow[],
): Promise<(job: JobRow) => CrewCard[]> {
  const previousJobIds = jobs.flatMap((job) => getPreviousJobId(job) ?? []);
  if (previousJobIds.length === 0) return () => [];
  const today = getToday(context.clock);
  const rows = await listJobCrew(
    context.db,
    previousJobIds,
    { companyId: shoot.companyId, origin: null },
    today,
  );
  const cards = await buildCrewCards(
    context,
    rows.map((row) => row.profile),
    {
      dates: sortUniqueDates(jobs.flatMap((job) => job.dates)),
      origin: locatePostcode(shoot.postcode, "postcode"),
    },
  );
  return (job) => cards.filter((_, index) => rows[index]?.jobId === getPreviousJobId(job));
}

export async function getShoot(context: ActorContext, shootId: string): Promise<Shoot> {
  const now = context.clock.now();
  const shoot = await requireOwnShoot(context, shootId);
  const jobs = await listShootJobs(context.db, shootId);
  const views = await listShootPencilViews(context.db, shootId, now);
  const applications = await listPendingApplications(
    context.db,
    jobs.map((job) => job.id),
  );
  const getPreviousCrew = await loadPreviousCrew(context, shoot, jobs);

  function toRole(job: JobRow) {
    const pencils = views
      .filter((view) => view.jobId === job.id)
      .map((view) => toPencil(view, now));
    return {
      ...job,
      pencils: pencils.filter((pencil) => pencil.status !== "declined"),
      declinedCrewUserIds: pencils
        .filter((pencil) => pencil.status === "declined")
        .map((pencil) => pencil.crewUserId),
      applicantUserIds: applications
        .filter((application) => application.jobId === job.id)
        .map((application) => application.crewUserId),
      previousCrew: getPreviousCrew(job),
    };
  }
  return { ...shoot, roles: jobs.map(toRole) };
}

export async function listShoots(
  { db, actor, clock }: ActorContext,
  query: PageQuery,
): Promise<Page<ShootSummary>> {
  return listCompanyShoots(db, requireCompanyId(actor), query, clock.now());
}
