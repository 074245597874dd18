import type { DayAvailability } from "@dailies/api/types.gen";
import { DAY_STATE_LABELS, DAY_STATES } from "@dailies/rules/availability";
import { formatLongDay, formatMonth } from "@dailies/rules/date-format";
import { formatCount } from "@dailies/rules/text";

/** Up to this many days are each labelled in words. More are drawn as numbered tiles by month. */
export const MAX_LABELLED_DAY_COUNT = 7;

/** Examples: "Free", "2 pencils". */
export function formatDayState({ state, pencilCount }: DayAvailability): string {
  return state === "pencilled" ? formatCount(pencilCount, "pencil") : DAY_STATE_LABELS[state];
}

/** The accessible name of a day. Example: "Wednesday 3 March, Booked". */
export function describeDay(day: DayAvailability): string {
  return `${formatLongDay(day.date)}, ${formatDayState(day)}`;
}

/** Example: "37 free · 2 pencilled · 1 booked". */
export function summariseAvailability(days: readonly DayAvailability[]): string {
  return DAY_STATES.flatMap((state) => {
    const dayCount = days.filter((day) => day.state === state).length;
    return dayCount > 0 ? `${dayCount} ${state}` : [];
  }).join(" · ");
}

/** Groups `days`, which must be in date order. */
export function groupDaysByMonth<Day extends { date: string }>(days: readonly Day[]) {
  const groups: { month: string; days: Day[] }[] = [];
  for (const day of days) {
    const month = formatMonth(day.date);
    const lastGroup = groups.at(-1);
    if (lastGroup?.month === month) lastGroup.days.push(day);
    else groups.push({ month, days: [day] });
  }
  return groups;
}
