import type { Database } from "../client";
import { auditEntries } from "../schema/audit";

export type NewAuditEntry = typeof auditEntries.$inferInsert;

export async function insertAuditEntry(db: Database, entry: NewAuditEntry) {
  await db.insert(auditEntries).values(entry);
}
