import { getDateBounds, HOUR_MS, type IsoDate } from "./dates";
import { toLondonInstant } from "./london-time";
import { formatOrdinal } from "./text";

export const PENCIL_STATUSES = [
  "offered",
  "held",
  "declined",
  "expired",
  "released",
  "booked",
] as const;
export type PencilStatus = (typeof PENCIL_STATUSES)[number];

export const PENCIL_STATUS_LABELS: Record<PencilStatus, string> = {
  offered: "Offered",
  held: "Held",
  declined: "Declined",
  expired: "Expired",
  released: "Released",
  booked: "Booked",
};

export const PENCIL_TRANSITIONS = {
  accept: { from: ["offered"], to: "held" },
  decline: { from: ["offered", "held"], to: "declined" },
  release: { from: ["offered", "held"], to: "released" },
  replace: { from: ["offered"], to: "released" },
  reschedule: { from: ["offered", "held"], to: "released" },
  expire: { from: ["offered", "held"], to: "expired" },
  book: { from: ["held"], to: "booked" },
} as const satisfies Record<string, { from: PencilStatus[]; to: PencilStatus }>;
export type PencilTransition = keyof typeof PENCIL_TRANSITIONS;

export const EXPIRY_HOURS = [24, 48, 72] as const;
export type ExpiryHours = (typeof EXPIRY_HOURS)[number];

export function canTransitionPencil(status: PencilStatus, transition: PencilTransition): boolean {
  return PENCIL_TRANSITIONS[transition].from.some((source) => source === status);
}

export function isPencilOpen(status: PencilStatus): boolean {
  return status === "offered" || status === "held";
}

/** True for a hold whose payment has not begun. `pencil.status` must have expiry applied. */
export function isAwaitingPayment(pencil: { status: PencilStatus; isCapturing: boolean }): boolean {
  return pencil.status === "held" && !pencil.isCapturing;
}

/** Applies expiry to a stored status. A pencil does not expire while its payment is capturing. */
export function getPencilStatus(
  pencil: { status: PencilStatus; expiresAt: Date; isCapturing: boolean },
  now: Date,
): PencilStatus {
  const isExpired = isPencilOpen(pencil.status) && !pencil.isCapturing && pencil.expiresAt <= now;
  return isExpired ? "expired" : pencil.status;
}

/** Returns the start of the first date or, for same-day cover, its `callTime`. No pencil outlasts it. */
export function getPencilDeadline(
  pencil: { dates: readonly IsoDate[]; callTime: string | null },
  now: Date,
): Date {
  const firstDate = getDateBounds(pencil.dates).from;
  const midnight = toLondonInstant(firstDate);
  return midnight <= now && pencil.callTime
    ? toLondonInstant(firstDate, pencil.callTime)
    : midnight;
}

export function isTooLateToPencil(date: IsoDate, callTime: string | null, now: Date): boolean {
  return getPencilDeadline({ dates: [date], callTime }, now) <= now;
}

/** Returns the earlier of `now` plus `expiresInHours` and the deadline, or null once that has passed. */
export function calculatePencilExpiry(
  offer: { dates: readonly IsoDate[]; callTime: string | null; expiresInHours: number },
  now: Date,
): Date | null {
  const deadline = getPencilDeadline(offer, now);
  if (deadline <= now) return null;
  return new Date(Math.min(deadline.getTime(), now.getTime() + offer.expiresInHours * HOUR_MS));
}

/** Example: "second pencil". */
export function formatPencilRank(rank: number): string {
  return `${["first", "second", "third"][rank - 1] ?? formatOrdinal(rank)} pencil`;
}

/** The user-facing refusal for a null result of `calculatePencilExpiry`. */
export const NO_EXPIRY_MESSAGE =
  "The first date has already begun. To pencil today, the job needs a call time that is still to come.";
