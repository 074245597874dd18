import { useQuery } from "@tanstack/react-query";

import type { Calendar, CalendarDay, DiaryTotals, Pencil } from "@dailies/api/types.gen";
import { formatMonth, getDayOfMonth, summariseDates } from "@dailies/rules/date-format";
import { compareFirstDates, getMonthEnd, type IsoDate } from "@dailies/rules/dates";
import { formatTaxYear, getTaxYear } from "@dailies/rules/invoices";
import { formatMoney } from "@dailies/rules/money";
import { PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";
import { formatCount } from "@dailies/rules/text";

import type { CalendarEntry } from "../calendar/entries";
import type { MonthView } from "../calendar/month-view";
import { useClient } from "../context";
import { type DiaryNote, listDiaryNotes } from "./notes";
import { getDiaryQuery, getDiaryTotalsQuery } from "./queries";

export const EMPTY_AGENDA_TEXT = "No bookings, pencils or blocks this month.";
export const TOTALS_NOTE =
  "Counted by the day you work, before VAT. Payouts counts by the day you were paid, so its totals can differ.";
export const CLASH_HINT =
  "Another of your calendars says you’re busy. These still stand, so check that you can do them.";

type AgendaRow = { id: string; dates: IsoDate[] } & (
  | { entry: CalendarEntry }
  | { note: DiaryNote }
);

/** Returns a row for each pencil or booking on `days`, with only its dates that are among them. */
function listPencilRows(
  { pencils }: Calendar,
  days: CalendarDay[],
  describeRow: (pencil: Pencil, dates: IsoDate[]) => string,
) {
  return pencils.flatMap((pencil) => {
    const dates = days.map((day) => day.date).filter((date) => pencil.dates.includes(date));
    const [firstDate] = dates;
    if (!firstDate) return [];
    const bookingId = pencil.status === "booked" ? pencil.bookingId : null;
    const entry: CalendarEntry = {
      id: bookingId ?? pencil.id,
      state: bookingId ? "booked" : "pencilled",
      tileText: String(getDayOfMonth(firstDate)),
      companyName: pencil.company.name,
      jobTitle: pencil.job.title,
      details: [describeRow(pencil, dates)],
    };
    return { id: entry.id, dates, entry };
  });
}

/** Lists the upcoming pencils and bookings on days that an outside calendar also claims. */
export function listClashes({ query: { data: calendar }, today }: MonthView): CalendarEntry[] {
  if (!calendar) return [];
  const busyDays = calendar.items.filter((day) => day.date >= today && day.sourceIds.length > 0);
  const describeRow = (_: Pencil, dates: IsoDate[]) => `Clashes on ${summariseDates(dates, today)}`;
  return listPencilRows(calendar, busyDays, describeRow).map((row) => row.entry);
}

function formatTotal(label: string, total: DiaryTotals["month"] | undefined, isPending: boolean) {
  if (!total) return { label, amount: "–", days: isPending ? "Adding up…" : "Couldn’t be loaded" };
  const days = `${formatCount(total.dayCount, "day")} booked`;
  return { label, amount: formatMoney(total.earnedPence), days };
}

/** Returns the rows and totals of the visible month as one query state. */
export function useAgenda({ query: calendarQuery, month, today, isCurrentMonth }: MonthView) {
  const client = useClient();
  // April spans two tax years. It shows the later one, unless today falls in the earlier.
  const totalsDate = isCurrentMonth ? today : getMonthEnd(month);
  const diaryQuery = useQuery(getDiaryQuery(client));
  const totalsQuery = useQuery(getDiaryTotalsQuery(client, totalsDate));
  const queries = [calendarQuery, diaryQuery, totalsQuery];
  const state = {
    error: queries.find((query) => query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
  const [calendar, diary, totals] = [calendarQuery.data, diaryQuery.data, totalsQuery.data];
  // The rows do not wait for the totals, which may not be stored for offline use.
  if (!calendar || !diary) return { ...state, data: undefined };

  const monthEnd = getMonthEnd(month);
  const days = calendar.items.filter(({ date }) => date >= month && date <= monthEnd);
  const describeRow = ({ status, dates }: Pencil) =>
    `${PENCIL_STATUS_LABELS[status]} · ${summariseDates(dates, today)}`;
  const notes = listDiaryNotes(client, { diary, calendar, days });
  const rows: AgendaRow[] = [
    ...listPencilRows(calendar, days, describeRow),
    ...notes.map((note) => ({ id: note.id, dates: note.dates, note })),
  ];
  const data = {
    rows: rows.sort(compareFirstDates),
    totals: [
      formatTotal(formatMonth(month), totals?.month, totalsQuery.isPending),
      formatTotal(
        `Tax year ${formatTaxYear(getTaxYear(totalsDate))}`,
        totals?.taxYear,
        totalsQuery.isPending,
      ),
    ],
  };
  return { ...state, data };
}
