import { and, eq, gt, lte, ne, sql } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { messages, threadReadStates, threads } from "../schema/threads";
import { hasParty, type Party } from "./parties";

type ReadState = typeof threadReadStates.$inferSelect;
export type ReadStateKey = Pick<ReadState, "userId" | "threadId">;

function hasKey({ userId, threadId }: ReadStateKey) {
  return and(eq(threadReadStates.userId, userId), eq(threadReadStates.threadId, threadId));
}

/** Serialises reading and notifying with `appendMessage`, which updates the same row. */
export async function lockReadState(
  db: Database,
  key: ReadStateKey,
): Promise<ReadState | undefined> {
  const [state] = await db.select().from(threadReadStates).where(hasKey(key)).for("update");
  return state;
}

export async function updateReadState(
  db: Database,
  key: ReadStateKey,
  changes: Partial<ReadState>,
) {
  await db.update(threadReadStates).set(changes).where(hasKey(key));
}

export function listDueReadStates(db: Database, now: Date, threadId?: string) {
  return db
    .select({ userId: threadReadStates.userId, threadId: threadReadStates.threadId })
    .from(threadReadStates)
    .where(
      and(
        lte(threadReadStates.notifyAt, now),
        threadId ? eq(threadReadStates.threadId, threadId) : undefined,
      ),
    );
}

/** Counts the messages after `sequence` that the side opposite `userId` sent. */
export function countReceivedAfter(
  db: Database,
  thread: { id: string; crewUserId: string },
  userId: string,
  sequence: number,
): Promise<number> {
  const isFromOtherSide =
    userId === thread.crewUserId
      ? ne(messages.senderUserId, thread.crewUserId)
      : eq(messages.senderUserId, thread.crewUserId);
  return db.$count(
    messages,
    and(eq(messages.threadId, thread.id), gt(messages.sequence, sequence), isFromOtherSide),
  );
}

export async function sumUnreadCounts(db: Database, party: Party, userId: string): Promise<number> {
  const rows = await db
    .select({ total: sql`coalesce(sum(${threadReadStates.unreadCount}), 0)`.mapWith(Number) })
    .from(threadReadStates)
    .innerJoin(threads, eq(threads.id, threadReadStates.threadId))
    .where(
      and(
        eq(threadReadStates.userId, userId),
        gt(threadReadStates.unreadCount, 0),
        hasParty(threads, party),
      ),
    );
  return requireRow(rows).total;
}
