import type { RateMinimum } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";
import { DEPARTMENTS } from "@dailies/rules/roles";

export function getMinimumKey({ grade, effectiveFrom }: RateMinimum): string {
  return `${grade}:${effectiveFrom}`;
}

/** Groups `minimums` by department, with grades in order of seniority. */
export function groupByDepartment(minimums: RateMinimum[]) {
  return DEPARTMENTS.map(({ name, grades }) => ({
    name,
    minimums: grades.flatMap(({ id }) => minimums.filter((minimum) => minimum.grade === id)),
  })).filter((group) => group.minimums.length > 0);
}

/** True when a later minimum for the grade of `row` is already in force. */
export function isSuperseded(row: RateMinimum, schedule: RateMinimum[], today: IsoDate): boolean {
  return schedule.some(
    ({ grade, effectiveFrom }) =>
      grade === row.grade && effectiveFrom > row.effectiveFrom && effectiveFrom <= today,
  );
}

/** Describes the effect of importing `row`. `schedule` lists each grade's minimums in date order. */
export function describeChange(row: RateMinimum, schedule: RateMinimum[], today: IsoDate) {
  if (isSuperseded(row, schedule, today)) {
    return { label: "Superseded", tone: "neutral", isChange: false } as const;
  }
  const latestFirst = schedule.filter(({ grade }) => grade === row.grade).reverse();
  const previous = latestFirst.find(({ effectiveFrom }) => effectiveFrom <= row.effectiveFrom);
  if (!previous) return { label: "New", tone: "free", isChange: true } as const;
  if (
    previous.effectiveFrom === row.effectiveFrom &&
    previous.minDayRatePence === row.minDayRatePence
  ) {
    return { label: "No change", tone: "neutral", isChange: false } as const;
  }
  return {
    label: `Was ${formatRate(previous.minDayRatePence)}`,
    tone: "primary",
    isChange: true,
  } as const;
}
