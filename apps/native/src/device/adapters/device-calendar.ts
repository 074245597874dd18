import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import { toAllDayDate, toAllDayTimes } from "@dailies/client/calendar/all-day-events";
import { type Occurrence, OWN_EVENT_MARKER } from "@dailies/rules/calendar-sources";
import { addDays, type DateRange } from "@dailies/rules/dates";

import { DEVICE_CALENDAR_TITLE, type DeviceCalendar, type StoredEvent } from "../device-calendar";

const ANDROID_ACCOUNT_NAME = "Dailies";
/** The `booked` token in sRGB. */
const CALENDAR_COLOR = "#73b6fa";
/** Android lists only the events wholly inside a window, and iOS limits a window to four years. */
const WINDOW_MARGIN_DAYS = 360;

/** There can be several, when two devices each created one before iCloud merged them. */
async function listOwnCalendars(): Promise<Calendar.ExpoCalendar[]> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.title === DEVICE_CALENDAR_TITLE);
}

function getAccountOptions() {
  if (Platform.OS === "android") {
    return {
      name: DEVICE_CALENDAR_TITLE,
      source: { name: ANDROID_ACCOUNT_NAME, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
      ownerAccount: ANDROID_ACCOUNT_NAME,
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
    };
  }
  // Google and Exchange sources refuse new calendars, and iOS hides local ones while iCloud is on.
  const sources = Calendar.getSourcesSync();
  const source =
    sources.find(({ type, name }) => type === Calendar.SourceType.CALDAV && name === "iCloud") ??
    sources.find(({ type }) => type === Calendar.SourceType.LOCAL);
  return { sourceId: source?.id };
}

function createCalendar(): Promise<Calendar.ExpoCalendar> {
  return Calendar.createCalendar({
    title: DEVICE_CALENDAR_TITLE,
    color: CALENDAR_COLOR,
    entityType: Calendar.EntityTypes.EVENT,
    ...getAccountOptions(),
  });
}

async function listCalendarEvents(calendars: Calendar.ExpoCalendar[], { from, to }: DateRange) {
  // For an empty list, `Calendar.listEvents` returns the events of every calendar on Android.
  if (calendars.length === 0) return [];
  // Android leaves the events of a hidden calendar out of every query.
  if (calendars.some((calendar) => calendar.isVisible === false)) return null;
  return Calendar.listEvents(calendars, new Date(from), new Date(to));
}

function toStoredEvent(event: Calendar.ExpoCalendarEvent): StoredEvent {
  return {
    date: toAllDayDate(new Date(event.startDate), Platform.OS),
    title: event.title,
    location: event.location ?? "",
    notes: event.notes,
    delete: () => event.delete(),
  };
}

function isOutsideEvent({ status, notes }: Calendar.ExpoCalendarEvent): boolean {
  return status !== Calendar.EventStatus.CANCELED && !notes?.includes(OWN_EVENT_MARKER);
}

function toOccurrence(event: Calendar.ExpoCalendarEvent): Occurrence {
  const isFree = event.availability === Calendar.Availability.FREE;
  const startMs = new Date(event.startDate).getTime();
  const endMs = new Date(event.endDate).getTime();
  if (!event.allDay) return { isFree, startMs, endMs };
  return {
    isFree,
    from: toAllDayDate(new Date(startMs), Platform.OS),
    // Android's end is the following midnight, and iOS's is within the last day.
    to: toAllDayDate(new Date(Math.max(startMs, endMs - 1)), Platform.OS),
  };
}

export const deviceCalendar: DeviceCalendar = {
  hasPermission: async () => (await Calendar.getCalendarPermissions()).granted,
  requestPermission: async () => (await Calendar.requestCalendarPermissions()).granted,
  async listEvents({ from, to }) {
    // The extra day at each end covers every UTC offset.
    const range = { from: addDays(from, -1), to: addDays(to, 2) };
    const events = await listCalendarEvents(await listOwnCalendars(), range);
    return events && events.map(toStoredEvent).filter(({ date }) => date >= from && date <= to);
  },
  async createEvent({ date, ...text }) {
    const calendar = (await listOwnCalendars())[0] ?? (await createCalendar());
    await calendar.createEvent({ ...text, ...toAllDayTimes(date, Platform.OS), allDay: true });
  },
  async listOtherCalendars() {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    return calendars
      .filter(({ title, isVisible }) => title !== DEVICE_CALENDAR_TITLE && isVisible !== false)
      .map(({ id, title, source }) => ({ id, title, accountName: source.name }));
  },
  async listOccurrences(calendarIds, { from, to }) {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    const events = await listCalendarEvents(
      calendars.filter(({ id }) => calendarIds.includes(id)),
      { from: addDays(from, -WINDOW_MARGIN_DAYS), to: addDays(to, WINDOW_MARGIN_DAYS) },
    );
    return events && events.filter(isOutsideEvent).map(toOccurrence);
  },
  async deleteCalendar() {
    for (const calendar of await listOwnCalendars()) await calendar.delete();
  },
};
