import { bigint, boolean, index, pgSchema, text } from "drizzle-orm/pg-core";

import type { ProviderPaymentStatus } from "@dailies/core/ports/payment-provider";
import { instant } from "@dailies/db/schema/columns";

import type { TestCardName } from "./test-cards";

export const sandboxSchema = pgSchema("sandbox_provider");

export const payoutAccounts = sandboxSchema.table("payout_accounts", {
  id: text().primaryKey(),
  payoutsEnabled: boolean().notNull().default(false),
});

export const onboardingLinks = sandboxSchema.table("onboarding_links", {
  id: text().primaryKey(),
  payoutAccountId: text()
    .notNull()
    .references(() => payoutAccounts.id),
  returnUrl: text().notNull(),
});

export const checkouts = sandboxSchema.table("checkouts", {
  id: text().primaryKey(),
  returnUrl: text().notNull(),
});

/** Separate from `checkoutLines`, because an id can be voided before its checkout arrives. */
export const payments = sandboxSchema.table("payments", {
  id: text().primaryKey(),
  status: text().$type<ProviderPaymentStatus>().notNull().default("pending"),
  /** The card that authorised the payment; null if none did. */
  card: text().$type<TestCardName>(),
  refundDueAt: instant(),
});

export const checkoutLines = sandboxSchema.table(
  "checkout_lines",
  {
    paymentId: text()
      .primaryKey()
      .references(() => payments.id),
    checkoutId: text()
      .notNull()
      .references(() => checkouts.id),
    bookingId: text().notNull(),
    description: text().notNull(),
    payoutAccountId: text()
      .notNull()
      .references(() => payoutAccounts.id),
    payeePence: bigint({ mode: "number" }).notNull(),
    feePence: bigint({ mode: "number" }).notNull(),
  },
  (table) => [index().on(table.checkoutId)],
);
