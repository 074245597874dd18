import type { ThreadDetail, ThreadInput } from "@dailies/api/threads";
import { findJob, type JobRow } from "@dailies/db/queries/jobs";
import { findThreadId, hasApplicationOrPencil, upsertThread } from "@dailies/db/queries/threads";

import type { ActorContext } from "../context";
import { requireVisibleCrew } from "../crew/require-crew";
import { requireOwnJob } from "../jobs/require-job";
import { requireVisibleJob } from "../jobs/visibility";
import { ConflictError, ForbiddenError, NotFoundError } from "../refusal";
import { getThread } from "./read";

/** Runs before any look-up of the thread, so that a refusal does not reveal whether it exists. */
async function requireThreadJob(context: ActorContext, input: ThreadInput): Promise<JobRow> {
  if (context.actor.role !== "crew") return requireOwnJob(context, input.jobId);
  const job = await requireVisibleJob(context, await findJob(context.db, input.jobId));
  if (input.crewUserId !== context.actor.userId) throw new NotFoundError("conversation");
  return job;
}

async function createThread(context: ActorContext, job: JobRow, input: ThreadInput) {
  const { db, actor } = context;
  if (actor.role === "crew" && !(await hasApplicationOrPencil(db, input))) {
    throw new ForbiddenError("You can message a production once you’ve applied or been pencilled.");
  }
  if (!job.publishedAt) {
    throw new ConflictError("job_draft", "Publish this job before you message crew about it.");
  }
  await requireVisibleCrew(context, input.crewUserId);
  return upsertThread(db, { ...input, companyId: job.companyId });
}

/** Returns the thread of a job and a crew member, creating it on first use. */
export async function openThread(context: ActorContext, input: ThreadInput): Promise<ThreadDetail> {
  const job = await requireThreadJob(context, input);
  const threadId =
    (await findThreadId(context.db, input)) ?? (await createThread(context, job, input));
  return getThread(context, threadId);
}
