import { updateBooking } from "@dailies/db/queries/bookings";
import { deleteSecuredDays } from "@dailies/db/queries/calendar";
import { findOpenCancellation, updateCancellation } from "@dailies/db/queries/cancellations";
import { type PaymentView, updatePayment } from "@dailies/db/queries/payments";
import { getPencilRow } from "@dailies/db/queries/pencils";
import { refreshRatings } from "@dailies/db/queries/review-ratings";

import type { Context } from "../context";
import { issueCreditNotes } from "../invoices/issue";
import { refreshJobStatus } from "../jobs/lifecycle";
import { notifyPencilParties } from "../notifications/notify";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import {
  type PaymentProvider,
  type ProviderPaymentStatus,
  ProviderRefusalError,
} from "../ports/payment-provider";
import { requireProvider } from "./require-provider";
import { runIfPaymentUnchanged, transitionPayment } from "./transition";

/** Any error but a refusal leaves the payment `refunding`, and the reconciler repeats the call. */
async function requestRefund(
  provider: PaymentProvider,
  paymentId: string,
): Promise<ProviderPaymentStatus | ProviderRefusalError> {
  try {
    return await provider.refundPayment(paymentId);
  } catch (error) {
    if (error instanceof ProviderRefusalError) return error;
    throw error;
  }
}

async function abortRefund(
  tx: Context,
  payment: PaymentView,
  refundRefusal: string,
): Promise<void> {
  await transitionPayment(tx, payment, "abortRefund");
  await updatePayment(tx.db, payment.id, { refundRefusal });
  await broadcastPencilUpdate(tx, await getPencilRow(tx.db, payment.pencilId));
}

/** Records the intent to refund a `captured` payment. Needs the crew member's lock. */
export async function startRefund(
  tx: Context,
  payment: PaymentView,
  refundReason: string | null,
): Promise<void> {
  await transitionPayment(tx, payment, "startRefund");
  await updatePayment(tx.db, payment.id, { refundReason, refundRefusal: null });
  await broadcastPencilUpdate(tx, await getPencilRow(tx.db, payment.pencilId));
}

async function finishRefund(tx: Context, payment: PaymentView): Promise<void> {
  const { bookingId } = payment;
  await transitionPayment(tx, payment, "finishRefund");
  await updateBooking(tx.db, bookingId, { status: "refunded" });
  await deleteSecuredDays(tx.db, bookingId);
  await refreshJobStatus(tx, payment.jobId);
  await refreshRatings(tx.db, payment);

  const cancellation = await findOpenCancellation(tx.db, bookingId);
  if (cancellation) await updateCancellation(tx.db, cancellation.id, { status: "accepted" });

  const pencil = await getPencilRow(tx.db, payment.pencilId);
  await notifyPencilParties(tx, pencil, ["crew", "production"], {
    type: "booking_refunded",
    bookingId,
  });
  await broadcastPencilUpdate(tx, pencil);
  await issueCreditNotes(tx, bookingId);
}

/** Settles a `refunding` payment. */
export async function refundPayment(context: Context, payment: PaymentView): Promise<void> {
  const result = await requestRefund(requireProvider(context), payment.id);
  if (result instanceof ProviderRefusalError) {
    return runIfPaymentUnchanged(context, payment, (tx) =>
      abortRefund(tx, payment, result.message),
    );
  }

  // A concurrent call may have been refused, and have aborted the refund that this call has made.
  const abortedPayment = { ...payment, status: "captured" } as const;
  await runIfPaymentUnchanged(context, abortedPayment, (tx) =>
    startRefund(tx, abortedPayment, payment.refundReason),
  );

  if (result === "refunded") {
    await runIfPaymentUnchanged(context, payment, (tx) => finishRefund(tx, payment));
  }
}
