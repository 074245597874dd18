import ICAL from "ical.js";

import type { Occurrence } from "@dailies/rules/calendar-sources";
import { addDays, type DateRange, DAY_MS } from "@dailies/rules/dates";

import { subtractTimes, expandRule, isSameStart } from "./recurrence";
import { type EventTime, getEpochMs, getLocalDate, type TimeReader } from "./times";

/** Covers the rest of the last day and every UTC offset. */
const WINDOW_MARGIN_MS = 2 * DAY_MS;

interface Instance {
  start: EventTime;
  durationMs: number;
}

function hasValue(event: ICAL.Component, name: string, expectedValue: string): boolean {
  return String(event.getFirstPropertyValue(name)).trim().toUpperCase() === expectedValue;
}

export function isCancelled(event: ICAL.Component): boolean {
  return hasValue(event, "status", "CANCELLED");
}

function isMarkedFree(event: ICAL.Component): boolean {
  return (
    hasValue(event, "transp", "TRANSPARENT") ||
    hasValue(event, "x-microsoft-cdo-busystatus", "FREE") ||
    hasValue(event, "x-apple-ews-busystatus", "FREE")
  );
}

function readDurationMs(event: ICAL.Component, start: EventTime, readTime: TimeReader): number {
  const endProperty = event.getFirstProperty("dtend");
  if (endProperty) {
    const end = readTime(endProperty, endProperty.getFirstValue(), start.toEpochMs);
    return getEpochMs(end) - getEpochMs(start);
  }
  const duration = event.getFirstPropertyValue("duration");
  return duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0;
}

function readFirstInstance(event: ICAL.Component, readTime: TimeReader): Instance {
  const startProperty = event.getFirstProperty("dtstart");
  if (!startProperty) throw new Error("Component vevent has no dtstart property");
  const start = readTime(startProperty);
  // Exchange can write an all-day event as midnight to midnight in its author's zone.
  const isDate = start.isDate || hasValue(event, "x-microsoft-cdo-alldayevent", "TRUE");
  return { start: { ...start, isDate }, durationMs: readDurationMs(event, start, readTime) };
}

function readAddedInstances(event: ICAL.Component, first: Instance, readTime: TimeReader) {
  return event.getAllProperties("rdate").flatMap((property) =>
    property.getValues().map((value: unknown): Instance => {
      const isPeriod = value instanceof ICAL.Period;
      return {
        start: readTime(property, isPeriod ? value.start : value, first.start.toEpochMs),
        durationMs: isPeriod ? value.getDuration().toSeconds() * 1000 : first.durationMs,
      };
    }),
  );
}

function toOccurrence({ start, durationMs }: Instance, isFree: boolean): Occurrence {
  if (!start.isDate) {
    const startMs = getEpochMs(start);
    return { isFree, startMs, endMs: startMs + durationMs };
  }
  // DTEND is exclusive. An event with no end, or one that ends on its first day, lasts one day.
  const dayCount = Math.max(1, Math.round(durationMs / DAY_MS));
  const from = getLocalDate(start);
  return { isFree, from, to: addDays(from, dayCount - 1) };
}

/** Reads the overrides with RANGE=THISANDFUTURE, which also change every later instance. Latest first. */
function readRangeOverrides(overrides: ICAL.Component[], first: Instance, readTime: TimeReader) {
  return overrides
    .flatMap((event) => {
      const property = event.getFirstProperty("recurrence-id");
      if (property?.getFirstParameter("range") !== "THISANDFUTURE") return [];
      return {
        event,
        originalStart: readTime(property, property.getFirstValue(), first.start.toEpochMs),
      };
    })
    .sort((a, b) => subtractTimes(b.originalStart, a.originalStart));
}

/** `overrides` are the events whose RECURRENCE-ID replaces an instance of `event`. */
export function listEventOccurrences(
  event: ICAL.Component,
  overrides: ICAL.Component[],
  range: DateRange,
  readTime: TimeReader,
): Occurrence[] {
  const first = readFirstInstance(event, readTime);
  const { durationMs } = first;
  const window = {
    fromMs: Date.parse(range.from) - durationMs - WINDOW_MARGIN_MS,
    toMs: Date.parse(range.to) + WINDOW_MARGIN_MS,
  };
  const repeats = event
    .getAllProperties("rrule")
    .flatMap((property) => expandRule(property, first.start, window, readTime))
    .map((start) => ({ start, durationMs }));
  const recurrenceIds = overrides.flatMap((override) => override.getAllProperties("recurrence-id"));
  const excludedStarts = [...event.getAllProperties("exdate"), ...recurrenceIds].flatMap(
    (property) =>
      property.getValues().map((value) => readTime(property, value, first.start.toEpochMs)),
  );

  const isFree = isMarkedFree(event);
  const rangeOverrides = readRangeOverrides(overrides, first, readTime);
  return [first, ...repeats, ...readAddedInstances(event, first, readTime)]
    .filter(({ start }) => !excludedStarts.some((excluded) => isSameStart(start, excluded)))
    .flatMap((instance) => {
      const override = rangeOverrides.find(
        ({ originalStart }) => subtractTimes(originalStart, instance.start) < 0,
      );
      if (!override) return toOccurrence(instance, isFree);
      if (isCancelled(override.event)) return [];
      const moved = readFirstInstance(override.event, readTime);
      const wallMs = instance.start.wallMs + subtractTimes(moved.start, override.originalStart);
      return toOccurrence(
        { ...moved, start: { ...instance.start, wallMs } },
        isMarkedFree(override.event),
      );
    });
}
