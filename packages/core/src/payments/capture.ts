import { deleteSecuredDays } from "@dailies/db/queries/calendar";
import type { PaymentView } from "@dailies/db/queries/payments";
import { updatePencil } from "@dailies/db/queries/pencils";

import { endSkippedPencil } from "../accounts/open-work";
import { confirmBooking } from "../bookings/confirm";
import type { Context } from "../context";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import {
  type PaymentProvider,
  type ProviderPaymentStatus,
  ProviderRefusalError,
} from "../ports/payment-provider";
import { requireProvider } from "./require-provider";
import { runIfPaymentUnchanged, transitionPayment } from "./transition";

/** A failed call may have taken effect, so a look-up decides the result. */
async function requestCapture(
  provider: PaymentProvider,
  paymentId: string,
): Promise<ProviderPaymentStatus | "refused"> {
  try {
    return await provider.capturePayment(paymentId);
  } catch (error) {
    const providerStatus = await provider.getPaymentStatus(paymentId);
    if (providerStatus === "captured" || providerStatus === "voided") return providerStatus;
    if (error instanceof ProviderRefusalError) return "refused";
    throw error;
  }
}

async function releaseSecuredDays(tx: Context, payment: PaymentView): Promise<void> {
  await transitionPayment(tx, payment, "abortCapture", "capture_refused");
  await deleteSecuredDays(tx.db, payment.bookingId);
  const pencil = await updatePencil(tx.db, payment.pencilId, { isCapturing: false });
  await broadcastPencilUpdate(tx, pencil);
  await endSkippedPencil(tx, pencil);
}

/** Settles a `capturing` payment. */
export async function capturePayment(context: Context, payment: PaymentView): Promise<void> {
  const result = await requestCapture(requireProvider(context), payment.id);
  if (result === "captured") {
    await runIfPaymentUnchanged(context, payment, async (tx) => {
      await transitionPayment(tx, payment, "finishCapture");
      await confirmBooking(tx, payment);
    });
  } else if (result === "refused" || result === "voided") {
    await runIfPaymentUnchanged(context, payment, (tx) => releaseSecuredDays(tx, payment));
  }
}
