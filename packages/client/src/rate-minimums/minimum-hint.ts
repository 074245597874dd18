import { useQuery } from "@tanstack/react-query";

import { formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";

import { useClient } from "../context";
import { getRateMinimumsQuery } from "./queries";

/** Returns the sentence that states the current minimum for `grade`, if it has one. */
export function useMinimumRateHint(grade: string): string | undefined {
  const { data } = useQuery(getRateMinimumsQuery(useClient()));
  const minimum = data?.items.find((item) => item.grade === grade);
  if (!minimum) return undefined;
  return `The minimum for ${getGradeName(grade)} is ${formatRate(minimum.minDayRatePence)} a day.`;
}
