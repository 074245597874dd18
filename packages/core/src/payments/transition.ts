import * as z from "zod";

import { lockDiaries } from "@dailies/db/queries/locks";
import {
  findOpenPayment,
  findPayment,
  type PaymentView,
  updatePayment,
} from "@dailies/db/queries/payments";
import {
  canTransitionPayment,
  PAYMENT_TRANSITIONS,
  type PaymentFailure,
  type PaymentTransition,
} from "@dailies/rules/payments";

import type { Context } from "../context";
import { appendHistory } from "../history/history";
import type { Task } from "../ports/task-queue";
import { runTransaction } from "../transaction";

export const SETTLE_PAYMENT_TASK: Task<{ paymentId: string }> = {
  name: "settle-payment",
  payloadSchema: z.object({ paymentId: z.uuid() }),
};

/** The only writer of a payment's status. `payment` must be current under its crew member's lock. */
export async function transitionPayment(
  tx: Context,
  payment: PaymentView,
  transition: PaymentTransition,
  failure?: PaymentFailure,
): Promise<void> {
  if (!canTransitionPayment(payment.status, transition)) {
    throw new Error(
      `Payment ${payment.id} has status "${payment.status}", which does not allow transition "${transition}"`,
    );
  }
  const status = PAYMENT_TRANSITIONS[transition].to;
  await updatePayment(tx.db, payment.id, {
    status,
    // Only a payment that may still be invoiced keeps the parties' names.
    parties: status === "capturing" ? payment.parties : null,
    failure,
    statusChangedAt: tx.clock.now(),
  });
  await appendHistory(tx, payment.pencilId, `payment.${transition}`);
}

/**
 * Runs `work` in a transaction under the locks of `payment`, unless its status has changed since it
 * was read. Of several concurrent callers, exactly one runs `work`.
 */
export function runIfPaymentUnchanged(
  context: Context,
  payment: PaymentView,
  work: (tx: Context) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { jobIds: [payment.jobId], crewUserIds: [payment.crewUserId] });
    const current = await findPayment(tx.db, payment.id);
    if (current?.status === payment.status) await work(tx);
  });
}

/** Marks the booking's open payment `voiding`, if it has one. The provider is called after commit. */
export async function voidOpenPayment(
  tx: Context,
  bookingId: string,
  failure?: PaymentFailure,
): Promise<void> {
  const payment = await findOpenPayment(tx.db, bookingId);
  if (!payment) return;
  await transitionPayment(tx, payment, "startVoid", failure);
  await tx.queue.enqueue(tx.db, SETTLE_PAYMENT_TASK, [{ paymentId: payment.id }]);
}
