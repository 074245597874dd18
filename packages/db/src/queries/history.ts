import { eq, getTableColumns } from "drizzle-orm";

import type { Database } from "../client";
import { users } from "../schema/accounts";
import { historyEvents } from "../schema/history";

export async function insertHistoryEvent(db: Database, event: typeof historyEvents.$inferInsert) {
  await db.insert(historyEvents).values(event);
}

export function listHistoryEvents(db: Database, pencilId: string) {
  return db
    .select({ ...getTableColumns(historyEvents), typedName: users.name })
    .from(historyEvents)
    .leftJoin(users, eq(users.id, historyEvents.actorUserId))
    .where(eq(historyEvents.pencilId, pencilId))
    .orderBy(historyEvents.id);
}

export type HistoryEventView = Awaited<ReturnType<typeof listHistoryEvents>>[number];
