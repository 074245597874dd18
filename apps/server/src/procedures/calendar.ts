import { getCalendar } from "@dailies/core/calendar/read";
import { clearUnavailableDay, markDayUnavailable } from "@dailies/core/calendar/unavailable";

import { signedIn } from "../orpc/context";

export const calendarProcedures = {
  get: signedIn.calendar.get.handler(({ context, input }) => getCalendar(context, input)),
  markUnavailable: signedIn.calendar.markUnavailable.handler(({ context, input }) =>
    markDayUnavailable(context, input),
  ),
  clearUnavailable: signedIn.calendar.clearUnavailable.handler(({ context, input }) =>
    clearUnavailableDay(context, input.date),
  ),
};
