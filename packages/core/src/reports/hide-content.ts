import { getJobRow, updateJobRow } from "@dailies/db/queries/jobs";
import { lockDiaries } from "@dailies/db/queries/locks";
import { refreshRatings } from "@dailies/db/queries/review-ratings";
import { hideReviewRow } from "@dailies/db/queries/reviews";
import { hideMessageRow } from "@dailies/db/queries/thread-messages";
import { findThreadAccess } from "@dailies/db/queries/threads";
import { HIDDEN_TEXT } from "@dailies/rules/reports";

import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { Context } from "../context";
import { closeJob } from "../jobs/lifecycle";
import { notifyCompany } from "../notifications/notify";

/** Also cancels the job, so that it cannot be edited back. Its paid bookings stand. */
async function hideJob(tx: Context, jobId: string): Promise<void> {
  await lockDiaries(tx.db, { jobIds: [jobId] });
  const job = await getJobRow(tx.db, jobId);
  await updateJobRow(tx.db, jobId, { title: HIDDEN_TEXT.jobTitle, description: "" });
  if (job.status !== "cancelled") await closeJob(tx, jobId, "cancelled");
  await notifyCompany(tx, job.companyId, { type: "job_hidden", jobId });
}

async function hideMessage(tx: Context, messageId: string): Promise<void> {
  const { threadId } = await hideMessageRow(tx.db, messageId);
  const members = (await findThreadAccess(tx.db, threadId))?.members ?? [];
  tx.liveEvents.emit(
    members.map((member) => member.userId),
    "data:update",
    {},
  );
}

async function hideReview(tx: Context, reviewId: string): Promise<void> {
  const review = await hideReviewRow(tx.db, reviewId, tx.clock.now());
  await refreshRatings(tx.db, review);
  tx.liveEvents.emit([review.crewUserId], "data:update", {});
  await broadcastCompanyUpdate(tx, review.companyId);
}

export const HIDE_HANDLERS = { job: hideJob, message: hideMessage, review: hideReview };
