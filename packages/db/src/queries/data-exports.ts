import { desc, eq } from "drizzle-orm";

import type { Database } from "../client";
import { unavailableDays } from "../schema/calendar";
import { reports } from "../schema/reports";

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
