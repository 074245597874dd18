import type { Calendar } from "@dailies/api/types.gen";
import { DAY_STATE_LABELS, type DayState } from "@dailies/rules/availability";
import { formatLongDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

import { listDayEntries } from "../calendar/entries";
import { findCalendarDay, useCalendarQuery } from "../calendar/queries";
import { useUpcomingCallSheets } from "../call-sheets/queries";
import { useNow, useToday } from "../time/hooks";

/** The heading in three parts, so that the screen can colour `word` by `state`. */
function describeStatus(state: DayState) {
  return { state, prefix: "You’re", word: DAY_STATE_LABELS[state].toLowerCase(), suffix: "today" };
}

function findNextBooking(calendar: Calendar, today: IsoDate, now: Date) {
  const day = calendar.items.find(({ date, state }) => date >= today && state === "booked");
  if (!day) return undefined;
  const [entry] = listDayEntries(calendar, day, now);
  const heading = day.date === today ? "Today’s booking" : "Next booking";
  return entry && { date: day.date, heading, entry };
}

/** `status` and `nextBooking` are undefined until the calendar has loaded. */
export function useCrewHome() {
  const today = useToday();
  const now = useNow();
  const { data: calendar } = useCalendarQuery(today);
  const day = findCalendarDay(calendar, today);
  const nextBooking = calendar && findNextBooking(calendar, today, now);
  const hasCallSheet = useUpcomingCallSheets().some(
    (sheet) => sheet.bookingId === nextBooking?.entry.id && sheet.date === nextBooking.date,
  );
  return {
    dateLabel: formatLongDay(today),
    status: day && describeStatus(day.state),
    // Home already lists a booked day that has a call sheet.
    nextBooking: hasCallSheet ? undefined : nextBooking,
  };
}
