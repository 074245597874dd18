import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import { toAllDayDate, toAllDayTimes } from "@dailies/client/calendar/all-day-events";
import { addDays } from "@dailies/rules/dates";

import { DEVICE_CALENDAR_TITLE, type DeviceCalendar, type StoredEvent } from "../device-calendar";

const ANDROID_ACCOUNT_NAME = "Dailies";
/** The `booked` token in sRGB. */
const CALENDAR_COLOR = "#73b6fa";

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

function toStoredEvent(event: Calendar.ExpoCalendarEvent): StoredEvent {
  return {
    date: toAllDayDate(new Date(event.startDate), Platform.OS),
    title: event.title,
    location: event.location ?? "",
    notes: event.notes,
    delete: () => event.delete(),
  };
}

export const deviceCalendar: DeviceCalendar = {
  hasPermission: async () => (await Calendar.getCalendarPermissions()).granted,
  requestPermission: async () => (await Calendar.requestCalendarPermissions()).granted,
  async listEvents({ from, to }) {
    const calendars = await listOwnCalendars();
    // For an empty list, `Calendar.listEvents` returns the events of every calendar on Android.
    if (calendars.length === 0) return [];
    // Android leaves the events of a hidden calendar out of every query.
    if (calendars.some((calendar) => calendar.isVisible === false)) return null;
    // The extra day at each end covers every UTC offset.
    const events = await Calendar.listEvents(
      calendars,
      new Date(addDays(from, -1)),
      new Date(addDays(to, 2)),
    );
    return events.map(toStoredEvent).filter(({ date }) => date >= from && date <= to);
  },
  async createEvent({ date, ...text }) {
    const calendar = (await listOwnCalendars())[0] ?? (await createCalendar());
    await calendar.createEvent({ ...text, ...toAllDayTimes(date, Platform.OS), allDay: true });
  },
  async deleteCalendar() {
    for (const calendar of await listOwnCalendars()) await calendar.delete();
  },
};
