import type { Pencil } from "@dailies/api/types.gen";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";
import { formatPencilRank, PENCIL_STATUS_LABELS, type PencilStatus } from "@dailies/rules/pencils";

export const PENCIL_LABELS = {
  pencil: "Pencil",
  expiry: "Hold for",
  offer: "Offer pencil",
  openPencils: "Open pencils",
  ownPencil: "Your pencil",
  terms: "The work",
  view: "View pencil",
};

export function getOfferTitle(displayName: string): string {
  return `${PENCIL_LABELS.pencil} ${displayName}`;
}

export const CAPTURING_LABEL = "Payment is going through";
export const NO_OPEN_PENCILS = {
  title: "No open pencils",
  description: "When a production pencils you, you answer it here.",
};

export const NO_OPEN_PENCILS_NOTE = `${NO_OPEN_PENCILS.title}. ${NO_OPEN_PENCILS.description}`;

export const PENCIL_STATUS_TONES = {
  offered: "neutral",
  held: "primary",
  declined: "neutral",
  expired: "neutral",
  released: "neutral",
  booked: "booked",
} as const satisfies Record<PencilStatus, string>;

/** Example: "Held · first pencil". */
export function formatPencilStatus({ status, rank, isRefunded }: Pencil): string {
  if (isRefunded) return BOOKING_STATUS_LABELS.refunded;
  const label = PENCIL_STATUS_LABELS[status];
  return rank === null ? label : `${label} · ${formatPencilRank(rank)}`;
}

/** Example: "£480 a day". It does not break across lines. */
export function formatPencilRate({ dayRatePence }: Pencil): string {
  return `${formatRate(dayRatePence)}\u00a0a\u00a0day`;
}

/** Example: "Wed 3 – Fri 5 March · £480 a day". */
export function describePencil(pencil: Pencil, today: IsoDate): string {
  return `${summariseDates(pencil.dates, today)} · ${formatPencilRate(pencil)}`;
}
