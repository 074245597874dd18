import type { Calendar, CalendarDay } from "@dailies/api/calendar";
import { loadDayFacts } from "@dailies/db/queries/day-facts";
import { listPencilViewsByIds } from "@dailies/db/queries/pencils";
import { getDayState } from "@dailies/rules/availability";
import { countDaysBetween, type DateRange, listDates } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";

import { requireCrewUserId } from "../access";
import type { ActorContext, Context } from "../context";
import { toPencil } from "../pencils/read";
import { InvalidFieldError } from "../refusal";

export async function listCalendarDays(
  { db, clock }: Context,
  crewUserId: string,
  dates: string[],
): Promise<CalendarDay[]> {
  const getFacts = await loadDayFacts(db, { crewUserIds: [crewUserId], dates, now: clock.now() });
  return getFacts(crewUserId).map((facts) => ({ ...facts, state: getDayState(facts) }));
}

/** Lists the open and booked pencils behind `days`. */
export function listDayPencilViews({ db, clock }: Context, days: CalendarDay[]) {
  const pencilIds = [...new Set(days.flatMap((day) => day.pencilIds))];
  const bookingIds = [...new Set(days.flatMap((day) => day.bookingId ?? []))];
  return listPencilViewsByIds(db, { pencilIds, bookingIds }, clock.now());
}

export async function getCalendar(
  context: ActorContext,
  { from, to }: DateRange,
): Promise<Calendar> {
  const crewUserId = requireCrewUserId(context.actor);
  if (to < from) throw new InvalidFieldError("to", "The last date cannot be before the first.");
  if (countDaysBetween(from, to) >= LIMITS.calendarRangeDays) {
    throw new InvalidFieldError(
      "to",
      `Ask for at most ${LIMITS.calendarRangeDays} days at a time.`,
    );
  }
  const now = context.clock.now();
  const items = await listCalendarDays(context, crewUserId, listDates(from, to));
  const views = await listDayPencilViews(context, items);
  return { items, nextCursor: null, pencils: views.map((view) => toPencil(view, now)) };
}
