import { and, eq, inArray, isNull, or } from "drizzle-orm";

import type { ApplicationStatus } from "@dailies/rules/applications";

import type { Database } from "../client";
import { users } from "../schema/accounts";
import { applications } from "../schema/applications";
import { jobs } from "../schema/jobs";
import { crewProfiles } from "../schema/profiles";

const isActive = and(isNull(users.suspendedAt), isNull(users.deletedAt));

/** Returns the user unless they are suspended or deleted, and keeps the row as it is until `db` ends. */
export async function lockIfActive(db: Database, userId: string) {
  const [user] = await db
    .select({ companyId: users.companyId })
    .from(users)
    .where(and(eq(users.id, userId), isActive))
    .for("share");
  return user;
}

export async function isUserActive(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), isActive))) > 0;
}

export async function listActiveMemberIds(db: Database, companyId: string): Promise<string[]> {
  const members = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, companyId), isActive));
  return members.map((member) => member.id);
}

export async function hasActiveMember(db: Database, companyId: string): Promise<boolean> {
  return (await listActiveMemberIds(db, companyId)).length > 0;
}

/** Returns whether both the crew member and at least one member of the company are active. */
export async function arePartiesActive(
  db: Database,
  { crewUserId, companyId }: { crewUserId: string; companyId: string },
): Promise<boolean> {
  const activeRoles = await db
    .selectDistinct({ role: users.role })
    .from(users)
    .where(and(or(eq(users.id, crewUserId), eq(users.companyId, companyId)), isActive));
  return activeRoles.length === 2;
}

export async function setProfileListed(db: Database, userId: string, isListed: boolean) {
  await db.update(crewProfiles).set({ isListed }).where(eq(crewProfiles.userId, userId));
}

export function listJobStatuses(db: Database, companyId: string) {
  return db
    .select({ id: jobs.id, status: jobs.status })
    .from(jobs)
    .where(eq(jobs.companyId, companyId));
}

/** Sets `status` on the crew member's pending applications: all, or those to `companyId`. */
export async function closePendingApplications(
  db: Database,
  { crewUserId, companyId }: { crewUserId: string; companyId?: string },
  status: ApplicationStatus,
) {
  const isToCompany = companyId
    ? inArray(
        applications.jobId,
        db.select({ id: jobs.id }).from(jobs).where(eq(jobs.companyId, companyId)),
      )
    : undefined;
  await db
    .update(applications)
    .set({ status })
    .where(
      and(eq(applications.crewUserId, crewUserId), eq(applications.status, "applied"), isToCompany),
    );
}
