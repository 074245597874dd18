import { type CancellationRow, findOpenCancellation } from "@dailies/db/queries/cancellations";
import type { UserRole } from "@dailies/rules/accounts";
import type { NotificationType } from "@dailies/rules/notifications";

import type { PaidBooking } from "../bookings/lock";
import type { ActorContext } from "../context";
import { appendHistory } from "../history/history";
import { notifyPencilParties } from "../notifications/notify";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import { ConflictError } from "../refusal";

const NOTIFICATION_TYPES = {
  request: "cancellation_requested",
  answer: "cancellation_answered",
  withdraw: "cancellation_withdrawn",
  decline: "cancellation_declined",
} as const satisfies Record<string, NotificationType>;

export function assertNotRefunding({ payment }: PaidBooking): void {
  if (payment.status === "refunding") {
    throw new ConflictError("refund_in_progress", "This booking is already being refunded.");
  }
}

export async function requireOpenCancellation(
  tx: ActorContext,
  booking: PaidBooking,
): Promise<CancellationRow> {
  assertNotRefunding(booking);
  const cancellation = await findOpenCancellation(tx.db, booking.id);
  if (!cancellation) {
    throw new ConflictError(
      "cancellation_not_open",
      "There is no open request to cancel this booking.",
    );
  }
  return cancellation;
}

/** Appends `change` to the booking's history and notifies `sides` of it. */
export async function announceChange(
  tx: ActorContext,
  { pencil }: PaidBooking,
  { id: cancellationId, bookingId }: CancellationRow,
  change: keyof typeof NOTIFICATION_TYPES,
  sides: UserRole[],
): Promise<void> {
  await appendHistory(tx, pencil.id, `cancellation.${change}`, tx.actor.userId);
  await notifyPencilParties(tx, pencil, sides, {
    type: NOTIFICATION_TYPES[change],
    bookingId,
    cancellationId,
  });
  await broadcastPencilUpdate(tx, pencil);
}
