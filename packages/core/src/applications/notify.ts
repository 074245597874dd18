import { listPendingApplicantIds } from "@dailies/db/queries/applications";
import { getJobRow } from "@dailies/db/queries/jobs";

import type { Context } from "../context";
import { notifyUsers } from "../notifications/notify";

/** Call it after `refreshJobStatus`. The applicants of a closed job have been told that it closed. */
export async function notifyApplicantsOfNewDates(tx: Context, jobId: string): Promise<void> {
  const { status } = await getJobRow(tx.db, jobId);
  if (status !== "open") return;
  await notifyUsers(tx, await listPendingApplicantIds(tx.db, jobId), { type: "job_moved", jobId });
}
