import type { Party } from "@dailies/db/queries/parties";
import type { UserRole } from "@dailies/rules/accounts";

import type { Actor } from "./context";
import { ForbiddenError, NotFoundError } from "./refusal";

export interface Parties {
  crewUserId: string;
  companyId: string;
}

export function requireCrewUserId(actor: Actor): string {
  if (actor.role !== "crew") throw new ForbiddenError("Only crew can do that.");
  return actor.userId;
}

export function assertProductionRole(actor: Actor): void {
  if (actor.role !== "production") throw new ForbiddenError("Only productions can do that.");
}

export function requireCompanyId(actor: Actor): string {
  assertProductionRole(actor);
  if (actor.companyId === null) throw new ForbiddenError("Set up your company first.");
  return actor.companyId;
}

/** Returns the key that selects the actor's side of two-party records. */
export function requireParty(actor: Actor): Party {
  if (actor.role === null) throw new ForbiddenError("Choose crew or production first.");
  return actor.role === "crew"
    ? { crewUserId: actor.userId }
    : { companyId: requireCompanyId(actor) };
}

export function assertStaff(actor: Actor): void {
  if (!actor.isStaff) throw new ForbiddenError("Only staff can do that.");
}

export function isParty(actor: Actor, record: Parties): boolean {
  return record.crewUserId === actor.userId || record.companyId === actor.companyId;
}

/** Staff may read any booking, so reading it does not show that the actor is a party. */
export function requirePartyRole(actor: Actor, booking: Parties): UserRole {
  if (actor.role && isParty(actor, booking)) return actor.role;
  throw new ForbiddenError("Only the crew member or the production can do that.");
}

/** Returns `record` if the actor is one of its parties or is staff. */
export function requireReadable<Row extends Parties>(
  actor: Actor,
  record: Row | undefined,
  resourceName: string,
): Row {
  if (record && (isParty(actor, record) || actor.isStaff)) return record;
  throw new NotFoundError(resourceName);
}
