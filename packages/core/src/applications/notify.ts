import {
  listPendingApplicantIds,
  listUnpencilledApplicantIds,
} from "@dailies/db/queries/applications";
import { getJobRow } from "@dailies/db/queries/jobs";
import { hasJobEnded } from "@dailies/rules/jobs";

import type { Context } from "../context";
import { notifyUsers } from "../notifications/notify";
import { getToday } from "../ports/clock";

/** Call it after `refreshJobStatus`. The applicants of a closed job have been told that it closed. */
export async function notifyApplicantsOfNewDates(tx: Context, jobId: string): Promise<void> {
  const { status } = await getJobRow(tx.db, jobId);
  if (status !== "open") return;
  await notifyUsers(tx, await listPendingApplicantIds(tx.db, jobId), { type: "job_moved", jobId });
}

/** Call it before releasing the job's pencils, because their crew are notified of the release. */
export async function notifyApplicantsOfClosure(
  tx: Context,
  jobId: string,
  status: "filled" | "cancelled",
): Promise<void> {
  const job = await getJobRow(tx.db, jobId);
  if (hasJobEnded(job, getToday(tx.clock))) return;
  const applicantIds = await listUnpencilledApplicantIds(tx.db, job, tx.clock.now());
  await notifyUsers(tx, applicantIds, { type: `job_${status}`, jobId });
}
