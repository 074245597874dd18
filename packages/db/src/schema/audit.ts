import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";

/** Append-only record of staff actions. `details` stores ids and no names. */
export const auditEntries = pgTable("audit_entries", {
  id: primaryId(),
  staffUserId: uuid()
    .notNull()
    .references(() => users.id),
  action: text().notNull(),
  details: jsonb().$type<Record<string, string | number | null>>().notNull(),
  createdAt: instant().notNull(),
});
