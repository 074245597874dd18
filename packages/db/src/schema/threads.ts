import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";
import { partyColumns } from "./pencils";

export const threads = pgTable(
  "threads",
  {
    id: primaryId(),
    ...partyColumns(),
    lastSequence: integer().notNull().default(0),
    /** Time-ordered, so it also orders the inbox. */
    lastMessageId: uuid(),
  },
  (table) => [
    unique("threads_job_crew_unique").on(table.jobId, table.crewUserId),
    index().on(table.companyId, table.lastMessageId),
    index().on(table.crewUserId, table.lastMessageId),
  ],
);

export const MESSAGE_CLIENT_ID_CONSTRAINT = "messages_client_id_unique";

export const messages = pgTable(
  "messages",
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    sequence: integer().notNull(),
    senderUserId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    text: text().notNull(),
    isMasked: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("messages_sequence_unique").on(table.threadId, table.sequence),
    unique(MESSAGE_CLIENT_ID_CONSTRAINT).on(table.senderUserId, table.threadId, table.clientId),
  ],
);

/** One row per user and thread, from the first message that the user receives in it. */
export const threadReadStates = pgTable(
  "thread_read_states",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    readSequence: integer().notNull(),
    unreadCount: integer().notNull(),
    lastReceivedAt: instant().notNull(),
    /** The first message of the latest burst. A burst yields at most one notification. */
    burstMessageId: uuid().notNull(),
    /** When that notification is due. Null once it is stored or the burst is read. */
    notifyAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.threadId] }),
    index("thread_read_states_unread_index")
      .on(table.userId)
      .where(sql`unread_count > 0`),
    index("thread_read_states_due_index")
      .on(table.notifyAt)
      .where(sql`notify_at is not null`),
  ],
);
