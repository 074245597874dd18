import type { Occurrence } from "@dailies/rules/calendar-sources";
import type { DateRange, IsoDate } from "@dailies/rules/dates";

/** Crew call day work "dailies", so the bare word could be the title of a user's own calendar. */
export const DEVICE_CALENDAR_TITLE = "Dailies (booked days)";

export interface AllDayEvent {
  date: IsoDate;
  title: string;
  location: string;
  notes: string;
}

export interface StoredEvent extends AllDayEvent {
  delete(): Promise<void>;
}

export interface OtherCalendar {
  id: string;
  title: string;
  accountName: string;
}

/** Writes only to the app's own calendar. Other calendars are read only if the user chooses them. */
export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns null when the events cannot be read, because the user has hidden the calendar. */
  listEvents(range: DateRange): Promise<StoredEvent[] | null>;
  /** Creates the calendar first if it does not exist. */
  createEvent(event: AllDayEvent): Promise<void>;
  deleteCalendar(): Promise<void>;
  listOtherCalendars(): Promise<OtherCalendar[]>;
  /** Leaves out the app's own events. Returns null if one of `calendarIds` is hidden. */
  listOccurrences(calendarIds: string[], range: DateRange): Promise<Occurrence[] | null>;
}
