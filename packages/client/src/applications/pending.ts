import type { Application, Job } from "@dailies/api/types.gen";

/** Returns true while `application` can be withdrawn, declined or answered with a pencil. */
export function isApplicationPending(job: Job, application: Pick<Application, "status">): boolean {
  return job.status === "open" && application.status === "applied";
}
