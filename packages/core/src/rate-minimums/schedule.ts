import type { Page } from "@dailies/api/paging";
import type { RateMinimum } from "@dailies/api/rate-minimums";
import { listFutureMinimums, listMinimumsInForce } from "@dailies/db/queries/rate-minimums";

import { assertStaff } from "../access";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";

/** Lists the minimums in force, and then the future ones in date order. */
export async function listScheduledMinimums({
  db,
  actor,
  clock,
}: ActorContext): Promise<Page<RateMinimum>> {
  assertStaff(actor);
  const today = getToday(clock);
  const currentMinimums = await listMinimumsInForce(db, today);
  return {
    items: [...currentMinimums, ...(await listFutureMinimums(db, today))],
    nextCursor: null,
  };
}
