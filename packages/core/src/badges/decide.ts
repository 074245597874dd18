import type { Badge, BadgeRejectionInput } from "@dailies/api/badges";
import { type BadgeRow, setBadgeValidThrough, updateBadge } from "@dailies/db/queries/badges";
import { deleteFile } from "@dailies/db/queries/files";
import { getBadgeStatus } from "@dailies/rules/badges";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import type { ActorContext } from "../context";
import { notifyUsers } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { ConflictError, ConflictOfInterestError, NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";
import { lockBadge } from "./lock";
import { toBadge } from "./read";

/** The profile's valid-through date for a badge without an expiry date. */
const NO_EXPIRY_DATE = "9999-12-31";

const AUDIT_ACTIONS_BY_STATUS = { verified: "badge.approve", rejected: "badge.reject" } as const;

async function lockPendingBadge(tx: ActorContext, id: string): Promise<BadgeRow> {
  const badge = await lockBadge(tx, id);
  if (!badge) throw new NotFoundError("upload");
  if (badge.crewUserId === tx.actor.userId) throw new ConflictOfInterestError("badge");
  if (!badge.isCurrent) {
    throw new ConflictError("badge_replaced", "Its owner has replaced or removed that document.");
  }
  const status = getBadgeStatus(badge, getToday(tx.clock));
  if (status !== "pending") {
    throw new ConflictError("badge_not_pending", `That badge is already ${status}.`);
  }
  return badge;
}

function decideBadge(
  context: ActorContext,
  id: string,
  { status, reason }: { status: "verified" | "rejected"; reason: string | null },
): Promise<Badge> {
  assertStaff(context.actor);
  return runTransaction(context, async (tx) => {
    const { crewUserId, type, fileId } = await lockPendingBadge(tx, id);
    // A DBS certificate can list convictions, so it is kept no longer than the check needs.
    if (type === "dbs" && fileId) await deleteFile(tx.db, fileId);
    const badge = await updateBadge(tx.db, id, { status, reason, reviewedAt: tx.clock.now() });
    if (status === "verified") {
      await setBadgeValidThrough(tx.db, badge, badge.expiresOn ?? NO_EXPIRY_DATE);
    }
    const details = { badgeId: id, userId: crewUserId, type, reason };
    await recordStaffAction(tx, AUDIT_ACTIONS_BY_STATUS[status], details);
    await notifyUsers(tx, [crewUserId], { type: `badge_${status}`, badgeId: id });
    return toBadge(badge, getToday(tx.clock));
  });
}

export function approveBadge(context: ActorContext, id: string): Promise<Badge> {
  return decideBadge(context, id, { status: "verified", reason: null });
}

export function rejectBadge(context: ActorContext, input: BadgeRejectionInput): Promise<Badge> {
  return decideBadge(context, input.id, {
    status: "rejected",
    reason: maskContactDetails(input.reason),
  });
}
