import { updateBooking } from "@dailies/db/queries/bookings";
import { insertSecuredDays } from "@dailies/db/queries/calendar";
import { type PaymentView, updatePayment } from "@dailies/db/queries/payments";
import { getPencilRow, updatePencil } from "@dailies/db/queries/pencils";
import { pickPrice } from "@dailies/rules/pricing";

import { findPaymentFailure } from "../bookings/payability";
import type { Context } from "../context";
import { requestPayoutSetup } from "../payouts/request-setup";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import { requireProvider } from "./require-provider";
import { runIfPaymentUnchanged, transitionPayment } from "./transition";

/** The one binding check of an authorised payment: it either takes its days or becomes `voiding`. */
async function secureDays(tx: Context, payment: PaymentView): Promise<void> {
  const pencil = await getPencilRow(tx.db, payment.pencilId);
  const failure = await findPaymentFailure(tx, pencil);
  if (failure === "payouts_incomplete") await requestPayoutSetup(tx, pencil);
  if (failure) return transitionPayment(tx, payment, "startVoid", failure);

  await transitionPayment(tx, payment, "startCapture");
  await insertSecuredDays(tx.db, payment.bookingId, pencil);
  await updateBooking(tx.db, payment.bookingId, pickPrice(payment));
  await broadcastPencilUpdate(tx, await updatePencil(tx.db, pencil.id, { isCapturing: true }));
}

/** Settles an `open` payment. */
export async function checkAuthorisation(context: Context, payment: PaymentView): Promise<void> {
  const providerStatus = await requireProvider(context).getPaymentStatus(payment.id);
  if (providerStatus === "authorised") {
    await runIfPaymentUnchanged(context, payment, (tx) => secureDays(tx, payment));
  } else if (providerStatus === "voided") {
    await runIfPaymentUnchanged(context, payment, (tx) =>
      transitionPayment(tx, payment, "startVoid"),
    );
  } else if (providerStatus === "declined" || providerStatus === "cancelled") {
    if (providerStatus !== payment.failedAttempt) {
      await updatePayment(context.db, payment.id, { failedAttempt: providerStatus });
    }
  }
}
