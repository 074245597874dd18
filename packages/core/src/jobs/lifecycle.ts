import type { Job } from "@dailies/api/jobs";
import { countTakenPlaces } from "@dailies/db/queries/calendar";
import { getJobRow, type JobRow, updateJobRow } from "@dailies/db/queries/jobs";
import { listOpenPencils } from "@dailies/db/queries/pencils";
import { hasActiveMember } from "@dailies/db/queries/suspensions";
import { listCurrentDates } from "@dailies/rules/shoots";

import { notifyApplicantsOfClosure } from "../applications/notify";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext, Context } from "../context";
import { transitionPencil } from "../pencils/transition";
import { ConflictError } from "../refusal";
import { runTransaction } from "../transaction";
import { appendJobHistory } from "./history";
import { getJob, hasUpcomingBooking } from "./read";
import { assertJobStatus, lockOwnJob } from "./require-job";

interface CloseJobOptions {
  actorUserId?: string;
  /** Lets a payment that is being captured complete. By default, such a pencil refuses the close. */
  skipsCapturing?: boolean;
}

/** Sets `status`, releases the job's open pencils and notifies its applicants. Needs the job's lock. */
export async function closeJob(
  tx: Context,
  jobId: string,
  status: "filled" | "cancelled",
  { actorUserId, skipsCapturing = false }: CloseJobOptions = {},
): Promise<void> {
  await updateJobRow(tx.db, jobId, { status });
  await appendJobHistory(tx, jobId, status === "filled" ? "job.fill" : "job.cancel", actorUserId);
  await notifyApplicantsOfClosure(tx, jobId, status);
  for (const pencil of await listOpenPencils(tx.db, { jobId }, tx.clock.now())) {
    if (pencil.isCapturing && skipsCapturing) continue;
    await transitionPencil(tx, pencil, "release", { actorUserId });
  }
}

/** Removes each superseded date of `job` that is absent from `paidCounts`. */
async function dropUnpaidSupersededDates(
  tx: Context,
  job: JobRow,
  paidCounts: Map<string, number>,
): Promise<void> {
  const unpaidDates = job.supersededDates.filter((date) => !paidCounts.has(date));
  if (unpaidDates.length === 0) return;
  await updateJobRow(tx.db, job.id, {
    dates: job.dates.filter((date) => !unpaidDates.includes(date)),
    supersededDates: job.supersededDates.filter((date) => paidCounts.has(date)),
  });
}

/** Moves a job between `open` and `filled` to match its paid bookings. Needs the job's lock. */
export async function refreshJobStatus(tx: Context, jobId: string): Promise<void> {
  const job = await getJobRow(tx.db, jobId);
  const paidCounts = await countTakenPlaces(tx.db, jobId, { paidOnly: true });
  await dropUnpaidSupersededDates(tx, job, paidCounts);
  const isFilled = listCurrentDates(job).every((date) => (paidCounts.get(date) ?? 0) >= job.places);
  if (job.status === "open" && isFilled) await closeJob(tx, jobId, "filled");
  if (job.status === "filled" && !isFilled) {
    // A refund must not reopen the job of a suspended or deleted company.
    const status = (await hasActiveMember(tx.db, job.companyId)) ? "open" : "cancelled";
    await updateJobRow(tx.db, jobId, { status });
    await appendJobHistory(tx, jobId, status === "open" ? "job.reopen" : "job.cancel");
  }
}

export function cancelJob(context: ActorContext, jobId: string): Promise<Job> {
  return runTransaction(context, async (tx) => {
    const job = await lockOwnJob(tx, jobId);
    assertJobStatus(job, ["draft", "open", "filled"]);
    if (await hasUpcomingBooking(tx, jobId)) {
      throw new ConflictError(
        "job_committed",
        "This job has an upcoming paid booking. Ask to cancel that booking first.",
      );
    }
    await closeJob(tx, jobId, "cancelled", { actorUserId: tx.actor.userId });
    await broadcastCompanyUpdate(tx, job.companyId);
    return getJob(tx, jobId);
  });
}
