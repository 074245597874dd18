import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNotNull,
  lte,
  type SQL,
} from "drizzle-orm";

import { MAX_COLLEAGUE_COUNT } from "@dailies/rules/colleagues";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { companies, users } from "../schema/accounts";
import { invitations } from "../schema/colleagues";
import { jobs } from "../schema/jobs";
import { notifications } from "../schema/notifications";
import { threadReadStates } from "../schema/threads";

/** Serialises changes to one company's members, owner, invitations and rating. Follows `lockUser`. */
export async function lockCompany(db: Database, companyId: string) {
  return requireRow(
    await db.select().from(companies).where(eq(companies.id, companyId)).for("no key update"),
  );
}

/** Lists the members in order of succession: oldest account first, suspended accounts last. */
export function listMembers(db: Database, companyId: string) {
  return db
    .select({ userId: users.id, name: users.name, email: users.email })
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(isNotNull(users.suspendedAt), users.createdAt, users.id);
}

/** Deletes the per-user rows that refer to a company's work. Queued mail and push depend on them. */
export async function deleteMemberState(db: Database, userId: string) {
  await db.delete(threadReadStates).where(eq(threadReadStates.userId, userId));
  await db.delete(notifications).where(eq(notifications.userId, userId));
}

export async function hasUpcomingJobs(db: Database, companyId: string, today: string) {
  const jobCount = await db.$count(
    jobs,
    and(
      eq(jobs.companyId, companyId),
      inArray(jobs.status, ["open", "filled"]),
      gte(jobs.lastDate, today),
    ),
  );
  return jobCount > 0;
}

/** Renews the expiry of an existing invitation to the same address. */
export async function upsertInvitation(db: Database, invitation: typeof invitations.$inferInsert) {
  const rows = await db
    .insert(invitations)
    .values(invitation)
    .onConflictDoUpdate({
      target: [invitations.companyId, invitations.email],
      set: { expiresAt: invitation.expiresAt },
    })
    .returning();
  return requireRow(rows);
}

type InvitationKey = { id: string } | { companyId: string } | { email: string };

function matchesKey(key: InvitationKey): SQL {
  if ("id" in key) return eq(invitations.id, key.id);
  return "email" in key
    ? eq(invitations.email, key.email)
    : eq(invitations.companyId, key.companyId);
}

export function listPendingInvitations(db: Database, key: InvitationKey, now: Date) {
  return db
    .select({ ...getTableColumns(invitations), companyName: companies.name, ownerName: users.name })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .innerJoin(users, eq(users.id, companies.ownerUserId))
    .where(and(matchesKey(key), gt(invitations.expiresAt, now)))
    .orderBy(desc(invitations.id))
    .limit(MAX_COLLEAGUE_COUNT);
}

export async function deleteInvitations(db: Database, key: InvitationKey) {
  await db.delete(invitations).where(matchesKey(key));
}

export async function deleteExpiredInvitations(db: Database, now: Date) {
  await db.delete(invitations).where(lte(invitations.expiresAt, now));
}
