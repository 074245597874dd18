import { and, desc, eq, not, type SQL, sql } from "drizzle-orm";

import type { ReportStatus } from "@dailies/rules/reports";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { users } from "../schema/accounts";
import { jobs } from "../schema/jobs";
import { reports } from "../schema/reports";
import { reviews } from "../schema/reviews";
import { messages, threads } from "../schema/threads";

export type ReportRow = typeof reports.$inferSelect;

/** A reporter's open report of the same subject takes the new reason and keeps its snapshot. */
export async function upsertReport(db: Database, report: typeof reports.$inferInsert) {
  const rows = await db
    .insert(reports)
    .values(report)
    .onConflictDoUpdate({
      target: [reports.reporterUserId, reports.subjectId],
      targetWhere: sql`status = 'open'`,
      set: { reason: report.reason, details: report.details },
    })
    .returning();
  return requireRow(rows);
}

/** Locks every report of the same subject as `reportId`, in id order, and returns that report. */
export async function lockReport(db: Database, reportId: string): Promise<ReportRow | undefined> {
  const subjectId = db
    .select({ id: reports.subjectId })
    .from(reports)
    .where(eq(reports.id, reportId));
  const rows = await db
    .select()
    .from(reports)
    .where(eq(reports.subjectId, subjectId))
    .orderBy(reports.id)
    .for("no key update");
  return rows.find((report) => report.id === reportId);
}

export async function findReport(db: Database, reportId: string): Promise<ReportRow | undefined> {
  const [report] = await db.select().from(reports).where(eq(reports.id, reportId));
  return report;
}

interface StaffMember {
  userId: string;
  companyId: string | null;
}

/** Matches a report of `staff`, their company or a colleague, or of a thread or review of their side. */
function concernsStaffMember({ userId, companyId }: StaffMember): SQL {
  const isOwnSide = sql`(crew_user_id = ${userId} or company_id = ${companyId})`;
  return sql`(
    ${reports.reportedUserId} = ${userId}
    or ${reports.subjectId} is not distinct from ${companyId}
    or exists (select from ${users} where id = ${reports.reportedUserId} and company_id = ${companyId})
    or exists (select from ${jobs} where id = ${reports.subjectId} and company_id = ${companyId})
    or exists (select from ${reviews} where id = ${reports.subjectId} and ${isOwnSide})
    or exists (select from ${messages} join ${threads} on ${threads.id} = ${messages.threadId}
      where ${messages.id} = ${reports.subjectId} and ${isOwnSide}))`;
}

export async function isConcernedByReport(db: Database, staff: StaffMember, reportId: string) {
  return (await db.$count(reports, and(eq(reports.id, reportId), concernsStaffMember(staff)))) > 0;
}

/** Omits the reports that concern `staff`, who must not learn who made them. */
function isListedFor(staff: StaffMember, status: ReportStatus) {
  return and(eq(reports.status, status), not(concernsStaffMember(staff)));
}

export async function listReportRows(
  db: Database,
  staff: StaffMember,
  page: PageRequest & { status: ReportStatus },
) {
  const rows = await db
    .select()
    .from(reports)
    .where(and(isListedFor(staff, page.status), isBeforeCursor(reports.id, page)))
    .orderBy(desc(reports.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export function countOpenReports(db: Database, staff: StaffMember): Promise<number> {
  return db.$count(reports, isListedFor(staff, "open"));
}

export async function setReportStatus(db: Database, reportId: string, status: ReportStatus) {
  await db.update(reports).set({ status }).where(eq(reports.id, reportId));
}

export async function markSubjectHidden(db: Database, subjectId: string) {
  await db
    .update(reports)
    .set({ status: "upheld", isHidden: true })
    .where(eq(reports.subjectId, subjectId));
}
