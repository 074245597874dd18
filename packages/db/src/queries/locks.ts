import { and, inArray } from "drizzle-orm";

import type { Database } from "../client";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { hasOpenStatus } from "./day-facts";

/**
 * Serialises writes to diaries until the transaction `db` ends. Call it once, before reading the
 * state that the write depends on.
 *
 * A job's lock guards its places, dates, status and applications, and the creation of its pencils.
 * A crew member's lock guards their days, pencils, bookings and payments. Locking a job also locks
 * everyone with an open pencil on it, since filling or cancelling the job releases those pencils.
 * All callers lock jobs and then crew, each in id order, so they cannot deadlock.
 * `FOR NO KEY UPDATE` does not block other transactions' foreign key checks.
 */
export async function lockDiaries(
  db: Database,
  { jobIds = [], crewUserIds = [] }: { jobIds?: string[]; crewUserIds?: string[] },
): Promise<void> {
  const lockedUserIds = [...crewUserIds];
  if (jobIds.length > 0) {
    await db
      .select({ id: jobs.id })
      .from(jobs)
      .where(inArray(jobs.id, jobIds))
      .orderBy(jobs.id)
      .for("no key update");
    const openPencils = await db
      .select({ crewUserId: pencils.crewUserId })
      .from(pencils)
      .where(and(inArray(pencils.jobId, jobIds), hasOpenStatus(pencils)));
    lockedUserIds.push(...openPencils.map((pencil) => pencil.crewUserId));
  }
  await db
    .select({ userId: crewProfiles.userId })
    .from(crewProfiles)
    .where(inArray(crewProfiles.userId, lockedUserIds))
    .orderBy(crewProfiles.userId)
    .for("no key update");
}
