import { useQuery } from "@tanstack/react-query";

import type { Calendar, CalendarDay } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { useClient } from "../context";
import { listDiaryNotes } from "../diary/notes";
import { getDiaryQuery } from "../diary/queries";
import { useDateLimits } from "../forms/date-limits";
import { useNow } from "../time/hooks";
import type { CalendarAction } from "./actions";
import { buildDeclineConfirmation } from "./decline-pencils";
import { listDayEntries, listDayPencils } from "./entries";

function getDayAction(
  { http }: Client,
  calendar: Calendar,
  day: CalendarDay,
): CalendarAction | null {
  const params = { path: { date: day.date } };
  if (day.state === "booked") return null;
  if (day.state === "unavailable") {
    return { label: "Mark free", send: () => http.DELETE("/unavailable/{date}", { params }) };
  }
  const body = { declinePencilIds: day.pencilIds };
  return {
    label: "Mark unavailable",
    confirmation: buildDeclineConfirmation(listDayPencils(calendar, day), [day.date]),
    send: () => http.PUT("/unavailable/{date}", { params, body }),
  };
}

function getEmptyDayText({ state }: CalendarDay, isEditable: boolean, isLinked: boolean): string {
  if (!isEditable) return "Nothing is booked on this day.";
  if (isLinked) return "You’re busy in a linked calendar. To free this day, change it there.";
  return state === "unavailable"
    ? "You’re unavailable, so productions can’t pencil this day."
    : "You’re free, so productions can pencil this day.";
}

export function useDayDetails(calendar: Calendar, day: CalendarDay) {
  const client = useClient();
  const { data: diary } = useQuery(getDiaryQuery(client));
  const isEditable = useDateLimits([]).isDateAllowed(day.date);
  const sources = diary?.sources ?? [];
  const isLinked = sources.some(({ id, kind }) => kind !== "file" && day.sourceIds.includes(id));
  return {
    entries: listDayEntries(calendar, day, useNow()),
    notes: diary ? listDiaryNotes(client, { diary, calendar, days: [day] }) : [],
    emptyText: getEmptyDayText(day, isEditable, isLinked),
    action: isEditable && !isLinked ? getDayAction(client, calendar, day) : null,
  };
}
