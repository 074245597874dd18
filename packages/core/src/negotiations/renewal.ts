import type { RenewalInput } from "@dailies/api/negotiations";
import type { PencilDetail } from "@dailies/api/pencils";
import { getJobRow } from "@dailies/db/queries/jobs";
import type { PencilRow } from "@dailies/db/queries/pencils";
import { calculateRenewedExpiry } from "@dailies/rules/negotiations";

import { requireCompanyId, requireCrewUserId } from "../access";
import type { ActorContext, Context } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { ConflictError } from "../refusal";
import { amendOpenPencil } from "./amend";

async function requireRenewedExpiry(tx: Context, pencil: PencilRow, hours: number): Promise<Date> {
  const { callTime } = await getJobRow(tx.db, pencil.jobId);
  const expiresAt = calculateRenewedExpiry({ ...pencil, callTime }, hours, tx.clock.now());
  if (expiresAt) return expiresAt;
  throw new ConflictError(
    "renewal_at_deadline",
    "This pencil already runs until its first date starts.",
  );
}

function requireRenewalHours({ renewalHours }: PencilRow): number {
  if (renewalHours !== null) return renewalHours;
  throw new ConflictError("renewal_not_requested", "There is no request for more time to answer.");
}

export async function requestRenewal(
  context: ActorContext,
  { id, hours }: RenewalInput,
): Promise<PencilDetail> {
  requireCompanyId(context.actor);
  return amendOpenPencil(context, id, "renewal.request", async (tx, pencil) => {
    if (pencil.renewalHours !== null) {
      throw new ConflictError("renewal_pending", "You have already asked for more time.");
    }
    await requireRenewedExpiry(tx, pencil, hours);
    await notifyPencilParties(tx, pencil, ["crew"], { type: "renewal_requested" });
    return { renewalHours: hours };
  });
}

export async function acceptRenewal(
  context: ActorContext,
  pencilId: string,
): Promise<PencilDetail> {
  requireCrewUserId(context.actor);
  return amendOpenPencil(context, pencilId, "renewal.accept", async (tx, pencil) => {
    const expiresAt = await requireRenewedExpiry(tx, pencil, requireRenewalHours(pencil));
    await notifyPencilParties(tx, pencil, ["production"], { type: "renewal_accepted" });
    return { expiresAt, renewalHours: null };
  });
}

export async function declineRenewal(
  context: ActorContext,
  pencilId: string,
): Promise<PencilDetail> {
  requireCrewUserId(context.actor);
  return amendOpenPencil(context, pencilId, "renewal.decline", async (tx, pencil) => {
    requireRenewalHours(pencil);
    await notifyPencilParties(tx, pencil, ["production"], { type: "renewal_declined" });
    return { renewalHours: null };
  });
}
