import type { Application, ApplicationInput } from "@dailies/api/applications";
import { insertApplication } from "@dailies/db/queries/applications";
import { isPairBlocked } from "@dailies/db/queries/blocks";
import { findJob } from "@dailies/db/queries/jobs";
import { lockDiaries } from "@dailies/db/queries/locks";
import { hasJobEnded } from "@dailies/rules/jobs";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { lockActiveActor } from "../accounts/lock-actor";
import type { ActorContext } from "../context";
import { assertJobStatus } from "../jobs/require-job";
import { requireVisibleJob } from "../jobs/visibility";
import { notifyCompany } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { requireOwnProfile } from "../profiles/require-profile";
import { ConflictError } from "../refusal";
import { runTransaction } from "../transaction";

export async function applyToJob(
  context: ActorContext,
  { id: jobId, note }: ApplicationInput,
): Promise<Application> {
  const { userId: crewUserId } = await requireOwnProfile(context);
  return runTransaction(context, async (tx) => {
    await lockActiveActor(tx);
    await lockDiaries(tx.db, { jobIds: [jobId], crewUserIds: [crewUserId] });
    const job = await requireVisibleJob(tx, await findJob(tx.db, jobId));
    if (job.isUnlisted || (await isPairBlocked(tx.db, { crewUserId, companyId: job.companyId }))) {
      throw new ConflictError("job_unlisted", "This job is not taking applications.");
    }
    assertJobStatus(job, ["open"]);
    if (hasJobEnded(job, getToday(tx.clock))) {
      throw new ConflictError("job_ended", "This job’s dates have passed.");
    }

    const application = await insertApplication(tx.db, {
      jobId,
      crewUserId,
      note: note && maskContactDetails(note),
      status: "applied",
      createdAt: tx.clock.now(),
    });
    if (!application) {
      throw new ConflictError("already_applied", "You have already applied to this job.");
    }
    await notifyCompany(tx, job.companyId, { type: "application_received", jobId, crewUserId });
    tx.liveEvents.emit([crewUserId], "data:update", {});
    return application;
  });
}
