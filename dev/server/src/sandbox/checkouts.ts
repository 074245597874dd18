import { eq, getTableColumns, inArray } from "drizzle-orm";

import {
  type ProviderCheckoutRequest,
  type ProviderPaymentStatus,
  ProviderRefusalError,
} from "@dailies/core/ports/payment-provider";
import { NotFoundError } from "@dailies/core/refusal";
import type { Database } from "@dailies/db/client";

import type { PageResult } from "./context";
import { getPayoutAccount } from "./payout-accounts";
import { checkoutLines, checkouts, payments } from "./schema";
import type { TestCardName } from "./test-cards";

function isPayable({ status }: { status: ProviderPaymentStatus }): boolean {
  return status === "pending" || status === "declined" || status === "cancelled";
}

export async function openCheckout(db: Database, request: ProviderCheckoutRequest): Promise<void> {
  await db.transaction(async (tx) => {
    const [checkout] = await tx
      .insert(checkouts)
      .values({ id: request.id, returnUrl: request.returnUrl })
      .onConflictDoNothing()
      .returning();
    if (!checkout) return;

    for (const { id, ...line } of request.payments) {
      const account = await getPayoutAccount(tx, line.payoutAccountId);
      if (!account.payoutsEnabled) {
        throw new ProviderRefusalError("The payee's account cannot receive payouts.");
      }
      // An id that was voided before this request stays voided.
      await tx.insert(payments).values({ id }).onConflictDoNothing();
      await tx.insert(checkoutLines).values({ ...line, paymentId: id, checkoutId: checkout.id });
    }
  });
}

/** Inside a transaction, the checkout's payments stay locked until it ends. */
export async function getCheckout(db: Database, checkoutId: string) {
  const [checkout] = await db.select().from(checkouts).where(eq(checkouts.id, checkoutId));
  if (!checkout) throw new NotFoundError("checkout");
  const lines = await db
    .select({ ...getTableColumns(checkoutLines), status: payments.status })
    .from(checkoutLines)
    .innerJoin(payments, eq(payments.id, checkoutLines.paymentId))
    .where(eq(checkoutLines.checkoutId, checkoutId))
    .orderBy(payments.id)
    .for("update");
  return { ...checkout, payableLines: lines.filter(isPayable) };
}
export type SandboxCheckout = Awaited<ReturnType<typeof getCheckout>>;

function updatePayablePayments(
  db: Database,
  checkoutId: string,
  changes: { status: ProviderPaymentStatus; card?: TestCardName },
): Promise<PageResult> {
  return db.transaction(async (tx) => {
    const { returnUrl, payableLines } = await getCheckout(tx, checkoutId);
    const paymentIds = payableLines.map((line) => line.paymentId);
    await tx.update(payments).set(changes).where(inArray(payments.id, paymentIds));
    return {
      returnUrl,
      callbacks: paymentIds.map((id) => ({ type: "payment.updated", data: { id } })),
    };
  });
}

/** Authorises or declines every payable payment of the checkout. */
export function submitCard(db: Database, checkoutId: string, card: TestCardName) {
  return card === "declined"
    ? updatePayablePayments(db, checkoutId, { status: "declined" })
    : updatePayablePayments(db, checkoutId, { status: "authorised", card });
}

export function cancelCardEntry(db: Database, checkoutId: string) {
  return updatePayablePayments(db, checkoutId, { status: "cancelled" });
}
