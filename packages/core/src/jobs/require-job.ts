import { findJob, type JobRow } from "@dailies/db/queries/jobs";
import { lockDiaries } from "@dailies/db/queries/locks";
import type { JobStatus } from "@dailies/rules/jobs";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { ConflictError, NotFoundError } from "../refusal";

export async function requireOwnJob({ db, actor }: ActorContext, jobId: string): Promise<JobRow> {
  const companyId = requireCompanyId(actor);
  const job = await findJob(db, jobId);
  if (job?.companyId !== companyId) throw new NotFoundError("job");
  return job;
}

/** Locks the actor's job and `crewUserIds`, and returns the job as it is under the lock. */
export async function lockOwnJob(
  tx: ActorContext,
  jobId: string,
  crewUserIds: string[] = [],
): Promise<JobRow> {
  await requireOwnJob(tx, jobId);
  await lockDiaries(tx.db, { jobIds: [jobId], crewUserIds });
  return requireOwnJob(tx, jobId);
}

const STATUS_MESSAGES: Record<JobStatus, string> = {
  draft: "This job is a draft. Publish it first.",
  open: "This job has already been published.",
  filled: "This job has been filled.",
  cancelled: "This job has been cancelled.",
};

export function assertJobStatus(job: JobRow, allowedStatuses: JobStatus[]): void {
  if (!allowedStatuses.includes(job.status)) {
    throw new ConflictError(`job_${job.status}`, STATUS_MESSAGES[job.status]);
  }
}
