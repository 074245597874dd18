import { and, desc, eq, sql } from "drizzle-orm";

import type { Database } from "../client";
import { applications } from "../schema/applications";
import { badges } from "../schema/badges";
import { bookings } from "../schema/bookings";
import { unavailableDays } from "../schema/calendar";
import { callSheets, crewCalls } from "../schema/call-sheets";
import { files } from "../schema/files";
import { jobs } from "../schema/jobs";
import { reports } from "../schema/reports";
import { shoots } from "../schema/shoots";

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
