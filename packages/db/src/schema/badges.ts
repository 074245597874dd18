import { sql } from "drizzle-orm";
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { BADGE_STATUSES, BADGE_TYPES } from "@dailies/rules/badges";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";
import { files } from "./files";

/** One row per upload, so that a decision applies to the exact document that was seen. */
export const badges = pgTable(
  "badges",
  {
    id: primaryId(),
    crewUserId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: BADGE_TYPES }).notNull(),
    /** False once the owner has replaced or removed the upload. */
    isCurrent: boolean().notNull().default(true),
    status: text({ enum: BADGE_STATUSES }).notNull(),
    fileId: uuid().references(() => files.id, { onDelete: "set null" }),
    expiresOn: date(),
    reason: text(),
    uploadedAt: instant().notNull(),
    reviewedAt: instant(),
    remindedAt: instant(),
  },
  (table) => [
    uniqueIndex("badges_current_index")
      .on(table.crewUserId, table.type)
      .where(sql`is_current`),
    index("badges_queue_index")
      .on(table.id)
      .where(sql`is_current and status = 'pending'`),
    index().on(table.fileId),
  ],
);
