import type { Calendar, CalendarDay, Pencil } from "@dailies/api/types.gen";
import { formatExpiry, summariseDates } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";
import { PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";
import { formatOrdinal } from "@dailies/rules/text";

import { CAPTURING_LABEL } from "../pencils/labels";

/** The rows that a section of the calendar shows before "Show more". */
export const INITIAL_ENTRY_COUNT = 3;

/** A pencil or a booking as one row of a day. */
export interface CalendarEntry {
  /** The booking's id when `state` is "booked", otherwise the pencil's. */
  id: string;
  state: "pencilled" | "booked";
  tileText: string;
  companyName: string;
  jobTitle: string;
  details: string[];
}

/** Returns the open pencils of `day`, first pencil first. */
export function listDayPencils({ pencils }: Calendar, day: CalendarDay): Pencil[] {
  return day.pencilIds.flatMap((id) => pencils.find((pencil) => pencil.id === id) ?? []);
}

export function findBookedPencil({ pencils }: Calendar, day: CalendarDay): Pencil | undefined {
  if (day.bookingId === null) return undefined;
  return pencils.find((pencil) => pencil.bookingId === day.bookingId);
}

function formatPencilDetail({ status, expiresAt, isCapturing }: Pencil, now: Date): string {
  if (isCapturing) return CAPTURING_LABEL;
  const expiry = new Date(expiresAt);
  // Offline, a stored pencil can outlive its expiry.
  if (expiry <= now) return `Expired ${formatExpiry(expiry, now)}`;
  return `${PENCIL_STATUS_LABELS[status]} · expires ${formatExpiry(expiry, now)}`;
}

function listBookingDetails({ dates, job }: Pencil, now: Date): string[] {
  const callTime = job.callTime && `${job.callTime}\u00a0call`;
  return [
    summariseDates(dates, toLondonDate(now)),
    [callTime, job.town].filter(Boolean).join(" · "),
  ];
}

/** Returns the booking of `day`, or else its open pencils in order. */
export function listDayEntries(calendar: Calendar, day: CalendarDay, now: Date): CalendarEntry[] {
  const bookedPencil = findBookedPencil(calendar, day);
  if (bookedPencil?.bookingId) {
    return [
      {
        id: bookedPencil.bookingId,
        state: "booked",
        tileText: "Paid",
        companyName: bookedPencil.company.name,
        jobTitle: bookedPencil.job.title,
        details: listBookingDetails(bookedPencil, now),
      },
    ];
  }
  return listDayPencils(calendar, day).map((pencil, index) => ({
    id: pencil.id,
    state: "pencilled",
    tileText: formatOrdinal(index + 1),
    companyName: pencil.company.name,
    jobTitle: pencil.job.title,
    details: [formatPencilDetail(pencil, now)],
  }));
}
