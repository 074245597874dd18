import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";

import { HIDDEN_TEXT } from "@dailies/rules/reports";

import type { Database } from "../client";
import { findDatabaseError } from "../errors";
import { type Bindings, definePreparedQuery } from "../prepared";
import { type PageRequest, requireRow, toPage } from "../rows";
import { users } from "../schema/accounts";
import {
  MESSAGE_CLIENT_ID_CONSTRAINT,
  messages,
  threadReadStates,
  threads,
} from "../schema/threads";

type NewMessage = Omit<typeof messages.$inferSelect, "sequence">;

interface Delivery {
  recipientIds: string[];
  /** A recipient whose previous message is older than this starts a new burst. */
  burstCutoff: Date;
  /** When the notification of a new burst is due. */
  notifyAt: Date;
}

const executeAppend = definePreparedQuery((db, values: Bindings<NewMessage & Delivery>) => {
  const startsBurst = sql`state.unread_count = 0 or state.last_received_at < ${values.burstCutoff}`;

  // The update locks the thread's row, which serialises its messages across servers.
  const thread = db.$with("thread", {}).as(sql`
    update ${threads} set last_sequence = last_sequence + 1, last_message_id = ${values.id}
    where id = ${values.threadId}
    returning id, last_sequence, last_message_id
  `);
  const message = db.$with("message", {}).as(sql`
    insert into ${messages} (id, thread_id, sequence, sender_user_id, client_id, text, is_masked, created_at)
    select last_message_id, id, last_sequence, ${values.senderUserId}, ${values.clientId},
      ${values.text}, ${values.isMasked}, ${values.createdAt}
    from thread
    returning id, thread_id, sequence, created_at
  `);
  const readStates = db.$with("read_states", {}).as(sql`
    insert into ${threadReadStates} as state
      (user_id, thread_id, read_sequence, unread_count, last_received_at, burst_message_id, notify_at)
    select user_id, thread_id, sequence - 1, 1, created_at, id, ${values.notifyAt}
    from message, unnest(${values.recipientIds}::uuid[]) as user_id
    on conflict (user_id, thread_id) do update set
      unread_count = state.unread_count + 1,
      last_received_at = excluded.last_received_at,
      burst_message_id = case when ${startsBurst} then excluded.burst_message_id else state.burst_message_id end,
      notify_at = case when ${startsBurst} then excluded.notify_at else state.notify_at end
    returning burst_message_id
  `);
  return db
    .with(thread, message, readStates)
    .select({
      sequence: sql<number>`message.sequence`,
      startsBurst: sql<boolean>`message.id in (select burst_message_id from read_states)`,
    })
    .from(sql`message`);
});

function isDuplicateClientId(error: unknown): boolean {
  return findDatabaseError(error)?.constraint === MESSAGE_CLIENT_ID_CONSTRAINT;
}

/**
 * Stores `message` with the thread's next sequence number and counts it as unread for each
 * recipient, in one statement. Returns null, and changes nothing, for a repeated `clientId`.
 */
export async function appendMessage(db: Database, message: NewMessage, delivery: Delivery) {
  try {
    return requireRow(await executeAppend(db, { ...message, ...delivery }));
  } catch (error) {
    if (isDuplicateClientId(error)) return null;
    throw error;
  }
}

function selectMessageViews(db: Database) {
  return db
    .select({
      ...getTableColumns(messages),
      senderName: sql<string | null>`nullif(${users.name}, '')`,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderUserId));
}

export async function getMessageByClientId(
  db: Database,
  key: Pick<NewMessage, "senderUserId" | "threadId" | "clientId">,
) {
  const rows = await selectMessageViews(db).where(
    and(
      eq(messages.senderUserId, key.senderUserId),
      eq(messages.threadId, key.threadId),
      eq(messages.clientId, key.clientId),
    ),
  );
  return requireRow(rows);
}

export async function listMessageViews(db: Database, threadId: string, page: PageRequest) {
  const selectSequence = (messageId: string) =>
    db.select({ sequence: messages.sequence }).from(messages).where(eq(messages.id, messageId));
  const rows = await selectMessageViews(db)
    .where(
      and(
        eq(messages.threadId, threadId),
        page.cursor ? lt(messages.sequence, selectSequence(page.cursor)) : undefined,
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export async function findMessage(db: Database, messageId: string) {
  const [message] = await db.select().from(messages).where(eq(messages.id, messageId));
  return message;
}

export async function hideMessageRow(db: Database, messageId: string) {
  return requireRow(
    await db
      .update(messages)
      .set({ text: HIDDEN_TEXT.message, isMasked: false })
      .where(eq(messages.id, messageId))
      .returning(),
  );
}
