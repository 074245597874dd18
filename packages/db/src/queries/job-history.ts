import { desc, eq, getTableColumns } from "drizzle-orm";

import type { Database } from "../client";
import { users } from "../schema/accounts";
import { jobEvents } from "../schema/job-history";

export async function insertJobEvent(db: Database, event: typeof jobEvents.$inferInsert) {
  await db.insert(jobEvents).values(event);
}

/** Lists the latest `limit` events of a job, oldest first. */
export async function listJobEvents(db: Database, jobId: string, limit: number) {
  const rows = await db
    .select({ ...getTableColumns(jobEvents), typedName: users.name })
    .from(jobEvents)
    .leftJoin(users, eq(users.id, jobEvents.actorUserId))
    .where(eq(jobEvents.jobId, jobId))
    .orderBy(desc(jobEvents.id))
    .limit(limit);
  return rows.toReversed();
}
