import { DAY_STATE_LABELS, type DayState } from "@dailies/rules/availability";
import { formatLongDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

/** Returns the accessible name of a day in a month grid. */
export function formatDayLabel(date: IsoDate, state: DayState | undefined): string {
  const dayName = formatLongDay(date);
  return state ? `${dayName}, ${DAY_STATE_LABELS[state]}` : dayName;
}
