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

/** The app's own calendar on the device. No other calendar's events are read or changed. */
export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns null when the events cannot be read, because the user has hidden the calendar. */
  listEvents(range: DateRange): Promise<StoredEvent[] | null>;
  /** Creates the calendar first if it does not exist. */
  createEvent(event: AllDayEvent): Promise<void>;
  deleteCalendar(): Promise<void>;
}
