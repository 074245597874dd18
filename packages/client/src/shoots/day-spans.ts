import type { IsoDate } from "@dailies/rules/dates";

/** Adjacent columns of the grid, from `date`, in each of which a line has `count` places. */
interface DaySpan {
  date: IsoDate;
  columnCount: number;
  count: number;
}

/** Joins the neighbours in `dates` for which `getCount` is equal. */
export function listDaySpans(
  dates: readonly IsoDate[],
  getCount: (date: IsoDate) => number,
): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const date of dates) {
    const count = getCount(date);
    const lastSpan = spans.at(-1);
    if (lastSpan?.count === count) lastSpan.columnCount += 1;
    else spans.push({ date, columnCount: 1, count });
  }
  return spans;
}
