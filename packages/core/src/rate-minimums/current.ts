import type { Page } from "@dailies/api/paging";
import type { RateMinimum } from "@dailies/api/rate-minimums";
import { listMinimumsInForce } from "@dailies/db/queries/rate-minimums";
import { findRateProblem } from "@dailies/rules/rate-minimums";

import type { Context } from "../context";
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
