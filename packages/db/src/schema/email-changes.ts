import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";

/** A pending row awaits its two codes. A confirmed row stays until `oldEmail` has been notified. */
export const emailChanges = pgTable(
  "email_changes",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    oldEmail: text().notNull(),
    newEmail: text().notNull(),
    isConfirmed: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    // Better Auth stores one code per address and type.
    uniqueIndex("email_changes_pending_index")
      .on(table.newEmail)
      .where(sql`not is_confirmed`),
  ],
);
