import { and, count, desc, eq, getTableColumns, inArray, lte } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { users } from "../schema/accounts";
import { securedDays } from "../schema/calendar";
import { callSheets, crewCalls } from "../schema/call-sheets";
import { jobs } from "../schema/jobs";
import { crewProfiles } from "../schema/profiles";
import { crewSummary } from "./summaries";

export async function findCallSheet(db: Database, callSheetId: string) {
  const [sheet] = await db.select().from(callSheets).where(eq(callSheets.id, callSheetId));
  return sheet;
}

/** Returns the shoot's sheet for `day` or, if it has none, the sheet of the nearest earlier day. */
export async function findLatestCallSheet(db: Database, shootId: string, day: string) {
  const [sheet] = await db
    .select({ ...getTableColumns(callSheets), senderName: users.name })
    .from(callSheets)
    .innerJoin(users, eq(users.id, callSheets.sentByUserId))
    .where(and(eq(callSheets.shootId, shootId), lte(callSheets.date, day)))
    .orderBy(desc(callSheets.date))
    .limit(1);
  return sheet;
}

export async function upsertCallSheet(db: Database, sheet: typeof callSheets.$inferInsert) {
  const rows = await db
    .insert(callSheets)
    .values(sheet)
    .onConflictDoUpdate({ target: [callSheets.shootId, callSheets.date], set: sheet })
    .returning();
  return requireRow(rows);
}

export async function deleteCallSheets(db: Database, shootId: string, dates: string[]) {
  await db
    .delete(callSheets)
    .where(and(eq(callSheets.shootId, shootId), inArray(callSheets.date, dates)));
}

const isSheetOfDay = and(
  eq(callSheets.shootId, jobs.shootId),
  eq(callSheets.date, securedDays.date),
);
const isCallOfDay = and(
  eq(crewCalls.callSheetId, callSheets.id),
  eq(crewCalls.bookingId, securedDays.bookingId),
);

/** Lists the shoot's paid crew on each of `dates`, in role order. `call` is null until it is sent. */
export function listBookedCrew(db: Database, shootId: string, dates: string[]) {
  return db
    .select({
      bookingId: securedDays.bookingId,
      jobId: jobs.id,
      grade: jobs.grade,
      jobCallTime: jobs.callTime,
      crew: crewSummary,
      user: { email: users.email, phone: users.phone, deletedAt: users.deletedAt },
      call: getTableColumns(crewCalls),
    })
    .from(securedDays)
    .innerJoin(jobs, eq(jobs.id, securedDays.jobId))
    .innerJoin(crewProfiles, eq(crewProfiles.userId, securedDays.crewUserId))
    .innerJoin(users, eq(users.id, securedDays.crewUserId))
    .leftJoin(callSheets, isSheetOfDay)
    .leftJoin(crewCalls, isCallOfDay)
    .where(
      and(
        eq(jobs.shootId, shootId),
        inArray(securedDays.date, dates),
        eq(securedDays.isPaid, true),
      ),
    )
    .orderBy(jobs.id, securedDays.bookingId);
}

export type BookedCrewRow = Awaited<ReturnType<typeof listBookedCrew>>[number];

/** Omits the dates on which nobody is booked. */
export function countCallsByDate(db: Database, shootId: string) {
  return db
    .select({
      date: securedDays.date,
      bookedCount: count(),
      sentCount: count(crewCalls.sentAt),
      confirmedCount: count(crewCalls.confirmedAt),
    })
    .from(securedDays)
    .innerJoin(jobs, eq(jobs.id, securedDays.jobId))
    .leftJoin(callSheets, isSheetOfDay)
    .leftJoin(crewCalls, isCallOfDay)
    .where(and(eq(jobs.shootId, shootId), eq(securedDays.isPaid, true)))
    .groupBy(securedDays.date);
}
