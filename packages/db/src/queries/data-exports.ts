import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, toPage } from "../rows";
import { applications } from "../schema/applications";
import { badges } from "../schema/badges";
import { bookings } from "../schema/bookings";
import { unavailableDays } from "../schema/calendar";
import { callSheets, crewCalls } from "../schema/call-sheets";
import { files } from "../schema/files";
import { jobs } from "../schema/jobs";
import { checkouts, payments } from "../schema/payments";
import { reports } from "../schema/reports";
import { sessions } from "../schema/sessions";
import { shoots } from "../schema/shoots";
import { hasParty, type Party } from "./parties";

export async function listAllUnavailableDates(db: Database, crewUserId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ date: unavailableDays.date })
    .from(unavailableDays)
    .where(eq(unavailableDays.crewUserId, crewUserId))
    .orderBy(unavailableDays.date);
  return rows.map((row) => row.date);
}

export function listReportsBy(db: Database, reporterUserId: string) {
  return db
    .select()
    .from(reports)
    .where(eq(reports.reporterUserId, reporterUserId))
    .orderBy(desc(reports.id));
}

/** `badgeType` is null for the profile photo, which is the only other kind of file. */
export function listUploadedFiles(db: Database, userId: string) {
  return db
    .select({ contentType: files.contentType, content: files.content, badgeType: badges.type })
    .from(files)
    .leftJoin(badges, eq(badges.fileId, files.id))
    .where(eq(files.ownerUserId, userId));
}

export async function listReceivedCallSheetIds(
  db: Database,
  crewUserId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: callSheets.id })
    .from(bookings)
    .innerJoin(crewCalls, eq(crewCalls.bookingId, bookings.id))
    .innerJoin(callSheets, eq(callSheets.id, crewCalls.callSheetId))
    .where(and(eq(bookings.crewUserId, crewUserId), eq(bookings.status, "paid")))
    .orderBy(callSheets.date);
  return rows.map((row) => row.id);
}

export function listSentCallSheetDays(db: Database, companyId: string) {
  return db
    .select({ shootId: callSheets.shootId, date: callSheets.date })
    .from(callSheets)
    .innerJoin(shoots, eq(shoots.id, callSheets.shootId))
    .where(and(eq(shoots.companyId, companyId), sql`${callSheets.date} = any(${shoots.dates})`))
    .orderBy(callSheets.date);
}

export async function listJobIdsWithApplications(
  db: Database,
  companyId: string,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: jobs.id })
    .from(jobs)
    .innerJoin(applications, eq(applications.jobId, jobs.id))
    .where(eq(jobs.companyId, companyId))
    .orderBy(desc(jobs.id));
  return rows.map((row) => row.id);
}

export function listRefundedCalls(db: Database, party: Party) {
  return db
    .select({
      ...getTableColumns(crewCalls),
      date: callSheets.date,
    })
    .from(bookings)
    .innerJoin(crewCalls, eq(crewCalls.bookingId, bookings.id))
    .innerJoin(callSheets, eq(callSheets.id, crewCalls.callSheetId))
    .where(and(hasParty(bookings, party), eq(bookings.status, "refunded")))
    .orderBy(callSheets.date, bookings.id);
}

export async function listCompanyPayments(db: Database, companyId: string, page: PageRequest) {
  const rows = await db
    .select({
      ...getTableColumns(payments),
      payerUserId: checkouts.payerUserId,
      createdAt: checkouts.createdAt,
    })
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .innerJoin(checkouts, eq(checkouts.id, payments.checkoutId))
    .where(and(eq(bookings.companyId, companyId), isBeforeCursor(payments.id, page)))
    .orderBy(desc(payments.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export function listSessionLifetimes(db: Database, userId: string) {
  return db
    .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.id);
}
