import { lockCompany } from "@dailies/db/queries/colleagues";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { ForbiddenError } from "../refusal";

/** Locks the actor's company, and throws unless the actor owns it under the lock. */
export async function lockOwnedCompany(tx: ActorContext, companyId = requireCompanyId(tx.actor)) {
  const company = await lockCompany(tx.db, companyId);
  if (company.ownerUserId !== tx.actor.userId) {
    throw new ForbiddenError("Only the company’s owner can do that.");
  }
  return company;
}
