import type { BookingReasonInput, Cancellation } from "@dailies/api/cancellations";
import { updateCancellation } from "@dailies/db/queries/cancellations";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import { lockBookingToDecide } from "../bookings/lock";
import type { ActorContext } from "../context";
import { runTransaction } from "../transaction";
import { announceChange, requireOpenCancellation } from "./changes";

export async function declineCancellation(
  context: ActorContext,
  input: BookingReasonInput,
): Promise<Cancellation> {
  assertStaff(context.actor);
  const reason = maskContactDetails(input.reason);
  return runTransaction(context, async (tx) => {
    const booking = await lockBookingToDecide(tx, input.id);
    const cancellation = await requireOpenCancellation(tx, booking);
    await recordStaffAction(tx, "cancellation.decline", { bookingId: booking.id, reason });
    await announceChange(tx, booking, cancellation, "decline", ["crew", "production"]);
    return updateCancellation(tx.db, cancellation.id, {
      status: "declined",
      declineReason: reason,
    });
  });
}
