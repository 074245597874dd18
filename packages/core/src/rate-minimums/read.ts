import type { Page } from "@dailies/api/paging";
import type { RateMinimum } from "@dailies/api/rate-minimums";
import { listFutureMinimums, listMinimumsInForce } from "@dailies/db/queries/rate-minimums";
import { findRateProblem } from "@dailies/rules/rate-minimums";

import { assertStaff } from "../access";
import type { ActorContext, Context } from "../context";
import { getToday } from "../ports/clock";
import { Refusal } from "../refusal";

interface Role {
  department: string;
  grade: string;
}

export async function listCurrentMinimums({ db, clock }: Context): Promise<Page<RateMinimum>> {
  return { items: await listMinimumsInForce(db, getToday(clock)), nextCursor: null };
}

export async function findMinDayRatePence(
  { db, clock }: Context,
  role: Role,
): Promise<number | null> {
  const [minimum] = await listMinimumsInForce(db, getToday(clock), role);
  return minimum?.minDayRatePence ?? null;
}

export async function assertRateMeetsMinimum(
  context: Context,
  rate: Role & { dayRatePence: number },
): Promise<void> {
  const problem = findRateProblem(rate, await findMinDayRatePence(context, rate));
  if (problem) throw new Refusal(400, "rate_below_minimum", problem, "dayRatePence");
}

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
