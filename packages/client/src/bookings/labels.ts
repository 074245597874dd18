import type { Booking, Contact } from "@dailies/api/types.gen";
import type { BookingStatus } from "@dailies/rules/bookings";
import { formatInstant, summariseDates } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";
import { formatMoney } from "@dailies/rules/money";
import { calculatePayeePence } from "@dailies/rules/pricing";

import { CAPTURING_LABEL } from "../pencils/labels";
import { useCounterpart, useIsCrew } from "../pencils/parties";
import { useNow, useToday } from "../time/hooks";
import type { BookingPeriod } from "./queries";

export const BOOKING_PERIODS: readonly { value: BookingPeriod; label: string }[] = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];

export const BOOKING_STATUS_TONES = {
  awaiting_payment: "primary",
  paid: "booked",
  cancelled: "neutral",
  refunded: "neutral",
} as const satisfies Record<BookingStatus, string>;

export function useEmptyBookingsText(period: BookingPeriod) {
  const title = `No ${period} bookings`;
  const isCrew = useIsCrew();
  if (period === "past") {
    return { title, description: "A booking moves here after its last day.", actionLabel: null };
  }
  return isCrew
    ? {
        title,
        description: "You’re booked when a production pays for a hold you’ve accepted.",
        actionLabel: "Find work",
      }
    : {
        title,
        description: "Pencil someone for a job, and pay once they accept the hold.",
        actionLabel: "Go to your jobs",
      };
}

/** Returns the text of a list row. Crew see what they receive, and a production what it paid. */
export function useBookingRow(booking: Booking) {
  return {
    counterpart: useCounterpart(booking.pencil),
    dates: summariseDates(booking.pencil.dates, useToday()),
    amount: formatMoney(useIsCrew() ? calculatePayeePence(booking) : booking.totalPence),
  };
}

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
  if (pencil.dates.every((date) => date < toLondonDate(now)))
    return { title: "Wrapped", description };
  return { title: isCrew ? "You’re booked" : `${pencil.crew.displayName} is booked`, description };
}

export interface ContactLink {
  kind: "phone" | "email";
  label: string;
  value: string;
  url: string;
}

export function listContactLinks({ phone, email }: Contact): ContactLink[] {
  // Encoding keeps a "?" or "&" in the address from being read as a mail header.
  const recipient = email.split("@").map(encodeURIComponent).join("@");
  const emailLink: ContactLink = {
    kind: "email",
    label: "E-mail",
    value: email,
    url: `mailto:${recipient}`,
  };
  if (phone === null) return [emailLink];
  return [
    { kind: "phone", label: "Call", value: phone, url: `tel:${phone.replaceAll(" ", "")}` },
    emailLink,
  ];
}

/** Names the person to contact, unless they go by `partyName`, which is already shown. */
export function formatContactPerson(contact: Contact | null, partyName: string): string | null {
  return contact && contact.name !== partyName ? `Your contact is ${contact.name}` : null;
}
