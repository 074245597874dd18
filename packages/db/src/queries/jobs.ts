import { and, desc, eq, exists, getTableColumns, gte, inArray, or, sql } from "drizzle-orm";

import { ACTIVE_APPLICATION_STATUSES } from "@dailies/rules/applications";
import type { JobStatus } from "@dailies/rules/jobs";

import type { Database } from "../client";
import { selectJson } from "../json";
import { type Bindable, type Bindings, definePreparedQuery } from "../prepared";
import {
  isBeforeCursor,
  type PageBounds,
  type PageRequest,
  toPageBounds,
  requireRow,
  toPage,
} from "../rows";
import { companies } from "../schema/accounts";
import { applications } from "../schema/applications";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { shoots } from "../schema/shoots";
import { hasNoBlockWith } from "./blocks";
import { isVisibleTo } from "./crew";
import { isAwaitingPaymentAt, isOpenAt } from "./day-facts";
import { isWithinRadius, type Position } from "./distance";
import type { ProfileRow } from "./profiles";
import { companySummary, currentJobDates, jobSummary } from "./summaries";

export type JobRow = typeof jobs.$inferSelect;
type NewJob = typeof jobs.$inferInsert;
type FeedPageRequest = PageRequest & { query?: string };
type JobPageRequest = FeedPageRequest & { status?: JobStatus; minLastDate?: string };

const queryJob = definePreparedQuery((db, { jobId }: Bindings<{ jobId: string }>) =>
  db.select().from(jobs).where(eq(jobs.id, jobId)),
);

export async function findJob(db: Database, jobId: string): Promise<JobRow | undefined> {
  const [job] = await queryJob(db, { jobId });
  return job;
}

export async function getJobRow(db: Database, jobId: string): Promise<JobRow> {
  return requireRow(await queryJob(db, { jobId }));
}

export async function insertJob(db: Database, job: NewJob) {
  return requireRow(await db.insert(jobs).values(job).returning());
}

export async function updateJobRow(db: Database, jobId: string, changes: Partial<NewJob>) {
  await db.update(jobs).set(changes).where(eq(jobs.id, jobId));
}

function hasTitleContaining(text: Bindable<string> | undefined) {
  return text ? sql`strpos(lower(${jobs.title}), lower(${text})) > 0` : undefined;
}

/** The condition on `lastDate` can use an index, but counts superseded dates. */
function hasDateFrom(date: Bindable<string>) {
  return and(gte(jobs.lastDate, date), sql`${date}::date <= any(${currentJobDates})`);
}

function matchesJobPage(page: JobPageRequest) {
  return and(
    page.status && eq(jobs.status, page.status),
    page.minLastDate ? hasDateFrom(page.minLastDate) : undefined,
    hasTitleContaining(page.query),
    isBeforeCursor(jobs.id, page),
  );
}

/** A block or suspension closes each `applied` application, so only the others can be hidden. */
function countApplicants(db: Database) {
  const visibleApplicant = db
    .select({ userId: crewProfiles.userId })
    .from(crewProfiles)
    .where(and(eq(crewProfiles.userId, applications.crewUserId), isVisibleTo(jobs.companyId)));
  return db.$count(
    applications,
    and(
      eq(applications.jobId, jobs.id),
      inArray(applications.status, ACTIVE_APPLICATION_STATUSES),
      or(eq(applications.status, "applied"), exists(visibleApplicant)),
    ),
  );
}

function selectCompanyJobs(db: Database, now: Bindable<Date>) {
  return db
    .select({
      ...getTableColumns(jobs),
      company: companySummary,
      shootName: shoots.name,
      applicantCount: countApplicants(db),
      pencilCount: db.$count(pencils, and(eq(pencils.jobId, jobs.id), isOpenAt(pencils, now))),
      holdCount: db.$count(
        pencils,
        and(eq(pencils.jobId, jobs.id), isAwaitingPaymentAt(pencils, now)),
      ),
      bookingCount: db.$count(
        bookings,
        and(eq(bookings.jobId, jobs.id), eq(bookings.status, "paid")),
      ),
    })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .leftJoin(shoots, eq(shoots.id, jobs.shootId));
}

const queryCompanyJob = definePreparedQuery(
  (db, { jobId, now }: Bindings<{ jobId: string; now: Date }>) =>
    selectCompanyJobs(db, now).where(eq(jobs.id, jobId)),
);

export async function findCompanyJob(db: Database, jobId: string, now: Date) {
  const [job] = await queryCompanyJob(db, { jobId, now });
  return job;
}

export async function listCompanyJobs(
  db: Database,
  companyId: string,
  page: JobPageRequest,
  now: Date,
) {
  const rows = await selectCompanyJobs(db, now)
    .where(and(eq(jobs.companyId, companyId), matchesJobPage(page)))
    .orderBy(desc(jobs.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

function selectCrewJobs(db: Database, crewUserId: Bindable<string>) {
  const { id, status, note } = applications;
  const application = sql<Pick<typeof applications.$inferSelect, "id" | "status" | "note"> | null>`(
    select ${selectJson({ id, status, note })} from ${applications}
    where ${applications.jobId} = ${jobs.id} and ${applications.crewUserId} = ${crewUserId})`;
  const job = selectJson({
    ...jobSummary,
    lat: jobs.lat,
    lng: jobs.lng,
    dayRatePence: jobs.dayRatePence,
    description: jobs.description,
    places: jobs.places,
    isUnlisted: jobs.isUnlisted,
    createdAt: jobs.createdAt,
    publishedAt: jobs.publishedAt,
    companyId: jobs.companyId,
    company: selectJson(companySummary),
    application,
  });
  return db.select({ job }).from(jobs).innerJoin(companies, eq(companies.id, jobs.companyId));
}

export type CrewJobView = Awaited<ReturnType<typeof selectCrewJobs>>[number]["job"];

export async function findCrewJob(db: Database, jobId: string, crewUserId: string) {
  const [row] = await selectCrewJobs(db, crewUserId).where(eq(jobs.id, jobId));
  return row?.job;
}

interface FeedQuery extends PageBounds {
  crewUserId: string;
  department: string;
  home: Position & { minDotProduct: number };
  today: string;
  titleText: string | undefined;
}

const queryFeedJobs = definePreparedQuery((db, query: Bindings<FeedQuery>) =>
  selectCrewJobs(db, query.crewUserId)
    .where(
      and(
        sql`${jobs.status} = 'open' and not ${jobs.isUnlisted}`,
        eq(jobs.department, query.department),
        hasDateFrom(query.today),
        isWithinRadius(jobs, query.home),
        hasNoBlockWith({ crewUserId: query.crewUserId }, jobs.companyId),
        hasTitleContaining(query.titleText),
        isBeforeCursor(jobs.id, query),
      ),
    )
    .orderBy(desc(jobs.id))
    .limit(query.rowLimit),
);

export async function listFeedJobs(
  db: Database,
  profile: ProfileRow,
  page: FeedPageRequest,
  today: string,
) {
  const { userId: crewUserId, department, x, y, z, minDotProduct } = profile;
  const home = { x, y, z, minDotProduct };
  const rows = await queryFeedJobs(db, {
    crewUserId,
    department,
    home,
    today,
    titleText: page.query,
    ...toPageBounds(page),
  });
  return toPage(
    rows.map((row) => row.job),
    page,
  );
}

export async function listAppliedJobs(db: Database, crewUserId: string, page: JobPageRequest) {
  const appliedJobIds = db
    .select({ id: applications.jobId })
    .from(applications)
    .where(eq(applications.crewUserId, crewUserId));
  const rows = await selectCrewJobs(db, crewUserId)
    .where(and(inArray(jobs.id, appliedJobIds), matchesJobPage(page)))
    .orderBy(desc(jobs.id))
    .limit(page.limit + 1);
  return toPage(
    rows.map((row) => row.job),
    page,
  );
}
