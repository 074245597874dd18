import { and, desc, eq, getTableColumns, inArray, ne, notExists, or, type SQL } from "drizzle-orm";

import {
  ACTIVE_APPLICATION_STATUSES,
  type ApplicationStatus,
  DECLINED_CURSOR_PREFIX,
} from "@dailies/rules/applications";

import type { Database } from "../client";
import { isBeforeCursor, type PageBounds, type PageRequest, toPage, toPageBounds } from "../rows";
import { applications } from "../schema/applications";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { isVisibleTo } from "./crew";
import { isOpenAt } from "./day-facts";

interface CompanyJob {
  id: string;
  companyId: string;
}

/** Returns undefined when the crew member already has an application for the job. */
export async function insertApplication(
  db: Database,
  application: typeof applications.$inferInsert,
) {
  const [inserted] = await db
    .insert(applications)
    .values(application)
    .onConflictDoNothing()
    .returning();
  return inserted;
}

export async function findApplication(db: Database, applicationId: string) {
  const [application] = await db
    .select()
    .from(applications)
    .where(eq(applications.id, applicationId));
  return application;
}

/** Returns undefined unless the application's status was `applied`. */
export async function updatePendingApplication(
  db: Database,
  applicationId: string,
  status: ApplicationStatus,
) {
  const [updated] = await db
    .update(applications)
    .set({ status })
    .where(and(eq(applications.id, applicationId), eq(applications.status, "applied")))
    .returning();
  return updated;
}

export async function markApplicationPencilled(
  db: Database,
  pencil: { jobId: string; crewUserId: string },
) {
  await db
    .update(applications)
    .set({ status: "pencilled" })
    .where(
      and(
        eq(applications.jobId, pencil.jobId),
        eq(applications.crewUserId, pencil.crewUserId),
        ne(applications.status, "withdrawn"),
      ),
    );
}

/** Omits the applicants whom the job's company cannot see. */
function selectVisibleApplications(db: Database, job: CompanyJob, condition: SQL | undefined) {
  return db
    .select(getTableColumns(applications))
    .from(applications)
    .innerJoin(crewProfiles, eq(crewProfiles.userId, applications.crewUserId))
    .where(and(eq(applications.jobId, job.id), isVisibleTo(job.companyId), condition));
}

function listApplicationsInStatus(
  db: Database,
  job: CompanyJob,
  statuses: ApplicationStatus[],
  bounds: PageBounds,
) {
  const condition = and(
    inArray(applications.status, statuses),
    isBeforeCursor(applications.id, bounds),
  );
  return selectVisibleApplications(db, job, condition)
    .orderBy(desc(applications.id))
    .limit(bounds.rowLimit);
}

/**
 * Lists the active applications and then the declined ones, each newest first. The cursor names its
 * group, so that it keeps its position when its application is declined.
 */
export async function listJobApplications(db: Database, job: CompanyJob, page: PageRequest) {
  const { cursor, rowLimit } = toPageBounds(page);
  const declinedCursor = cursor?.startsWith(DECLINED_CURSOR_PREFIX)
    ? cursor.slice(DECLINED_CURSOR_PREFIX.length)
    : undefined;
  const rows = declinedCursor
    ? []
    : await listApplicationsInStatus(db, job, ACTIVE_APPLICATION_STATUSES, { cursor, rowLimit });
  if (rows.length < rowLimit) {
    const bounds = { cursor: declinedCursor, rowLimit: rowLimit - rows.length };
    rows.push(...(await listApplicationsInStatus(db, job, ["declined"], bounds)));
  }

  const { items, nextCursor } = toPage(rows, page);
  const prefix = items.at(-1)?.status === "declined" ? DECLINED_CURSOR_PREFIX : "";
  return { items, nextCursor: nextCursor && prefix + nextCursor };
}

export function listPendingApplications(db: Database, jobIds: string[]) {
  return db
    .select({ jobId: applications.jobId, crewUserId: applications.crewUserId })
    .from(applications)
    .where(and(inArray(applications.jobId, jobIds), eq(applications.status, "applied")))
    .orderBy(applications.id);
}

export async function listPendingApplicantIds(db: Database, jobId: string): Promise<string[]> {
  return (await listPendingApplications(db, [jobId])).map((row) => row.crewUserId);
}

/** Lists the job's active, visible applicants who have no open or booked pencil on it. */
export async function listUnpencilledApplicantIds(
  db: Database,
  job: CompanyJob,
  now: Date,
): Promise<string[]> {
  const currentPencil = db
    .select({ id: pencils.id })
    .from(pencils)
    .where(
      and(
        eq(pencils.jobId, job.id),
        eq(pencils.crewUserId, applications.crewUserId),
        or(isOpenAt(pencils, now), eq(pencils.status, "booked")),
      ),
    );
  const rows = await selectVisibleApplications(
    db,
    job,
    and(inArray(applications.status, ACTIVE_APPLICATION_STATUSES), notExists(currentPencil)),
  );
  return rows.map((row) => row.crewUserId);
}
