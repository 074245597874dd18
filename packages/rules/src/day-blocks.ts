import { WEEKDAY_NAMES } from "./date-format";
import { type DateRange, getWeekdayIndex, type IsoDate, listDates } from "./dates";
import { formatList } from "./text";

/** `weekdays` holds 0 for Monday through 6 for Sunday. */
type BlockPattern =
  | { kind: "dates"; dates: IsoDate[] }
  | ({ kind: "weekly"; weekdays: number[] } & DateRange);

export function listBlockDates(pattern: BlockPattern): IsoDate[] {
  if (pattern.kind === "dates") return pattern.dates;
  const { from, to, weekdays } = pattern;
  return listDates(from, to).filter((date) => weekdays.includes(getWeekdayIndex(date)));
}

/** Example: "Every Monday and Friday". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index));
  return `Every ${names.length === WEEKDAY_NAMES.length ? "day" : formatList(names)}`;
}
