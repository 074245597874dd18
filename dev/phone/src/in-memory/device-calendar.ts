import type { AllDayEvent, DeviceCalendar } from "@/device/device-calendar";

/** A device calendar whose state a test can read and change. */
export interface InMemoryDeviceCalendar extends DeviceCalendar {
  events: AllDayEvent[];
  isPermitted: boolean;
  isHidden: boolean;
}

export function createInMemoryDeviceCalendar(): InMemoryDeviceCalendar {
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
    async deleteCalendar() {
      calendar.events = [];
    },
  };

  function deleteEvent(event: AllDayEvent): void {
    calendar.events = calendar.events.filter((otherEvent) => otherEvent !== event);
  }

  return calendar;
}
