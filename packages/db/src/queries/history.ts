import { eq, getTableColumns } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindings, definePreparedQuery } from "../prepared";
import { users } from "../schema/accounts";
import { historyEvents } from "../schema/history";

export async function insertHistoryEvent(db: Database, event: typeof historyEvents.$inferInsert) {
  await db.insert(historyEvents).values(event);
}

const queryHistoryEvents = definePreparedQuery((db, { pencilId }: Bindings<{ pencilId: string }>) =>
  db
    .select({ ...getTableColumns(historyEvents), typedName: users.name })
    .from(historyEvents)
    .leftJoin(users, eq(users.id, historyEvents.actorUserId))
    .where(eq(historyEvents.pencilId, pencilId))
    .orderBy(historyEvents.id),
);

export function listHistoryEvents(db: Database, pencilId: string) {
  return queryHistoryEvents(db, { pencilId });
}

export type HistoryEventView = Awaited<ReturnType<typeof listHistoryEvents>>[number];
