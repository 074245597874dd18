import { findPencilBooking, updateBooking } from "@dailies/db/queries/bookings";
import { type PencilRow, updatePencil } from "@dailies/db/queries/pencils";
import type { UserRole } from "@dailies/rules/accounts";
import type { NotificationType } from "@dailies/rules/notifications";
import {
  canTransitionPencil,
  isPencilOpen,
  PENCIL_TRANSITIONS,
  type PencilStatus,
  type PencilTransition,
} from "@dailies/rules/pencils";

import type { Context } from "../context";
import { appendHistory } from "../history/history";
import { notifyPencilParties } from "../notifications/notify";
import { markPencilNotificationsRead } from "../notifications/read";
import { voidOpenPayment } from "../payments/transition";
import { ConflictError } from "../refusal";
import { broadcastPencilUpdate } from "./broadcast";
import { enqueueRankAnnouncement } from "./ranks";

const STATUS_MESSAGES: Record<PencilStatus, string> = {
  offered: "This pencil has not been accepted yet.",
  held: "This pencil is already held.",
  declined: "This pencil has been declined.",
  expired: "This pencil has expired.",
  released: "This pencil has been released.",
  booked: "This pencil is already booked and paid.",
};

const NOTIFICATIONS: Record<PencilTransition, { type: NotificationType; sides: UserRole[] }> = {
  accept: { type: "pencil_accepted", sides: ["production"] },
  decline: { type: "pencil_declined", sides: ["production"] },
  release: { type: "pencil_released", sides: ["crew"] },
  replace: { type: "pencil_released", sides: [] },
  reschedule: { type: "pencil_released", sides: [] },
  expire: { type: "pencil_expired", sides: ["crew", "production"] },
  book: { type: "booking_paid", sides: ["crew", "production"] },
};

export function assertNotCapturing(pencil: PencilRow): void {
  if (pencil.isCapturing) {
    throw new ConflictError(
      "payment_in_progress",
      "Payment for this pencil is going through. Try again in a moment.",
    );
  }
}

export function assertPencilOpen({ status }: PencilRow): void {
  if (!isPencilOpen(status)) throw new ConflictError(`pencil_${status}`, STATUS_MESSAGES[status]);
}

export function assertTransitionAllowed(pencil: PencilRow, transition: PencilTransition): void {
  if (!canTransitionPencil(pencil.status, transition)) {
    throw new ConflictError(`pencil_${pencil.status}`, STATUS_MESSAGES[pencil.status]);
  }
}

/**
 * The only writer of a pencil's status. Also appends the history, cancels an unpaid booking and
 * notifies the parties. `pencil` must have been read under its crew member's lock.
 */
export async function transitionPencil(
  tx: Context,
  pencil: PencilRow,
  transition: PencilTransition,
  { actorUserId, lostDates }: { actorUserId?: string; lostDates?: string[] } = {},
): Promise<void> {
  assertTransitionAllowed(pencil, transition);
  if (transition !== "book") assertNotCapturing(pencil);

  const status = PENCIL_TRANSITIONS[transition].to;
  const updated = await updatePencil(tx.db, pencil.id, { status, lostDates, isCapturing: false });
  await appendHistory(tx, pencil.id, `pencil.${transition}`, actorUserId);

  const booking = await findPencilBooking(tx.db, pencil.id);
  if (booking && !isPencilOpen(status) && status !== "booked") {
    await updateBooking(tx.db, booking.id, { status: "cancelled" });
    await voidOpenPayment(tx, booking.id, lostDates ? "days_taken" : "pencil_not_held");
  }

  if (actorUserId) await markPencilNotificationsRead(tx, actorUserId, pencil);
  const { type, sides } = NOTIFICATIONS[transition];
  await notifyPencilParties(tx, pencil, sides, { type, bookingId: booking?.id });
  await broadcastPencilUpdate(tx, updated);
  if (!isPencilOpen(status)) await enqueueRankAnnouncement(tx, pencil.crewUserId);
}
