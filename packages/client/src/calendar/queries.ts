import { queryOptions, useQuery } from "@tanstack/react-query";

import type { Calendar, CalendarDay } from "@dailies/api/types.gen";
import { addYears, getMonthEnd, getMonthStart, type IsoDate } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Client } from "../client";
import { useClient } from "../context";
import { readData } from "../http/read-data";

/**
 * Every whole month from the previous one to the booking horizon. The key holds no date, so the
 * stored copy is still found offline on a later day.
 */
export function getRollingCalendarQuery({ http, clock }: Client) {
  function fetchCalendar(signal: AbortSignal) {
    const today = toLondonDate(clock.now());
    const query = {
      from: getMonthStart(today, -1),
      to: getMonthEnd(addYears(today, LIMITS.yearsAhead)),
    };
    return readData(http.GET("/calendar", { params: { query }, signal }));
  }

  return queryOptions({
    queryKey: ["get", "/calendar", "rolling"],
    async queryFn({ signal }) {
      const calendar = await fetchCalendar(signal);
      // The response has corrected `clock`, if the device's date was wrong.
      const hasToday = findCalendarDay(calendar, toLondonDate(clock.now())) !== undefined;
      return hasToday ? calendar : fetchCalendar(signal);
    },
  });
}

function getMonthCalendarQuery({ api }: Client, date: IsoDate) {
  const query = { from: getMonthStart(date), to: getMonthEnd(date) };
  return api.queryOptions("get", "/calendar", { params: { query } });
}

export function findCalendarDay(
  calendar: Calendar | undefined,
  date: IsoDate,
): CalendarDay | undefined {
  return calendar?.items.find((day) => day.date === date);
}

/** Returns a query whose data covers the whole month of `date`. */
export function useCalendarQuery(date: IsoDate) {
  const client = useClient();
  const rollingQuery = useQuery(getRollingCalendarQuery(client));
  const isOutOfRange = rollingQuery.data !== undefined && !findCalendarDay(rollingQuery.data, date);
  const monthQuery = useQuery({ ...getMonthCalendarQuery(client, date), enabled: isOutOfRange });
  return isOutOfRange ? monthQuery : rollingQuery;
}
