import { addYears, getDateBounds, type IsoDate } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";

import { useToday } from "../time/hooks";

/**
 * Returns the dates that a picker accepts and the `bounds` of the months that it shows.
 * Without `allowedDates`, every date from today to the booking horizon is allowed.
 */
export function useDateLimits(dates: readonly IsoDate[], allowedDates?: readonly IsoDate[]) {
  const today = useToday();
  const lastDate = addYears(today, LIMITS.yearsAhead);
  return {
    bounds: getDateBounds([...dates, ...(allowedDates?.length ? allowedDates : [today, lastDate])]),
    isDateAllowed: (date: IsoDate) =>
      allowedDates?.includes(date) ?? (date >= today && date <= lastDate),
  };
}
