import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  type SQL,
  sql,
} from "drizzle-orm";

import type { JobStatus } from "@dailies/rules/jobs";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { companies } from "../schema/accounts";
import { applications } from "../schema/applications";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { shoots } from "../schema/shoots";
import { hasNoBlockWith } from "./blocks";
import { isOpenAt } from "./day-facts";
import { isWithinRadius } from "./distance";
import type { ProfileRow } from "./profiles";
import { companySummary } from "./summaries";

export type JobRow = typeof jobs.$inferSelect;
type NewJob = typeof jobs.$inferInsert;
type JobPageRequest = PageRequest & { status?: JobStatus };

export async function findJob(db: Database, jobId: string): Promise<JobRow | undefined> {
  const [job] = await db.select().from(jobs).where(eq(jobs.id, jobId));
  return job;
}

export async function getJobRow(db: Database, jobId: string): Promise<JobRow> {
  return requireRow(await db.select().from(jobs).where(eq(jobs.id, jobId)));
}

export async function insertJob(db: Database, job: NewJob) {
  return requireRow(await db.insert(jobs).values(job).returning());
}

export async function updateJobRow(db: Database, jobId: string, changes: Partial<NewJob>) {
  await db.update(jobs).set(changes).where(eq(jobs.id, jobId));
}

function selectCompanyJobs(db: Database, now: Date) {
  return db
    .select({
      ...getTableColumns(jobs),
      company: companySummary,
      shootName: shoots.name,
      applicantCount: db.$count(
        applications,
        and(
          eq(applications.jobId, jobs.id),
          inArray(applications.status, ["applied", "pencilled"]),
        ),
      ),
      pencilCount: db.$count(pencils, and(eq(pencils.jobId, jobs.id), isOpenAt(pencils, now))),
      bookingCount: db.$count(
        bookings,
        and(eq(bookings.jobId, jobs.id), eq(bookings.status, "paid")),
      ),
    })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .leftJoin(shoots, eq(shoots.id, jobs.shootId));
}

export async function findCompanyJob(db: Database, jobId: string, now: Date) {
  const [job] = await selectCompanyJobs(db, now).where(eq(jobs.id, jobId));
  return job;
}

export async function listCompanyJobs(
  db: Database,
  companyId: string,
  page: JobPageRequest,
  now: Date,
) {
  const rows = await selectCompanyJobs(db, now)
    .where(
      and(
        eq(jobs.companyId, companyId),
        page.status && eq(jobs.status, page.status),
        isBeforeCursor(jobs.id, page),
      ),
    )
    .orderBy(desc(jobs.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

function selectCrewJobs(db: Database, crewUserId: string) {
  return db
    .select({
      ...getTableColumns(jobs),
      company: companySummary,
      application: { id: applications.id, status: applications.status, note: applications.note },
    })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .leftJoin(
      applications,
      and(eq(applications.jobId, jobs.id), eq(applications.crewUserId, crewUserId)),
    );
}

export type CrewJobView = Awaited<ReturnType<typeof selectCrewJobs>>[number];

export async function findCrewJob(db: Database, jobId: string, crewUserId: string) {
  const [job] = await selectCrewJobs(db, crewUserId).where(eq(jobs.id, jobId));
  return job;
}

async function listCrewJobs(
  db: Database,
  crewUserId: string,
  condition: SQL | undefined,
  page: PageRequest,
) {
  const rows = await selectCrewJobs(db, crewUserId)
    .where(and(condition, isBeforeCursor(jobs.id, page)))
    .orderBy(desc(jobs.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export function listFeedJobs(db: Database, profile: ProfileRow, page: PageRequest, today: string) {
  const isMatch = and(
    sql`${jobs.status} = 'open' and not ${jobs.isUnlisted}`,
    eq(jobs.department, profile.department),
    gte(jobs.lastDate, today),
    isWithinRadius(jobs, profile),
    hasNoBlockWith({ crewUserId: profile.userId }, jobs.companyId),
  );
  return listCrewJobs(db, profile.userId, isMatch, page);
}

export function listAppliedJobs(db: Database, crewUserId: string, page: JobPageRequest) {
  return listCrewJobs(
    db,
    crewUserId,
    and(isNotNull(applications.id), page.status && eq(jobs.status, page.status)),
    page,
  );
}
