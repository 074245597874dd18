import type { Calendar, CalendarDay, Pencil } from "@dailies/api/types.gen";
import { formatDay, summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatCount, formatList } from "@dailies/rules/text";

import { useDateLimits } from "../forms/date-limits";
import { useNow } from "../time/hooks";
import { listDayEntries, listDayPencils } from "./entries";

export interface DayAction {
  label: string;
  /** The question to ask first, when the action declines pencils. */
  confirmation: { title: string; message: string; confirmLabel: string } | null;
}

function buildDeclineConfirmation(pencils: Pencil[], date: IsoDate): DayAction["confirmation"] {
  if (pencils.length === 0) return null;
  const names = pencils.map(({ company, dates }) => `${company.name} (${summariseDates(dates)})`);
  return {
    title: `Decline ${formatCount(pencils.length, "pencil")}?`,
    message: `Marking ${formatDay(date)} unavailable declines every day pencilled by ${formatList(names)}. They will be told.`,
    confirmLabel: "Decline and mark",
  };
}

function getDayAction(calendar: Calendar, day: CalendarDay): DayAction | null {
  if (day.state === "booked") return null;
  if (day.state === "unavailable") return { label: "Mark free", confirmation: null };
  return {
    label: "Mark unavailable",
    confirmation: buildDeclineConfirmation(listDayPencils(calendar, day), day.date),
  };
}

function getEmptyDayText({ state }: CalendarDay, isEditable: boolean): string {
  if (!isEditable) return "Nothing is booked on this day.";
  return state === "unavailable"
    ? "You’re unavailable, so productions can’t pencil this day."
    : "You’re free, so productions can pencil this day.";
}

export function useDayDetails(calendar: Calendar, day: CalendarDay) {
  const isEditable = useDateLimits([]).isDateAllowed(day.date);
  return {
    entries: listDayEntries(calendar, day, useNow()),
    emptyText: getEmptyDayText(day, isEditable),
    action: isEditable ? getDayAction(calendar, day) : null,
  };
}
