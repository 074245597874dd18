import { lockUser } from "@dailies/db/queries/accounts";
import { lockCompany } from "@dailies/db/queries/colleagues";
import { getJobRow } from "@dailies/db/queries/jobs";
import { lockDiaries } from "@dailies/db/queries/locks";
import { listOpenPencils, type PencilRow } from "@dailies/db/queries/pencils";
import {
  closePendingApplications,
  hasActiveMember,
  isUserActive,
  listJobStatuses,
  setProfileListed,
} from "@dailies/db/queries/suspensions";

import type { Context } from "../context";
import { closeJob } from "../jobs/lifecycle";
import { transitionPencil } from "../pencils/transition";

async function lockCompanyJobs(tx: Context, companyId: string) {
  const jobs = await listJobStatuses(tx.db, companyId);
  await lockDiaries(tx.db, { jobIds: jobs.map((job) => job.id) });
}

/**
 * Locks the user, then the diaries of their side, then their company. No payment of theirs can
 * secure its days or finish until `tx` ends.
 */
export async function lockAccount(tx: Context, userId: string) {
  const user = await lockUser(tx.db, userId);
  if (user.companyId === null) {
    await lockDiaries(tx.db, { crewUserIds: [userId] });
  } else {
    await lockCompanyJobs(tx, user.companyId);
    await lockCompany(tx.db, user.companyId);
  }
  return user;
}

async function endCrewWork(tx: Context, crewUserId: string): Promise<void> {
  await setProfileListed(tx.db, crewUserId, false);
  await closePendingApplications(tx.db, { crewUserId }, "withdrawn");
  for (const pencil of await listOpenPencils(tx.db, { crewUserId }, tx.clock.now())) {
    if (!pencil.isCapturing) await transitionPencil(tx, pencil, "decline");
  }
}

async function endCompanyWork(tx: Context, companyId: string): Promise<void> {
  // A colleague may have added a job, and left, before `lockAccount` had the company's lock.
  await lockCompanyJobs(tx, companyId);
  for (const job of await listJobStatuses(tx.db, companyId)) {
    if (job.status === "open") await closeJob(tx, job.id, "cancelled", { skipsCapturing: true });
  }
}

/**
 * Ends the pencils, applications and jobs of a user who was just suspended or deleted, and notifies
 * the other side. A company's work continues while it has an active member, and a payment that is
 * being captured completes. `user` must come from `lockAccount`.
 */
export async function endOpenWork(
  tx: Context,
  user: { id: string; companyId: string | null },
): Promise<void> {
  if (user.companyId === null) return endCrewWork(tx, user.id);
  if (!(await hasActiveMember(tx.db, user.companyId))) await endCompanyWork(tx, user.companyId);
}

/** Ends `pencil` if `endOpenWork` skipped it for a capture that has since failed. */
export async function endSkippedPencil(tx: Context, pencil: PencilRow): Promise<void> {
  if (!(await isUserActive(tx.db, pencil.crewUserId))) {
    await transitionPencil(tx, pencil, "decline");
  } else if ((await getJobRow(tx.db, pencil.jobId)).status === "cancelled") {
    await transitionPencil(tx, pencil, "release");
  }
}
