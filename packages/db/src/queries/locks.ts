import { and, eq, inArray } from "drizzle-orm";

import type { Database } from "../client";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { shoots } from "../schema/shoots";
import { hasOpenStatus } from "./day-facts";

interface LockTargets {
  shootId?: string;
  jobIds?: string[];
  crewUserIds?: string[];
}

/** Locks a shoot and returns the ids of its jobs. */
async function lockShoot(db: Database, shootId: string): Promise<string[]> {
  await db
    .select({ id: shoots.id })
    .from(shoots)
    .where(eq(shoots.id, shootId))
    .for("no key update");
  const rows = await db.select({ id: jobs.id }).from(jobs).where(eq(jobs.shootId, shootId));
  return rows.map((job) => job.id);
}

/**
 * Serialises writes to diaries until the transaction `db` ends. Call it once, before reading the
 * state that the write depends on.
 *
 * A shoot's lock guards its details, dates and set of jobs, and also locks those jobs.
 * A job's lock guards its places, dates, status and applications, and the creation of its pencils.
 * A crew member's lock guards their days, pencils, bookings and payments. Locking a job also locks
 * everyone with an open pencil on it, since filling or cancelling the job releases those pencils.
 * All callers lock a shoot, then jobs, then crew, each in id order, so they cannot deadlock.
 * `FOR NO KEY UPDATE` does not block other transactions' foreign key checks.
 */
export async function lockDiaries(
  db: Database,
  { shootId, jobIds = [], crewUserIds = [] }: LockTargets,
): Promise<void> {
  const lockedUserIds = [...crewUserIds];
  const lockedJobIds = shootId ? [...jobIds, ...(await lockShoot(db, shootId))] : jobIds;
  if (lockedJobIds.length > 0) {
    await db
      .select({ id: jobs.id })
      .from(jobs)
      .where(inArray(jobs.id, lockedJobIds))
      .orderBy(jobs.id)
      .for("no key update");
    const openPencils = await db
      .select({ crewUserId: pencils.crewUserId })
      .from(pencils)
      .where(and(inArray(pencils.jobId, lockedJobIds), hasOpenStatus(pencils)));
    lockedUserIds.push(...openPencils.map((pencil) => pencil.crewUserId));
  }
  await db
    .select({ userId: crewProfiles.userId })
    .from(crewProfiles)
    .where(inArray(crewProfiles.userId, lockedUserIds))
    .orderBy(crewProfiles.userId)
    .for("no key update");
}
