import type { JobRow } from "@dailies/db/queries/jobs";
import { hasPencilOrMessage } from "@dailies/db/queries/threads";

import type { ActorContext } from "../context";
import { enqueueJobAlerts } from "../notifications/job-alerts";
import { ConflictError, NotFoundError } from "../refusal";

/** Returns `job` if it is published and either listed, or the crew actor was pencilled or messaged about it. */
export async function requireVisibleJob<
  Row extends Pick<JobRow, "id" | "publishedAt" | "isUnlisted">,
>({ db, actor }: ActorContext, job: Row | undefined): Promise<Row> {
  if (!job?.publishedAt) throw new NotFoundError("job");
  if (
    job.isUnlisted &&
    !(await hasPencilOrMessage(db, { jobId: job.id, crewUserId: actor.userId }))
  ) {
    throw new NotFoundError("job");
  }
  return job;
}

/** Alerts crew when an edit lists a published job. The reverse is refused, so a job alerts once. */
export async function applyListingChange(
  tx: ActorContext,
  job: JobRow,
  isUnlisted = job.isUnlisted,
): Promise<void> {
  if (job.status === "draft" || isUnlisted === job.isUnlisted) return;
  if (isUnlisted) {
    throw new ConflictError(
      "job_listed",
      "Crew have already seen this job, so it cannot be unlisted.",
      "isUnlisted",
    );
  }
  await enqueueJobAlerts(tx, job.id);
}
