import type { Application } from "@dailies/api/applications";
import { findApplication, updatePendingApplication } from "@dailies/db/queries/applications";
import { getJobRow } from "@dailies/db/queries/jobs";

import { isParty, requireCompanyId, requireCrewUserId } from "../access";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { notifyUsers } from "../notifications/notify";
import { ConflictError, NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

async function closeApplication(
  tx: ActorContext,
  applicationId: string,
  status: "withdrawn" | "declined",
): Promise<Application> {
  const application = await findApplication(tx.db, applicationId);
  if (!application) throw new NotFoundError("application");
  const { companyId } = await getJobRow(tx.db, application.jobId);
  if (!isParty(tx.actor, { ...application, companyId })) throw new NotFoundError("application");

  const closed = await updatePendingApplication(tx.db, applicationId, status);
  if (!closed) {
    throw new ConflictError(
      "application_closed",
      "This application has already been answered or withdrawn.",
    );
  }
  await broadcastCompanyUpdate(tx, companyId);
  tx.liveEvents.emit([closed.crewUserId], "data:update", {});
  return closed;
}

export async function withdrawApplication(
  context: ActorContext,
  applicationId: string,
): Promise<Application> {
  requireCrewUserId(context.actor);
  return runTransaction(context, (tx) => closeApplication(tx, applicationId, "withdrawn"));
}

export async function declineApplication(
  context: ActorContext,
  applicationId: string,
): Promise<Application> {
  requireCompanyId(context.actor);
  return runTransaction(context, async (tx) => {
    const application = await closeApplication(tx, applicationId, "declined");
    await notifyUsers(tx, [application.crewUserId], {
      type: "application_declined",
      jobId: application.jobId,
    });
    return application;
  });
}
