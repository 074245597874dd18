import { and, count, eq, inArray, isNull, or } from "drizzle-orm";

import type { Database } from "../client";
import { securedDays, unavailableDays } from "../schema/calendar";
import { calendarSources } from "../schema/diary";

export async function insertUnavailableDay(db: Database, crewUserId: string, date: string) {
  await db.insert(unavailableDays).values({ crewUserId, date }).onConflictDoNothing();
}

/** Keeps the rows of subscriptions and devices, which their next refresh would restore. */
export async function deleteUnavailableDay(db: Database, crewUserId: string, date: string) {
  const fileSourceIds = db
    .select({ id: calendarSources.id })
    .from(calendarSources)
    .where(and(eq(calendarSources.crewUserId, crewUserId), eq(calendarSources.kind, "file")));
  const { calendarSourceId } = unavailableDays;
  const isEditable = or(isNull(calendarSourceId), inArray(calendarSourceId, fileSourceIds));
  await db
    .delete(unavailableDays)
    .where(
      and(eq(unavailableDays.crewUserId, crewUserId), eq(unavailableDays.date, date), isEditable),
    );
}

export async function insertSecuredDays(
  db: Database,
  bookingId: string,
  pencil: { crewUserId: string; jobId: string; dates: string[] },
) {
  const { crewUserId, jobId, dates } = pencil;
  await db
    .insert(securedDays)
    .values(dates.map((date) => ({ crewUserId, jobId, bookingId, date })));
}

export async function markSecuredDaysPaid(db: Database, bookingId: string) {
  await db.update(securedDays).set({ isPaid: true }).where(eq(securedDays.bookingId, bookingId));
}

export async function deleteSecuredDays(db: Database, bookingId: string) {
  await db.delete(securedDays).where(eq(securedDays.bookingId, bookingId));
}

/** Counts the `dates` of `crewUserId` that a paid booking or a capturing payment owns. */
export async function countSecuredDays(
  db: Database,
  crewUserId: string,
  dates: string[],
): Promise<number> {
  return db.$count(
    securedDays,
    and(eq(securedDays.crewUserId, crewUserId), inArray(securedDays.date, dates)),
  );
}

/** Counts a job's taken places by date. Capturing payments count unless `paidOnly` is set. */
export async function countTakenPlaces(
  db: Database,
  jobId: string,
  { paidOnly }: { paidOnly: boolean },
) {
  const rows = await db
    .select({ date: securedDays.date, placeCount: count() })
    .from(securedDays)
    .where(and(eq(securedDays.jobId, jobId), paidOnly ? eq(securedDays.isPaid, true) : undefined))
    .groupBy(securedDays.date);
  return new Map(rows.map((row) => [row.date, row.placeCount]));
}
