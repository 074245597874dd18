import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import type { NotificationType } from "@dailies/rules/notifications";

import { instant } from "./columns";

export const NOTIFICATION_KEY_CONSTRAINT = "notifications_user_id_id_pk";

/**
 * Stores ids and no names; the text is rendered on read. It has no foreign keys, because their
 * per-row checks would dominate a job alert's fan-out and the referenced rows are never deleted.
 */
export const notifications = pgTable(
  "notifications",
  {
    userId: uuid().notNull(),
    /** Time-ordered, and shared by all recipients of one event. */
    id: uuid().notNull(),
    type: text().$type<NotificationType>().notNull(),
    jobId: uuid(),
    pencilId: uuid(),
    bookingId: uuid(),
    cancellationId: uuid(),
    callSheetId: uuid(),
    crewUserId: uuid(),
    messageId: uuid(),
    badgeId: uuid(),
    /** A user receives at most one notification per key. */
    dedupeKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** Set while the notification's mail is delayed. During quiet hours, its push waits too. */
    mailDueAt: instant(),
    mailedAt: instant(),
    pushedTokenIds: uuid().array(),
  },
  (table) => [
    primaryKey({ name: NOTIFICATION_KEY_CONSTRAINT, columns: [table.userId, table.id] }),
    index("notifications_unread_index")
      .on(table.userId)
      .where(sql`read_at is null`),
    index("notifications_unread_message_index")
      .on(table.userId)
      .where(sql`message_id is not null and read_at is null`),
    uniqueIndex("notifications_dedupe_index")
      .on(table.userId, table.dedupeKey)
      .where(sql`dedupe_key is not null`),
    index("notifications_mail_due_index")
      .on(table.mailDueAt)
      .where(sql`mail_due_at is not null`),
  ],
);
