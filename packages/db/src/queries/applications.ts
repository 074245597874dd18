import { and, desc, eq, getTableColumns, ne } from "drizzle-orm";

import type { ApplicationStatus } from "@dailies/rules/applications";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, toPage } from "../rows";
import { applications } from "../schema/applications";
import { crewProfiles } from "../schema/profiles";
import { isVisibleTo } from "./crew-list";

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

export async function listJobApplications(
  db: Database,
  job: { id: string; companyId: string },
  page: PageRequest,
) {
  const rows = await db
    .select(getTableColumns(applications))
    .from(applications)
    .innerJoin(crewProfiles, eq(crewProfiles.userId, applications.crewUserId))
    .where(
      and(
        eq(applications.jobId, job.id),
        isVisibleTo(job.companyId),
        ne(applications.status, "withdrawn"),
        isBeforeCursor(applications.id, page),
      ),
    )
    .orderBy(desc(applications.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export async function listPendingApplicantIds(db: Database, jobId: string): Promise<string[]> {
  const rows = await db
    .select({ crewUserId: applications.crewUserId })
    .from(applications)
    .where(and(eq(applications.jobId, jobId), eq(applications.status, "applied")));
  return rows.map((row) => row.crewUserId);
}
