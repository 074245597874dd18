import { formatMegabytes, LIMITS } from "@dailies/rules/limits";

import { CalendarError, type CalendarFailure } from "../ports/outside-calendars";

const FAILURE_MESSAGES: Record<CalendarFailure, string> = {
  unreachable: "We could not reach that address. It must be on the public internet.",
  denied: "That address is not shared, or no longer exists. Copy it from your calendar again.",
  timeout: "That calendar took too long to answer.",
  too_large: `That calendar is too large. The limit is ${formatMegabytes(LIMITS.calendarFileBytes)}.`,
  invalid:
    "That is not a complete iCalendar (.ics) file. Export it again, and unzip it if it came as a .zip.",
  too_complex: "That calendar has too many repeating events to read. Try one with fewer.",
};

/** Returns the user-facing message of a `CalendarError`, and rethrows any other `error`. */
export function describeCalendarError(error: unknown): string {
  if (error instanceof CalendarError) return FAILURE_MESSAGES[error.failure];
  throw error;
}
