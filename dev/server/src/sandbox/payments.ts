import { and, eq, isNotNull, lte } from "drizzle-orm";

import {
  type ProviderPaymentStatus,
  ProviderRefusalError,
} from "@dailies/core/ports/payment-provider";
import type { Database } from "@dailies/db/client";

import type { SandboxContext } from "./context";
import { checkoutLines, payments } from "./schema";

const PENDING_REFUND_DURATION_MS = 60_000;

type Payment = typeof payments.$inferSelect;
type PaymentChanges = { status: ProviderPaymentStatus; refundDueAt?: Date };

function wasCaptured({ status }: Payment): boolean {
  return status === "captured" || status === "refund_pending" || status === "refunded";
}

/** Applies `getChanges` to the locked payment and returns its new status. */
function updatePayment(db: Database, id: string, getChanges: (payment: Payment) => PaymentChanges) {
  return db.transaction(async (tx) => {
    const [payment] = await tx.select().from(payments).where(eq(payments.id, id)).for("update");
    if (!payment) throw new ProviderRefusalError("The provider has no such payment.");
    const changes = getChanges(payment);
    await tx.update(payments).set(changes).where(eq(payments.id, id));
    return changes.status;
  });
}

/** Runs before each read, so a pending refund needs no timer and finishes across a restart. */
async function finishDueRefunds({ db, clock }: SandboxContext, paymentId?: string) {
  await db
    .update(payments)
    .set({ status: "refunded", refundDueAt: null })
    .where(
      and(
        lte(payments.refundDueAt, clock.now()),
        paymentId === undefined ? undefined : eq(payments.id, paymentId),
      ),
    );
}

export async function findPaymentStatus(context: SandboxContext, paymentId: string) {
  await finishDueRefunds(context, paymentId);
  const [payment] = await context.db.select().from(payments).where(eq(payments.id, paymentId));
  return payment?.status;
}

export function capturePayment({ db }: SandboxContext, paymentId: string) {
  return updatePayment(db, paymentId, (payment) => {
    if (wasCaptured(payment)) return { status: payment.status };
    if (payment.status !== "authorised") {
      throw new ProviderRefusalError("The payment is not authorised.");
    }
    if (payment.card === "capture_refused") {
      throw new ProviderRefusalError("The card issuer refused the capture.");
    }
    return { status: "captured" };
  });
}

export async function voidPayment({ db }: SandboxContext, paymentId: string) {
  await db.insert(payments).values({ id: paymentId, status: "voided" }).onConflictDoNothing();
  return updatePayment(db, paymentId, (payment) => {
    if (wasCaptured(payment)) throw new ProviderRefusalError("The payment is already captured.");
    return { status: "voided" };
  });
}

export async function refundPayment(context: SandboxContext, paymentId: string) {
  await finishDueRefunds(context, paymentId);
  return updatePayment(context.db, paymentId, (payment) => {
    if (!wasCaptured(payment)) throw new ProviderRefusalError("The payment was not captured.");
    if (payment.status !== "captured") return { status: payment.status };
    if (payment.card === "refund_refused") {
      throw new ProviderRefusalError("The card issuer refused the refund.");
    }
    if (payment.card === "refund_pending") {
      const refundDueAt = new Date(context.clock.now().getTime() + PENDING_REFUND_DURATION_MS);
      return { status: "refund_pending", refundDueAt };
    }
    return { status: "refunded" };
  });
}

/** Lists the payments that reached authorisation. A pending refund is still `captured` money. */
export async function listLedgerEntries(context: SandboxContext) {
  await finishDueRefunds(context);
  const entries = await context.db
    .select({
      id: payments.id,
      bookingId: checkoutLines.bookingId,
      status: payments.status,
      payeePence: checkoutLines.payeePence,
      feePence: checkoutLines.feePence,
    })
    .from(payments)
    .innerJoin(checkoutLines, eq(checkoutLines.paymentId, payments.id))
    .where(isNotNull(payments.card))
    .orderBy(payments.id);
  return entries.map((entry) => ({
    ...entry,
    status: entry.status === "refund_pending" ? "captured" : entry.status,
  }));
}
export type LedgerEntry = Awaited<ReturnType<typeof listLedgerEntries>>[number];
