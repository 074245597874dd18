import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";

import { DEPARTMENT_OPTIONS, listGradeOptions } from "../roles/role-fields";

const MAX_RATE_STEPS_POUNDS = [150, 200, 250, 300, 350, 400, 450, 500, 600, 750, 1000, 1500, 2500];

export const DEPARTMENT_FILTER_OPTIONS = [
  { value: "", label: "Any department" },
  ...DEPARTMENT_OPTIONS,
];

export function listGradeFilterOptions(departmentId: string) {
  return [{ value: "", label: "Any grade" }, ...listGradeOptions(departmentId)];
}

/** Includes `selectedPence`, which a typed URL can set between two steps. Zero means no maximum. */
export function listMaxRateOptions(selectedPence: number) {
  const amounts = new Set([
    0,
    selectedPence,
    ...MAX_RATE_STEPS_POUNDS.map((pounds) => pounds * 100),
  ]);
  return [...amounts]
    .sort((left, right) => left - right)
    .map((pence) => ({
      value: pence,
      label: pence === 0 ? "Any rate" : `Up to ${formatRate(pence)}`,
    }));
}

export function formatDatesFilter(dates: readonly IsoDate[]): string {
  return dates.length > 0 ? summariseDates(dates) : "Next 7 days";
}
