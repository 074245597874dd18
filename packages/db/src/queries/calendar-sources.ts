import { and, eq, getTableColumns, gte, inArray, lte } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { unavailableDays } from "../schema/calendar";
import { calendarSources } from "../schema/diary";

export type CalendarSourceRow = typeof calendarSources.$inferSelect;
export type NewCalendarSource = typeof calendarSources.$inferInsert;

export async function insertCalendarSource(db: Database, source: NewCalendarSource) {
  return requireRow(await db.insert(calendarSources).values(source).returning());
}

export async function findCalendarSource(db: Database, id: string) {
  const [source] = await db.select().from(calendarSources).where(eq(calendarSources.id, id));
  return source;
}

/** `dayCount` counts each source's dates from `today` onwards. */
export function listCalendarSources(db: Database, crewUserId: string, today: string) {
  const dayCount = db.$count(
    unavailableDays,
    and(eq(unavailableDays.calendarSourceId, calendarSources.id), gte(unavailableDays.date, today)),
  );
  return db
    .select({ ...getTableColumns(calendarSources), dayCount })
    .from(calendarSources)
    .where(eq(calendarSources.crewUserId, crewUserId))
    .orderBy(calendarSources.id);
}

export async function updateCalendarSource(
  db: Database,
  id: string,
  changes: Partial<NewCalendarSource>,
) {
  await db.update(calendarSources).set(changes).where(eq(calendarSources.id, id));
}

export async function deleteCalendarSource(db: Database, id: string) {
  await db.delete(calendarSources).where(eq(calendarSources.id, id));
}

/** Writes only the difference, since most refreshes change nothing. Returns the added dates. */
export async function replaceSourceDates(
  db: Database,
  { id, crewUserId }: CalendarSourceRow,
  dates: string[],
): Promise<string[]> {
  const isFromSource = eq(unavailableDays.calendarSourceId, id);
  const rows = await db.select().from(unavailableDays).where(isFromSource);
  const storedDates = rows.map((row) => row.date);
  const removedDates = storedDates.filter((date) => !dates.includes(date));
  const addedDates = dates.filter((date) => !storedDates.includes(date));

  await db
    .delete(unavailableDays)
    .where(and(isFromSource, inArray(unavailableDays.date, removedDates)));
  if (addedDates.length > 0) {
    await db
      .insert(unavailableDays)
      .values(addedDates.map((date) => ({ crewUserId, calendarSourceId: id, date })));
  }
  return addedDates;
}

/** Postpones the subscriptions that are due at `now` to `nextRefreshAt`, and returns their ids. */
export async function claimDueSubscriptions(
  db: Database,
  { now, nextRefreshAt, limit }: { now: Date; nextRefreshAt: Date; limit: number },
): Promise<string[]> {
  const dueIds = db
    .select({ id: calendarSources.id })
    .from(calendarSources)
    .where(lte(calendarSources.nextRefreshAt, now))
    .orderBy(calendarSources.nextRefreshAt)
    .limit(limit);
  const rows = await db
    .update(calendarSources)
    .set({ nextRefreshAt })
    .where(inArray(calendarSources.id, dueIds))
    .returning({ id: calendarSources.id });
  return rows.map((row) => row.id);
}
