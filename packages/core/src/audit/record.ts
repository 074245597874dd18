import { insertAuditEntry } from "@dailies/db/queries/audit";
import type { AuditAction, AuditDetails } from "@dailies/rules/audit";

import type { ActorContext } from "../context";

/** Call it in the transaction that performs `action`. */
export function recordStaffAction(
  tx: ActorContext,
  action: AuditAction,
  details: AuditDetails,
): Promise<void> {
  return insertAuditEntry(tx.db, {
    staffUserId: tx.actor.userId,
    action,
    details,
    createdAt: tx.clock.now(),
  });
}
