import {
  addDays,
  addYears,
  type DateRange,
  HOUR_MS,
  type IsoDate,
  listDates,
  sortUniqueDates,
} from "./dates";
import { LIMITS } from "./limits";
import { toLondonDate, toLondonInstant } from "./london-time";
import { formatCount } from "./text";

export const CALENDAR_SOURCE_KINDS = ["file", "subscription", "device"] as const;

/** Ends the notes of every event that Dailies writes. Unlike a UID, it survives being copied. */
export const OWN_EVENT_MARKER = "Added by Dailies.";

export const BUSY_DAY_HOURS = 4;

/** Epoch milliseconds. `endMs` is exclusive. */
interface Interval {
  startMs: number;
  endMs: number;
}

/** One instance of an outside event: an inclusive range of whole days, or a timed interval. */
export type Occurrence = { isFree: boolean } & (DateRange | Interval);

export interface BusyDates {
  dates: IsoDate[];
  /** The dates that are busy only if events marked "free" are counted. */
  freeDates: IsoDate[];
}

export function getImportRange(today: IsoDate): DateRange {
  return { from: today, to: addYears(today, LIMITS.yearsAhead) };
}

function toInterval(period: DateRange | Interval): Interval {
  if ("startMs" in period) return period;
  return {
    startMs: toLondonInstant(period.from).getTime(),
    endMs: toLondonInstant(addDays(period.to, 1)).getTime(),
  };
}

/** Returns disjoint intervals within `bounds`, so that overlapping events count once. */
function mergeIntervals(intervals: Interval[], bounds: Interval): Interval[] {
  const clippedIntervals = intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);

  const mergedIntervals: Interval[] = [];
  for (const interval of clippedIntervals) {
    const last = mergedIntervals.at(-1);
    if (last && interval.startMs <= last.endMs) last.endMs = Math.max(last.endMs, interval.endMs);
    else mergedIntervals.push(interval);
  }
  return mergedIntervals;
}

function listOccupiedDates(occurrences: Occurrence[], range: DateRange): IsoDate[] {
  const durationsByDate = new Map<IsoDate, number>();
  for (const { startMs, endMs } of mergeIntervals(occurrences.map(toInterval), toInterval(range))) {
    const dates = listDates(toLondonDate(new Date(startMs)), toLondonDate(new Date(endMs - 1)));
    for (const date of dates) {
      const day = toInterval({ from: date, to: date });
      const durationMs = Math.min(endMs, day.endMs) - Math.max(startMs, day.startMs);
      durationsByDate.set(date, (durationsByDate.get(date) ?? 0) + durationMs);
    }
  }
  return [...durationsByDate]
    .filter(([, durationMs]) => durationMs >= BUSY_DAY_HOURS * HOUR_MS)
    .map(([date]) => date);
}

/** A London date is busy for an all-day event, or for `BUSY_DAY_HOURS` or more of timed events. */
export function findBusyDates(occurrences: Occurrence[], range: DateRange): BusyDates {
  const busyOccurrences = occurrences.filter(({ isFree }) => !isFree);
  const dates = listOccupiedDates(busyOccurrences, range);
  const freeDates = listOccupiedDates(occurrences, range).filter((date) => !dates.includes(date));
  return { dates, freeDates };
}

export function selectBusyDates(busyDates: BusyDates, includesFreeEvents: boolean): IsoDate[] {
  const { dates, freeDates } = busyDates;
  return includesFreeEvents ? sortUniqueDates([...dates, ...freeDates]) : dates;
}

/** Returns the http(s) URL of a calendar's address, reading `webcal:` as `https:`, or null. */
export function parseCalendarUrl(text: string): string | null {
  const address = text.trim().replace(/^webcals?:/i, "https:");
  if (!/^https?:\/\/\S+$/i.test(address)) return null;
  try {
    const url = new URL(address);
    return url.username + url.password === "" ? url.href : null;
  } catch {
    return null;
  }
}

export function describeUnreadableEvents(eventCount: number): string | null {
  if (eventCount === 0) return null;
  return `${formatCount(eventCount, "event")} could not be read, so some busy days may be missing.`;
}
