/** A calendar date in Europe/London as `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the date in UTC. For the date of an instant in London, use `toLondonDate`. */
export function toIsoDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addYears(date: IsoDate, yearCount: number): IsoDate {
  const utcDate = new Date(date);
  return toIsoDate(utcDate.setUTCFullYear(utcDate.getUTCFullYear() + yearCount));
}

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const utcDate = new Date(date);
  return toIsoDate(utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1));
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return addDays(getMonthStart(date, 1), -1);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Lists the dates from `from` to `to`, both inclusive. */
export function listDates(from: IsoDate, to: IsoDate): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function sortUniqueDates(dates: readonly IsoDate[]): IsoDate[] {
  return [...new Set(dates)].sort();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function haveDatesPassed(dates: readonly IsoDate[], today: IsoDate): boolean {
  return dates.every((date) => date < today);
}

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** Returns the earliest and the latest of `dates`, which must not be empty. */
export function getDateBounds(dates: readonly IsoDate[]): DateRange {
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function groupConsecutiveDates(dates: readonly IsoDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of sortUniqueDates(dates)) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.to, 1) === date) lastRange.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}

/** Compares two sorted lists. */
export function areDatesEqual(first: readonly IsoDate[], second: readonly IsoDate[]): boolean {
  return first.join() === second.join();
}

/** Orders two records by the earliest of their `dates`. */
export function compareFirstDates(
  first: { dates: IsoDate[] },
  second: { dates: IsoDate[] },
): number {
  return getDateBounds(first.dates).from.localeCompare(getDateBounds(second.dates).from);
}
