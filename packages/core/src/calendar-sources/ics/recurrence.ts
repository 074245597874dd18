import ICAL from "ical.js";
import { RRuleTemporal } from "rrule-temporal";

import { DAY_MS } from "@dailies/rules/dates";

import { type EventTime, getEpochMs, getLocalDate, type TimeReader } from "./times";

/** Enough for an hourly rule over two years. A denser rule throws. */
const MAX_ITERATION_COUNT = 50_000;

/** Exchange writes DATE-TIME exceptions for an all-day series, and other clients do the reverse. */
export function subtractTimes(first: EventTime, second: EventTime): number {
  if (!first.isDate && !second.isDate) return getEpochMs(first) - getEpochMs(second);
  return Date.parse(getLocalDate(first)) - Date.parse(getLocalDate(second));
}

export function isSameStart(first: EventTime, second: EventTime): boolean {
  // Converting between zones is slow, and no two zones are two days apart.
  return Math.abs(first.wallMs - second.wallMs) < 2 * DAY_MS && subtractTimes(first, second) === 0;
}

/** Some clients end an all-day series at 23:59:59 UTC, which in summer is the next day in London. */
function normaliseUntil(until: EventTime, start: EventTime): EventTime {
  const isLastSecondOfDay = (until.wallMs + 1000) % DAY_MS === 0;
  return start.isDate && isLastSecondOfDay ? { ...until, isUtc: false } : until;
}

/**
 * Lists the starts of an RRULE `property` within a wall-clock `window`. The iterator of ical.js is
 * not used, because it never returns for a rule that matches no date.
 */
export function expandRule(
  property: ICAL.Property,
  start: EventTime,
  window: { fromMs: number; toMs: number },
  readTime: TimeReader,
): EventTime[] {
  const value = property.getFirstValue();
  if (!(value instanceof ICAL.Recur)) throw new TypeError("Property rrule is not a RECUR value");
  const until =
    value.until && normaliseUntil(readTime(property, value.until, start.toEpochMs), start);
  if (until && until.wallMs < window.fromMs) return [];

  // The rule runs in wall-clock time, so UNTIL, which can be an instant, is applied afterwards.
  const rule = value.clone();
  rule.until = null;
  const wallStart = ICAL.Time.fromJSDate(new Date(start.wallMs), true).toICALString();
  const recurrence = new RRuleTemporal({
    rruleString: `DTSTART:${wallStart}\nRRULE:${rule.toString()}`,
    maxIterations: MAX_ITERATION_COUNT,
  });
  return recurrence
    .between(new Date(window.fromMs), new Date(window.toMs), true)
    .map(({ epochMilliseconds }) => ({ ...start, wallMs: epochMilliseconds }))
    .filter((time) => !until || subtractTimes(time, until) <= 0);
}
