import { insertAuditEntry, type NewAuditEntry } from "@dailies/db/queries/audit";

import type { ActorContext } from "../context";

/** Call it in the transaction that performs `action`. */
export function recordStaffAction(
  tx: ActorContext,
  action: NewAuditEntry["action"],
  details: NewAuditEntry["details"],
): Promise<void> {
  return insertAuditEntry(tx.db, {
    staffUserId: tx.actor.userId,
    action,
    details,
    createdAt: tx.clock.now(),
  });
}
