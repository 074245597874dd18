import { and, eq, gte, min, sql } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { unavailableDays } from "../schema/calendar";
import { dayBlocks } from "../schema/diary";

export async function insertDayBlock(
  db: Database,
  block: typeof dayBlocks.$inferInsert,
  dates: string[],
) {
  const row = requireRow(await db.insert(dayBlocks).values(block).returning());
  await db
    .insert(unavailableDays)
    .values(dates.map((date) => ({ crewUserId: row.crewUserId, blockId: row.id, date })));
  return { ...row, dates };
}

/** Lists the blocks that have a date on or after `today`, soonest first. */
export function listUpcomingDayBlocks(db: Database, crewUserId: string, today: string) {
  const { date } = unavailableDays;
  return db
    .select({
      id: dayBlocks.id,
      note: dayBlocks.note,
      weekdays: dayBlocks.weekdays,
      dates: sql<string[]>`array_agg(${date}::text order by ${date})`,
    })
    .from(dayBlocks)
    .innerJoin(unavailableDays, eq(unavailableDays.blockId, dayBlocks.id))
    .where(and(eq(dayBlocks.crewUserId, crewUserId), gte(date, today)))
    .groupBy(dayBlocks.id)
    .orderBy(min(date), dayBlocks.id);
}

/** Returns false if `crewUserId` has no block with `id`. */
export async function deleteDayBlock(
  db: Database,
  crewUserId: string,
  id: string,
): Promise<boolean> {
  const rows = await db
    .delete(dayBlocks)
    .where(and(eq(dayBlocks.crewUserId, crewUserId), eq(dayBlocks.id, id)))
    .returning({ id: dayBlocks.id });
  return rows.length > 0;
}
