import { formatRate } from "./money";
import { getDepartmentName, getGradeName } from "./roles";

/** Small enough that a whole card fits in one JSON request. */
export const MAX_RATE_CARD_ROW_COUNT = 1000;

/** Returns the user-facing refusal if `rate.dayRatePence` is below `minDayRatePence`, else null. */
export function findRateProblem(
  rate: { department: string; grade: string; dayRatePence: number },
  minDayRatePence: number | null,
): string | null {
  if (minDayRatePence === null || rate.dayRatePence >= minDayRatePence) return null;
  const roleName = `${getDepartmentName(rate.department)} / ${getGradeName(rate.grade)}`;
  return `Day rate is below the minimum of ${formatRate(minDayRatePence)} for ${roleName}.`;
}
