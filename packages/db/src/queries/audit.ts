import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, toPage } from "../rows";
import { companies, users } from "../schema/accounts";
import { auditEntries } from "../schema/audit";
import { crewProfiles } from "../schema/profiles";

export type NewAuditEntry = typeof auditEntries.$inferInsert;

const subjects = alias(users, "subjects");

export async function insertAuditEntry(db: Database, entry: NewAuditEntry) {
  await db.insert(auditEntries).values(entry);
}

/** `crewName` and `companyName` belong to the user in `details.userId`. */
export async function listAuditViews(db: Database, page: PageRequest) {
  const rows = await db
    .select({
      ...getTableColumns(auditEntries),
      staff: { email: users.email, deletedAt: users.deletedAt },
      crewName: crewProfiles.displayName,
      companyName: companies.name,
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.staffUserId))
    .leftJoin(subjects, eq(subjects.id, sql`(${auditEntries.details} ->> 'userId')::uuid`))
    .leftJoin(crewProfiles, eq(crewProfiles.userId, subjects.id))
    .leftJoin(companies, eq(companies.id, subjects.companyId))
    .where(isBeforeCursor(auditEntries.id, page))
    .orderBy(desc(auditEntries.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export type AuditView = Awaited<ReturnType<typeof listAuditViews>>["items"][number];
