import type { AllDayEvent, DeviceCalendar, OtherCalendar } from "@/device/device-calendar";
import type { Occurrence } from "@dailies/rules/calendar-sources";

export interface InMemoryOtherCalendar extends OtherCalendar {
  occurrences: Occurrence[];
}

/** A device calendar whose state a test can read and change. */
export interface InMemoryDeviceCalendar extends DeviceCalendar {
  events: AllDayEvent[];
  isPermitted: boolean;
  isHidden: boolean;
}

export function createInMemoryDeviceCalendar(
  otherCalendars: InMemoryOtherCalendar[] = [],
): InMemoryDeviceCalendar {
  const calendar: InMemoryDeviceCalendar = {
    events: [],
    isPermitted: true,
    isHidden: false,
    hasPermission: async () => calendar.isPermitted,
    requestPermission: async () => calendar.isPermitted,
    async listEvents({ from, to }) {
      if (calendar.isHidden) return null;
      return calendar.events
        .filter(({ date }) => date >= from && date <= to)
        .map((event) => ({ ...event, delete: async () => deleteEvent(event) }));
    },
    async createEvent(event) {
      calendar.events.push(event);
    },
    listOtherCalendars: async () => otherCalendars,
    listOccurrences: async (calendarIds) =>
      otherCalendars
        .filter(({ id }) => calendarIds.includes(id))
        .flatMap(({ occurrences }) => occurrences),
    async deleteCalendar() {
      calendar.events = [];
    },
  };

  function deleteEvent(event: AllDayEvent): void {
    calendar.events = calendar.events.filter((otherEvent) => otherEvent !== event);
  }

  return calendar;
}
