import type { Calendar, CalendarDay, DayBlock, Diary, OutsidePencil } from "@dailies/api/types.gen";
import { formatDay, summariseDates } from "@dailies/rules/date-format";
import { getDateBounds, type IsoDate } from "@dailies/rules/dates";
import { formatWeekdays } from "@dailies/rules/day-blocks";
import { toLondonDate } from "@dailies/rules/london-time";

import type { CalendarAction } from "../calendar/actions";
import { buildDeclineConfirmation, listOpenPencilsOn } from "../calendar/decline-pencils";
import type { Client } from "../client";

/** A block, an outside pencil or an outside calendar's days, as a row that only its owner sees. */
export interface DiaryNote {
  id: string;
  kind: "block" | "outsidePencil" | "source";
  title: string;
  detail: string;
  dates: IsoDate[];
  actions: CalendarAction[];
}

function toBlockNote({ http }: Client, block: DayBlock, today: IsoDate): DiaryNote {
  const { id, note, weekdays, dates } = block;
  const datesText = weekdays
    ? `${formatWeekdays(weekdays)} until ${formatDay(getDateBounds(dates).to, today)}`
    : summariseDates(dates, today);
  const removeAction = {
    label: "Remove block",
    confirmation: {
      title: "Remove this block?",
      description: `${datesText}. Productions will be able to pencil these days again.`,
      confirmLabel: "Remove",
    },
    send: () => http.DELETE("/day-blocks/{id}", { params: { path: { id } } }),
  };
  const detail = note ? `Blocked · ${datesText}` : datesText;
  return { id, kind: "block", title: note ?? "Blocked", detail, dates, actions: [removeAction] };
}

function toOutsidePencilNote(
  { http }: Client,
  { id, note, dates }: OutsidePencil,
  calendar: Calendar,
  today: IsoDate,
): DiaryNote {
  const params = { path: { id } };
  const pencils = listOpenPencilsOn(calendar, dates);
  const body = { declinePencilIds: pencils.map((pencil) => pencil.id) };
  const actions = [
    {
      label: "Turn into block",
      confirmation: buildDeclineConfirmation(pencils, dates),
      send: () => http.POST("/outside-pencils/{id}/block", { params, body }),
    },
    {
      label: "Remove pencil",
      confirmation: {
        title: "Remove this outside pencil?",
        description: `“${note}” will be deleted. Nobody is told.`,
        confirmLabel: "Remove",
      },
      send: () => http.DELETE("/outside-pencils/{id}", { params }),
    },
  ];
  const detail = `Outside pencil · ${summariseDates(dates, today)}`;
  return { id, kind: "outsidePencil", title: note, detail, dates, actions };
}

/** Lists the notes that cover any of `days`. */
export function listDiaryNotes(
  client: Client,
  { diary, calendar, days }: { diary: Diary; calendar: Calendar; days: CalendarDay[] },
): DiaryNote[] {
  const today = toLondonDate(client.clock.now());
  const visibleDates = new Set(days.map((day) => day.date));
  const isVisible = ({ dates }: { dates: IsoDate[] }) =>
    dates.some((date) => visibleDates.has(date));
  return [
    ...diary.blocks.filter(isVisible).map((block) => toBlockNote(client, block, today)),
    ...diary.outsidePencils
      .filter(isVisible)
      .map((pencil) => toOutsidePencilNote(client, pencil, calendar, today)),
    ...diary.sources.flatMap(({ id, name }): DiaryNote[] => {
      const dates = days.filter((day) => day.sourceIds.includes(id)).map((day) => day.date);
      if (dates.length === 0) return [];
      const detail = `Busy · ${summariseDates(dates, today)}`;
      return [{ id, kind: "source", title: name, detail, dates, actions: [] }];
    }),
  ];
}
