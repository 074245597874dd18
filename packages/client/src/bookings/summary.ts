import type { Booking } from "@dailies/api/types.gen";
import { formatInstant } from "@dailies/rules/date-format";
import { haveDatesPassed } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";

import { useIsCrew } from "../accounts/queries";
import { CAPTURING_LABEL } from "../pencils/labels";
import { useNow } from "../time/hooks";

export function useBookingSummary({ status, paidAt, pencil }: Booking) {
  const isCrew = useIsCrew();
  const now = useNow();
  if (status === "cancelled") {
    return { title: "Not booked", description: "The pencil ended before it was paid." };
  }
  if (status === "refunded") {
    return {
      title: "Cancelled and refunded",
      description: `${isCrew ? `${pencil.company.name} was` : "You were"} refunded in full, and these days are no longer booked.`,
    };
  }
  if (paidAt === null) {
    return {
      title: pencil.isCapturing ? CAPTURING_LABEL : "Not paid yet",
      description: "Phone and e-mail appear once the booking is paid.",
    };
  }
  const paid = `Paid ${formatInstant(new Date(paidAt), now)}`;
  const description = `${paid}, ${isCrew ? "straight to your payout account" : "by card"}.`;
  if (haveDatesPassed(pencil.dates, toLondonDate(now))) {
    return { title: "This booking has ended", description };
  }
  return { title: isCrew ? "You’re booked" : `${pencil.crew.displayName} is booked`, description };
}
