import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";

import { CalendarError, type CalendarFetcher } from "@dailies/core/ports/outside-calendars";

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs the parser command from its TypeScript source. */
export const PARSER_COMMAND_ARGUMENTS = [
  "--import",
  pathToFileURL(resolveModule("tsx")).href,
  resolveModule("@dailies/server/parse-calendar-command"),
];

export const SAMPLE_CALENDAR_URL = "https://calendar.example/sample.ics";

/** Busy on the last Sunday of every month. */
const SAMPLE_CALENDAR = `BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Dailies//Sample//EN
BEGIN:VEVENT
UID:sample@calendar.example
DTSTAMP:20260101T000000Z
DTSTART;VALUE=DATE:20260125
RRULE:FREQ=MONTHLY;BYDAY=-1SU
SUMMARY:Family lunch
END:VEVENT
END:VCALENDAR
`;

/** Answers `SAMPLE_CALENDAR_URL` from memory. Without `fallback`, it opens no connection. */
export function createSampleCalendarFetcher(fallback?: CalendarFetcher): CalendarFetcher {
  return {
    async fetchCalendar(url) {
      if (url === SAMPLE_CALENDAR_URL) return Buffer.from(SAMPLE_CALENDAR);
      if (!fallback) throw new CalendarError("unreachable");
      return fallback.fetchCalendar(url);
    },
  };
}
