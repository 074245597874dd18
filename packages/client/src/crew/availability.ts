import type { DayAvailability } from "@dailies/api/types.gen";
import { DAY_STATE_LABELS, DAY_STATES, type DayState } from "@dailies/rules/availability";
import {
  formatDateRange,
  formatDates,
  formatLongDay,
  formatMonth,
} from "@dailies/rules/date-format";
import { getDateBounds, type IsoDate } from "@dailies/rules/dates";
import { formatCount } from "@dailies/rules/text";

import { groupAdjacent } from "../group-adjacent";

/** Up to this many days are each labelled in words. More are drawn as a bar or as numbered tiles. */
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

/** Names the first and last of `days`. Example: "Mon 1 – Sun 14 March". */
export function formatDayRange(days: readonly DayAvailability[], today: IsoDate): string {
  return formatDateRange(getDateBounds(days.map((day) => day.date)), today);
}

/** Groups `days`, which must be in date order. */
export function groupDaysByMonth<Day extends { date: string }>(days: readonly Day[]) {
  return groupAdjacent(days, (day) => formatMonth(day.date)).map(({ key, items }) => ({
    month: key,
    days: items,
  }));
}

/** Returns the segments of a bar for `days`, and sentences that name every day that is not free. */
export function buildAvailabilityBar(days: readonly DayAvailability[]) {
  const listStateDates = (state: DayState) =>
    days.filter((day) => day.state === state).map((day) => day.date);
  const segments = groupAdjacent(days, (day) => day.state).map(({ key, items }) => ({
    state: key,
    dayCount: items.length,
  }));

  const soleState = DAY_STATES.find((state) => listStateDates(state).length === days.length);
  if (soleState) {
    return {
      segments,
      headline: `${DAY_STATE_LABELS[soleState]} on all ${days.length} days`,
      exceptions: [],
    };
  }

  const otherStates = DAY_STATES.filter(
    (state) => state !== "free" && listStateDates(state).length > 0,
  );
  return {
    segments,
    headline: `Free on ${listStateDates("free").length} of ${days.length} days`,
    exceptions: otherStates.map(
      (state) => `${DAY_STATE_LABELS[state]} ${formatDates(listStateDates(state))}`,
    ),
  };
}
