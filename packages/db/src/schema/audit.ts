import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { AuditAction, AuditDetails } from "@dailies/rules/audit";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";

/** Append-only record of staff actions. `details` stores ids and no names. */
export const auditEntries = pgTable("audit_entries", {
  id: primaryId(),
  staffUserId: uuid()
    .notNull()
    .references(() => users.id),
  action: text().$type<AuditAction>().notNull(),
  details: jsonb().$type<AuditDetails>().notNull(),
  createdAt: instant().notNull(),
});
