import {
  countDaysBetween,
  type DateRange,
  getDateBounds,
  getWeekdayIndex,
  groupConsecutiveDates,
  HOUR_MS,
  type IsoDate,
  MINUTE_MS,
} from "./dates";
import { toLondonDate, toLondonTime } from "./london-time";
import { formatCount, formatList } from "./text";

export const WEEKDAY_NAMES = "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");

export const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );
const RELATIVE_DAY_NAMES = new Map([
  [-1, "yesterday"],
  [0, "today"],
  [1, "tomorrow"],
]);
const MAX_LISTED_RANGES = 3;

function getMonthName(date: IsoDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? "";
}

function getWeekdayName(date: IsoDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? "";
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Example: "Wed 3". */
export function formatShortDay(date: IsoDate): string {
  return `${getWeekdayName(date).slice(0, 3)} ${getDayOfMonth(date)}`;
}

/** Example: "Wed 3 March". Appends the year when it differs from the year of `today`. */
export function formatDay(date: IsoDate, today: IsoDate = date): string {
  const year = date.slice(0, 4);
  return `${formatShortDay(date)} ${getMonthName(date)}${today.startsWith(year) ? "" : ` ${year}`}`;
}

/** Example: "Wednesday 3 March". */
export function formatLongDay(date: IsoDate): string {
  return `${getWeekdayName(date)} ${getDayOfMonth(date)} ${getMonthName(date)}`;
}

/** Example: "March 2027". */
export function formatMonth(date: IsoDate): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

/** Example: "3 March 2027". */
export function formatFullDate(date: IsoDate): string {
  return `${getDayOfMonth(date)} ${formatMonth(date)}`;
}

/** Example: "Wed 3 – Fri 5 March". */
export function formatDateRange({ from, to }: DateRange, today?: IsoDate): string {
  if (from === to) return formatDay(to, today);
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isSameMonth ? formatShortDay(from) : formatDay(from)} – ${formatDay(to, today)}`;
}

/** Lists every range in `dates`. Example: "Wed 3 – Fri 5 March and Mon 8 March". */
export function formatDates(dates: readonly IsoDate[], today?: IsoDate): string {
  return formatList(groupConsecutiveDates(dates).map((range) => formatDateRange(range, today)));
}

/** Like `formatDates` with bounded length. Example: "40 days, Mon 1 March – Fri 23 April". */
export function summariseDates(dates: readonly IsoDate[], today?: IsoDate): string {
  if (groupConsecutiveDates(dates).length <= MAX_LISTED_RANGES) return formatDates(dates, today);
  return `${formatCount(dates.length, "day")}, ${formatDateRange(getDateBounds(dates), today)}`;
}

/** Formats `instant` in London time. Examples: "tomorrow, 14:00", "Wed 3 March, 09:30". */
export function formatInstant(instant: Date, now: Date): string {
  const date = toLondonDate(instant);
  const today = toLondonDate(now);
  const day = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatDay(date, today);
  return `${day}, ${toLondonTime(instant)}`;
}

/** Moves a midnight expiry to 23:59, because "tomorrow, 00:00" is misread as the end of tomorrow. */
export function toDisplayedExpiry(expiresAt: Date): Date {
  return toLondonTime(expiresAt) === "00:00"
    ? new Date(expiresAt.getTime() - MINUTE_MS)
    : expiresAt;
}

export function formatExpiry(expiresAt: Date, now: Date): string {
  return formatInstant(toDisplayedExpiry(expiresAt), now);
}

/** Formats the duration from `now` to `deadline`. Examples: "21 h", "45 min". */
export function formatTimeRemaining(deadline: Date, now: Date): string {
  const remainingMs = Math.max(0, deadline.getTime() - now.getTime());
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor((minuteCount * MINUTE_MS) / HOUR_MS)} h`;
}
