import { DAY_MS, HOUR_MS, type IsoDate } from "./dates";

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a 31-day month, as epoch milliseconds. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayMs = Date.UTC(year, monthIndex, 31, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * DAY_MS;
}

/**
 * Implements the Summer Time Order 2002. Time zone libraries depend on
 * `Intl.DateTimeFormat.formatToParts`, which is unreliable under Hermes on iOS.
 */
function getUtcOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeMs(year, MARCH_INDEX) &&
    epochMs < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? HOUR_MS : 0;
}

function toLondonIsoString(instant: Date): string {
  return new Date(instant.getTime() + getUtcOffsetMs(instant.getTime())).toISOString();
}

export function toLondonDate(instant: Date): IsoDate {
  return toLondonIsoString(instant).slice(0, 10);
}

/** Returns the London wall-clock time of `instant` as `HH:MM`. */
export function toLondonTime(instant: Date): string {
  return toLondonIsoString(instant).slice(11, 16);
}

/**
 * Returns the instant at which London clocks show `time` (`HH:MM`) on `date`.
 * A time that a clock change skips resolves as GMT, and a repeated time as its first occurrence.
 */
export function toLondonInstant(date: IsoDate, time = "00:00"): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClockMs - getUtcOffsetMs(wallClockMs - HOUR_MS));
}
