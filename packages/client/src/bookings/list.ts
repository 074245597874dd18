import type { ListedBooking } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";
import { calculatePayeePence } from "@dailies/rules/pricing";

import { useIsCrew } from "../accounts/queries";
import { CANCELLATION_LABELS } from "../cancellations/labels";
import { useCounterpart } from "../pencils/parties";
import { useToday } from "../time/hooks";
import { useJobsLinkLabel } from "./jobs-link";
import type { BookingPeriod } from "./queries";
import { getBookingTag } from "./tag";

const CANCELLATION_TAG = { tone: "primary", label: CANCELLATION_LABELS.requested } as const;

export const BOOKING_PERIODS: readonly { value: BookingPeriod; label: string }[] = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];

export function useEmptyBookingsText(period: BookingPeriod) {
  const title = `No ${period} bookings`;
  const isCrew = useIsCrew();
  const actionLabel = useJobsLinkLabel();
  if (period === "past") {
    return { title, description: "A booking moves here after its last day.", actionLabel: null };
  }
  return isCrew
    ? {
        title,
        description: "You’re booked when a production pays for a hold you’ve accepted.",
        actionLabel,
      }
    : {
        title,
        description: "Pencil someone for a job, and pay once they accept the hold.",
        actionLabel,
      };
}

/** Returns the text of a list row. Crew see what they receive, and a production what it paid. */
export function useBookingRow(booking: ListedBooking) {
  const today = useToday();
  return {
    counterpart: useCounterpart(booking.pencil),
    dates: summariseDates(booking.pencil.dates, today),
    tag: booking.hasOpenCancellation ? CANCELLATION_TAG : getBookingTag(booking, today),
    amount: formatMoney(useIsCrew() ? calculatePayeePence(booking) : booking.totalPence),
  };
}
