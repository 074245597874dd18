import { getMonthStart, type IsoDate } from "@dailies/rules/dates";

import { useDateLimits } from "../forms/date-limits";
import { useToday } from "../time/hooks";
import { findCalendarDay, useCalendarQuery } from "./queries";

export type MonthView = ReturnType<typeof useMonthView>;

/** The state of a month grid. The visible month is that of `date`, which defaults to today. */
export function useMonthView(date: IsoDate | undefined, selectDate: (date: IsoDate) => void) {
  const today = useToday();
  const selectedDate = date ?? today;
  const month = getMonthStart(selectedDate);
  const currentMonth = getMonthStart(today);
  const query = useCalendarQuery(selectedDate);

  return {
    query,
    today,
    month,
    isCurrentMonth: month === currentMonth,
    maxDate: useDateLimits([]).bounds.to,
    selectedDate,
    /** The selected date if it is after today. A diary form starts with it picked. */
    futureDate: selectedDate > today ? selectedDate : undefined,
    selectedDay: findCalendarDay(query.data, selectedDate),
    selectDate,
    /** Takes the first date of the month to show. */
    selectMonth: (nextMonth: IsoDate) => selectDate(nextMonth === currentMonth ? today : nextMonth),
  };
}
