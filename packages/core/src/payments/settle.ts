import { validate as isUuid } from "uuid";

import type { Checkout } from "@dailies/api/payments";
import {
  findPayment,
  listCheckoutPayments,
  listUnfinishedPaymentIds,
  type PaymentView,
} from "@dailies/db/queries/payments";
import { getPaymentOutcome, type PaymentStatus } from "@dailies/rules/payments";

import { requireCompanyId } from "../access";
import { processIndependently } from "../batches";
import { toPaymentProblem } from "../bookings/payability";
import { requireBookingView, toBooking } from "../bookings/read";
import type { ActorContext, Context } from "../context";
import { NotFoundError } from "../refusal";
import { checkAuthorisation } from "./authorise";
import { capturePayment } from "./capture";
import { refundPayment } from "./refund";
import { voidPayment } from "./void";

const SETTLEMENT_STEPS: Partial<
  Record<PaymentStatus, (context: Context, payment: PaymentView) => Promise<void>>
> = {
  open: checkAuthorisation,
  capturing: capturePayment,
  voiding: voidPayment,
  refunding: refundPayment,
};

/**
 * Advances a payment as far as the provider's record allows. It is idempotent and safe to run
 * concurrently: callbacks, the payer's return and the reconciler all call it.
 */
export async function settlePayment(context: Context, paymentId: string): Promise<void> {
  if (!isUuid(paymentId)) return;
  let previousStatus: PaymentStatus | undefined;
  let payment = await findPayment(context.db, paymentId);
  while (payment && payment.status !== previousStatus) {
    await SETTLEMENT_STEPS[payment.status]?.(context, payment);
    previousStatus = payment.status;
    payment = await findPayment(context.db, paymentId);
  }
}

/** A payment that fails to settle is logged and left to the reconciler. */
export function settlePayments(context: Context, paymentIds: string[]): Promise<void> {
  return processIndependently(context, "settlePayment", paymentIds, (paymentId) =>
    settlePayment(context, paymentId),
  );
}

export async function reconcilePayments(context: Context): Promise<void> {
  await settlePayments(context, await listUnfinishedPaymentIds(context.db));
}

export async function settleCheckout(context: ActorContext, checkoutId: string): Promise<Checkout> {
  const companyId = requireCompanyId(context.actor);
  const unsettled = await listCheckoutPayments(context.db, companyId, checkoutId);
  if (unsettled.length === 0) throw new NotFoundError("payment");
  await settlePayments(
    context,
    unsettled.map((payment) => payment.id),
  );

  const settled = await listCheckoutPayments(context.db, companyId, checkoutId);
  const payments = settled.map(async (payment) => ({
    booking: toBooking(await requireBookingView(context, payment.bookingId), context.clock.now()),
    outcome: getPaymentOutcome(payment),
    problem: toPaymentProblem(payment.failure),
  }));
  return { id: checkoutId, payments: await Promise.all(payments) };
}
