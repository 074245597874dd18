import type { BookingReasonInput } from "@dailies/api/cancellations";
import type { StaffBookingDetail } from "@dailies/api/refunds";
import { updatePayment } from "@dailies/db/queries/payments";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import { lockBookingToDecide } from "../bookings/lock";
import type { ActorContext } from "../context";
import { startRefund } from "../payments/refund";
import { settlePayments } from "../payments/settle";
import { runTransaction } from "../transaction";
import { getStaffBooking } from "./read";

/** Commits the intent to refund, then asks the provider. The booking stays paid until it confirms. */
export async function refundBooking(
  context: ActorContext,
  input: BookingReasonInput,
): Promise<StaffBookingDetail> {
  assertStaff(context.actor);
  const reason = maskContactDetails(input.reason);
  const paymentId = await runTransaction(context, async (tx) => {
    const { payment } = await lockBookingToDecide(tx, input.id);
    if (payment.status === "captured") {
      await startRefund(tx, payment, reason);
      await recordStaffAction(tx, "booking.refund", {
        bookingId: input.id,
        totalPence: payment.totalPence,
        reason,
      });
    }
    return payment.id;
  });
  await settlePayments(context, [paymentId]);
  return getStaffBooking(context, input.id);
}

export async function dismissRefundRefusal(
  context: ActorContext,
  bookingId: string,
): Promise<StaffBookingDetail> {
  assertStaff(context.actor);
  return runTransaction(context, async (tx) => {
    const { payment } = await lockBookingToDecide(tx, bookingId);
    if (payment.refundRefusal !== null) {
      await updatePayment(tx.db, payment.id, { refundRefusal: null });
      await recordStaffAction(tx, "booking.dismiss_refusal", { bookingId });
    }
    return getStaffBooking(tx, bookingId);
  });
}
