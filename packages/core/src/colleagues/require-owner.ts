import { lockCompany } from "@dailies/db/queries/colleagues";
import { isUserActive } from "@dailies/db/queries/suspensions";

import { requireCompanyId } from "../access";
import { INACTIVE_ACTOR_MESSAGE } from "../accounts/lock-actor";
import type { ActorContext } from "../context";
import { ForbiddenError } from "../refusal";

/** Locks the actor's company, and throws unless the actor owns it under the lock. */
export async function lockOwnedCompany(tx: ActorContext, companyId = requireCompanyId(tx.actor)) {
  const company = await lockCompany(tx.db, companyId);
  // A suspension takes the company's lock, so this result holds until `tx` ends.
  if (!(await isUserActive(tx.db, tx.actor.userId))) {
    throw new ForbiddenError(INACTIVE_ACTOR_MESSAGE);
  }
  if (company.ownerUserId !== tx.actor.userId) {
    throw new ForbiddenError("Only the company’s owner can do that.");
  }
  return company;
}
