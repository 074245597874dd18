import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { outsidePencils } from "../schema/diary";

export async function insertOutsidePencil(db: Database, row: typeof outsidePencils.$inferInsert) {
  return requireRow(await db.insert(outsidePencils).values(row).returning());
}

export function listUpcomingOutsidePencils(db: Database, crewUserId: string, today: string) {
  const isUpcoming = sql`${today}::date <= any(${outsidePencils.dates})`;
  return db
    .select()
    .from(outsidePencils)
    .where(and(eq(outsidePencils.crewUserId, crewUserId), isUpcoming))
    .orderBy(outsidePencils.dates, outsidePencils.id);
}

/** Returns the deleted row, or undefined if `crewUserId` has none with `id`. */
export async function deleteOutsidePencil(db: Database, crewUserId: string, id: string) {
  const [row] = await db
    .delete(outsidePencils)
    .where(and(eq(outsidePencils.crewUserId, crewUserId), eq(outsidePencils.id, id)))
    .returning();
  return row;
}
