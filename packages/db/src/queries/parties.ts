import { type Column, eq, type SQL } from "drizzle-orm";

import type { UserRole } from "@dailies/rules/accounts";

import type { Bindable } from "../prepared";

/** One side of a two-party record. */
export type Party = { crewUserId: string } | { companyId: string };

/** A party given as a value, a placeholder or a column of the outer query. */
export type PartyOperand = Bindable<Party> | { companyId: string | Column };

export function hasParty(
  table: Record<"crewUserId" | "companyId", Column>,
  party: PartyOperand,
): SQL {
  return "crewUserId" in party
    ? eq(table.crewUserId, party.crewUserId)
    : eq(table.companyId, party.companyId);
}

export function getPartyRole(party: Bindable<Party>): UserRole {
  return "crewUserId" in party ? "crew" : "production";
}
