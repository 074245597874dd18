import type { Modifiers } from "react-day-picker";

import type { Calendar } from "@dailies/api/types.gen";
import { formatDayLabel } from "@dailies/client/calendar/day-label";
import { findCalendarDay } from "@dailies/client/calendar/queries";
import { DAY_STATES, type DayState } from "@dailies/rules/availability";

import { parsePickerDate } from "./picker-dates";

/** Returns one `DayPicker` modifier for each day state. */
export function buildStateModifiers(calendar: Calendar | undefined) {
  return Object.fromEntries(
    DAY_STATES.map((state) => [
      state,
      (date: Date) => findCalendarDay(calendar, parsePickerDate(date))?.state === state,
    ]),
  );
}

/** Returns undefined for a day that no loaded calendar covers. */
export function findDayState(modifiers: Modifiers): DayState | undefined {
  return DAY_STATES.find((state) => modifiers[state]);
}

export function labelDayButton(date: Date, modifiers: Modifiers): string {
  return formatDayLabel(parsePickerDate(date), findDayState(modifiers));
}
