import { parseBusyDates } from "@dailies/core/calendar-sources/ics/parse";
import { CalendarError, type CalendarParser } from "@dailies/core/ports/outside-calendars";

/** Parses without the adapter's child process, which takes a second to start from source. */
export const inProcessCalendarParser: CalendarParser = {
  async parseCalendar(content, range) {
    const preview = parseBusyDates(new TextDecoder().decode(content), range);
    if (!preview) throw new CalendarError("invalid");
    return preview;
  },
};
