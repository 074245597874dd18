import ICAL from "ical.js";

import type { ImportPreview } from "@dailies/api/calendar-sources";
import { findBusyDates, OWN_EVENT_MARKER } from "@dailies/rules/calendar-sources";
import type { DateRange } from "@dailies/rules/dates";

import { isCancelled, listEventOccurrences } from "./events";
import { createTimeReader } from "./times";

// Many generators write an all-day date without VALUE=DATE, which only lenient mode accepts.
ICAL.design.strict = false;

/** iCloud writes the line breaks of an address into this property without folding them. */
const APPLE_LOCATION_PROPERTY = /^X-APPLE-STRUCTURED-LOCATION.*(?:\r?\n(?![A-Z-]+[;:]).*)*\r?\n/gm;

/** Returns no components if `text` is not well-formed iCalendar. */
function parseCalendars(text: string): ICAL.Component[] {
  try {
    const jcal = ICAL.parse(text.replace(APPLE_LOCATION_PROPERTY, ""));
    // The result is a list of components only if the text has several.
    const roots: unknown[][] = typeof jcal[0] === "string" ? [jcal] : jcal;
    return roots.map((root) => new ICAL.Component(root)).filter(({ name }) => name === "vcalendar");
  } catch {
    return [];
  }
}

function getUid(event: ICAL.Component): unknown {
  return event.getFirstPropertyValue("uid");
}

function isOverride(event: ICAL.Component): boolean {
  return event.hasProperty("recurrence-id");
}

function isOwnEvent(event: ICAL.Component): boolean {
  return String(event.getFirstPropertyValue("description")).includes(OWN_EVENT_MARKER);
}

function groupOverridesByUid(events: ICAL.Component[]) {
  const overridesByUid = new Map<unknown, ICAL.Component[]>();
  for (const event of events.filter(isOverride)) {
    const overrides = overridesByUid.get(getUid(event)) ?? [];
    overrides.push(event);
    overridesByUid.set(getUid(event), overrides);
  }
  return overridesByUid;
}

/** Returns the occurrences of each event that counts, or null for an event that is malformed. */
function readEvents(calendar: ICAL.Component, range: DateRange) {
  const readTime = createTimeReader(calendar);
  const events = calendar.getAllSubcomponents("vevent");
  const overridesByUid = groupOverridesByUid(events);
  const cancelledSeriesUids = new Set(
    events.filter((event) => isCancelled(event) && !isOverride(event)).map(getUid),
  );

  return events
    .filter((event) => !isCancelled(event) && !isOwnEvent(event))
    .filter((event) => !(isOverride(event) && cancelledSeriesUids.has(getUid(event))))
    .map((event) => {
      const overrides = isOverride(event) ? [] : (overridesByUid.get(getUid(event)) ?? []);
      try {
        return listEventOccurrences(event, overrides, range, readTime);
      } catch {
        return null;
      }
    });
}

/**
 * Returns null if `text` is not a calendar. The running time is unbounded, so use cases call this
 * through `CalendarParser`.
 */
export function parseBusyDates(text: string, range: DateRange): ImportPreview | null {
  const calendars = parseCalendars(text);
  if (calendars.length === 0) return null;
  const results = calendars.flatMap((calendar) => readEvents(calendar, range));
  const occurrences = results.flatMap((result) => result ?? []);
  return {
    ...findBusyDates(occurrences, range),
    unreadableEventCount: results.filter((result) => result === null).length,
  };
}
