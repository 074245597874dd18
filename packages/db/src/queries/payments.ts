import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindings, definePreparedQuery } from "../prepared";
import { requireRow } from "../rows";
import { bookings } from "../schema/bookings";
import { checkouts, payments } from "../schema/payments";

type NewPayment = typeof payments.$inferInsert;

export async function insertCheckout(db: Database, checkout: typeof checkouts.$inferInsert) {
  return requireRow(await db.insert(checkouts).values(checkout).returning());
}

export async function insertPayment(db: Database, payment: NewPayment) {
  return requireRow(await db.insert(payments).values(payment).returning());
}

export async function updatePayment(db: Database, paymentId: string, changes: Partial<NewPayment>) {
  await db.update(payments).set(changes).where(eq(payments.id, paymentId));
}

function selectPaymentViews(db: Database) {
  const { pencilId, jobId, crewUserId, companyId } = bookings;
  return db
    .select({
      ...getTableColumns(payments),
      pencilId,
      jobId,
      crewUserId,
      companyId,
      payerUserId: checkouts.payerUserId,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(checkouts, eq(checkouts.id, payments.checkoutId));
}

export type PaymentView = Awaited<ReturnType<typeof selectPaymentViews>>[number];

const queryPaymentView = definePreparedQuery((db, { paymentId }: Bindings<{ paymentId: string }>) =>
  selectPaymentViews(db).where(eq(payments.id, paymentId)),
);

export async function findPayment(
  db: Database,
  paymentId: string,
): Promise<PaymentView | undefined> {
  const [payment] = await queryPaymentView(db, { paymentId });
  return payment;
}

export async function findOpenPayment(
  db: Database,
  bookingId: string,
): Promise<PaymentView | undefined> {
  const [payment] = await selectPaymentViews(db).where(
    and(eq(payments.bookingId, bookingId), eq(payments.status, "open")),
  );
  return payment;
}

export function listCheckoutPayments(db: Database, companyId: string, checkoutId: string) {
  return selectPaymentViews(db)
    .where(and(eq(payments.checkoutId, checkoutId), eq(checkouts.companyId, companyId)))
    .orderBy(payments.id);
}

/** Lists the booking's payments, newest first. */
export function listBookingPayments(db: Database, bookingId: string) {
  return db
    .select()
    .from(payments)
    .where(eq(payments.bookingId, bookingId))
    .orderBy(desc(payments.id));
}

export async function listUnfinishedPaymentIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ id: payments.id })
    .from(payments)
    .where(sql`${payments.status} in ('open', 'capturing', 'voiding', 'refunding')`)
    .orderBy(payments.id);
  return rows.map((row) => row.id);
}
