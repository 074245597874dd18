import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import {
  type BillingParties,
  type FailedAttempt,
  PAYMENT_STATUSES,
  type PaymentFailure,
} from "@dailies/rules/payments";

import { companies, users } from "./accounts";
import { bookings } from "./bookings";
import { instant, priceColumns, primaryId } from "./columns";

/** One card entry. Its id is the idempotency key at the provider. */
export const checkouts = pgTable("checkouts", {
  id: primaryId(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  payerUserId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull(),
});

export const payments = pgTable(
  "payments",
  {
    id: primaryId(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    /** The amounts and parties are frozen when the checkout opens. */
    ...priceColumns(),
    /** Cleared once the payment is captured or voided, so that only invoices keep the names. */
    parties: jsonb().$type<BillingParties>(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    failedAttempt: text().$type<FailedAttempt>(),
    failure: text().$type<PaymentFailure>(),
    refundReason: text(),
    /** The provider's message, until staff retry the refund or dismiss it. */
    refundRefusal: text(),
    statusChangedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.checkoutId),
    index().on(table.bookingId),
    uniqueIndex("payments_live_booking_index")
      .on(table.bookingId)
      .where(sql`status not in ('voiding', 'voided')`),
    index("payments_refund_refused_index")
      .on(table.bookingId)
      .where(sql`refund_refusal is not null`),
    index("payments_unfinished_index")
      .on(table.id)
      .where(sql`status in ('open', 'capturing', 'voiding', 'refunding')`),
  ],
);
