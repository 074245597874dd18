import type { Pool } from "pg";

import type { Violation } from "../monitor";
import { bookingInvariants } from "./bookings";
import { departureInvariants } from "./departures";
import { jobInvariants } from "./jobs";
import { messageInvariants } from "./messages";
import { moneyInvariants } from "./money";
import { notificationInvariants } from "./notifications";

export const INVARIANTS = {
  ...bookingInvariants,
  ...jobInvariants,
  ...moneyInvariants,
  ...messageInvariants,
  ...notificationInvariants,
  ...departureInvariants,
};

/** Requires the tables of `storeEvidence`. */
export async function checkInvariants(pool: Pool): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const [rule, query] of Object.entries(INVARIANTS)) {
    const { rows } = await pool.query(query);
    for (const row of rows) violations.push({ rule, detail: JSON.stringify(row) });
  }
  return violations;
}
