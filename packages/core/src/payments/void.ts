import type { PaymentView } from "@dailies/db/queries/payments";

import type { Context } from "../context";
import { notifyCompany } from "../notifications/notify";
import { requireProvider } from "./require-provider";
import { runIfPaymentUnchanged, transitionPayment } from "./transition";

/** Settles a `voiding` payment. */
export async function voidPayment(context: Context, payment: PaymentView): Promise<void> {
  if ((await requireProvider(context).voidPayment(payment.id)) !== "voided") return;
  await runIfPaymentUnchanged(context, payment, async (tx) => {
    await transitionPayment(tx, payment, "finishVoid");
    // A payment without a failure was replaced by the payer's own retry.
    if (!payment.failure) return;
    const { jobId, pencilId, bookingId, crewUserId } = payment;
    await notifyCompany(tx, payment.companyId, {
      type: "payment_voided",
      jobId,
      pencilId,
      bookingId,
      crewUserId,
    });
  });
}
