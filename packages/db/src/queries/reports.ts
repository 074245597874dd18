import { and, desc, eq, sql } from "drizzle-orm";

import { HIDDEN_TEXT, type ReportStatus } from "@dailies/rules/reports";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { reports } from "../schema/reports";
import { reviews } from "../schema/reviews";
import { messages } from "../schema/threads";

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

export async function listReportRows(db: Database, page: PageRequest & { status: ReportStatus }) {
  const rows = await db
    .select()
    .from(reports)
    .where(and(eq(reports.status, page.status), isBeforeCursor(reports.id, page)))
    .orderBy(desc(reports.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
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

export async function findMessageRow(db: Database, messageId: string) {
  const [message] = await db.select().from(messages).where(eq(messages.id, messageId));
  return message;
}

export async function hideMessageRow(db: Database, messageId: string) {
  return requireRow(
    await db
      .update(messages)
      .set({ text: HIDDEN_TEXT.message, isMasked: false })
      .where(eq(messages.id, messageId))
      .returning(),
  );
}

export async function findReviewRow(db: Database, reviewId: string) {
  const [review] = await db.select().from(reviews).where(eq(reviews.id, reviewId));
  return review;
}

export async function hideReviewRow(db: Database, reviewId: string, hiddenAt: Date) {
  return requireRow(
    await db.update(reviews).set({ hiddenAt }).where(eq(reviews.id, reviewId)).returning(),
  );
}
