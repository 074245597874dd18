import type { AllDayEvent, DeviceCalendar } from "@/device/device-calendar";
import type { Calendar } from "@dailies/api/types.gen";
import { findBookedPencil } from "@dailies/client/calendar/entries";
import { OWN_EVENT_MARKER } from "@dailies/rules/calendar-sources";
import { getDateBounds } from "@dailies/rules/dates";
import { getCallTimeLabel } from "@dailies/rules/shoots";

function listBookedEvents(calendar: Calendar): AllDayEvent[] {
  return calendar.items.flatMap((day) => {
    const pencil = findBookedPencil(calendar, day);
    if (!pencil) return [];
    const { job, company } = pencil;
    const callTime = job.callTime ? `${job.callTime}, UK time` : "to be confirmed";
    return {
      date: day.date,
      title: `${company.name}: ${job.title}`,
      location: `${job.town}, ${job.postcode}`,
      notes: `${getCallTimeLabel(job)} ${callTime}. ${OWN_EVENT_MARKER}`,
    };
  });
}

function getEventKey({ date, title, location, notes }: AllDayEvent): string {
  return JSON.stringify([date, title, location, notes]);
}

/** Leaves exactly one event for each booked day of `calendar`. Events outside its range are kept. */
export async function reconcileEvents(
  deviceCalendar: DeviceCalendar,
  calendar: Calendar,
): Promise<void> {
  const range = getDateBounds(calendar.items.map((day) => day.date));
  const storedEvents = await deviceCalendar.listEvents(range);
  if (storedEvents === null) return;

  const missingEvents = new Map(
    listBookedEvents(calendar).map((event) => [getEventKey(event), event]),
  );
  for (const storedEvent of storedEvents) {
    const isFirstMatch = missingEvents.delete(getEventKey(storedEvent));
    if (!isFirstMatch) await storedEvent.delete();
  }
  for (const event of missingEvents.values()) await deviceCalendar.createEvent(event);
}
