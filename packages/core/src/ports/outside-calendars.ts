import type { ImportPreview } from "@dailies/api/calendar-sources";
import type { DateRange } from "@dailies/rules/dates";

export type CalendarFailure =
  | "unreachable"
  | "denied"
  | "timeout"
  | "too_large"
  | "invalid"
  | "too_complex";

/** Has no `cause`, since a library's error can quote the private URL or an event's title. */
export class CalendarError extends Error {
  constructor(readonly failure: CalendarFailure) {
    super(`Reading a calendar failed: ${failure}`);
  }
}

export interface CalendarFetcher {
  /** Returns the response body of the http(s) `url`, or throws a `CalendarError`. */
  fetchCalendar(url: string): Promise<Uint8Array>;
}

export interface CalendarParser {
  /** Finds the busy dates of iCalendar `content` within `range`, or throws a `CalendarError`. */
  parseCalendar(content: Uint8Array, range: DateRange): Promise<ImportPreview>;
}
